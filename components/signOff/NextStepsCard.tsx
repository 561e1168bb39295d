import type { ReactElement } from 'react';

import { SaveProjectFileRow } from '@/components/projects/SaveProjectFileRow';
import { ActionRow } from '@/components/ui/ActionRow';
import { Card } from '@/components/ui/Card';
import { useReopenProject } from '@/hooks/signOff/useReopenProject';

/** What remains to do with a signed-off project. */
export function NextStepsCard(): ReactElement {
  const reopenAction = useReopenProject();
  return (
    <Card title="Next steps">
      <SaveProjectFileRow />
      <ActionRow {...reopenAction} />
    </Card>
  );
}

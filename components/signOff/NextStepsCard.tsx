import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { Card } from '@/components/ui/Card';
import { useSaveProjectFile } from '@/hooks/projectFile/useSaveProjectFile';
import { useReopenProject } from '@/hooks/signOff/useReopenProject';
import { useProject } from '@/hooks/useProject';

/** What remains to do with a signed-off project. */
export function NextStepsCard(): ReactElement {
  const projectId = useProject().id;
  const createSaveAction = useSaveProjectFile();
  const reopenAction = useReopenProject();
  return (
    <Card title="Next steps">
      <ActionRow isPrimary {...createSaveAction(projectId)} />
      <ActionRow {...reopenAction} />
    </Card>
  );
}

import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { Card } from '@/components/ui/Card';
import { useExportProjectFile } from '@/hooks/projectFile/useExportProjectFile';
import { useReopenProject } from '@/hooks/signOff/useReopenProject';
import { useProject } from '@/hooks/useProject';
import type { Action } from '@/types/ui';

/** What remains to do with a signed-off project. */
export function NextStepsCard(): ReactElement {
  const projectId = useProject().id;
  const { exportProjectFile, isExporting } = useExportProjectFile();
  const reopenAction = useReopenProject();
  const saveAction: Action = {
    label: 'Save project file',
    description: 'Your only backup. Nothing leaves this device unless you save it.',
    icon: 'content-save-outline',
    isDisabled: isExporting,
    onPress: () => exportProjectFile(projectId),
  };

  return (
    <Card title="Next steps">
      <ActionRow isPrimary {...saveAction} />
      <ActionRow {...reopenAction} />
    </Card>
  );
}

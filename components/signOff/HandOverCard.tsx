import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useExportProjectFile } from '@/hooks/projectFile/useExportProjectFile';
import { useReopenProject } from '@/hooks/signOff/useReopenProject';
import { useProject } from '@/hooks/useProject';
import type { Action } from '@/types/ui';

/** What remains to do with a signed-off project. */
export function HandOverCard(): ReactElement {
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
      {[saveAction, reopenAction].map((action) => (
        <ListRow
          key={action.label}
          isMultiline
          hasChevron
          accessibilityLabel={action.label}
          leading={
            <IconTile icon={action.icon} tone={action === saveAction ? 'accent' : undefined} />
          }
          title={action.label}
          subtitle={action.description}
          isDisabled={action.isDisabled}
          onPress={action.onPress}
        />
      ))}
    </Card>
  );
}

import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useExportProjectFile } from '@/hooks/projectFile/useExportProjectFile';
import { useProject } from '@/hooks/useProject';

export function ProjectFileCard(): ReactElement {
  const project = useProject();
  const { exportProjectFile, isExporting } = useExportProjectFile();
  return (
    <Card title="Backup and hand-over">
      <ListRow
        title="Save project file"
        subtitle="The whole project, with photos and history. This is your only backup."
        leading={<IconTile icon="content-save-outline" />}
        trailing={<Icon name="export-variant" tone="accent" />}
        isMultiline
        isDisabled={isExporting}
        onPress={() => exportProjectFile(project.id)}
      />
    </Card>
  );
}

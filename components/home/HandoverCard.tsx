import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SECTIONS } from '@/constants/sections';
import { useExportProjectFile } from '@/hooks/projectFile/useExportProjectFile';
import { useOpenSection } from '@/hooks/useOpenSection';
import { useProject } from '@/hooks/useProject';

/** What remains to do after sign-off. */
export function HandoverCard(): ReactElement {
  const project = useProject();
  const openSection = useOpenSection();
  const { exportProjectFile, isExporting } = useExportProjectFile();
  const hasOverride = project.overrideReason !== null;
  return (
    <Card title="Hand over">
      <ListRow
        hasChevron
        title={`Signed by ${project.signedBy}`}
        subtitle={hasOverride ? `Override: ${project.overrideReason}` : 'No blockers at signing'}
        leading={
          <IconTile icon={SECTIONS.SignOff.icon} tone={hasOverride ? 'warning' : 'success'} />
        }
        onPress={() => openSection('SignOff')}
      />
      <ListRow
        hasChevron
        title="Send the signed report"
        subtitle="The PDF that the client keeps"
        leading={<IconTile icon={SECTIONS.Reports.icon} />}
        onPress={() => openSection('Reports')}
      />
      <ListRow
        hasChevron
        title="Save the project file"
        subtitle="The only backup of this project"
        leading={<IconTile icon="content-save-outline" />}
        isDisabled={isExporting}
        onPress={() => exportProjectFile(project.id)}
      />
    </Card>
  );
}

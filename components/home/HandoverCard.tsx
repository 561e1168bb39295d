import type { ReactElement } from 'react';

import { SaveProjectFileRow } from '@/components/projects/SaveProjectFileRow';
import { ActionRow } from '@/components/ui/ActionRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SECTIONS } from '@/constants/sections';
import { useOpenSection } from '@/hooks/useOpenSection';
import { useProject } from '@/hooks/useProject';

/** What remains to do after sign-off. */
export function HandoverCard(): ReactElement {
  const project = useProject();
  const openSection = useOpenSection();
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
      <ActionRow
        label="Send the signed report"
        description="The PDF that the client keeps"
        icon={SECTIONS.Reports.icon}
        onPress={() => openSection('Reports')}
      />
      <SaveProjectFileRow />
    </Card>
  );
}

import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useLayout } from '@/components/ui/useLayout';
import { FINDING_SEVERITY_APPEARANCE } from '@/constants/appearance';
import { FINDING_SEVERITY_LABELS } from '@/constants/labels';
import { useOpenLink } from '@/hooks/useAppNavigation';
import type { Finding } from '@/types/comparison';

export function FindingRow({ finding }: { finding: Finding }): ReactElement {
  const openLink = useOpenLink();
  const { isPhone } = useLayout();
  const { tone, icon } = FINDING_SEVERITY_APPEARANCE[finding.severity];
  const severityLabel = FINDING_SEVERITY_LABELS[finding.severity];
  return (
    <ListRow
      isMultiline
      hasChevron
      title={finding.message}
      subtitle={finding.remedy}
      accessibilityLabel={`${severityLabel}: ${finding.message}. ${finding.remedy}`}
      stripeTone={tone}
      leading={isPhone && <Icon name={icon} tone={tone} />}
      trailing={!isPhone && <Badge label={severityLabel} tone={tone} icon={icon} />}
      onPress={() => openLink(finding.link)}
    />
  );
}

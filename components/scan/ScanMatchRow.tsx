import type { ReactElement } from 'react';

import { MappingStateBadge } from '@/components/mappings/MappingStateBadge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { DEVICE_TYPE_ICONS } from '@/constants/appearance';
import { joinSummary } from '@/lib/format/recordLabels';
import type { ScanMatch } from '@/types/scanMatch';

const MATCHED_BY_LABELS: Record<ScanMatch['matchedBy'], string> = {
  label_code: 'Printed label',
  asset_tag: 'Asset tag',
  cable_label: 'Cable label',
  port_label: 'Port',
};

interface ScanMatchRowProps {
  match: ScanMatch;
  onPress: () => void;
}

export function ScanMatchRow({ match, onPress }: ScanMatchRowProps): ReactElement {
  const isMapping = match.recordType === 'mapping';
  return (
    <ListRow
      isMultiline
      isTitleMonospace
      title={match.label}
      subtitle={joinSummary([MATCHED_BY_LABELS[match.matchedBy], match.description])}
      leading={<IconTile icon={isMapping ? 'ethernet' : DEVICE_TYPE_ICONS[match.deviceType]} />}
      trailing={isMapping && <MappingStateBadge state={match.state} />}
      hasChevron={!isMapping}
      onPress={onPress}
    />
  );
}

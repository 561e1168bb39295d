import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { formatNumber } from '@/lib/format/numbers';
import {
  countDevices,
  isSameKind,
  type CountedDeviceGroup,
  type DeviceKind,
} from '@/lib/rules/devices/deviceGroups';

interface DeviceGroupChipsProps {
  groups: readonly CountedDeviceGroup[];
  selectedKind: DeviceKind | null;
  onSelect: (kind: DeviceKind | null) => void;
}

export function DeviceGroupChips({
  groups,
  selectedKind,
  onSelect,
}: DeviceGroupChipsProps): ReactElement {
  return (
    <ChipRow>
      <Chip
        label={`All ${formatNumber(countDevices(groups))}`}
        isSelected={selectedKind === null}
        onPress={() => onSelect(null)}
      />
      {groups.map((group) => (
        <Chip
          key={group.title}
          label={`${group.shortTitle} ${formatNumber(group.count)}`}
          isSelected={isSameKind(group, selectedKind)}
          onPress={() => onSelect({ type: group.type, role: group.role })}
        />
      ))}
    </ChipRow>
  );
}

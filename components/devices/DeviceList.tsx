import type { ReactElement } from 'react';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { VirtualList } from '@/components/ui/VirtualList';
import type { DeviceSelection } from '@/hooks/devices/useDeviceSelection';
import type { ListedDevice } from '@/lib/queries/deviceList';
import { insertGroupTitles } from '@/lib/rules/devices/deviceGroups';

import { DeviceRow } from './DeviceRow';

interface DeviceListProps {
  devices: readonly ListedDevice[];
  selection: DeviceSelection;
  onEndReached: () => void;
}

export function DeviceList({ devices, selection, onEndReached }: DeviceListProps): ReactElement {
  return (
    <VirtualList
      data={insertGroupTitles(devices)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      onEndReached={onEndReached}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <GroupHeading title={item} />
        ) : (
          <DeviceRow device={item} selection={selection} />
        )
      }
    />
  );
}

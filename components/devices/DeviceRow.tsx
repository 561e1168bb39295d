import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { DEVICE_TYPE_ICONS } from '@/constants/appearance';
import type { DeviceSelection } from '@/hooks/devices/useDeviceSelection';
import { formatDeviceSummary } from '@/lib/format/deviceSummary';
import type { Device } from '@/types/entities';

import { DeviceBadge } from './DeviceBadge';

interface DeviceRowProps {
  device: Device;
  selection: DeviceSelection;
}

export function DeviceRow({ device, selection }: DeviceRowProps): ReactElement {
  const hasPane = selection.selectedDeviceId !== null;
  return (
    <ListRow
      isTitleMonospace
      title={device.name}
      subtitle={formatDeviceSummary(device)}
      leading={
        <IconTile
          icon={DEVICE_TYPE_ICONS[device.type]}
          tone={device.role === 'target' ? 'accent' : undefined}
        />
      }
      trailing={hasPane && device.role !== 'none' && <DeviceBadge device={device} />}
      controls={
        hasPane && (
          <IconButton
            isBorderless
            label={`Open ${device.name}`}
            icon="chevron-right"
            tone="secondaryText"
            onPress={() => selection.openDevice(device.id)}
          />
        )
      }
      hasChevron={!hasPane}
      isSelected={device.id === selection.selectedDeviceId}
      onPress={() => selection.selectDevice(device.id)}
    />
  );
}

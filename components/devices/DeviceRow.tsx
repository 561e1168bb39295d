import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useLayout } from '@/components/ui/useLayout';
import { DEVICE_TYPE_ICONS } from '@/constants/appearance';
import type { DeviceSelection } from '@/hooks/devices/useDeviceSelection';
import { formatDeviceSummary } from '@/lib/format/deviceSummary';
import { joinSummary } from '@/lib/format/recordLabels';
import type { ListedDevice } from '@/lib/queries/deviceList';
import { isSinglePortEndpoint } from '@/lib/rules/devices/deviceGroups';

import { DeviceBadge } from './DeviceBadge';

interface DeviceRowProps {
  device: ListedDevice;
  selection: DeviceSelection;
  /** Replaces the button or chevron at the end of the row. */
  control?: ReactElement | null;
}

export function DeviceRow({ device, selection, control }: DeviceRowProps): ReactElement {
  const { isPhone } = useLayout();
  const hasPane = selection.selectedDeviceId !== null;
  const connection = isSinglePortEndpoint(device) && (device.connectedPort ?? 'No cable path');
  const openButton = hasPane && (
    <IconButton
      isBorderless
      label={`Open ${device.name}`}
      icon="chevron-right"
      tone="secondaryText"
      onPress={() => selection.openDevice(device.id)}
    />
  );
  return (
    <ListRow
      isMultiline
      isTitleMonospace
      title={device.name}
      subtitle={joinSummary([connection, formatDeviceSummary(device)])}
      leading={
        <IconTile
          icon={DEVICE_TYPE_ICONS[device.type]}
          tone={device.role === 'target' ? 'accent' : undefined}
        />
      }
      trailing={!isPhone && device.role !== 'none' && <DeviceBadge device={device} />}
      controls={control ?? openButton}
      hasChevron={!hasPane && !control}
      isSelected={device.id === selection.selectedDeviceId}
      onPress={() => selection.selectDevice(device.id)}
    />
  );
}

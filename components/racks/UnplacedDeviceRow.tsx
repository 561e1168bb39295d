import type { ReactElement } from 'react';

import { DeviceRow } from '@/components/devices/DeviceRow';
import { Button } from '@/components/ui/Button';
import type { DeviceSelection } from '@/hooks/devices/useDeviceSelection';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useIsReadOnly } from '@/hooks/useProject';
import type { ListedDevice } from '@/lib/queries/deviceList';

interface UnplacedDeviceRowProps {
  device: ListedDevice;
  selection: DeviceSelection;
}

export function UnplacedDeviceRow({ device, selection }: UnplacedDeviceRowProps): ReactElement {
  const openLink = useOpenLink();
  const isReadOnly = useIsReadOnly();
  const placeButton = (
    <Button
      variant="text"
      label="Place"
      accessibilityLabel={`Place ${device.name}`}
      onPress={() =>
        openLink({ screen: 'DeviceEditor', params: { deviceId: device.id, isLocationOnly: true } })
      }
    />
  );
  return (
    <DeviceRow device={device} selection={selection} control={isReadOnly ? null : placeButton} />
  );
}

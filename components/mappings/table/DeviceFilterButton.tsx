import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { IconButton } from '@/components/ui/IconButton';
import { useLayout } from '@/components/ui/useLayout';
import { useProject } from '@/hooks/useProject';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { getDevice } from '@/lib/queries/devices';

import {
  ALL_DEVICES_LABEL,
  DeviceFilterDialog,
  type DeviceFilter,
} from '../pickers/DeviceFilterDialog';

function DeviceChip({
  deviceId,
  onPress,
}: {
  deviceId: string;
  onPress: () => void;
}): ReactElement {
  const { data: device, error } = useProjectQuery(
    ['filterDevice', deviceId],
    (database, projectId) => getDevice(database, projectId, deviceId),
    { keepsPreviousData: true },
  );
  // The filter lasts for the session, so its device can be deleted meanwhile.
  const label = error ? 'Unknown device' : (device?.name ?? 'Device');
  return <Chip label={label} trailingIcon="chevron-down" onPress={onPress} />;
}

interface DeviceFilterButtonProps extends DeviceFilter {
  onChange: (filter: DeviceFilter) => void;
}

export function DeviceFilterButton({ deviceId, onChange }: DeviceFilterButtonProps): ReactElement {
  const dialogs = useDialogs();
  const projectId = useProject().id;
  const { isPhone } = useLayout();

  async function chooseDevice(): Promise<void> {
    const filter = await dialogs.openDialog<DeviceFilter>((close) => (
      <DeviceFilterDialog projectId={projectId} selectedDeviceId={deviceId} close={close} />
    ));
    if (filter) onChange(filter);
  }

  function handlePress(): void {
    void chooseDevice();
  }

  if (deviceId !== null) return <DeviceChip deviceId={deviceId} onPress={handlePress} />;
  return isPhone ? (
    <IconButton label={ALL_DEVICES_LABEL} icon="filter-variant" onPress={handlePress} />
  ) : (
    <Chip label={ALL_DEVICES_LABEL} trailingIcon="chevron-down" onPress={handlePress} />
  );
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { PortGrid } from '@/components/devices/PortGrid';
import { AppText } from '@/components/ui/AppText';
import type { CloseDialog } from '@/components/ui/dialogs/dialogStore';
import { PickerDialog } from '@/components/ui/dialogs/PickerDialog';
import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { EmptyState } from '@/components/ui/EmptyState';
import { PickerField } from '@/components/ui/forms/PickerField';
import { DEVICE_TYPE_ICONS } from '@/constants/appearance';
import type { PickableDeviceKind } from '@/constants/deviceKinds';
import { useServices } from '@/hooks/useServices';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { joinSummary } from '@/lib/format/recordLabels';
import { findPortOptions, type PortOptions } from '@/lib/queries/pickerOptions';
import { createPickedPort } from '@/lib/rules/cablePathEdits';
import type { Device } from '@/types/entities';
import type { PickedPort } from '@/types/portReference';

import { DevicePickerDialog } from './DevicePickerDialog';

export interface PortPickerOptions {
  title: string;
  deviceKind: PickableDeviceKind;
  /** Marked in the grid. */
  initialPortId?: string | null;
  /** Defaults to the device of `initialPortId`, or else to the first device. */
  initialDeviceId?: string | null;
  /** Hides the device chooser. */
  isDeviceFixed?: boolean;
}

interface PortPickerDialogProps extends PortPickerOptions {
  projectId: string;
  onAddDevice: () => void;
  close: CloseDialog<PickedPort>;
}

function describeFreePorts({ device, ports }: PortOptions): string {
  const isSource = device.role === 'current';
  const freePorts = ports.filter((port) =>
    isSource ? port.state === 'unmapped' : port.mappingId === null && !port.isFaulty,
  );
  return `${formatNumber(freePorts.length)} of ${formatCount(ports.length, 'port')} ${isSource ? 'unmapped' : 'free'}`;
}

export function PortPickerDialog(props: PortPickerDialogProps): ReactElement {
  const { projectId, deviceKind, initialPortId = null, close } = props;
  const { database } = useServices();
  const dialogs = useDialogs();
  const [deviceId, setDeviceId] = useState(props.initialDeviceId ?? null);
  const request = { deviceKind, deviceId, portId: initialPortId };
  const query = useQuery({
    queryKey: [projectId, 'portOptions', request],
    queryFn: () => findPortOptions(database, projectId, request),
    placeholderData: keepPreviousData,
  });

  async function changeDevice(): Promise<void> {
    const device = await dialogs.openDialog<Device>((closeDevicePicker) => (
      <DevicePickerDialog projectId={projectId} deviceKind={deviceKind} close={closeDevicePicker} />
    ));
    if (device) setDeviceId(device.id);
  }

  function addDevice(): void {
    close(null);
    props.onAddDevice();
  }

  function renderDevice(options: PortOptions): ReactElement {
    if (props.isDeviceFixed || !options.hasOtherDevices) {
      return (
        <AppText variant="secondary">
          {joinSummary([options.device.name, describeFreePorts(options)])}
        </AppText>
      );
    }
    return (
      <PickerField
        isMonospace
        label="Device"
        placeholder="Choose a device"
        valueText={options.device.name}
        hint={describeFreePorts(options)}
        onPress={() => void changeDevice()}
      />
    );
  }

  function renderOptions(options: PortOptions | null): ReactElement {
    const icon = DEVICE_TYPE_ICONS[deviceKind.type];
    if (!options) {
      return (
        <EmptyState
          icon={icon}
          title={`No ${deviceKind.noun} yet`}
          message="Add one, then choose its port."
          actions={[{ label: `Add ${deviceKind.noun}`, icon: 'plus', onPress: addDevice }]}
        />
      );
    }
    if (options.ports.length === 0) {
      return (
        <EmptyState icon={icon} title="No ports" message="Edit this device to give it ports." />
      );
    }
    return (
      <PortGrid
        key={options.device.id}
        ports={options.ports}
        selectedPortIds={new Set(initialPortId === null ? [] : [initialPortId])}
        onPortPress={(port) => close(createPickedPort(options.device, port))}
      />
    );
  }

  return (
    <PickerDialog
      title={props.title}
      onCancel={() => close(null)}
      query={query}
      renderOptions={renderOptions}
    >
      {query.data && renderDevice(query.data)}
    </PickerDialog>
  );
}

import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { FixedBody } from '@/components/ui/ScreenBody';
import { useLayout } from '@/components/ui/useLayout';
import type { DevicePorts } from '@/hooks/devices/useDevicePorts';
import { useOpenPort } from '@/hooks/devices/useOpenPort';
import { useIsReadOnly } from '@/hooks/useProject';
import type { Selection } from '@/hooks/useSelection';
import { extendPortSelection } from '@/lib/rules/devices/portSelection';
import type { PortStatus } from '@/types/portStatus';

import { PortGrid } from './PortGrid';
import { PortStateSummary } from './PortStateSummary';

export interface DevicePortsViewProps extends DevicePorts {
  selection: Selection;
  initialMemberNumber?: number;
}

/** A device's faceplates and port grid. A tap opens a port; a long press starts or extends a selection. */
export function DevicePortsView({
  device,
  ports,
  selection,
  initialMemberNumber,
}: DevicePortsViewProps): ReactElement {
  const openPort = useOpenPort(device);
  const isReadOnly = useIsReadOnly();
  const { isShort } = useLayout();

  function togglePort(port: PortStatus): void {
    selection.toggleId(port.id);
  }

  function selectUpToPort(port: PortStatus): void {
    const portIds = ports.map(({ id }) => id);
    selection.selectIds(extendPortSelection(portIds, selection.selectedIds, port.id));
  }

  if (ports.length === 0) {
    return (
      <EmptyState
        icon="ethernet"
        title="No ports"
        message="Edit the device to give it ports from a model, a count or a pattern."
      />
    );
  }
  return (
    <FixedBody>
      {!isShort && <PortStateSummary ports={ports} />}
      <PortGrid
        ports={ports}
        faceplateDevice={device.type === 'endpoint' || isShort ? undefined : device}
        initialMemberNumber={initialMemberNumber}
        selectedPortIds={selection.selectedIds}
        onPortPress={selection.isSelecting ? togglePort : openPort}
        onPortLongPress={isReadOnly ? undefined : selectUpToPort}
      />
    </FixedBody>
  );
}

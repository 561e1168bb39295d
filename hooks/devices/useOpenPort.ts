import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useIsReadOnly } from '@/hooks/useProject';
import { formatPortReference } from '@/lib/format/recordLabels';
import type { Device } from '@/types/entities';
import type { PortStatus } from '@/types/portStatus';

import { useConnectPort } from './useConnectPort';

/**
 * Returns a function that opens a port's mapping. Without one, a switch port opens its editor, and
 * the port of a panel or endpoint also offers to join a cable path.
 */
export function useOpenPort(device: Device): (port: PortStatus) => void {
  const dialogs = useDialogs();
  const openLink = useOpenLink();
  const isReadOnly = useIsReadOnly();
  const connectPort = useConnectPort(device);

  function openPortEditor(port: PortStatus): void {
    openLink({ screen: 'PortEditor', params: { deviceId: device.id, portIds: [port.id] } });
  }

  function showFreePortMenu(port: PortStatus): void {
    dialogs.showMenu({
      title: formatPortReference(device.name, port.label),
      message: 'This port is in no cable path.',
      actions: [
        {
          label: 'Connect to a switch port',
          description: 'Add it to that port’s cable path',
          icon: 'ethernet-cable',
          onPress: () => connectPort(port),
        },
        {
          label: 'Edit port',
          description: 'Change its label or description',
          icon: 'pencil-outline',
          onPress: () => openPortEditor(port),
        },
      ],
    });
  }

  return (port) => {
    const { mappingId } = port;
    if (mappingId !== null) openLink({ screen: 'MappingDetail', params: { mappingId } });
    else if (device.type === 'switch' || isReadOnly) openPortEditor(port);
    else showFreePortMenu(port);
  };
}

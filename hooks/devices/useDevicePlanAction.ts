import { useOpenLink } from '@/hooks/useAppNavigation';
import { useIsReadOnly } from '@/hooks/useProject';
import type { Device } from '@/types/entities';
import type { Action } from '@/types/ui';

/** Returns the action that leads from a device to the planning of its cables, if it has one. */
export function useDevicePlanAction(device: Device): Action | null {
  const openLink = useOpenLink();
  const isReadOnly = useIsReadOnly();
  if (device.role !== 'none') {
    return {
      label: 'Show in port map',
      description: 'The cables that move from or to this switch',
      icon: 'ethernet',
      onPress: () => openLink({ screen: 'PortMap', params: { deviceId: device.id } }),
    };
  }
  if (device.type !== 'patch_panel' || isReadOnly) return null;
  return {
    label: 'Connect a range',
    description: 'Patch its ports to a run of switch ports',
    icon: 'ethernet-cable',
    onPress: () => openLink({ screen: 'ConnectRange', params: { panelId: device.id } }),
  };
}

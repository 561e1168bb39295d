import { useOpenLink } from '@/hooks/useAppNavigation';
import { useIsReadOnly } from '@/hooks/useProject';
import { suggestDeviceKind, type DeviceKind } from '@/lib/rules/devices/deviceGroups';
import type { Action } from '@/types/ui';

import { useDeviceGroups } from './useDeviceGroups';

/** Returns the action that opens the form for a new device, or null in a read-only project. */
export function useAddDevice(kind: DeviceKind | null = null): Action | null {
  const openLink = useOpenLink();
  const { data: groups = [] } = useDeviceGroups();
  if (useIsReadOnly()) return null;
  const defaults = kind ?? suggestDeviceKind(groups);
  return {
    label: 'Add device',
    icon: 'plus',
    onPress: () => openLink({ screen: 'DeviceEditor', params: { defaults } }),
  };
}

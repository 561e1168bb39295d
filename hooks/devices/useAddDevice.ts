import { useOpenLink } from '@/hooks/useAppNavigation';
import { useIsReadOnly } from '@/hooks/useProject';
import type { DeviceDefaults } from '@/lib/rules/devices/deviceForm';
import type { Action } from '@/types/ui';

/** Returns the action that opens the form for a new device, or null in a read-only project. */
export function useAddDevice(defaults?: DeviceDefaults): Action | null {
  const openLink = useOpenLink();
  if (useIsReadOnly()) return null;
  return {
    label: 'Add device',
    icon: 'plus',
    onPress: () => openLink({ screen: 'DeviceEditor', params: { defaults } }),
  };
}

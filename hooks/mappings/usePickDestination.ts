import type { PortPickerOptions } from '@/components/mappings/pickers/PortPickerDialog';
import { DEVICE_KINDS } from '@/constants/deviceKinds';
import type { PickedPort } from '@/types/portReference';

import { usePickPort } from './usePickPort';

type DestinationOptions = Pick<PortPickerOptions, 'initialPortId' | 'initialDeviceId'>;

/** Returns a function that picks a port of a target switch. Used ports stay selectable. */
export function usePickDestination(): (options?: DestinationOptions) => Promise<PickedPort | null> {
  const pickPort = usePickPort();
  return (options) =>
    pickPort({
      ...options,
      title: 'Choose the destination',
      deviceKind: DEVICE_KINDS.targetSwitch,
    });
}

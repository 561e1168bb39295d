import type { PickableDeviceKind } from '@/constants/deviceKinds';
import { getFirstFreePort } from '@/lib/queries/pickerOptions';
import type { PickedPort } from '@/types/portReference';

import { useProject } from '../useProject';
import { useServices } from '../useServices';
import { usePickDevice } from './usePickDevice';
import { usePickPort } from './usePickPort';

/** Returns a function that picks or creates a device and then, unless it has only one, its port. */
export function usePickHopPort(): (deviceKind: PickableDeviceKind) => Promise<PickedPort | null> {
  const { database } = useServices();
  const projectId = useProject().id;
  const pickDevice = usePickDevice();
  const pickPort = usePickPort();
  return async (deviceKind) => {
    const device = await pickDevice(deviceKind);
    if (!device) return null;
    if (device.portCount === 1) return getFirstFreePort(database, projectId, device);
    return pickPort({
      title: 'Choose the port',
      deviceKind,
      initialDeviceId: device.id,
      isDeviceFixed: true,
    });
  };
}

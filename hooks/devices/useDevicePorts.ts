import type { UseQueryResult } from '@tanstack/react-query';

import { useProjectQuery } from '@/hooks/useProjectQuery';
import { getDevice } from '@/lib/queries/devices';
import { listPortStatuses } from '@/lib/queries/portStatuses';
import type { Device } from '@/types/entities';
import type { PortStatus } from '@/types/portStatus';

export interface DevicePorts {
  device: Device;
  ports: PortStatus[];
}

/** Reads a device and the states of its ports. The previous device stays while the next loads. */
export function useDevicePorts(deviceId: string): UseQueryResult<DevicePorts> {
  return useProjectQuery(
    ['devicePortStatuses', deviceId],
    async (database, projectId) => ({
      device: await getDevice(database, projectId, deviceId),
      ports: await listPortStatuses(database, projectId, [deviceId]),
    }),
    { keepsPreviousData: true },
  );
}

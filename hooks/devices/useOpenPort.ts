import { useOpenLink } from '@/hooks/useAppNavigation';
import type { PortStatus } from '@/types/portStatus';

/** Returns a function that opens a port's mapping, or its editor if no mapping uses it. */
export function useOpenPort(): (port: PortStatus) => void {
  const openLink = useOpenLink();
  return ({ id, deviceId, mappingId }) =>
    openLink(
      mappingId === null
        ? { screen: 'PortEditor', params: { deviceId, portIds: [id] } }
        : { screen: 'MappingDetail', params: { mappingId } },
    );
}

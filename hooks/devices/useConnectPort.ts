import { usePickMapping } from '@/hooks/mappings/usePickMapping';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { createPickedPort } from '@/lib/rules/cablePathEdits';
import type { Device } from '@/types/entities';
import type { PortStatus } from '@/types/portStatus';

/** Returns a function that asks for a mapping, and opens its editor with `port` added to the path. */
export function useConnectPort(device: Device): (port: PortStatus) => void {
  const openLink = useOpenLink();
  const pickMapping = usePickMapping();

  async function connectPort(port: PortStatus): Promise<void> {
    const mapping = await pickMapping({ title: 'Which switch port does it lead to?' });
    if (!mapping) return;
    const addedPort = createPickedPort(device, port);
    openLink({ screen: 'MappingEditor', params: { mappingId: mapping.id, addedPort } });
  }

  return (port) => void connectPort(port);
}

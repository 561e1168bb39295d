import type { Port } from '@/types/entities';

/**
 * Lists the ports from `startPortId` on that are of its kind: access ports or uplinks. Without a
 * start port, lists all access ports.
 */
export function listPortRun<Item extends Pick<Port, 'id' | 'isUplink'>>(
  orderedPorts: readonly Item[],
  startPortId: string | null,
): Item[] {
  const startIndex = orderedPorts.findIndex((port) => port.id === startPortId);
  const isUplink = orderedPorts[startIndex]?.isUplink ?? false;
  return orderedPorts.filter((port, index) => index >= startIndex && port.isUplink === isUplink);
}

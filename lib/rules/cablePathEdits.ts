import type { PathHop } from '@/types/cablePath';
import type { Device, Port } from '@/types/entities';
import type { MappingRow } from '@/types/mappingRow';
import type { PickedPort } from '@/types/portReference';

export function getSourcePort(mapping: MappingRow): PickedPort {
  return {
    portId: mapping.sourcePortId,
    portLabel: mapping.sourcePortLabel,
    deviceId: mapping.sourceDeviceId,
    deviceName: mapping.sourceDeviceName,
    deviceType: 'switch',
  };
}

export function getDestinationPort(mapping: MappingRow): PickedPort | null {
  const { destPortId: portId, destPortLabel: portLabel } = mapping;
  const { destDeviceId: deviceId, destDeviceName: deviceName } = mapping;
  if (portId === null || portLabel === null || deviceId === null || deviceName === null) {
    return null;
  }
  return { portId, portLabel, deviceId, deviceName, deviceType: 'switch' };
}

export function createPickedPort(
  device: Pick<Device, 'id' | 'name' | 'type'>,
  port: Pick<Port, 'id' | 'label'>,
): PickedPort {
  return {
    portId: port.id,
    portLabel: port.label,
    deviceId: device.id,
    deviceName: device.name,
    deviceType: device.type,
  };
}

export function createHop(port: PickedPort): PathHop {
  return { ...port, cableLabel: null };
}

/**
 * Reverses the hops and keeps each label between the same two hops. A label on the last hop has no
 * next hop, and stays last.
 */
export function reverseCablePath<Hop extends Pick<PathHop, 'cableLabel'>>(
  hops: readonly Hop[],
): Hop[] {
  return hops
    .map((hop, index) => ({ ...hop, cableLabel: hops.at(index - 1)?.cableLabel ?? null }))
    .reverse();
}

/**
 * Adds `port` on the side away from the switch: a panel before the far-end device, if there is one,
 * and any other device at the far end. The cable in the switch port keeps its label.
 */
export function insertHop(
  hops: readonly PathHop[],
  port: PickedPort,
  sourcePort: PickedPort,
): PathHop[] {
  const newHop = createHop(port);
  if (hops.length === 0) {
    const sourceHop = createHop(sourcePort);
    return port.deviceType === 'endpoint' ? [newHop, sourceHop] : [sourceHop, newHop];
  }

  const startsAtSource = hops[0]?.portId === sourcePort.portId;
  const hopsFromSource = startsAtSource ? [...hops] : reverseCablePath(hops);
  const hasFarEndDevice = hops.length > 1 && hopsFromSource.at(-1)?.deviceType !== 'patch_panel';
  const isInnerHop = hasFarEndDevice && port.deviceType === 'patch_panel';
  hopsFromSource.splice(isInnerHop ? -1 : hops.length, 0, newHop);
  return startsAtSource ? hopsFromSource : reverseCablePath(hopsFromSource);
}

export function moveHop(hops: readonly PathHop[], fromIndex: number, toIndex: number): PathHop[] {
  const reorderedHops = [...hops];
  const movedHops = reorderedHops.splice(fromIndex, 1);
  reorderedHops.splice(toIndex, 0, ...movedHops);
  return reorderedHops;
}

/** Removes a hop with the cable on its far side, so the cable in the switch port keeps its label. */
export function removeHop(
  hops: readonly PathHop[],
  hopIndex: number,
  sourcePortId: string,
): PathHop[] {
  const endsAtSource = hops[0]?.portId !== sourcePortId && hops.at(-1)?.portId === sourcePortId;
  const isLastHop = hopIndex === hops.length - 1;
  if (!endsAtSource || isLastHop) return hops.filter((_, index) => index !== hopIndex);

  const reversedIndex = hops.length - 1 - hopIndex;
  const hopsFromSource = reverseCablePath(hops).filter((_, index) => index !== reversedIndex);
  // Without its endpoint, a path is valid only if it starts at the source.
  return hopIndex === 0 ? hopsFromSource : reverseCablePath(hopsFromSource);
}

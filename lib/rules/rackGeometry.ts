/** Rack elevations in U and lanes, for the screen and the report to scale. */

import type { Device } from '@/types/entities';

import { getMemberUHeight, getMemberUPosition } from './deviceLocation';
import { groupBy } from './groupBy';
import { groupPortsByMember, type LayoutPort, type StackMember } from './portLayout';
import { compareText, createNaturalSortKey, foldCase } from './text';

const STANDARD_RACK_HEIGHT = 42;
const UNNAMED_RACK = 'Unnamed rack';

type RackPort = LayoutPort & { deviceId: string };

/** A device, or one member of a stack, at its position. */
export interface RackPlacement<Item> {
  device: Device;
  /** Null for a device without ports. */
  member: StackMember<Item> | null;
  isStackMember: boolean;
  /** The lowest U. */
  uPosition: number;
  uHeight: number;
  /** Placements that share a U divide the rack's width into `laneCount` equal lanes. */
  laneIndex: number;
  laneCount: number;
}

export interface RackElevation<Item> {
  name: string;
  uCount: number;
  usedUCount: number;
  /** From the top down. */
  placements: RackPlacement<Item>[];
}

export interface RackDevices {
  name: string;
  devices: Device[];
}

export interface RackOverlap {
  rackName: string;
  /** The highest U that both occupy. */
  uPosition: number;
  devices: [Device, Device];
}

type USpan = Pick<RackPlacement<unknown>, 'uPosition' | 'uHeight'>;

export function getTopU(span: USpan): number {
  return span.uPosition + span.uHeight - 1;
}

/** "U38", or "U37 to U38". */
export function formatUSpan(span: USpan): string {
  return span.uHeight > 1 ? `U${span.uPosition} to U${getTopU(span)}` : `U${span.uPosition}`;
}

/** Groups the devices that have a U position by rack, ignoring case, in natural order. */
export function groupDevicesByRack(devices: readonly Device[]): RackDevices[] {
  const placedDevices = devices.filter((device) => device.uPosition !== null);
  const groups = groupBy(placedDevices, (device) => foldCase(device.rack ?? UNNAMED_RACK));
  return Array.from(groups.values(), (group) => ({
    name: group[0].rack ?? UNNAMED_RACK,
    devices: group,
  })).sort((left, right) =>
    compareText(createNaturalSortKey(left.name), createNaturalSortKey(right.name)),
  );
}

/** Returns a placement for each stack member, or none for a device without a position. */
export function listDevicePlacements<Item extends RackPort>(
  device: Device,
  ports: readonly Item[],
): RackPlacement<Item>[] {
  const members = groupPortsByMember(ports);
  const isStackMember = members.length > 1 || members.some(({ index }) => index > 0);
  const uHeight = getMemberUHeight(device.uHeight, members.length);
  return (members.length > 0 ? members : [null]).flatMap((member) => {
    const uPosition = getMemberUPosition(device, isStackMember ? member : null);
    if (uPosition === null) return [];
    return { device, member, isStackMember, uPosition, uHeight, laneIndex: 0, laneCount: 1 };
  });
}

/** Splits placements, sorted from the top down, wherever none spans the boundary between two U. */
function listClusters<Item>(placements: readonly RackPlacement<Item>[]): RackPlacement<Item>[][] {
  const clusters: RackPlacement<Item>[][] = [];
  let lowestU = Infinity;
  for (const placement of placements) {
    if (getTopU(placement) < lowestU) clusters.push([]);
    clusters.at(-1)?.push(placement);
    lowestU = Math.min(lowestU, placement.uPosition);
  }
  return clusters;
}

function assignLanes<Item>(cluster: readonly RackPlacement<Item>[]): RackPlacement<Item>[] {
  const lowestUByLane: number[] = [];
  const placements = cluster.map((placement) => {
    const freeLaneIndex = lowestUByLane.findIndex((lowestU) => lowestU > getTopU(placement));
    const laneIndex = freeLaneIndex === -1 ? lowestUByLane.length : freeLaneIndex;
    lowestUByLane[laneIndex] = placement.uPosition;
    return { ...placement, laneIndex };
  });
  return placements.map((placement) => ({ ...placement, laneCount: lowestUByLane.length }));
}

export function getOccupiedUPositions(placements: readonly RackPlacement<unknown>[]): Set<number> {
  return new Set(
    placements.flatMap(({ uPosition, uHeight }) =>
      Array.from({ length: uHeight }, (_, offset) => uPosition + offset),
    ),
  );
}

/** `ports` are those of the rack's devices; they name the stack members. */
export function buildRackElevation<Item extends RackPort>(
  rack: RackDevices,
  ports: readonly Item[],
): RackElevation<Item> {
  const portsByDeviceId = groupBy(ports, (port) => port.deviceId);
  const placements = rack.devices
    .flatMap((device) => listDevicePlacements(device, portsByDeviceId.get(device.id) ?? []))
    .sort(
      (left, right) =>
        getTopU(right) - getTopU(left) || compareText(left.device.role, right.device.role),
    );
  const occupiedUPositions = getOccupiedUPositions(placements);
  return {
    name: rack.name,
    uCount: Math.max(STANDARD_RACK_HEIGHT, ...occupiedUPositions),
    usedUCount: occupiedUPositions.size,
    placements: listClusters(placements).flatMap(assignLanes),
  };
}

/** Builds an elevation for each rack that holds one of `devices`. */
export function listRackElevations<Item extends RackPort>(
  devices: readonly Device[],
  ports: readonly Item[],
): RackElevation<Item>[] {
  const portsByDeviceId = groupBy(ports, (port) => port.deviceId);
  return groupDevicesByRack(devices).map((rack) => {
    const rackPorts = rack.devices.flatMap((device) => portsByDeviceId.get(device.id) ?? []);
    return buildRackElevation(rack, rackPorts);
  });
}

/** A target may take the position of the current switch that it replaces. */
function canSharePosition(left: Device, right: Device): boolean {
  return left.role !== 'none' && right.role !== 'none' && left.role !== right.role;
}

/** Lists each device that overlaps another one above or beside it, once. */
export function listElevationOverlaps(rack: RackElevation<unknown>): RackOverlap[] {
  const overlapByDeviceId = new Map<string, RackOverlap>();
  for (const [index, placement] of rack.placements.entries()) {
    const { device } = placement;
    const uPosition = getTopU(placement);
    const other = rack.placements.find(
      (candidate, candidateIndex) =>
        candidateIndex < index &&
        candidate.uPosition <= uPosition &&
        candidate.device !== device &&
        !canSharePosition(candidate.device, device),
    );
    if (!other || overlapByDeviceId.has(device.id)) continue;
    overlapByDeviceId.set(device.id, {
      rackName: rack.name,
      uPosition,
      devices: [other.device, device],
    });
  }
  return [...overlapByDeviceId.values()];
}

/** Lists the overlaps of all racks. Only the ports of switches are needed. */
export function listRackOverlaps(
  devices: readonly Device[],
  ports: readonly RackPort[],
): RackOverlap[] {
  return listRackElevations(devices, ports).flatMap(listElevationOverlaps);
}

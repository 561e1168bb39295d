/** Loads the cable that Cutover shows, and the one that follows it. */

import { belongsToProject } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import { summarizeCablePath, type CablePathSummary } from '@/lib/rules/cablePathSummary';
import { formatDeviceLocation } from '@/lib/rules/deviceLocation';
import type { MappingRow } from '@/types/mappingRow';
import type { PickedPort } from '@/types/portReference';

import { listCableHops } from './cablePaths';
import {
  findAdjacentCable,
  findCablePosition,
  getCableNumberInStep,
  type CablePosition,
  type CableSearch,
} from './cablePositions';
import { getMappingRow } from './mappingRows';
import { findOccupiedPort } from './occupiedPort';

export interface CableCursor {
  /** Null starts at the first cable. */
  mappingId: string | null;
  /** True selects this cable in any state; false, the first cable to move at or after it. */
  isExact: boolean;
}

/** A mapping with what the technician needs to find its cable and ports. */
export interface LocatedCable extends MappingRow, CablePathSummary {
  sourceLocation: string | null;
  destLocation: string | null;
  /** Replaces the source as the port to unplug from; see `findOccupiedPort`. */
  occupiedPort: (PickedPort & { location: string | null }) | null;
}

export interface CutoverCable extends LocatedCable {
  numberInStep: { cableNumber: number; cableCount: number } | null;
}

export interface CutoverCables {
  cable: CutoverCable | null;
  /** The next cable to move. Loading it ahead lets Mark moved advance without a read. */
  nextCable: CutoverCable | null;
}

export async function getLocatedCable(
  database: Database,
  projectId: string,
  mappingId: string,
): Promise<LocatedCable> {
  const mapping = await getMappingRow(database, projectId, mappingId);
  const hops = await listCableHops(database, projectId, [mappingId]);
  const occupiedPort = await findOccupiedPort(database, projectId, mapping);
  const devices = await database
    .selectFrom('devices')
    .selectAll()
    .where(belongsToProject('devices', projectId))
    .where('id', 'in', [
      mapping.sourceDeviceId,
      mapping.destDeviceId,
      occupiedPort?.deviceId ?? null,
    ])
    .execute();

  function formatLocation(deviceId: string | null, portLabel: string | null): string | null {
    const device = devices.find(({ id }) => id === deviceId);
    return device ? formatDeviceLocation(device, portLabel) : null;
  }

  return {
    ...mapping,
    ...summarizeCablePath(hops, mapping.sourcePortId),
    sourceLocation: formatLocation(mapping.sourceDeviceId, mapping.sourcePortLabel),
    destLocation: formatLocation(mapping.destDeviceId, mapping.destPortLabel),
    occupiedPort: occupiedPort && {
      ...occupiedPort,
      location: formatLocation(occupiedPort.deviceId, occupiedPort.portLabel),
    },
  };
}

async function getCutoverCable(
  database: Database,
  projectId: string,
  position: CablePosition,
): Promise<CutoverCable> {
  return {
    ...(await getLocatedCable(database, projectId, position.mappingId)),
    numberInStep:
      position.stepId === null ? null : await getCableNumberInStep(database, projectId, position),
  };
}

async function resolveCursor(
  database: Database,
  projectId: string,
  { mappingId, isExact }: CableCursor,
): Promise<CablePosition | undefined> {
  const position =
    mappingId === null ? undefined : await findCablePosition(database, projectId, mappingId);
  if (position && (isExact || position.isToMove)) return position;
  return findAdjacentCable(database, projectId, {
    from: position ?? null,
    direction: 'asc',
    filter: 'toMove',
  });
}

export async function getCutoverCables(
  database: Database,
  projectId: string,
  cursor: CableCursor,
): Promise<CutoverCables> {
  const position = await resolveCursor(database, projectId, cursor);
  if (!position) return { cable: null, nextCable: null };

  const cable = await getCutoverCable(database, projectId, position);
  const nextPosition = await findAdjacentCable(database, projectId, {
    from: position,
    direction: 'asc',
    filter: 'toMove',
  });
  if (!nextPosition || nextPosition.mappingId === cable.id) return { cable, nextCable: null };
  return { cable, nextCable: await getCutoverCable(database, projectId, nextPosition) };
}

/** Returns the id of the cable before or after `mappingId`, whatever its state. */
export async function getAdjacentCableId(
  database: Database,
  projectId: string,
  mappingId: string,
  direction: CableSearch['direction'],
): Promise<string> {
  const from = (await findCablePosition(database, projectId, mappingId)) ?? null;
  const position = await findAdjacentCable(database, projectId, { from, direction, filter: 'all' });
  return position?.mappingId ?? mappingId;
}

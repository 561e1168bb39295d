import { sql } from 'kysely';

import { belongsToProject } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import type { Mapping } from '@/types/entities';
import type { MappingRow } from '@/types/mappingRow';
import type { PickedPort } from '@/types/portReference';

import { MAPPING_ROW_COLUMNS, orderBySourcePort, queryMappings } from './mappingRows';
import { listPickedPorts } from './pickedPorts';

/**
 * Returns the previous destination that still holds the cable after "Use another port", or null
 * if the cable is where its state implies.
 */
export async function findOccupiedPort(
  database: Database,
  projectId: string,
  mapping: Pick<Mapping, 'id' | 'state'>,
): Promise<PickedPort | null> {
  if (mapping.state !== 'mapped') return null;
  // A physical rollback returns the cable to its source. An undo or a retest does not move it.
  const rollback = await database
    .selectFrom('rollbacks')
    .select('occupiedPortId')
    .where(belongsToProject('rollbacks', projectId))
    .where('mappingId', '=', mapping.id)
    .where((builder) => builder('kind', '=', 'physical').or('occupiedPortId', 'is not', null))
    .orderBy(sql`rollbacks.rowid`, 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!rollback?.occupiedPortId) return null;
  const [port] = await listPickedPorts(database, projectId, [rollback.occupiedPortId]);
  return port ?? null;
}

/**
 * Lists the cables that are `mapped` again but still in their previous destination. Each row has
 * that port as its destination.
 */
export async function listReassignedCables(
  database: Database,
  projectId: string,
): Promise<MappingRow[]> {
  const mappingIds = database
    .selectFrom('rollbacks')
    .select('mappingId')
    .where('projectId', '=', projectId)
    .where('occupiedPortId', 'is not', null);
  const mappings = await orderBySourcePort(queryMappings(database, projectId))
    .select(MAPPING_ROW_COLUMNS)
    .where('mappings.id', 'in', mappingIds)
    .execute();
  const cables: MappingRow[] = [];
  for (const mapping of mappings) {
    const port = await findOccupiedPort(database, projectId, mapping);
    if (!port) continue;
    cables.push({
      ...mapping,
      destDeviceId: port.deviceId,
      destDeviceName: port.deviceName,
      destPortId: port.portId,
      destPortLabel: port.portLabel,
    });
  }
  return cables;
}

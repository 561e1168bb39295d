import { sql } from 'kysely';

import { belongsToProject } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import type { Mapping } from '@/types/entities';
import type { PickedPort } from '@/types/portReference';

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
  const portId = database
    .selectFrom('rollbacks')
    .select('occupiedPortId')
    .where(belongsToProject('rollbacks', projectId))
    .where('mappingId', '=', mapping.id)
    .where((builder) => builder('kind', '=', 'physical').or('occupiedPortId', 'is not', null))
    .orderBy(sql`rollbacks.rowid`, 'desc')
    .limit(1);
  const port = await database
    .selectFrom('ports')
    .innerJoin('devices', 'devices.id', 'ports.deviceId')
    .select([
      'ports.id as portId',
      'ports.label as portLabel',
      'ports.deviceId',
      'devices.name as deviceName',
      'devices.type as deviceType',
    ])
    .where('ports.id', '=', sql<string>`${portId}`)
    .executeTakeFirst();
  return port ?? null;
}

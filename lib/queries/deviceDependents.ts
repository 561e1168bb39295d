import { sql } from 'kysely';

import { isInList } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import type { DeviceDependents } from '@/lib/rules/devices/deviceDeletion';

import { getDevice } from './devices';
import { MAPPING_ROW_COLUMNS, orderBySourcePort, queryMappings } from './mappingRows';

const HAS_CABLE_PATH = sql<boolean>`EXISTS (SELECT 1 FROM cableHops WHERE mappingId = mappings.id)`;

export async function getDeviceDependents(
  database: Database,
  projectId: string,
  deviceId: string,
): Promise<DeviceDependents> {
  const device = await getDevice(database, projectId, deviceId);
  const portIds = sql`(SELECT id FROM ports WHERE deviceId = ${deviceId})`;
  const mappingIds = sql<string>`(
    SELECT id FROM mappings WHERE sourcePortId IN ${portIds} OR destPortId IN ${portIds}
    UNION SELECT mappingId FROM cableHops WHERE portId IN ${portIds}
  )`;
  const mappings = await orderBySourcePort(queryMappings(database, projectId))
    .select([...MAPPING_ROW_COLUMNS, HAS_CABLE_PATH.as('hasCablePath')])
    .where('mappings.id', 'in', mappingIds)
    .execute();

  const ownMappings = mappings.filter((mapping) => mapping.sourceDeviceId === deviceId);
  const { photoCount } = await database
    .selectFrom('photos')
    .select(({ fn }) => fn.countAll<number>().as('photoCount'))
    .where('projectId', '=', projectId)
    .where(isInList('ownerId', [deviceId, ...ownMappings.map((mapping) => mapping.id)]))
    .executeTakeFirstOrThrow();
  return { device, mappings, photoCount };
}

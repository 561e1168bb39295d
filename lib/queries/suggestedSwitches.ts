/** The switches that Auto-map and the port pickers start from. */

import { sql, type SqlBool } from 'kysely';

import type { Database } from '@/lib/database/schema';

import { matchesStateFilter } from './mappingFilter';
import { queryMappings, queryMappingsInOrder } from './mappingRows';

const SOURCE_CONDITIONS_BY_PRIORITY = [
  matchesStateFilter('undecided'),
  sql<SqlBool>`mappings.state = 'unmapped' AND mappings.isExcluded = 0`,
  sql<SqlBool>`TRUE`,
];

const HAS_DESTINATION_PORTS = sql<SqlBool>`EXISTS (
  SELECT 1 FROM ports CROSS JOIN mappings
  WHERE ports.deviceId = devices.id AND mappings.destPortId = ports.id
)`;

/** Returns the first current switch that still has ports to map, or else the first one. */
export async function findSuggestedSourceId(
  database: Database,
  projectId: string,
): Promise<string | null> {
  for (const condition of SOURCE_CONDITIONS_BY_PRIORITY) {
    const device = await queryMappingsInOrder(database, projectId)
      .select('sourceDevice.id')
      .where(condition)
      .limit(1)
      .executeTakeFirst();
    if (device) return device.id;
  }
  return null;
}

/** Returns the target that takes most of a switch's cables, or else the first unused target. */
export async function findSuggestedTargetId(
  database: Database,
  projectId: string,
  sourceDeviceId: string,
): Promise<string | null> {
  const usedTarget = await queryMappings(database, projectId)
    .select('destPort.deviceId')
    .where('sourcePort.deviceId', '=', sourceDeviceId)
    .where('mappings.state', '!=', 'unmapped')
    .groupBy('destPort.deviceId')
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .limit(1)
    .executeTakeFirst();
  if (usedTarget) return usedTarget.deviceId;

  const firstTarget = await database
    .selectFrom('devices')
    .select('id')
    .where('projectId', '=', projectId)
    .where('role', '=', 'target')
    .orderBy(HAS_DESTINATION_PORTS)
    .orderBy('sortKey')
    .limit(1)
    .executeTakeFirst();
  return firstTarget?.id ?? null;
}

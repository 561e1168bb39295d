import { sql } from 'kysely';

import { belongsToProject, isInList } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import type { MappingState } from '@/types/entities';
import type { PortStatus } from '@/types/portStatus';

/** A panel port can be in several paths; the first one recorded represents it. */
const MAPPING_ID_OF_PORT = sql<string>`coalesce(
  (SELECT id FROM mappings WHERE sourcePortId = ports.id),
  (SELECT id FROM mappings WHERE destPortId = ports.id),
  (SELECT mappingId FROM cableHops WHERE portId = ports.id)
)`;

/** Lists the ports of the given devices, each device's in natural order. */
export function listPortStatuses(
  database: Database,
  projectId: string,
  deviceIds: readonly string[],
): Promise<PortStatus[]> {
  return database
    .selectFrom('ports')
    .leftJoin('mappings as mapping', (join) => join.on('mapping.id', '=', MAPPING_ID_OF_PORT))
    .select([
      'ports.id',
      'ports.deviceId',
      'ports.label',
      'ports.isUplink',
      'ports.isFaulty',
      'mapping.id as mappingId',
      sql<MappingState>`coalesce(mapping.state, 'unmapped')`.as('state'),
    ])
    .where(belongsToProject('ports', projectId))
    .where(isInList('ports.deviceId', deviceIds))
    .orderBy('ports.deviceId')
    .orderBy('ports.sortKey')
    .execute();
}

import { belongsToProject, isInList } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import type { CableHopRow, PortUsage } from '@/types/cablePath';

import { queryMappings } from './mappingRows';

/** Lists the hops of the given mappings, or of the whole project, ordered by mapping and `seq`. */
export function listCableHops(
  database: Database,
  projectId: string,
  mappingIds?: readonly string[],
): Promise<CableHopRow[]> {
  const query = database
    .selectFrom('cableHops')
    .leftJoin('ports', 'ports.id', 'cableHops.portId')
    .leftJoin('devices', 'devices.id', 'ports.deviceId')
    .select([
      'cableHops.id',
      'cableHops.mappingId',
      'cableHops.seq',
      'cableHops.portId',
      'cableHops.cableLabel',
      'ports.label as portLabel',
      'ports.deviceId',
      'devices.name as deviceName',
      'devices.type as deviceType',
    ])
    .orderBy('cableHops.mappingId')
    .orderBy('cableHops.seq');
  if (!mappingIds) return query.where('cableHops.projectId', '=', projectId).execute();
  return query
    .where(belongsToProject('cableHops', projectId))
    .where(isInList('cableHops.mappingId', mappingIds))
    .execute();
}

/** Lists the paths that run through any of `portIds`. */
export function listPortUsages(
  database: Database,
  projectId: string,
  portIds: readonly string[],
): Promise<PortUsage[]> {
  return queryMappings(database, projectId)
    .innerJoin('cableHops', 'cableHops.mappingId', 'mappings.id')
    .select([
      'cableHops.portId',
      'cableHops.mappingId',
      'sourceDevice.name as sourceDeviceName',
      'sourcePort.label as sourcePortLabel',
    ])
    .distinct()
    .where(isInList('cableHops.portId', portIds))
    .execute();
}

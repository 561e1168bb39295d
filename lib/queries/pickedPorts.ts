import { belongsToProject, isInList } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import type { PickedPort } from '@/types/portReference';

/** Lists the given ports with their devices, unordered. Ids of other projects are ignored. */
export function listPickedPorts(
  database: Database,
  projectId: string,
  portIds: readonly string[],
): Promise<PickedPort[]> {
  return database
    .selectFrom('ports')
    .innerJoin('devices', 'devices.id', 'ports.deviceId')
    .select([
      'ports.id as portId',
      'ports.label as portLabel',
      'ports.deviceId',
      'devices.name as deviceName',
      'devices.type as deviceType',
    ])
    .where(belongsToProject('ports', projectId))
    .where(isInList('ports.id', portIds))
    .execute();
}

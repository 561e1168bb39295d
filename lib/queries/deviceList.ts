import { sql } from 'kysely';

import { containsAllWords, isInList } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import { formatMappingSource } from '@/lib/format/recordLabels';
import {
  isSinglePortEndpoint,
  listCountedGroups,
  type CountedDeviceGroup,
  type DeviceKind,
} from '@/lib/rules/devices/deviceGroups';
import { groupDevicesByRack, type RackDevices } from '@/lib/rules/rackGeometry';
import { splitSearchWords } from '@/lib/rules/text';
import type { Device, DeviceRole } from '@/types/entities';
import type { Page } from '@/types/page';

import { MAPPING_END_COLUMNS, queryMappings } from './mappingRows';

const SEARCHED_COLUMNS = ['name', 'model', 'rack', 'assetTag'];

export interface DeviceFilter {
  searchText?: string;
  kind?: DeviceKind | null;
  hiddenRole?: DeviceRole | null;
  /** Only devices without a U position. */
  isUnplaced?: boolean;
}

export interface ListedDevice extends Device {
  /** The source port whose cable path reaches a single-port endpoint: "idf3-old Gi1/0/5". */
  connectedPort: string | null;
}

async function addConnectedPorts(
  database: Database,
  projectId: string,
  devices: readonly Device[],
): Promise<ListedDevice[]> {
  const endpointIds = devices.filter(isSinglePortEndpoint).map((device) => device.id);
  const query = queryMappings(database, projectId)
    .innerJoin('cableHops', 'cableHops.mappingId', 'mappings.id')
    .innerJoin('ports as endpointPort', 'endpointPort.id', 'cableHops.portId')
    .select(['endpointPort.deviceId', ...MAPPING_END_COLUMNS])
    .where(isInList('endpointPort.deviceId', endpointIds));
  const rows = endpointIds.length > 0 ? await query.execute() : [];
  const portByDeviceId = new Map(rows.map((row) => [row.deviceId, formatMappingSource(row)]));
  return devices.map((device) => ({
    ...device,
    connectedPort: portByDeviceId.get(device.id) ?? null,
  }));
}

/** Lists devices in the order of `DEVICE_GROUPS`, and naturally within a group. */
export async function listDevicePage(
  database: Database,
  projectId: string,
  { searchText = '', kind, hiddenRole, isUnplaced }: DeviceFilter,
  page: Page,
): Promise<ListedDevice[]> {
  let query = database
    .selectFrom('devices')
    .selectAll()
    .where('projectId', '=', projectId)
    .where(containsAllWords(SEARCHED_COLUMNS, splitSearchWords(searchText)));
  if (kind) {
    query = query.where('type', '=', kind.type).where('role', '=', kind.role);
  } else {
    query = query
      .orderBy('type', 'desc')
      .orderBy(sql`role = 'none'`)
      .orderBy('role');
  }
  if (hiddenRole) query = query.where('role', '<>', hiddenRole);
  if (isUnplaced) query = query.where('uPosition', 'is', null);
  query = query.orderBy('sortKey').orderBy('id').limit(page.limit).offset(page.offset);
  return addConnectedPorts(database, projectId, await query.execute());
}

export async function countDevicesByGroup(
  database: Database,
  projectId: string,
): Promise<CountedDeviceGroup[]> {
  const counts = await database
    .selectFrom('devices')
    .select(({ fn }) => ['type', 'role', fn.countAll<number>().as('count')])
    .where('projectId', '=', projectId)
    .groupBy(['type', 'role'])
    .execute();
  return listCountedGroups(counts);
}

/** Lists each rack with the devices that have a position in it. */
export async function listRacks(database: Database, projectId: string): Promise<RackDevices[]> {
  const devices = await database
    .selectFrom('devices')
    .selectAll()
    .where('projectId', '=', projectId)
    .where('uPosition', 'is not', null)
    .orderBy('role')
    .orderBy('sortKey')
    .execute();
  return groupDevicesByRack(devices);
}

/** Lists the first `limit` rack names in use, for the form to suggest. */
export async function listRackNames(
  database: Database,
  projectId: string,
  limit: number,
): Promise<string[]> {
  const rows = await database
    .selectFrom('devices')
    .select('rack')
    .distinct()
    .where('projectId', '=', projectId)
    .where('rack', 'is not', null)
    .orderBy('rack')
    .limit(limit)
    .execute();
  return rows.flatMap(({ rack }) => rack ?? []);
}

import { sql } from 'kysely';

import { containsAllWords } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import {
  listCountedGroups,
  type CountedDeviceGroup,
  type DeviceKind,
} from '@/lib/rules/devices/deviceGroups';
import { groupDevicesByRack, type RackDevices } from '@/lib/rules/rackGeometry';
import { splitSearchWords } from '@/lib/rules/text';
import type { Device, DeviceRole } from '@/types/entities';
import type { Page } from '@/types/page';

const SEARCHED_COLUMNS = ['name', 'model', 'rack', 'assetTag'];

export interface DeviceFilter {
  searchText?: string;
  kind?: DeviceKind | null;
  hiddenRole?: DeviceRole | null;
  /** Only devices without a U position. */
  isUnplaced?: boolean;
}

/** Lists devices in the order of `DEVICE_GROUPS`, and naturally within a group. */
export function listDevicePage(
  database: Database,
  projectId: string,
  { searchText = '', kind, hiddenRole, isUnplaced }: DeviceFilter,
  page: Page,
): Promise<Device[]> {
  let query = database
    .selectFrom('devices')
    .selectAll()
    .where('projectId', '=', projectId)
    .where(containsAllWords(SEARCHED_COLUMNS, splitSearchWords(searchText)));
  if (kind) query = query.where('type', '=', kind.type).where('role', '=', kind.role);
  else
    query = query
      .orderBy('type', 'desc')
      .orderBy(sql`role = 'none'`)
      .orderBy('role');
  if (hiddenRole) query = query.where('role', '<>', hiddenRole);
  if (isUnplaced) query = query.where('uPosition', 'is', null);
  return query.orderBy('sortKey').orderBy('id').limit(page.limit).offset(page.offset).execute();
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

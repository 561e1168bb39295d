import { belongsToProject, isInList } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import { requireRecord } from '@/lib/errors';
import { summarizeCablePath, type CablePathSummary } from '@/lib/rules/cablePathSummary';
import { groupBy } from '@/lib/rules/groupBy';
import { EMPTY_MAPPING_FILTER, type MappingFilter } from '@/lib/rules/mappingSearch';
import { sumMappingCounts, type MappingCounts } from '@/lib/rules/progress';
import type { Mapping } from '@/types/entities';
import type { MappingRow } from '@/types/mappingRow';
import type { Page } from '@/types/page';

import { listCableHops } from './cablePaths';
import { matchesStateFilter, queryFilteredMappings } from './mappingFilter';
import { MAPPING_ROW_COLUMNS, queryMappings } from './mappingRows';

/** A current switch with counts over all of its ports, whatever the filter. */
export interface SwitchGroup {
  deviceId: string;
  deviceName: string;
  /** The ports that are not marked Not moving. */
  movingCount: number;
  mappedCount: number;
}

export interface PortMapRow extends MappingRow, CablePathSummary {
  group: SwitchGroup;
}

function listSwitchGroups(
  database: Database,
  projectId: string,
  deviceIds: readonly string[],
): Promise<SwitchGroup[]> {
  return queryMappings(database, projectId)
    .select(({ fn }) => [
      'sourceDevice.id as deviceId',
      'sourceDevice.name as deviceName',
      fn.countAll<number>().filterWhere('mappings.isExcluded', '=', false).as('movingCount'),
      fn.count<number>('mappings.destPortId').as('mappedCount'),
    ])
    .where(isInList('sourceDevice.id', deviceIds))
    .groupBy('sourceDevice.id')
    .execute();
}

export async function listPortMapRows(
  database: Database,
  projectId: string,
  filter: MappingFilter,
  page: Page,
): Promise<PortMapRow[]> {
  const rows = await queryFilteredMappings(database, projectId, filter)
    .select(MAPPING_ROW_COLUMNS)
    .offset(page.offset)
    .limit(page.limit)
    .execute();
  const deviceIds = new Set(rows.map((row) => row.sourceDeviceId));
  const groups = await listSwitchGroups(database, projectId, [...deviceIds]);
  const groupByDeviceId = new Map(groups.map((group) => [group.deviceId, group]));
  const hops = await listCableHops(
    database,
    projectId,
    rows.map((row) => row.id),
  );
  const hopsByMappingId = groupBy(hops, (hop) => hop.mappingId);
  return rows.map((row) => ({
    ...row,
    ...summarizeCablePath(hopsByMappingId.get(row.id) ?? [], row.sourcePortId),
    group: requireRecord(groupByDeviceId.get(row.sourceDeviceId), 'switch'),
  }));
}

export async function listFilteredMappingIds(
  database: Database,
  projectId: string,
  filter: MappingFilter,
): Promise<string[]> {
  const rows = await queryFilteredMappings(database, projectId, filter)
    .select('mappings.id')
    .execute();
  return rows.map((row) => row.id);
}

/** Counts the ports in use that are neither mapped nor marked Not moving. */
export async function countUndecidedPorts(database: Database, projectId: string): Promise<number> {
  const { count } = await database
    .selectFrom('mappings')
    .innerJoin('ports as sourcePort', 'sourcePort.id', 'mappings.sourcePortId')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('mappings.projectId', '=', projectId)
    .where(matchesStateFilter('undecided'))
    .executeTakeFirstOrThrow();
  return count;
}

export interface StateFilterCounts extends MappingCounts {
  undecided: number;
}

/** Counts the mappings that start at, end at or run through a device. */
export async function getDeviceStateCounts(
  database: Database,
  projectId: string,
  deviceId: string,
): Promise<StateFilterCounts> {
  const query = queryFilteredMappings(database, projectId, { ...EMPTY_MAPPING_FILTER, deviceId })
    .clearOrderBy()
    .select(({ fn }) => fn.countAll<number>().as('count'));
  const groups = await query
    .select(['mappings.state', 'mappings.isExcluded'])
    .groupBy(['mappings.state', 'mappings.isExcluded'])
    .execute();
  const undecided = await query.where(matchesStateFilter('undecided')).executeTakeFirstOrThrow();
  return { ...sumMappingCounts(groups), undecided: undecided.count };
}

export function listMappingStates(
  database: Database,
  projectId: string,
  mappingIds: readonly string[],
): Promise<Pick<Mapping, 'state' | 'isExcluded'>[]> {
  return database
    .selectFrom('mappings')
    .select(['state', 'isExcluded'])
    .where(belongsToProject('mappings', projectId))
    .where(isInList('id', mappingIds))
    .execute();
}

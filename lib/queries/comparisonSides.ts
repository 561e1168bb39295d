/** The port counts of the current and the target switches, aggregated in SQL. */

import type { Database } from '@/lib/database/schema';
import { summarizeCurrentSide, summarizeTargetSide } from '@/lib/rules/comparison/portCounts';
import type { ComparisonSides, CurrentSwitchCounts, TargetSwitchCounts } from '@/types/comparison';

import { listDevices } from './devices';
import { matchesStateFilter } from './mappingFilter';
import { IS_SOURCE_PORT_IN_USE, queryMappingsInOrder } from './mappingRows';

/** A current switch has exactly one mapping per port. */
function listCurrentSwitchCounts(
  database: Database,
  projectId: string,
): Promise<CurrentSwitchCounts[]> {
  return queryMappingsInOrder(database, projectId)
    .clearOrderBy()
    .select(({ fn }) => {
      const rowCount = fn.countAll<number>();
      return [
        'sourceDevice.id as deviceId',
        rowCount.as('portCount'),
        rowCount.filterWhere(IS_SOURCE_PORT_IN_USE).as('inUseCount'),
        rowCount.filterWhere('mappings.destPortId', 'is not', null).as('mappedCount'),
        rowCount.filterWhere(matchesStateFilter('excluded')).as('excludedCount'),
        rowCount.filterWhere(matchesStateFilter('undecided')).as('unmappedInUseCount'),
      ];
    })
    .groupBy(['sourceDevice.sortKey', 'sourceDevice.id'])
    .execute();
}

function listTargetSwitchCounts(
  database: Database,
  projectId: string,
): Promise<TargetSwitchCounts[]> {
  return database
    .selectFrom('devices')
    .innerJoin('ports', 'ports.deviceId', 'devices.id')
    .leftJoin('mappings', 'mappings.destPortId', 'ports.id')
    .select(({ fn }) => [
      'devices.id as deviceId',
      fn.count<number>('mappings.destPortId').as('usedCount'),
      fn
        .countAll<number>()
        .filterWhere('mappings.destPortId', 'is', null)
        .filterWhere('ports.isFaulty', '=', true)
        .as('faultyCount'),
    ])
    .where('devices.projectId', '=', projectId)
    .where('devices.role', '=', 'target')
    .groupBy(['devices.sortKey', 'devices.id'])
    .execute();
}

export async function getComparisonSides(
  database: Database,
  projectId: string,
): Promise<ComparisonSides> {
  const switches = await listDevices(database, projectId, { type: 'switch' });
  return {
    current: summarizeCurrentSide(switches, await listCurrentSwitchCounts(database, projectId)),
    target: summarizeTargetSide(switches, await listTargetSwitchCounts(database, projectId)),
  };
}

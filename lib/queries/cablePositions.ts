/**
 * Steps through the order that `workingOrder.ts` defines, one cable at a time. A search starts at a
 * position and follows the indexes, so its cost does not depend on the size of the project.
 */

import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { Database } from '@/lib/database/schema';

import { queryMappings, queryMappingsInOrder } from './mappingRows';
import { IS_IN_NO_STEP } from './stepMappings';
import { IS_FIRST_STEP_OF_MAPPING } from './workingOrder';

export interface CablePosition {
  mappingId: string;
  /** Null for a cable of no step, as is `stepOrder`. */
  stepId: string | null;
  stepOrder: number | null;
  deviceSortKey: string;
  deviceId: string;
  portSortKey: string;
}

export interface CableSearch {
  /** Null starts before the first cable. */
  from: CablePosition | null;
  direction: 'asc' | 'desc';
  /** `toMove` finds only mapped cables whose step is neither skipped nor failed. */
  filter: 'all' | 'toMove';
}

const SOURCE_COLUMNS = [
  'mappings.id as mappingId',
  'sourceDevice.sortKey as deviceSortKey',
  'sourceDevice.id as deviceId',
  'sourcePort.sortKey as portSortKey',
] as const;
const STEP_COLUMNS = ['checklistSteps.id as stepId', 'checklistSteps.order as stepOrder'] as const;

const SOURCE_KEY = sql`sourceDevice.sortKey, sourceDevice.id, sourcePort.sortKey`;
const HAS_DESTINATION = sql<SqlBool>`mappings.state <> 'unmapped'`;
const IS_MAPPED = sql<SqlBool>`mappings.state = 'mapped'`;
const IS_TO_MOVE = sql<boolean>`(
  ${IS_MAPPED} AND checklistSteps.state IS NOT 'skipped' AND checklistSteps.state IS NOT 'failed'
)`;

const OPERATORS = {
  asc: { exclusive: sql`>`, inclusive: '>=' },
  desc: { exclusive: sql`<`, inclusive: '<=' },
} as const;

function getSourceKey(position: CablePosition): RawBuilder<unknown> {
  return sql.join([position.deviceSortKey, position.deviceId, position.portSortKey]);
}

/** CROSS JOIN fixes the join order, so that only the cables of one step are sorted. */
function findLinkedCable(
  database: Database,
  projectId: string,
  { from, direction, filter }: CableSearch,
): Promise<CablePosition | undefined> {
  const query = database
    .selectFrom('checklistSteps')
    .crossJoin('stepMappings')
    .crossJoin('mappings')
    .innerJoin('ports as sourcePort', 'sourcePort.id', 'mappings.sourcePortId')
    .innerJoin('devices as sourceDevice', 'sourceDevice.id', 'sourcePort.deviceId')
    .select([...SOURCE_COLUMNS, ...STEP_COLUMNS])
    .where('checklistSteps.projectId', '=', projectId)
    .whereRef('stepMappings.stepId', '=', 'checklistSteps.id')
    .whereRef('mappings.id', '=', 'stepMappings.mappingId')
    .where(filter === 'all' ? HAS_DESTINATION : IS_TO_MOVE)
    .where(IS_FIRST_STEP_OF_MAPPING)
    .orderBy('checklistSteps.order', direction)
    .orderBy('deviceSortKey', direction)
    .orderBy('sourceDevice.id', direction)
    .orderBy('portSortKey', direction)
    .limit(1);
  if (from === null) return query.executeTakeFirst();

  const { exclusive, inclusive } = OPERATORS[direction];
  const fromKey = sql`${from.stepOrder}, ${getSourceKey(from)}`;
  return query
    .where('checklistSteps.order', inclusive, from.stepOrder)
    .where(sql<SqlBool>`(checklistSteps."order", ${SOURCE_KEY}) ${exclusive} (${fromKey})`)
    .executeTakeFirst();
}

function findUnlinkedCable(
  database: Database,
  projectId: string,
  { from, direction, filter }: CableSearch,
): Promise<CablePosition | undefined> {
  const query = queryMappingsInOrder(database, projectId)
    .select([...SOURCE_COLUMNS, sql.lit(null).as('stepId'), sql.lit(null).as('stepOrder')])
    .where(filter === 'all' ? HAS_DESTINATION : IS_MAPPED)
    .where(IS_IN_NO_STEP)
    .clearOrderBy()
    .orderBy('deviceSortKey', direction)
    .orderBy('sourceDevice.id', direction)
    .orderBy('portSortKey', direction)
    .limit(1);
  if (from === null) return query.executeTakeFirst();

  const { exclusive, inclusive } = OPERATORS[direction];
  return query
    .where('sourceDevice.sortKey', inclusive, from.deviceSortKey)
    .where(sql<SqlBool>`(${SOURCE_KEY}) ${exclusive} (${getSourceKey(from)})`)
    .executeTakeFirst();
}

/** Returns the nearest matching cable. The search wraps around, and can end at `search.from`. */
export async function findAdjacentCable(
  database: Database,
  projectId: string,
  search: CableSearch,
): Promise<CablePosition | undefined> {
  const [findInSameGroup, findInOtherGroup] =
    search.from?.stepId === null
      ? [findUnlinkedCable, findLinkedCable]
      : [findLinkedCable, findUnlinkedCable];
  const searchFromEdge = { ...search, from: null };
  return (
    (await findInSameGroup(database, projectId, search)) ??
    (await findInOtherGroup(database, projectId, searchFromEdge)) ??
    (await findInSameGroup(database, projectId, searchFromEdge))
  );
}

/** Returns undefined if the mapping no longer exists or has no destination. */
export function findCablePosition(
  database: Database,
  projectId: string,
  mappingId: string,
): Promise<(CablePosition & { isToMove: boolean }) | undefined> {
  return queryMappings(database, projectId)
    .leftJoin('stepMappings', 'stepMappings.mappingId', 'mappings.id')
    .leftJoin('checklistSteps', 'checklistSteps.id', 'stepMappings.stepId')
    .select([...SOURCE_COLUMNS, ...STEP_COLUMNS, IS_TO_MOVE.as('isToMove')])
    .where('mappings.id', '=', mappingId)
    .where(HAS_DESTINATION)
    .orderBy('checklistSteps.order')
    .limit(1)
    .executeTakeFirst();
}

/** Returns the 1-based number of a linked cable in its step, and the step's cable count. */
export function getCableNumberInStep(
  database: Database,
  projectId: string,
  position: CablePosition,
): Promise<{ cableNumber: number; cableCount: number }> {
  const isUpToPosition = sql<SqlBool>`(${SOURCE_KEY}) <= (${getSourceKey(position)})`;
  return queryMappings(database, projectId)
    .innerJoin('stepMappings', 'stepMappings.mappingId', 'mappings.id')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere(isUpToPosition).as('cableNumber'),
      fn.countAll<number>().as('cableCount'),
    ])
    .where('stepMappings.stepId', '=', position.stepId)
    .executeTakeFirstOrThrow();
}

/** The lists of cables that the cutover works through. */

import type { NotNull } from 'kysely';

import { isInList } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import { STATES_AT_DESTINATION } from '@/lib/rules/mappingTransitions';
import {
  QUEUE_STATES,
  type CableReference,
  type MoveBatch,
  type QueueState,
} from '@/types/cutover';
import type { MappingState } from '@/types/entities';
import type { MappingRow } from '@/types/mappingRow';
import type { Page } from '@/types/page';

import {
  MAPPING_ROW_COLUMNS,
  orderBySourcePort,
  queryMappings,
  type MappingQuery,
} from './mappingRows';
import { listReassignedCables } from './occupiedPort';

/** The pace follows the most recent moves. */
const PACE_BATCH_COUNT = 30;
const EXCERPT_PAGE: Page = { offset: 0, limit: 8 };

/** Selects `CableReference`. */
export const CABLE_REFERENCE_COLUMNS = [
  'mappings.id',
  'mappings.state',
  'sourcePort.label as sourcePortLabel',
] as const;

/** Constrains each column before `movedAt` in the `mappingsByState` index. */
function queryMappingsInStates(
  database: Database,
  projectId: string,
  states: readonly MappingState[],
): MappingQuery {
  return queryMappings(database, projectId)
    .where('mappings.projectId', '=', projectId)
    .where('mappings.state', 'in', states)
    .where('mappings.isExcluded', '=', false);
}

/** Lists the cables in `state`, in the order in which they were moved. */
export function listQueuedCables(
  database: Database,
  projectId: string,
  state: QueueState,
  page: Page,
): Promise<MappingRow[]> {
  const query = queryMappingsInStates(database, projectId, [state]).orderBy('mappings.movedAt');
  return orderBySourcePort(query)
    .select(MAPPING_ROW_COLUMNS)
    .limit(page.limit)
    .offset(page.offset)
    .execute();
}

/** Lists the first cables of each of `QUEUE_STATES`. */
export async function listQueueExcerpt(
  database: Database,
  projectId: string,
): Promise<MappingRow[]> {
  const lists = await Promise.all(
    QUEUE_STATES.map((state) => listQueuedCables(database, projectId, state, EXCERPT_PAGE)),
  );
  return lists.flat();
}

/** Lists the cables that are in their destination port, the last one moved first. */
export function listBackOutCables(
  database: Database,
  projectId: string,
  page: Page,
): Promise<MappingRow[]> {
  return queryMappingsInStates(database, projectId, STATES_AT_DESTINATION)
    .select(MAPPING_ROW_COLUMNS)
    .orderBy('mappings.movedAt', 'desc')
    .orderBy('sourceDevice.sortKey', 'desc')
    .orderBy('sourcePort.sortKey', 'desc')
    .limit(page.limit)
    .offset(page.offset)
    .execute();
}

function listCablesInStates(
  database: Database,
  projectId: string,
  states: readonly MappingState[],
): Promise<CableReference[]> {
  return queryMappingsInStates(database, projectId, states)
    .select(CABLE_REFERENCE_COLUMNS)
    .execute();
}

export function listCablesToVerify(
  database: Database,
  projectId: string,
): Promise<CableReference[]> {
  return listCablesInStates(database, projectId, ['moved']);
}

/** Lists every cable that a back-out has to move. */
export async function listCablesInTargetSwitches(
  database: Database,
  projectId: string,
): Promise<CableReference[]> {
  const movedCables = await listCablesInStates(database, projectId, STATES_AT_DESTINATION);
  return movedCables.concat(await listReassignedCables(database, projectId));
}

export function listCablesByIds(
  database: Database,
  projectId: string,
  mappingIds: readonly string[],
): Promise<CableReference[]> {
  return queryMappings(database, projectId)
    .select(CABLE_REFERENCE_COLUMNS)
    .where(isInList('mappings.id', mappingIds))
    .execute();
}

/** Lists the latest moves, newest first. */
export function listRecentMoveBatches(database: Database, projectId: string): Promise<MoveBatch[]> {
  return database
    .selectFrom('mappings')
    .select(({ fn }) => ['movedAt', fn.countAll<number>().as('cableCount')])
    .where('projectId', '=', projectId)
    .where('state', 'in', STATES_AT_DESTINATION)
    .where('movedAt', 'is not', null)
    .groupBy('movedAt')
    .orderBy('movedAt', 'desc')
    .limit(PACE_BATCH_COUNT)
    .$narrowType<{ movedAt: NotNull }>()
    .execute();
}

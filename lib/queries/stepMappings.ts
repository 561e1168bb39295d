/** The mappings that are linked to a step, or can be. */

import { sql, type RawBuilder, type SqlBool } from 'kysely';

import { isInList } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import { EMPTY_MAPPING_FILTER } from '@/lib/rules/mappingSearch';
import type { CableReference } from '@/types/cutover';
import type { Port } from '@/types/entities';
import type { MappingEnds, MappingRow } from '@/types/mappingRow';
import type { Page } from '@/types/page';

import { CABLE_REFERENCE_COLUMNS } from './cutoverLists';
import { queryFilteredMappings } from './mappingFilter';
import {
  MAPPING_END_COLUMNS,
  MAPPING_ROW_COLUMNS,
  orderBySourcePort,
  queryMappings,
  queryMappingsInOrder,
  type MappingQuery,
} from './mappingRows';

export const IS_IN_NO_STEP = sql<boolean>`NOT EXISTS (
  SELECT 1 FROM stepMappings WHERE stepMappings.mappingId = mappings.id
)`;

export interface LinkableMappingFilter {
  stepId: string;
  searchText: string;
}

type UnlinkedMapping = MappingEnds &
  Pick<MappingRow, 'id' | 'sourcePortId' | 'isUplink'> &
  Pick<Port, 'labelKey'>;

function isInStep(stepId: string): RawBuilder<SqlBool> {
  return sql`mappings.id IN (SELECT mappingId FROM stepMappings WHERE stepId = ${stepId})`;
}

export function listStepCables(
  database: Database,
  projectId: string,
  stepId: string,
): Promise<CableReference[]> {
  return orderBySourcePort(queryMappings(database, projectId))
    .select(CABLE_REFERENCE_COLUMNS)
    .where(isInStep(stepId))
    .execute();
}

export function listStepMappingRows(
  database: Database,
  projectId: string,
  stepId: string,
  page: Page,
): Promise<MappingRow[]> {
  return orderBySourcePort(queryMappings(database, projectId))
    .select(MAPPING_ROW_COLUMNS)
    .where(isInStep(stepId))
    .limit(page.limit)
    .offset(page.offset)
    .execute();
}

/** Includes a linked mapping that has lost its destination, so that it can be unlinked. */
function queryLinkableMappings(
  database: Database,
  projectId: string,
  { stepId, searchText }: LinkableMappingFilter,
): MappingQuery {
  return queryFilteredMappings(database, projectId, { ...EMPTY_MAPPING_FILTER, searchText }).where(
    (builder) => builder('mappings.state', '<>', 'unmapped').or(isInStep(stepId)),
  );
}

export function listLinkableMappings(
  database: Database,
  projectId: string,
  filter: LinkableMappingFilter,
  page: Page,
): Promise<MappingRow[]> {
  return queryLinkableMappings(database, projectId, filter)
    .select(MAPPING_ROW_COLUMNS)
    .limit(page.limit)
    .offset(page.offset)
    .execute();
}

export async function listLinkableMappingIds(
  database: Database,
  projectId: string,
  filter: LinkableMappingFilter,
): Promise<string[]> {
  const query = queryLinkableMappings(database, projectId, filter).select('mappings.id');
  return (await query.execute()).map((mapping) => mapping.id);
}

/** Lists the mappings that have a destination and no step: all, or those among `mappingIds`. */
export function listUnlinkedMappings(
  database: Database,
  projectId: string,
  mappingIds?: readonly string[],
): Promise<UnlinkedMapping[]> {
  const query = mappingIds
    ? orderBySourcePort(queryMappings(database, projectId)).where(
        isInList('mappings.id', mappingIds),
      )
    : queryMappingsInOrder(database, projectId);
  return query
    .select([
      ...MAPPING_END_COLUMNS,
      'mappings.id',
      'mappings.sourcePortId',
      'sourcePort.isUplink',
      'sourcePort.labelKey',
    ])
    .where('mappings.state', '<>', 'unmapped')
    .where(IS_IN_NO_STEP)
    .execute();
}

export async function countUnlinkedMappings(
  database: Database,
  projectId: string,
): Promise<number> {
  const { count } = await database
    .selectFrom('mappings')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('projectId', '=', projectId)
    .where('state', '<>', 'unmapped')
    .where(IS_IN_NO_STEP)
    .executeTakeFirstOrThrow();
  return count;
}

/** Lists the uplinks that have a destination. */
export function listUplinkMappings(
  database: Database,
  projectId: string,
): Promise<{ id: string; isUnlinked: boolean }[]> {
  return queryMappingsInOrder(database, projectId)
    .select(['mappings.id', IS_IN_NO_STEP.as('isUnlinked')])
    .where('sourcePort.isUplink', '=', true)
    .where('mappings.state', '<>', 'unmapped')
    .execute();
}

/**
 * The order in which cables are moved: step by step, by source port within a step, and then the
 * cables of no step. A cable that is linked to several steps belongs to the first.
 */

import { sql, type SqlBool } from 'kysely';

import type { Database } from '@/lib/database/schema';
import { groupBy } from '@/lib/rules/groupBy';
import type { ChecklistStep } from '@/types/entities';
import type { MappingRow } from '@/types/mappingRow';

import { MAPPING_ROW_COLUMNS, queryMappingsInOrder } from './mappingRows';

export interface WorkingOrderRow extends MappingRow {
  step: Pick<ChecklistStep, 'id' | 'order' | 'title'> | null;
}

/** In a join of `stepMappings` with `checklistSteps`: no earlier step links the same mapping. */
export const IS_FIRST_STEP_OF_MAPPING = sql<SqlBool>`NOT EXISTS (
  SELECT 1 FROM stepMappings AS otherLink
  JOIN checklistSteps AS otherStep ON otherStep.id = otherLink.stepId
  WHERE otherLink.mappingId = stepMappings.mappingId
    AND otherStep."order" < checklistSteps."order"
)`;

/** Lists every mapping that has a destination. */
export async function listMappingsInWorkingOrder(
  database: Database,
  projectId: string,
): Promise<WorkingOrderRow[]> {
  const mappings = await queryMappingsInOrder(database, projectId)
    .select(MAPPING_ROW_COLUMNS)
    .where('mappings.state', '<>', 'unmapped')
    .execute();
  const links = await database
    .selectFrom('stepMappings')
    .innerJoin('checklistSteps', 'checklistSteps.id', 'stepMappings.stepId')
    .select(['mappingId', 'id', 'order', 'title'])
    .where('stepMappings.projectId', '=', projectId)
    .where(IS_FIRST_STEP_OF_MAPPING)
    .execute();
  const stepByMappingId = new Map(links.map(({ mappingId, ...step }) => [mappingId, step]));

  const rowsByStepOrder = groupBy(
    mappings.map((mapping) => ({ ...mapping, step: stepByMappingId.get(mapping.id) ?? null })),
    (row) => row.step?.order ?? Number.MAX_SAFE_INTEGER,
  );
  return [...rowsByStepOrder]
    .sort(([leftOrder], [rightOrder]) => leftOrder - rightOrder)
    .flatMap(([, rows]) => rows);
}

/** The current labels of the records that a photo or an issue can refer to. */

import { belongsToProject, isInList } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import { requireRecord } from '@/lib/errors';
import { formatMappingSource } from '@/lib/format/recordLabels';
import { groupBy } from '@/lib/rules/groupBy';
import type { PhotoOwnerType } from '@/types/entities';

import { listMappingRowsByIds } from './mappingRows';

export interface LabeledRecordKey {
  entity: PhotoOwnerType;
  id: string;
}

export interface LabeledRecord extends LabeledRecordKey {
  label: string;
}

const LABEL_COLUMNS = {
  device: { table: 'devices', column: 'name' },
  step: { table: 'checklistSteps', column: 'title' },
  issue: { table: 'issues', column: 'title' },
} as const;

async function listLabels(
  database: Database,
  projectId: string,
  entity: LabeledRecordKey['entity'],
  ids: readonly string[],
): Promise<{ id: string; label: string }[]> {
  if (entity === 'mapping') {
    const mappings = await listMappingRowsByIds(database, projectId, ids);
    return mappings.map((mapping) => ({ id: mapping.id, label: formatMappingSource(mapping) }));
  }
  const { table, column } = LABEL_COLUMNS[entity];
  return database
    .selectFrom(table)
    .select(['id', `${column} as label`])
    .where(belongsToProject(table, projectId))
    .where(isInList('id', ids))
    .execute();
}

/** Returns labels by record id. A deleted record, or one of another project, has no entry. */
export async function getRecordLabels(
  database: Database,
  projectId: string,
  references: readonly LabeledRecordKey[],
): Promise<Map<string, string>> {
  const labelById = new Map<string, string>();
  for (const [entity, group] of groupBy(references, (reference) => reference.entity)) {
    const ids = group.map((reference) => reference.id);
    for (const { id, label } of await listLabels(database, projectId, entity, ids)) {
      labelById.set(id, label);
    }
  }
  return labelById;
}

/** Throws `not_found` unless the record exists in the project. */
export async function getLabeledRecord(
  database: Database,
  projectId: string,
  reference: LabeledRecordKey,
): Promise<LabeledRecord> {
  const labelById = await getRecordLabels(database, projectId, [reference]);
  return { ...reference, label: requireRecord(labelById.get(reference.id), reference.entity) };
}

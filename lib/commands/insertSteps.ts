import { insertRows } from '@/lib/database/bulkWrites';
import { formatMappingEnds } from '@/lib/format/recordLabels';
import { getStepProgress } from '@/lib/queries/steps';
import type { AuditRecord } from '@/types/audit';
import type { StepDraft } from '@/types/checklist';
import type { ChecklistStep, StepMapping } from '@/types/entities';

import type { CommandScope } from './context';
import { requireMappings } from './mappings/requireMappings';

interface InsertedSteps {
  steps: ChecklistStep[];
  /** The steps and their linked mappings. */
  records: AuditRecord[];
}

export function createStepRecord(step: Pick<ChecklistStep, 'id' | 'title'>): AuditRecord {
  return { entity: 'step', id: step.id, label: step.title };
}

/** Returns an audit record for each mapping. Throws if one is not in the project. */
export async function requireMappingRecords(
  scope: CommandScope,
  mappingIds: readonly string[],
): Promise<AuditRecord[]> {
  const mappings = await requireMappings(scope, mappingIds);
  return mappings.map((mapping) => ({
    entity: 'mapping',
    id: mapping.id,
    label: formatMappingEnds(mapping),
  }));
}

/** Adds `offset` to the `order` of every step from `firstOrder` on. */
export async function shiftStepOrders(
  { transaction, project }: CommandScope,
  firstOrder: number,
  offset: number,
): Promise<void> {
  await transaction
    .updateTable('checklistSteps')
    .set((builder) => ({ order: builder('order', '+', offset) }))
    .where('projectId', '=', project.id)
    .where('order', '>=', firstOrder)
    .execute();
}

/** Stores `drafts` before the step at `insertionOrder`, or after the last step. */
export async function insertSteps(
  scope: CommandScope,
  drafts: readonly StepDraft[],
  insertionOrder?: number,
): Promise<InsertedSteps> {
  const projectId = scope.project.id;
  const firstOrder =
    insertionOrder ?? (await getStepProgress(scope.transaction, projectId)).stepCount + 1;

  const steps: ChecklistStep[] = [];
  const links: StepMapping[] = [];
  const titleByMappingId = new Map<string, string>();
  for (const { title, notes, mappingIds } of drafts) {
    const id = scope.createId();
    const order = firstOrder + steps.length;
    steps.push({
      id,
      projectId,
      order,
      title,
      notes,
      state: 'pending',
      reason: null,
      completedAt: null,
    });
    for (const mappingId of new Set(mappingIds)) {
      links.push({ projectId, stepId: id, mappingId });
      titleByMappingId.set(mappingId, title);
    }
  }
  const mappingRecords = await requireMappingRecords(scope, [...titleByMappingId.keys()]);

  await shiftStepOrders(scope, firstOrder, steps.length);
  await insertRows(scope.transaction, 'checklistSteps', steps);
  await insertRows(scope.transaction, 'stepMappings', links);

  const linkRecords = mappingRecords.map((record) => ({
    ...record,
    after: { step: titleByMappingId.get(record.id) ?? null },
  }));
  return { steps, records: steps.map(createStepRecord).concat(linkRecords) };
}

/** Edits to the checklist. `transitionSteps.ts` changes a step's state. */

import { insertRows, updateRows } from '@/lib/database/bulkWrites';
import { belongsToProject, isInList } from '@/lib/database/predicates';
import { AppError, requireRecord } from '@/lib/errors';
import { formatCount } from '@/lib/format/numbers';
import { listStepCables } from '@/lib/queries/stepMappings';
import { getStep, getStepProgress } from '@/lib/queries/steps';
import { diffValues } from '@/lib/rules/auditValues';
import { parseInput } from '@/lib/rules/inputSchemas';
import { createStepOrderSchema, stepInputSchema, type StepInput } from '@/lib/rules/stepInput';
import type { AuditAction, AuditChange } from '@/types/audit';
import type { ChecklistStep } from '@/types/entities';

import type { CommandScope, ProjectContext } from './context';
import {
  createStepRecord,
  insertSteps,
  requireMappingRecords,
  shiftStepOrders,
} from './insertSteps';
import { runProjectCommand } from './runProjectCommand';

function requirePlanning({ project }: CommandScope): void {
  if (project.status !== 'planning') {
    throw new AppError(
      'invalid_state',
      'Steps cannot be reordered or deleted once the cutover has started.',
    );
  }
}

/** `verb` starts the summary: "Edited". */
function buildStepChange(
  step: Pick<ChecklistStep, 'id' | 'title'>,
  action: AuditAction,
  verb: string,
): AuditChange {
  return {
    entity: 'step',
    entityId: step.id,
    action,
    summary: `${verb} the step “${step.title}”`,
    records: [createStepRecord(step)],
  };
}

/** Appends a step. */
export function createStep(
  context: ProjectContext,
  { mappingIds = [], ...input }: StepInput & { mappingIds?: readonly string[] },
): Promise<ChecklistStep> {
  return runProjectCommand(context, async (scope) => {
    const fields = parseInput(stepInputSchema, input);
    const { steps, records } = await insertSteps(scope, [{ ...fields, mappingIds }]);
    const step = requireRecord(steps[0], 'step');
    return {
      result: step,
      audit: { ...buildStepChange(step, 'create', 'Added'), records, after: fields },
    };
  });
}

export function updateStep(
  context: ProjectContext,
  { stepId, ...input }: StepInput & { stepId: string },
): Promise<void> {
  return runProjectCommand(context, async ({ transaction, project }) => {
    const fields = parseInput(stepInputSchema, input);
    const changes = diffValues(await getStep(transaction, project.id, stepId), fields);
    if (!changes) return { result: undefined, audit: null };

    const step = { id: stepId, ...fields };
    await updateRows(transaction, 'checklistSteps', project.id, [step]);
    return {
      result: undefined,
      audit: { ...buildStepChange(step, 'update', 'Edited'), ...changes },
    };
  });
}

/** Replaces the step's linked mappings. */
export function setStepMappings(
  context: ProjectContext,
  { stepId, mappingIds }: { stepId: string; mappingIds: readonly string[] },
): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    const { transaction, project } = scope;
    const step = await getStep(transaction, project.id, stepId);
    const linkedCables = await listStepCables(transaction, project.id, stepId);
    const currentIds = new Set(linkedCables.map((cable) => cable.id));
    const nextIds = new Set(mappingIds);
    const addedIds = [...nextIds].filter((id) => !currentIds.has(id));
    const removedIds = [...currentIds].filter((id) => !nextIds.has(id));
    const mappingRecords = await requireMappingRecords(scope, addedIds.concat(removedIds));
    if (mappingRecords.length === 0) return { result: undefined, audit: null };

    await transaction
      .deleteFrom('stepMappings')
      .where(belongsToProject('stepMappings', project.id))
      .where('stepId', '=', stepId)
      .where(isInList('mappingId', removedIds))
      .execute();
    const links = addedIds.map((mappingId) => ({ projectId: project.id, stepId, mappingId }));
    await insertRows(transaction, 'stepMappings', links);

    const linkRecords = mappingRecords.map((record) => ({
      ...record,
      before: { step: currentIds.has(record.id) ? step.title : null },
      after: { step: nextIds.has(record.id) ? step.title : null },
    }));
    return {
      result: undefined,
      audit: {
        ...buildStepChange(step, 'update', 'Changed the cables of'),
        records: [createStepRecord(step), ...linkRecords],
      },
    };
  });
}

/** Moves the step to the 1-based position `order`. */
export function moveStep(
  context: ProjectContext,
  input: { stepId: string; order: number },
): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    const { transaction, project } = scope;
    requirePlanning(scope);
    const step = await getStep(transaction, project.id, input.stepId);
    const { stepCount } = await getStepProgress(transaction, project.id);
    const order = parseInput(createStepOrderSchema(stepCount), input.order);
    const changes = diffValues({ position: step.order }, { position: order });
    if (!changes) return { result: undefined, audit: null };

    await shiftStepOrders(scope, step.order + 1, -1);
    await shiftStepOrders(scope, order, 1);
    await updateRows(transaction, 'checklistSteps', project.id, [{ id: step.id, order }]);
    return {
      result: undefined,
      audit: { ...buildStepChange(step, 'reorder', 'Moved'), ...changes },
    };
  });
}

export function deleteStep(context: ProjectContext, stepId: string): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    requirePlanning(scope);
    const step = await getStep(scope.transaction, scope.project.id, stepId);
    await scope.transaction
      .deleteFrom('checklistSteps')
      .where('projectId', '=', scope.project.id)
      .where('id', '=', stepId)
      .execute();
    await shiftStepOrders(scope, step.order + 1, -1);
    return { result: undefined, audit: buildStepChange(step, 'delete', 'Deleted') };
  });
}

export function deleteAllSteps(context: ProjectContext): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    requirePlanning(scope);
    const steps = await scope.transaction
      .deleteFrom('checklistSteps')
      .where('projectId', '=', scope.project.id)
      .returning(['id', 'title'])
      .execute();
    if (steps.length === 0) return { result: undefined, audit: null };
    return {
      result: undefined,
      audit: {
        entity: 'step',
        entityId: scope.project.id,
        action: 'delete',
        summary: `Deleted the checklist of ${formatCount(steps.length, 'step')}`,
        records: steps.map(createStepRecord),
      },
    };
  });
}

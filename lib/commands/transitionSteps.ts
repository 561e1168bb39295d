/** The commands that change a step's state. */

import { STEP_STATE_LABELS } from '@/constants/labels';
import { updateRows } from '@/lib/database/bulkWrites';
import { belongsToProject, isInList } from '@/lib/database/predicates';
import { AppError } from '@/lib/errors';
import { describeBlockingMappings } from '@/lib/format/stepText';
import { getStep } from '@/lib/queries/steps';
import { IS_FIRST_STEP_OF_MAPPING } from '@/lib/queries/workingOrder';
import { optionalNoteSchema, parseInput, reasonSchema } from '@/lib/rules/inputSchemas';
import {
  getStepStateAfter,
  STATES_STARTED_BY_MOVE,
  type StepAction,
} from '@/lib/rules/stepTransitions';
import type { AuditRecord } from '@/types/audit';
import type { ChecklistStep, StepState } from '@/types/entities';

import type { CommandScope, ProjectContext } from './context';
import { runProjectCommand } from './runProjectCommand';

const SUMMARY_VERBS: Record<StepAction, string> = {
  start: 'Started',
  complete: 'Completed',
  skip: 'Skipped',
  fail: 'Failed',
};

export interface StepTransition {
  /** The step and the state that the caller last saw, so that a repeated command is rejected. */
  step: Pick<ChecklistStep, 'id' | 'state'>;
  action: StepAction;
  /** Required for `skip`, optional for `fail`, ignored otherwise. */
  reason?: string;
}

function parseReason({ action, reason = '' }: StepTransition): string | null {
  if (action === 'skip') return parseInput(reasonSchema, reason);
  return action === 'fail' ? parseInput(optionalNoteSchema, reason) : null;
}

async function setStepStates(
  { transaction, project, now }: CommandScope,
  steps: readonly Pick<ChecklistStep, 'id' | 'state' | 'title'>[],
  state: StepState,
  reason: string | null,
): Promise<AuditRecord[]> {
  const completedAt = state === 'in_progress' ? null : now;
  const rows = steps.map(({ id }) => ({ id, state, reason, completedAt }));
  await updateRows(transaction, 'checklistSteps', project.id, rows);
  return steps.map((step) => ({
    entity: 'step',
    id: step.id,
    label: step.title,
    before: { stepState: step.state },
    after: { stepState: state },
  }));
}

/** Starts the steps that hold the moved mappings, where needed. Returns their audit records. */
export async function startStepsOfMappings(
  scope: CommandScope,
  mappingIds: readonly string[],
): Promise<AuditRecord[]> {
  const steps = await scope.transaction
    .selectFrom('stepMappings')
    .innerJoin('checklistSteps', 'checklistSteps.id', 'stepMappings.stepId')
    .select(['id', 'state', 'title'])
    .distinct()
    .where(belongsToProject('stepMappings', scope.project.id))
    .where(isInList('stepMappings.mappingId', mappingIds))
    .where('state', 'in', STATES_STARTED_BY_MOVE)
    .where(IS_FIRST_STEP_OF_MAPPING)
    .execute();
  return setStepStates(scope, steps, 'in_progress', null);
}

export function transitionStep(context: ProjectContext, input: StepTransition): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    if (scope.project.status !== 'in_cutover') {
      throw new AppError('invalid_state', 'Start the cutover before working through the steps.');
    }
    const step = await getStep(scope.transaction, scope.project.id, input.step.id);
    const state = getStepStateAfter(step.state, input.action);
    if (state === null || step.state !== input.step.state) {
      const stateLabel = STEP_STATE_LABELS[step.state].toLowerCase();
      throw new AppError('invalid_state', `This step is ${stateLabel}, so nothing was changed.`);
    }
    const blockingMessage = describeBlockingMappings(step);
    if (state === 'done' && blockingMessage) throw new AppError('invalid_state', blockingMessage);

    const reason = parseReason(input);
    return {
      result: undefined,
      audit: {
        entity: 'step',
        entityId: step.id,
        action: input.action,
        summary: `${SUMMARY_VERBS[input.action]} the step “${step.title}”`,
        records: await setStepStates(scope, [step], state, reason),
        after: reason === null ? undefined : { reason },
      },
    };
  });
}

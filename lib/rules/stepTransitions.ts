import type { StepRow } from '@/types/checklist';
import type { MappingState, StepState } from '@/types/entities';

export const STEP_ACTIONS = ['start', 'complete', 'skip', 'fail'] as const;
export type StepAction = (typeof STEP_ACTIONS)[number];

/** A step can be done only while each linked mapping is in one of these states. */
export const STATES_COMPLETING_STEP: readonly MappingState[] = ['moved', 'verified'];

/** Moving a cable starts its step from one of these states. A done step stays done. */
export const STATES_STARTED_BY_MOVE: readonly StepState[] = ['pending', 'skipped', 'failed'];

const TRANSITIONS: Record<StepAction, { from: readonly StepState[]; to: StepState }> = {
  start: { from: ['pending', 'done', 'skipped', 'failed'], to: 'in_progress' },
  complete: { from: ['pending', 'in_progress'], to: 'done' },
  skip: { from: ['pending', 'in_progress', 'done', 'failed'], to: 'skipped' },
  fail: { from: ['pending', 'in_progress', 'done', 'skipped'], to: 'failed' },
};

/** Returns the state after `action`, or null if the action does not apply to `state`. */
export function getStepStateAfter(state: StepState, action: StepAction): StepState | null {
  const { from, to } = TRANSITIONS[action];
  return from.includes(state) ? to : null;
}

/** Returns the number of linked mappings that prevent the step from being done. */
export function countBlockingMappings(step: Pick<StepRow, 'linkedCount' | 'movedCount'>): number {
  return step.linkedCount - step.movedCount;
}

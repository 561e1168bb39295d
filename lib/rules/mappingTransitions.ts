import type { MappingState } from '@/types/entities';

export type MappingAction = 'mark_moved' | 'verify_pass' | 'verify_fail' | 'roll_back' | 'retry';

/** The states in which the cable is in the destination port. */
export const STATES_AT_DESTINATION: readonly MappingState[] = ['moved', 'verified', 'failed'];

const TRANSITIONS: Record<MappingAction, { from: readonly MappingState[]; to: MappingState }> = {
  mark_moved: { from: ['mapped'], to: 'moved' },
  verify_pass: { from: ['moved'], to: 'verified' },
  verify_fail: { from: ['moved'], to: 'failed' },
  roll_back: { from: STATES_AT_DESTINATION, to: 'rolled_back' },
  retry: { from: ['rolled_back'], to: 'mapped' },
};

/** The legal route from `verified` or `failed` back to `moved`. */
export const RETEST_ACTIONS: readonly MappingAction[] = ['roll_back', 'retry', 'mark_moved'];

/** The legal route from any of `STATES_AT_DESTINATION` back to `mapped`. */
export const UNDO_MOVE_ACTIONS: readonly MappingAction[] = ['roll_back', 'retry'];

function canApplyMappingAction(state: MappingState, action: MappingAction): boolean {
  return TRANSITIONS[action].from.includes(state);
}

/** Returns the state after applying `actions` in order, or null if any of them is illegal. */
export function getStateAfterActions(
  initialState: MappingState,
  actions: readonly MappingAction[],
): MappingState | null {
  let state = initialState;
  for (const action of actions) {
    if (!canApplyMappingAction(state, action)) return null;
    state = TRANSITIONS[action].to;
  }
  return state;
}

/** A mapping's source and destination cannot be edited while it is moved or failed. */
export function arePortsLocked(state: MappingState): boolean {
  return state === 'moved' || state === 'failed';
}

/** Returns the actions that bring a mapping with a destination to `mapped`. */
export function listActionsToMapped(state: MappingState): readonly MappingAction[] {
  if (state === 'mapped') return [];
  return state === 'rolled_back' ? ['retry'] : UNDO_MOVE_ACTIONS;
}

export function countCablesAtDestination(counts: Record<MappingState, number>): number {
  return STATES_AT_DESTINATION.reduce((sum, state) => sum + counts[state], 0);
}

/** What a verdict means for a mapping in its present state. */

import { FAILING_VERDICTS, type MappingState, type Verdict } from '@/types/entities';
import type {
  ResultsByOutcome,
  VerdictEffectCounts,
  VerdictOutcome,
  VerdictResult,
} from '@/types/verification';

import { groupBy } from '../groupBy';
import { RETEST_ACTIONS, STATES_AT_DESTINATION, type MappingAction } from '../mappingTransitions';

const VERDICTS_WORST_FIRST: readonly Verdict[] = [
  ...FAILING_VERDICTS,
  'mac_not_learned',
  'not_in_output',
  'link_only',
  'baseline_link_down',
  'passed',
];

/** The legal route to `verified` from each state that has one. */
export const PASS_ACTIONS_BY_STATE: Partial<Record<MappingState, readonly MappingAction[]>> = {
  mapped: ['mark_moved', 'verify_pass'],
  moved: ['verify_pass'],
  failed: [...RETEST_ACTIONS, 'verify_pass'],
  rolled_back: ['retry', 'mark_moved', 'verify_pass'],
};
const FAIL_ACTIONS: readonly MappingAction[] = ['verify_fail'];

export function getVerdictOutcome({ mapping, verdict }: VerdictResult): VerdictOutcome {
  const isFailing = FAILING_VERDICTS.includes(verdict);
  if (!STATES_AT_DESTINATION.includes(mapping.state)) {
    if (verdict === 'passed') return 'undecided';
    // No link is what a port shows until its cable is moved.
    return isFailing && verdict !== 'link_down' ? 'fault' : 'not_moved';
  }
  if (isFailing) return 'fault';
  if (verdict === 'passed') return 'passed';
  return mapping.state === 'verified' ? 'accepted' : 'undecided';
}

/** Within an outcome the results are worst first, and otherwise keep their order. */
export function groupResultsByOutcome(results: readonly VerdictResult[]): ResultsByOutcome {
  const resultsByVerdict = groupBy(results, (result) => result.verdict);
  const sortedResults = VERDICTS_WORST_FIRST.flatMap(
    (verdict) => resultsByVerdict.get(verdict) ?? [],
  );
  const emptyGroups = { fault: [], undecided: [], not_moved: [], accepted: [], passed: [] };
  return { ...emptyGroups, ...Object.fromEntries(groupBy(sortedResults, getVerdictOutcome)) };
}

/** Returns the transition that applying the verdict makes, if any. */
export function getVerdictActions({
  mapping: { state },
  verdict,
}: VerdictResult): readonly MappingAction[] | undefined {
  if (verdict === 'passed' && STATES_AT_DESTINATION.includes(state)) {
    return PASS_ACTIONS_BY_STATE[state];
  }
  return state === 'moved' && FAILING_VERDICTS.includes(verdict) ? FAIL_ACTIONS : undefined;
}

/** Returns whether applying the verdict changes the mapping's state or its stored evidence. */
export function isVerdictApplicable(result: VerdictResult): boolean {
  const { mapping, verdict } = result;
  if (getVerdictActions(result)) return true;
  if (!STATES_AT_DESTINATION.includes(mapping.state) || verdict === 'not_in_output') return false;
  // An idle device drops out of the MAC table, which does not undo the proof that it was there.
  if (mapping.verdict === 'passed' && getVerdictOutcome(result) === 'accepted') return false;
  return mapping.verdict !== verdict || mapping.verdictEvidence !== JSON.stringify(result.evidence);
}

/** Counts what applying does to `results`, all of which satisfy `isVerdictApplicable`. */
export function countVerdictEffects(results: readonly VerdictResult[]): VerdictEffectCounts {
  const transitionResults = results.filter(getVerdictActions);
  const verifiedCount = transitionResults.filter(({ verdict }) => verdict === 'passed').length;
  return {
    verifiedCount,
    failedCount: transitionResults.length - verifiedCount,
    recordedCount: results.length - transitionResults.length,
  };
}

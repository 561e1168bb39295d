import { UNDECIDED_VERDICT_ADVICE } from '@/constants/verdicts';
import { describeVerdict } from '@/lib/rules/verdictEvidence';
import { getVerdictOutcome } from '@/lib/rules/verification/verdictOutcomes';
import type { VerdictEffectCounts, VerdictResult } from '@/types/verification';

import { formatNumber } from './numbers';
import { formatMappingSource } from './recordLabels';

/** "57 verified, 6 failed, 5 noted" */
export function formatVerdictEffects(counts: VerdictEffectCounts): string {
  const parts = [
    [counts.verifiedCount, 'verified'],
    [counts.failedCount, 'failed'],
    [counts.recordedCount, 'noted'],
  ] as const;
  return parts
    .filter(([count]) => count > 0)
    .map(([count, label]) => `${formatNumber(count)} ${label}`)
    .join(', ');
}

/** Names the destination switches: "new-1", "new-1 and new-2", "3 switches". */
export function formatSwitchNames(results: readonly VerdictResult[]): string {
  const names = new Set(results.map((result) => result.mapping.destDeviceName));
  return names.size > 2 ? `${names.size} switches` : [...names].join(' and ');
}

/** Describes a verdict and what to do about it, given the state of its mapping. */
export function describeResult(result: VerdictResult): string {
  const { mapping, verdict, evidence } = result;
  const finding = describeVerdict(verdict, evidence);
  switch (getVerdictOutcome(result)) {
    case 'fault':
      return mapping.state === 'verified' ? `${finding} It is still marked verified.` : finding;
    case 'undecided':
      return `${finding} ${UNDECIDED_VERDICT_ADVICE[verdict]}`;
    case 'not_moved':
      return `Move it from ${formatMappingSource(mapping)} and mark it moved.`;
    case 'accepted':
      return `${finding} It was passed by hand.`;
    case 'passed':
      return finding;
  }
}

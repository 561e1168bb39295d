import { MAPPING_STATE_APPEARANCE, type Appearance } from '@/constants/appearance';
import { VERDICT_LABELS } from '@/constants/labels';
import {
  OUTCOME_APPEARANCE,
  UNDECIDED_VERDICT_ADVICE,
  VERDICT_APPEARANCE,
} from '@/constants/verdicts';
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

/** Names a verdict, given the state of its mapping. */
export function getResultBadge(result: VerdictResult): Appearance & { label: string } {
  const { verdict } = result;
  const outcome = getVerdictOutcome(result);
  const { tone } = OUTCOME_APPEARANCE[outcome];
  if (outcome === 'not_moved') {
    return { ...MAPPING_STATE_APPEARANCE.mapped, label: 'Not moved yet' };
  }
  const isUnmarkedPass = outcome === 'undecided' && verdict === 'passed';
  const label = isUnmarkedPass ? 'In place, not marked moved' : VERDICT_LABELS[verdict];
  return { label, tone, icon: VERDICT_APPEARANCE[verdict].icon };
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
      return `${finding} It is already verified.`;
    case 'passed':
      return finding;
  }
}

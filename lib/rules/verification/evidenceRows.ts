import { LINK_STATE_LABELS } from '@/constants/labels';
import { formatNumber } from '@/lib/format/numbers';
import type { VerdictEvidence } from '@/types/verification';

import { isSpeedDowngrade } from './verdicts';
import { formatSpeed } from '../speeds';
import type { ValueComparison } from '../valueComparison';
import { compareVlans, formatVlan } from '../vlans';

/** One compared value. A side that is null was not recorded or not printed. */
export interface EvidenceRow {
  label: string;
  expected: string | null;
  actual: string | null;
  comparison: ValueComparison;
}

function createRow<Value>(
  label: string,
  [expectedValue, actualValue]: [Value | null, Value | null],
  formatValue: (value: Value) => string,
  isMatch: boolean,
): EvidenceRow {
  const expected = expectedValue === null ? null : formatValue(expectedValue);
  const actual = actualValue === null ? null : formatValue(actualValue);
  if (expected === null || actual === null) {
    return { label, expected, actual, comparison: 'not_recorded' };
  }
  return { label, expected, actual, comparison: isMatch ? 'match' : 'mismatch' };
}

export function listEvidenceRows(evidence: VerdictEvidence): EvidenceRow[] {
  const { baselineLinkState, linkState, expectedVlan, vlan, matchedMacCount } = evidence;
  return [
    createRow(
      'Link',
      [baselineLinkState, linkState],
      (state) => LINK_STATE_LABELS[state],
      linkState === 'up' || baselineLinkState !== 'up',
    ),
    createRow(
      'VLAN',
      [expectedVlan, vlan],
      formatVlan,
      compareVlans(expectedVlan, vlan) === 'match',
    ),
    createRow(
      'Speed',
      [evidence.baselineSpeedMbps, evidence.speedMbps],
      (speedMbps) => formatSpeed(String(speedMbps)),
      !isSpeedDowngrade(evidence),
    ),
    createRow(
      'MACs',
      [evidence.baselineMacCount || null, matchedMacCount],
      formatNumber,
      matchedMacCount !== 0,
    ),
  ];
}

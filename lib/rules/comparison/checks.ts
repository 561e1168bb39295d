import { formatCount, formatNumber } from '@/lib/format/numbers';
import type { Comparison, FindingSeverity } from '@/types/comparison';

import { countFindings } from '.';

/** One headline result of a comparison, in the user's words. */
export interface ComparisonCheck {
  label: string;
  value: string;
  detail: string;
  /** Null when the check passed. */
  severity: FindingSeverity | null;
}

function describeProblemCount(
  count: number,
  severity: FindingSeverity,
): Pick<ComparisonCheck, 'value' | 'severity'> {
  return count === 0 ? { value: 'None', severity: null } : { value: formatNumber(count), severity };
}

function createSettingCheck(label: string, counts: Comparison['vlanCounts']): ComparisonCheck {
  if (counts.match + counts.mismatch === 0) {
    return {
      label,
      value: 'Not recorded',
      detail: 'Needs a value on both ports',
      severity: 'note',
    };
  }
  const detail = `${formatNumber(counts.match)} match · ${formatNumber(counts.not_recorded)} not recorded`;
  return { label, detail, ...describeProblemCount(counts.mismatch, 'warning') };
}

export function listComparisonChecks(comparison: Comparison): ComparisonCheck[] {
  const { unmappedCount, unmappedInUseCount } = comparison.current.totals;
  const { freeCount, usedCount } = comparison.target.totals;
  const brokenPathCount = countFindings(comparison, 'broken_path');
  const sharedPortCount = countFindings(comparison, 'shared_panel_port');
  return [
    {
      label: 'Unmapped ports',
      detail: `${formatNumber(unmappedInUseCount)} in use · ${formatNumber(unmappedCount - unmappedInUseCount)} spare`,
      ...describeProblemCount(unmappedCount, unmappedInUseCount > 0 ? 'error' : 'note'),
    },
    {
      label: 'Free capacity',
      value: formatCount(freeCount, 'port'),
      detail: `${formatNumber(unmappedInUseCount)} still needed`,
      severity: countFindings(comparison, 'capacity_shortfall') > 0 ? 'error' : null,
    },
    {
      label: 'Used twice',
      detail: `Of ${formatCount(usedCount, 'destination port')}`,
      ...describeProblemCount(countFindings(comparison, 'destination_used_twice'), 'error'),
    },
    createSettingCheck('VLAN mismatches', comparison.vlanCounts),
    createSettingCheck('Speed mismatches', comparison.speedCounts),
    {
      label: 'Path problems',
      detail: `${formatNumber(brokenPathCount)} broken · ${formatNumber(sharedPortCount)} shared`,
      ...describeProblemCount(brokenPathCount + sharedPortCount, 'warning'),
    },
  ];
}

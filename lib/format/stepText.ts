import { countBlockingMappings } from '@/lib/rules/stepTransitions';
import type { StepRow } from '@/types/checklist';

import { formatCount, formatNumber } from './numbers';
import { joinSummary } from './recordLabels';

/** "12 cables", "4 of 12 cables moved", or null for a step without cables. */
export function formatStepCables(step: StepRow): string | null {
  if (step.linkedCount === 0) return null;
  if (step.isFlagged) return `${formatCount(countBlockingMappings(step), 'cable')} to move or fix`;
  const cableCount = formatCount(step.linkedCount, 'cable');
  return step.movedCount === 0
    ? cableCount
    : `${formatNumber(step.movedCount)} of ${cableCount} moved`;
}

/** Says why `step` cannot be done yet, or returns null if no linked mapping prevents it. */
export function describeBlockingMappings(step: StepRow): string | null {
  const blockingCount = countBlockingMappings(step);
  if (blockingCount === 0) return null;
  return `This step still has ${formatCount(blockingCount, 'cable')} to move or fix.`;
}

/** The second line of a step's row. */
export function formatStepSummary(step: StepRow): string {
  return joinSummary([formatStepCables(step), step.reason ?? step.notes?.split('\n')[0]]);
}

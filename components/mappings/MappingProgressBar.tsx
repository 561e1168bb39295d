import type { ReactElement } from 'react';

import { SegmentBar } from '@/components/ui/SegmentBar';
import { MAPPING_STATE_APPEARANCE } from '@/constants/appearance';
import type { MappingState } from '@/types/entities';

const SEGMENT_STATES: readonly { state: MappingState; label: string }[] = [
  { state: 'verified', label: 'verified' },
  { state: 'moved', label: 'moved' },
  { state: 'failed', label: 'failed' },
  { state: 'rolled_back', label: 'rolled back' },
  { state: 'mapped', label: 'to move' },
  { state: 'unmapped', label: 'unmapped' },
];

interface MappingProgressBarProps {
  counts: Record<MappingState, number>;
  hasLegend?: boolean;
  /** Makes the bar span all ports, instead of those with a destination. */
  includesUnmapped?: boolean;
}

export function MappingProgressBar({
  counts,
  hasLegend,
  includesUnmapped,
}: MappingProgressBarProps): ReactElement {
  const segmentStates = SEGMENT_STATES.filter(
    ({ state }) => includesUnmapped || state !== 'unmapped',
  );
  const segments = segmentStates.map(({ state, label }) => ({
    label,
    count: counts[state],
    tone: MAPPING_STATE_APPEARANCE[state].tone,
    isRemaining: state === 'mapped' || state === 'unmapped',
  }));
  return <SegmentBar segments={segments} hasLegend={hasLegend} />;
}

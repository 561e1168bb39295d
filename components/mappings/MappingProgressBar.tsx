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
];

interface MappingProgressBarProps {
  counts: Record<MappingState, number>;
  hasLegend?: boolean;
}

export function MappingProgressBar({ counts, hasLegend }: MappingProgressBarProps): ReactElement {
  const segments = SEGMENT_STATES.map(({ state, label }) => ({
    label,
    count: counts[state],
    tone: MAPPING_STATE_APPEARANCE[state].tone,
    isRemaining: state === 'mapped',
  }));
  return <SegmentBar segments={segments} hasLegend={hasLegend} />;
}

import type { ReactElement, ReactNode } from 'react';

import { StepRowFrame } from '@/components/checklist/StepRowFrame';
import { StepStateIcon } from '@/components/checklist/StepStateBadge';
import { formatStepSummary } from '@/lib/format/stepText';
import type { StepRow } from '@/types/checklist';

interface CutoverStepRowProps {
  step: StepRow;
  isCurrent: boolean;
  isMultiline?: boolean;
  /** Buttons that replace the state icon. */
  controls?: ReactNode;
}

/** Only the current step shows its summary. The others are muted. */
export function CutoverStepRow({ isCurrent, ...rowProps }: CutoverStepRowProps): ReactElement {
  const { step, controls } = rowProps;
  return (
    <StepRowFrame
      {...rowProps}
      isSelected={isCurrent}
      isMuted={!isCurrent}
      summary={isCurrent ? formatStepSummary(step) : null}
      stateMark={!controls && <StepStateIcon step={step} />}
    />
  );
}

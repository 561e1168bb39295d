import type { ReactElement, ReactNode } from 'react';

import { useLayout } from '@/components/ui/useLayout';
import { joinSummary } from '@/lib/format/recordLabels';
import { formatStepCables, formatStepSummary } from '@/lib/format/stepText';
import type { StepRow } from '@/types/checklist';

import { StepRowFrame } from './StepRowFrame';
import { StepStateBadge, StepStateIcon } from './StepStateBadge';

interface StepListRowProps {
  step: StepRow;
  isSelected: boolean;
  controls: ReactNode;
  onPress?: (stepId: string) => void;
}

export function StepListRow(props: StepListRowProps): ReactElement {
  const { step } = props;
  const { isPhone } = useLayout();
  // A phone has room for the whole title or for the notes, not for both.
  const summary = isPhone
    ? joinSummary([formatStepCables(step), step.reason])
    : formatStepSummary(step);
  return (
    <StepRowFrame
      {...props}
      hasStripe
      isMultiline={isPhone}
      summary={summary}
      stateMark={isPhone ? <StepStateIcon step={step} /> : <StepStateBadge step={step} />}
    />
  );
}

import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useLayout } from '@/components/ui/useLayout';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { formatRowNumber } from '@/lib/format/numbers';
import { joinSummary } from '@/lib/format/recordLabels';
import { formatStepCables, formatStepSummary } from '@/lib/format/stepText';
import type { StepRow } from '@/types/checklist';

import { getStepStatus, StepStateBadge } from './StepStateBadge';

interface StepListRowProps {
  step: StepRow;
  isSelected?: boolean;
  /** For Cutover: shows the state as an icon, and the summary only while selected. */
  isCompact?: boolean;
  controls?: ReactNode;
  /** Defaults to opening the step's screen. */
  onPress?: (stepId: string) => void;
}

export function StepListRow({
  step,
  isSelected,
  isCompact,
  controls,
  onPress,
}: StepListRowProps): ReactElement {
  const openLink = useOpenLink();
  const { isPhone } = useLayout();
  const { label, icon, tone } = getStepStatus(step);
  // A phone has room for the whole title or for the notes, not for both.
  const isTitleWrapped = isPhone && !isCompact;
  const summary = isTitleWrapped ? formatStepCables(step) : formatStepSummary(step);
  const isPending = step.state === 'pending';
  const stateMark =
    isCompact || isPhone ? <Icon name={icon} tone={tone} /> : <StepStateBadge step={step} />;

  function openStep(stepId: string): void {
    openLink({ screen: 'StepDetail', params: { stepId } });
  }

  return (
    <ListRow
      isMultiline={isTitleWrapped}
      title={
        isCompact && !isSelected ? <AppText tone="secondaryText">{step.title}</AppText> : step.title
      }
      subtitle={(!isCompact || isSelected) && summary}
      accessibilityLabel={joinSummary([`Step ${step.order}: ${step.title}`, label, summary])}
      leading={
        <AppText variant={isSelected ? 'secondaryStrong' : 'secondary'}>
          {formatRowNumber(step.order)}
        </AppText>
      }
      trailing={!isPending && !controls && stateMark}
      stripeTone={isPending || isCompact ? undefined : tone}
      isSelected={isSelected}
      controls={controls}
      onPress={() => (onPress ?? openStep)(step.id)}
    />
  );
}

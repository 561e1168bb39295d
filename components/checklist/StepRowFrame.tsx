import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { formatRowNumber } from '@/lib/format/numbers';
import { joinSummary } from '@/lib/format/recordLabels';
import type { StepRow } from '@/types/checklist';

import { getStepStatus } from './StepStateBadge';

interface StepRowFrameProps {
  step: StepRow;
  summary: string | null;
  /** Not shown for a pending step, nor is the stripe. */
  stateMark: ReactNode;
  hasStripe?: boolean;
  isSelected?: boolean;
  isMuted?: boolean;
  isMultiline?: boolean;
  controls?: ReactNode;
  /** Defaults to opening the step's screen. */
  onPress?: (stepId: string) => void;
}

/** What the rows of a step have in common in the checklist and in Cutover. */
export function StepRowFrame(props: StepRowFrameProps): ReactElement {
  const { step, summary, isSelected } = props;
  const openLink = useOpenLink();
  const { label, tone } = getStepStatus(step);
  const isPending = step.state === 'pending';

  function openStep(stepId: string): void {
    openLink({ screen: 'StepDetail', params: { stepId } });
  }

  return (
    <ListRow
      isMultiline={props.isMultiline}
      title={
        props.isMuted ? (
          <AppText tone="secondaryText" style={styles.mutedTitle}>
            {step.title}
          </AppText>
        ) : (
          step.title
        )
      }
      subtitle={summary}
      accessibilityLabel={joinSummary([`Step ${step.order}: ${step.title}`, label, summary])}
      leading={
        <AppText variant={isSelected ? 'secondaryStrong' : 'secondary'}>
          {formatRowNumber(step.order)}
        </AppText>
      }
      trailing={!isPending && props.stateMark}
      stripeTone={props.hasStripe && !isPending ? tone : undefined}
      isSelected={isSelected}
      controls={props.controls}
      onPress={() => (props.onPress ?? openStep)(step.id)}
    />
  );
}

const styles = StyleSheet.create({ mutedTitle: { fontWeight: '400' } });

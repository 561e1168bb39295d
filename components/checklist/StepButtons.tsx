import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { useStepActions } from '@/hooks/checklist/useStepActions';
import { describeBlockingMappings } from '@/lib/format/stepText';
import type { StepRow } from '@/types/checklist';

interface StepButtonsProps {
  step: StepRow;
  /** For the bottom of a screen or pane, where Done is the main action. */
  isLarge?: boolean;
}

/** The buttons keep their positions in every state, so that a repeated tap hits the same one. */
export function StepButtons({ step, isLarge }: StepButtonsProps): ReactElement {
  const { start, complete, skip, fail } = useStepActions(step);
  const size = { isLarge, isFlexible: true };
  const blockingMessage = describeBlockingMappings(step);
  return (
    <Column gap="sm">
      {blockingMessage && <AppText variant="secondary">{blockingMessage}</AppText>}
      <Row>
        <Button {...skip} {...size} accessibilityLabel="Skip step" />
        <Button {...fail} {...size} accessibilityLabel="Fail step" />
        <Button {...start} {...size} accessibilityLabel="Start step" />
        {isLarge ? (
          <Button {...complete} {...size} variant="filled" />
        ) : (
          <Button {...complete} {...size} tone="success" />
        )}
      </Row>
    </Column>
  );
}

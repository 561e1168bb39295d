import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { useStepActions } from '@/hooks/checklist/useStepActions';
import type { StepRow } from '@/types/checklist';

/** The buttons keep their positions in every state, so that a repeated tap hits the same one. */
export function StepButtons({ step }: { step: StepRow }): ReactElement {
  const { start, complete, skip, fail } = useStepActions(step);
  return (
    <Row>
      <Button isFlexible {...skip} accessibilityLabel="Skip step" />
      <Button isFlexible {...fail} accessibilityLabel="Fail step" />
      <Button isFlexible {...start} accessibilityLabel="Start step" />
      <Button isFlexible {...complete} tone="success" />
    </Row>
  );
}

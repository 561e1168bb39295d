import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useChecklistExcerpt } from '@/hooks/checklist/useChecklistExcerpt';
import { useStepActions } from '@/hooks/checklist/useStepActions';
import { countBlockingMappings } from '@/lib/rules/stepTransitions';
import type { StepRow } from '@/types/checklist';

import { CutoverStepRow } from './CutoverStepRow';

function DoneButton({ step }: { step: StepRow }): ReactElement {
  const { complete } = useStepActions(step);
  return <Button {...complete} tone="success" />;
}

/** Shows the current step once it has no cable left to move, so that Done needs no change of tab. */
export function DueStepCard(): ReactElement | null {
  const step = useChecklistExcerpt().data?.currentStep;
  if (!step || countBlockingMappings(step) > 0) return null;
  return (
    <Card>
      <CutoverStepRow isCurrent step={step} controls={<DoneButton step={step} />} />
    </Card>
  );
}

import type { ReactElement } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';
import { useIsCutoverActive } from '@/hooks/cutover/useIsCutoverActive';
import type { StepRow } from '@/types/checklist';

import { StepButtons } from './StepButtons';
import { StepDetail } from './StepDetail';

/** The checklist's detail pane. The buttons keep their tap guard when Done selects the next step. */
export function StepPane({ step }: { step: StepRow }): ReactElement {
  const isCutoverActive = useIsCutoverActive();
  return (
    <>
      <StepDetail key={step.id} step={step} />
      {isCutoverActive && (
        <BottomBar isInPane>
          <StepButtons isLarge step={step} />
        </BottomBar>
      )}
    </>
  );
}

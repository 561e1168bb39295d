import type { ReactElement } from 'react';

import { StepButtons } from '@/components/checklist/StepButtons';
import { StepDetail } from '@/components/checklist/StepDetail';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { NarrowBarContent } from '@/components/ui/BottomBar';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { useCanArrangeSteps } from '@/hooks/checklist/useCanArrangeSteps';
import { useStepDeletion } from '@/hooks/checklist/useStepDeletion';
import { useIsCutoverActive } from '@/hooks/cutover/useIsCutoverActive';
import { useProject } from '@/hooks/useProject';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { getStep } from '@/lib/queries/steps';
import type { RouteProps } from '@/types/navigation';

export function StepDetailScreen({ route }: RouteProps<'StepDetail'>): ReactElement {
  const { stepId } = route.params;
  const project = useProject();
  const closeScreen = useCloseScreen();
  const canArrangeSteps = useCanArrangeSteps();
  const isCutoverActive = useIsCutoverActive();
  const { createDeleteAction } = useStepDeletion();
  const query = useProjectQuery(['step', stepId], (database, projectId) =>
    getStep(database, projectId, stepId),
  );
  return (
    <QueryScreen title="Step" query={query}>
      {(step) => (
        <ProjectScreen
          title={`Step ${step.order}`}
          summary={project.name}
          helpTopicId="checklist"
          actions={
            canArrangeSteps ? [{ ...createDeleteAction(step, closeScreen), display: 'menu' }] : []
          }
          footer={
            isCutoverActive ? (
              <NarrowBarContent>
                <StepButtons isLarge step={step} />
              </NarrowBarContent>
            ) : null
          }
        >
          <StepDetail step={step} />
        </ProjectScreen>
      )}
    </QueryScreen>
  );
}

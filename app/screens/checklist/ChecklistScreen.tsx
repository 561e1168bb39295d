import { useState, type ReactElement } from 'react';

import { EmptyChecklist } from '@/components/checklist/EmptyChecklist';
import { StepList } from '@/components/checklist/StepList';
import { StepPane } from '@/components/checklist/StepPane';
import { UnlinkedCablesNotice } from '@/components/checklist/UnlinkedCablesNotice';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { FixedBody } from '@/components/ui/ScreenBody';
import { SplitView } from '@/components/ui/SplitView';
import { useLayout } from '@/components/ui/useLayout';
import { useAddStepActions } from '@/hooks/checklist/useAddStepActions';
import { useCanArrangeSteps } from '@/hooks/checklist/useCanArrangeSteps';
import { useChecklistExcerpt } from '@/hooks/checklist/useChecklistExcerpt';
import { useStepDeletion } from '@/hooks/checklist/useStepDeletion';
import { useIsReadOnly, useProject } from '@/hooks/useProject';
import { usePagedProjectQuery } from '@/hooks/useProjectQuery';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { SECTION_PURPOSES } from '@/lib/format/sectionSummaries';
import { listSteps, type ChecklistExcerpt, type StepProgress } from '@/lib/queries/steps';
import type { StepRow } from '@/types/checklist';
import type { ProjectStatus } from '@/types/entities';

function formatSummary({ stepCount, doneCount }: StepProgress, status: ProjectStatus): string {
  if (status === 'planning' || stepCount === 0) return formatCount(stepCount, 'step');
  const doneText = `${formatNumber(doneCount)} of ${formatNumber(stepCount)} done`;
  return status === 'in_cutover' ? `${doneText} · order locked` : doneText;
}

export function ChecklistScreen(): ReactElement {
  const { status } = useProject();
  const { isWide } = useLayout();
  const isReadOnly = useIsReadOnly();
  const canArrangeSteps = useCanArrangeSteps();
  const { actions: addActions, menuAction } = useAddStepActions();
  const { createDeleteAllAction } = useStepDeletion();
  const progressQuery = useChecklistExcerpt();
  const stepsQuery = usePagedProjectQuery(['steps'], listSteps);
  const [selectedStepId, setSelectedStepId] = useState<string>();
  const stepCount = progressQuery.data?.stepCount ?? 0;

  function renderSteps(steps: StepRow[], { currentStep }: ChecklistExcerpt): ReactElement {
    const [firstStep] = steps;
    if (!firstStep) return <EmptyChecklist actions={addActions} />;
    const selectedStep =
      steps.find((step) => step.id === selectedStepId) ?? currentStep ?? firstStep;
    const activeStep = status === 'in_cutover' ? currentStep : null;
    return (
      <SplitView detail={<StepPane step={selectedStep} />}>
        <FixedBody>
          <StepList
            steps={steps}
            stepCount={stepCount}
            selectedStepId={isWide ? selectedStep.id : activeStep?.id}
            onSelect={isWide ? setSelectedStepId : undefined}
            onEndReached={stepsQuery.loadNextPage}
          />
          {!isReadOnly && <UnlinkedCablesNotice />}
        </FixedBody>
      </SplitView>
    );
  }

  return (
    <ProjectScreen
      title="Checklist"
      summary={
        progressQuery.data ? formatSummary(progressQuery.data, status) : SECTION_PURPOSES.Checklist
      }
      helpTopicId="checklist"
      actions={
        canArrangeSteps && stepCount > 0
          ? [{ ...createDeleteAllAction(stepCount), display: 'menu' }]
          : []
      }
      primaryAction={isReadOnly || stepCount === 0 ? null : menuAction}
    >
      <QueryBoundary query={progressQuery}>
        {(progress) => (
          <QueryBoundary query={stepsQuery}>
            {(steps) => renderSteps(steps, progress)}
          </QueryBoundary>
        )}
      </QueryBoundary>
    </ProjectScreen>
  );
}

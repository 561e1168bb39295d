import type { ReactElement } from 'react';

import { CutoverBriefing } from '@/components/cutover/CutoverBriefing';
import { CutoverRecord } from '@/components/cutover/CutoverRecord';
import { CutoverWorkspace } from '@/components/cutover/CutoverWorkspace';
import { NoCableState } from '@/components/cutover/NoCableState';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useLayout } from '@/components/ui/useLayout';
import { useChecklistExcerpt } from '@/hooks/checklist/useChecklistExcerpt';
import { useCutoverLayout } from '@/hooks/cutover/useCutoverLayout';
import { useCutoverLinks } from '@/hooks/cutover/useCutoverLinks';
import { useMappingCounts } from '@/hooks/useMappingCounts';
import { useIsReadOnly, useProject } from '@/hooks/useProject';
import { useStartCutover } from '@/hooks/useStartCutover';
import { formatTime, formatWindow } from '@/lib/format/dates';
import { joinSummary } from '@/lib/format/recordLabels';
import type { RouteProps, ProjectRoutes } from '@/types/navigation';

function PendingCutover(): ReactElement {
  const { windowStart, windowEnd } = useProject();
  const startAction = useStartCutover();
  const countsQuery = useMappingCounts();
  const { isPhone } = useLayout();
  const isEmpty = countsQuery.data?.withDestination === 0;
  return (
    <ProjectScreen
      title="Cutover"
      summary={joinSummary(['Not started', !isPhone && formatWindow(windowStart, windowEnd)])}
      helpTopicId="cutover"
      actions={isEmpty ? [{ ...startAction, display: 'labelled' }] : []}
      primaryAction={isEmpty ? null : startAction}
    >
      <QueryBoundary query={countsQuery}>
        {(counts) =>
          counts.withDestination === 0 ? (
            <NoCableState counts={counts} />
          ) : (
            <CutoverBriefing cableCount={counts.withDestination} />
          )
        }
      </QueryBoundary>
    </ProjectScreen>
  );
}

function ActiveCutover({ params }: { params: ProjectRoutes['Cutover'] }): ReactElement {
  const { name, cutoverStartedAt } = useProject();
  const { arrangement } = useCutoverLayout();
  const { switchCheckAction, rollbacksAction, backOutAction } = useCutoverLinks();
  const checklist = useChecklistExcerpt().data;
  const step = checklist?.currentStep;
  const summary =
    arrangement !== 'tiled' && step
      ? `Step ${step.order} of ${checklist.stepCount} · ${step.title}`
      : joinSummary([name, cutoverStartedAt && `started ${formatTime(cutoverStartedAt)}`]);
  return (
    <ProjectScreen
      title="Cutover"
      summary={summary}
      helpTopicId="cutover"
      actions={[
        { ...switchCheckAction, display: 'labelled' },
        { ...rollbacksAction, display: 'menu' },
        { ...backOutAction, display: 'menu' },
      ]}
    >
      <CutoverWorkspace params={params} />
    </ProjectScreen>
  );
}

export function CutoverScreen({ route }: RouteProps<'Cutover'>): ReactElement {
  const { name, status } = useProject();
  const isReadOnly = useIsReadOnly();
  if (isReadOnly) {
    return (
      <ProjectScreen title="Cutover" summary={name} helpTopicId="cutover">
        <CutoverRecord />
      </ProjectScreen>
    );
  }
  return status === 'planning' ? <PendingCutover /> : <ActiveCutover params={route.params} />;
}

import { useState, type ReactElement } from 'react';

import { StepDraftList } from '@/components/checklist/StepDraftList';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ChoiceField, type ChoiceOption } from '@/components/ui/forms/ChoiceField';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { FixedBody } from '@/components/ui/ScreenBody';
import { useShowToast } from '@/components/ui/toastStore';
import { useCloseScreen } from '@/components/ui/useCloseScreen';
import { useCutoverLinks } from '@/hooks/cutover/useCutoverLinks';
import { useProjectCommand } from '@/hooks/useCommand';
import { useIsReadOnly } from '@/hooks/useProject';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { generateSteps } from '@/lib/commands/addSteps';
import { formatCount } from '@/lib/format/numbers';
import { listStepDrafts } from '@/lib/queries/stepDrafts';
import type { StepGrouping } from '@/lib/rules/stepGeneration';
import type { RouteProps } from '@/types/navigation';
import type { Action } from '@/types/ui';

const GROUPING_OPTIONS: readonly ChoiceOption<StepGrouping>[] = [
  { value: 'block', label: '12 ports' },
  { value: 'panel', label: 'Panel' },
  { value: 'switch', label: 'Switch' },
  { value: 'mapping', label: 'Cable' },
];

export function GenerateStepsScreen({ route }: RouteProps<'GenerateSteps'>): ReactElement {
  const mappingIds = route.params?.mappingIds;
  const isReadOnly = useIsReadOnly();
  const closeScreen = useCloseScreen();
  const { portMapAction } = useCutoverLinks();
  const showToast = useShowToast();
  const command = useProjectCommand(generateSteps);
  const [grouping, setGrouping] = useState<StepGrouping>('block');
  const input = { grouping, mappingIds };
  const query = useProjectQuery(
    ['stepDrafts', input],
    (database, projectId) => listStepDrafts(database, projectId, input),
    { keepsPreviousData: true },
  );
  const draftCount = query.data?.length ?? 0;

  const addAction: Action = {
    label: `Add ${formatCount(draftCount, 'step')}`,
    icon: 'plus',
    isDisabled: query.isPlaceholderData,
    isLoading: command.isPending,
    onPress: () =>
      command.run(input, (stepCount) => {
        showToast({ message: `Added ${formatCount(stepCount, 'step')}` });
        closeScreen();
      }),
  };
  return (
    <ProjectScreen
      title="Generate steps"
      summary={
        mappingIds
          ? `From ${formatCount(mappingIds.length, 'selected port')}`
          : 'From the whole port map'
      }
      helpTopicId="checklist"
      primaryAction={draftCount === 0 || isReadOnly ? null : addAction}
    >
      <FixedBody>
        {query.data?.length !== 0 && (
          <ChoiceField
            label="One step per"
            hint="Ports that have no destination or are already in a step are left out."
            options={GROUPING_OPTIONS}
            value={grouping}
            onChange={setGrouping}
          />
        )}
        <QueryBoundary query={query}>
          {(drafts) =>
            drafts.length > 0 ? (
              <StepDraftList drafts={drafts} />
            ) : (
              <EmptyState
                icon="format-list-checks"
                title="No steps to generate"
                message="These ports have no destination yet, or are already in a step."
                actions={[portMapAction]}
              />
            )
          }
        </QueryBoundary>
      </FixedBody>
    </ProjectScreen>
  );
}

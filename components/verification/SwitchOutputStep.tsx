import type { ReactElement } from 'react';

import { TextSourcePicker } from '@/components/import/TextSourcePicker';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScrollBody } from '@/components/ui/ScreenBody';
import { useLayout } from '@/components/ui/useLayout';
import { useCutoverLinks } from '@/hooks/cutover/useCutoverLinks';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { useSwitchOutputSource } from '@/hooks/verification/useSwitchOutputSource';
import { getCheckPrerequisites } from '@/lib/queries/verification';
import type { SwitchCheck } from '@/types/verification';

import { DetectedFaultsCard } from './DetectedFaultsCard';
import { SwitchCommandsCard } from './SwitchCommandsCard';
import { TargetSwitchesCard } from './TargetSwitchesCard';

interface SwitchOutputStepProps {
  onCheck: (check: SwitchCheck) => void;
}

export function SwitchOutputStep({ onCheck }: SwitchOutputStepProps): ReactElement {
  const { isWide } = useLayout();
  const openLink = useOpenLink();
  const { portMapAction } = useCutoverLinks();
  const query = useProjectQuery(['checkPrerequisites'], getCheckPrerequisites);
  const { readSource, overrideHostname } = useSwitchOutputSource(onCheck);

  const emptyState = (
    <EmptyState
      icon="ethernet"
      title="Nothing to check yet"
      message="Map ports to a target switch, and its output can verify them all at once."
      actions={[portMapAction]}
    />
  );
  const sourceColumn = (
    <Column gap="md">
      <TextSourcePicker
        title="Output of the target switch"
        description="Run the commands, then paste the output or choose the terminal log. One log can cover several switches. Nothing changes until you apply the verdicts."
        fieldLabel="Or enter the output"
        placeholder="switch#show interfaces status"
        onSource={readSource}
      />
      {overrideHostname && (
        <Notice
          tone="info"
          message="Does a target switch use that hostname?"
          action={{ label: 'Choose switch', onPress: overrideHostname }}
        />
      )}
      {isWide && <TargetSwitchesCard />}
    </Column>
  );

  return (
    <ProjectScreen
      title="Switch check"
      summary="Verify from switch output"
      helpTopicId="switchOutput"
    >
      <QueryBoundary query={query}>
        {({ hasDestinations, hasBaselineMacs }) =>
          hasDestinations ? (
            <ScrollBody isNarrow={!isWide}>
              {!hasBaselineMacs && (
                <Notice
                  tone="warning"
                  title="No MAC addresses to compare"
                  message="Links can be checked, but confirming devices needs the current switch’s output from before the move."
                  action={{ label: 'Import', onPress: () => openLink({ screen: 'Import' }) }}
                />
              )}
              <Grid columnCount={isWide ? 2 : 1}>
                {sourceColumn}
                <Column gap="md">
                  <SwitchCommandsCard />
                  {!isWide && <TargetSwitchesCard />}
                  <DetectedFaultsCard />
                </Column>
              </Grid>
            </ScrollBody>
          ) : (
            emptyState
          )
        }
      </QueryBoundary>
    </ProjectScreen>
  );
}

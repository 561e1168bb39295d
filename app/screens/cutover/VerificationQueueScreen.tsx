import { useState, type ReactElement } from 'react';

import { InlineResultProvider } from '@/components/cutover/InlineResult';
import { QueueBrowser } from '@/components/cutover/QueueBrowser';
import { ProjectScreen } from '@/components/navigation/ProjectScreen';
import { SegmentedControl } from '@/components/ui/forms/ChoiceField';
import { useCutoverLinks } from '@/hooks/cutover/useCutoverLinks';
import { useIsCutoverActive } from '@/hooks/cutover/useIsCutoverActive';
import { useMappingCounts } from '@/hooks/useMappingCounts';
import { formatNumber } from '@/lib/format/numbers';
import { QUEUE_STATES, type QueueState } from '@/types/cutover';
import type { RouteProps } from '@/types/navigation';

const QUEUE_LABELS: Record<QueueState, string> = {
  moved: 'To verify',
  failed: 'Failed',
  rolled_back: 'Rolled back',
};

export function VerificationQueueScreen({ route }: RouteProps<'VerificationQueue'>): ReactElement {
  const [state, setState] = useState(route.params?.state ?? 'moved');
  const { switchCheckAction } = useCutoverLinks();
  const isCutoverActive = useIsCutoverActive();
  const counts = useMappingCounts().data;
  const options = QUEUE_STATES.map((value) => ({
    value,
    label: counts ? `${QUEUE_LABELS[value]} ${formatNumber(counts[value])}` : QUEUE_LABELS[value],
  }));
  return (
    <ProjectScreen
      title="Verify cables"
      summary={
        counts &&
        `${formatNumber(counts.verified)} of ${formatNumber(counts.withDestination)} verified`
      }
      helpTopicId="cutover"
      actions={isCutoverActive ? [{ ...switchCheckAction, display: 'labelled' }] : []}
    >
      <InlineResultProvider>
        <QueueBrowser
          state={state}
          header={
            <SegmentedControl
              label="Cable state"
              options={options}
              value={state}
              onChange={setState}
            />
          }
        />
      </InlineResultProvider>
    </ProjectScreen>
  );
}

import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { SECTIONS, type SectionName } from '@/constants/sections';
import { useCutoverLinks } from '@/hooks/cutover/useCutoverLinks';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useOpenSection } from '@/hooks/useOpenSection';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import type { MappingCounts } from '@/lib/rules/progress';
import type { QueueState } from '@/types/cutover';
import type { Action } from '@/types/ui';

/** Says what comes next when no cable is left to move. */
export function NoCableState({ counts }: { counts: MappingCounts }): ReactElement {
  const openLink = useOpenLink();
  const openSection = useOpenSection();
  const { portMapAction, switchCheckAction } = useCutoverLinks();

  function createSectionAction(label: string, section: SectionName): Action {
    return { label, icon: SECTIONS[section].icon, onPress: () => openSection(section) };
  }

  function createQueueAction(label: string, state: QueueState): Action {
    const onPress = (): void => openLink({ screen: 'VerificationQueue', params: { state } });
    return { label, icon: 'check-all', onPress };
  }

  const signOffAction = createSectionAction('Review and sign off', 'SignOff');
  if (counts.withDestination === 0) {
    return (
      <EmptyState
        icon="ethernet"
        title="No cables to move"
        message="Give each port a destination in the port map."
        actions={[portMapAction]}
      />
    );
  }
  if (counts.mapped > 0) {
    return (
      <EmptyState
        icon="skip-next-outline"
        tone="warning"
        title={`${formatCount(counts.mapped, 'cable')} left in skipped or failed steps`}
        message="Start a step again to move its cables."
        actions={[createSectionAction('Open checklist', 'Checklist'), signOffAction]}
      />
    );
  }
  if (counts.moved > 0) {
    return (
      <EmptyState
        icon="swap-horizontal"
        tone="warning"
        title={counts.rolled_back > 0 ? 'No cables left to move' : 'All cables are moved'}
        message={`${formatCount(counts.moved, 'cable')} left to verify, from the target switch’s output or by hand.`}
        actions={[switchCheckAction, createQueueAction('Verify by hand', 'moved')]}
      />
    );
  }
  if (counts.verified < counts.withDestination) {
    return (
      <EmptyState
        icon="alert-outline"
        tone="danger"
        title={`${formatCount(counts.failed + counts.rolled_back, 'cable')} not verified`}
        message={`${formatNumber(counts.failed)} failed and ${formatNumber(counts.rolled_back)} rolled back. Try again, or sign off with a reason.`}
        actions={[
          createQueueAction('Show cables', counts.failed > 0 ? 'failed' : 'rolled_back'),
          signOffAction,
        ]}
      />
    );
  }
  return (
    <EmptyState
      icon="check-decagram-outline"
      tone="success"
      title="Every cable is verified"
      message="Finish any remaining steps, then sign off."
      actions={[signOffAction]}
    />
  );
}

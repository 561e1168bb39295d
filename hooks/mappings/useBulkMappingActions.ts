import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { useShowToast } from '@/components/ui/toastStore';
import {
  describeExclusion,
  setMappingsExcluded,
  unmapMappings,
} from '@/lib/commands/mappings/bulkEdits';
import { formatCount } from '@/lib/format/numbers';
import { listMappingStates } from '@/lib/queries/portMap';
import { canSetExcluded, canUnmapInBulk } from '@/lib/rules/mappingEdits';
import type { Action } from '@/types/ui';

import { useBulkCutoverActions } from '../cutover/useBulkCutoverActions';
import { useOpenLink } from '../useAppNavigation';
import { useProjectCommand } from '../useCommand';
import { useProjectQuery } from '../useProjectQuery';

/** Returns the actions that apply to at least one selected mapping, the most likely one first. */
export function useBulkMappingActions(mappingIds: string[], onDone: () => void): Action[] {
  const dialogs = useDialogs();
  const openLink = useOpenLink();
  const showToast = useShowToast();
  const unmapCommand = useProjectCommand(unmapMappings);
  const exclusionCommand = useProjectCommand(setMappingsExcluded);
  const cutoverActions = useBulkCutoverActions(mappingIds, onDone);
  const { data: mappings = [] } = useProjectQuery(
    ['mappingStates', mappingIds],
    (database, projectId) => listMappingStates(database, projectId, mappingIds),
    { keepsPreviousData: true },
  );
  const unmappableCount = mappings.filter(canUnmapInBulk).length;

  function reportResult(message: string): void {
    showToast({ message });
    onDone();
  }

  function openScreen(screen: 'AutoMap' | 'GenerateSteps'): void {
    openLink({ screen, params: { mappingIds } });
    onDone();
  }

  function setExcluded(isExcluded: boolean): void {
    exclusionCommand.run({ mappingIds, isExcluded }, (count) =>
      reportResult(describeExclusion(formatCount(count, 'port'), isExcluded).summary),
    );
  }

  async function confirmAndUnmap(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Unmap ${formatCount(unmappableCount, 'port')}?`,
      message:
        'They lose their destinations and leave their checklist steps. Cable paths, notes and cables already moved stay as they are.',
      confirmLabel: 'Unmap',
      isDestructive: true,
    });
    if (isConfirmed) {
      unmapCommand.run(mappingIds, (count) =>
        reportResult(`Unmapped ${formatCount(count, 'port')}`),
      );
    }
  }

  const planActions: (Action | false)[] = [
    mappings.some(({ state }) => state === 'unmapped') && {
      label: 'Map',
      description: 'Give the unmapped ports destinations',
      icon: 'auto-fix',
      onPress: () => openScreen('AutoMap'),
    },
    mappings.some((mapping) => canSetExcluded(mapping, true)) && {
      label: 'Not moving',
      description: 'Leave the unmapped ports out of the migration',
      icon: 'cancel',
      isLoading: exclusionCommand.isPending,
      onPress: () => setExcluded(true),
    },
    mappings.some(({ state }) => state !== 'unmapped') && {
      label: 'Generate steps',
      description: 'Add these cables to the checklist',
      icon: 'format-list-checks',
      onPress: () => openScreen('GenerateSteps'),
    },
    unmappableCount > 0 && {
      label: 'Unmap',
      description: 'Clear the destinations of cables not yet moved',
      icon: 'link-variant-off',
      isLoading: unmapCommand.isPending,
      onPress: () => void confirmAndUnmap(),
    },
    mappings.some((mapping) => canSetExcluded(mapping, false)) && {
      label: 'Clear Not moving',
      description: 'Return these ports to the plan',
      icon: 'restore',
      isLoading: exclusionCommand.isPending,
      onPress: () => setExcluded(false),
    },
  ];
  return [...cutoverActions, ...planActions.filter((action) => action !== false)];
}

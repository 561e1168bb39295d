import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { useShowToast } from '@/components/ui/toastStore';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useProjectCommand } from '@/hooks/useCommand';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { addStandardSteps, copySteps } from '@/lib/commands/addSteps';
import { formatCount } from '@/lib/format/numbers';
import { listChecklistSources } from '@/lib/queries/steps';
import type { Action } from '@/types/ui';

interface AddStepActions {
  /** Each way to add steps. */
  actions: Action[];
  /** "Add steps", which shows `actions` in a menu. */
  menuAction: Action;
}

export function useAddStepActions(): AddStepActions {
  const dialogs = useDialogs();
  const openLink = useOpenLink();
  const showToast = useShowToast();
  const standardCommand = useProjectCommand(addStandardSteps);
  const copyCommand = useProjectCommand(copySteps);
  const sources = useProjectQuery(['checklistSources'], listChecklistSources).data ?? [];

  function reportAddedSteps(stepCount: number): void {
    showToast({
      message:
        stepCount === 0
          ? 'The checklist already has these steps'
          : `Added ${formatCount(stepCount, 'step')}`,
    });
  }

  function showSourceMenu(): void {
    dialogs.showMenu({
      title: 'Copy steps from',
      message:
        sources.length === 0
          ? 'No other project has steps yet.'
          : 'Titles and notes are copied. Cables, photos and progress are not.',
      actions: sources.map((source) => ({
        label: source.name,
        description: formatCount(source.stepCount, 'step'),
        icon: 'format-list-checks',
        onPress: () => copyCommand.run(source.id, reportAddedSteps),
      })),
    });
  }

  const actions: Action[] = [
    {
      label: 'Generate from port map',
      description: 'One step per block of ports, panel, switch or cable',
      icon: 'auto-fix',
      onPress: () => openLink({ screen: 'GenerateSteps' }),
    },
    {
      label: 'Add standard checklist',
      description: 'Backup, baseline, uplinks, checks, back-out and cleanup',
      icon: 'clipboard-list-outline',
      isLoading: standardCommand.isPending,
      onPress: () => standardCommand.run(undefined, reportAddedSteps),
    },
    {
      label: 'Write a step',
      description: 'A title and notes of your own',
      icon: 'pencil-outline',
      onPress: () => openLink({ screen: 'StepEditor' }),
    },
    {
      label: 'Copy from a project',
      description: 'Reuse the steps of an earlier job',
      icon: 'content-copy',
      isLoading: copyCommand.isPending,
      onPress: showSourceMenu,
    },
  ];
  return {
    actions,
    menuAction: {
      label: 'Add steps',
      icon: 'plus',
      onPress: () => dialogs.showMenu({ title: 'Add steps', actions }),
    },
  };
}

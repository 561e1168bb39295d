import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { startCutover } from '@/lib/commands/projects';
import type { Action } from '@/types/ui';

import { useProjectCommand } from './useCommand';

/** Returns the action that starts the cutover after a confirmation. */
export function useStartCutover(onStarted?: () => void): Action {
  const dialogs = useDialogs();
  const command = useProjectCommand(startCutover);

  async function confirmAndStart(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Start the cutover?',
      message:
        'The clock starts now and the order of the checklist is locked. You can still edit the plan.',
      confirmLabel: 'Start cutover',
    });
    if (isConfirmed) command.run(undefined, onStarted);
  }

  return {
    label: 'Start cutover',
    icon: 'lightning-bolt',
    isLoading: command.isPending,
    onPress: () => void confirmAndStart(),
  };
}

import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { useShowToast } from '@/components/ui/toastStore';
import { reopenProject } from '@/lib/commands/signOff';
import { reasonSchema } from '@/lib/rules/inputSchemas';
import type { Action } from '@/types/ui';

import { useProjectCommand } from '../useCommand';
import { useProject } from '../useProject';

/** Returns the action that reopens a signed-off project after asking for the reason. */
export function useReopenProject(): Action {
  const project = useProject();
  const dialogs = useDialogs();
  const showToast = useShowToast();
  const command = useProjectCommand(reopenProject);

  async function promptAndReopen(): Promise<void> {
    const enteredReason = await dialogs.promptText({
      title: 'Reopen this project?',
      message: 'It can be changed again and needs a new signature. History keeps this one.',
      fieldLabel: 'Reason',
      fieldKind: 'note',
      schema: reasonSchema,
      confirmLabel: 'Reopen',
      onSubmit: (reason) => command.execute({ reason }),
    });
    if (enteredReason !== null) showToast({ message: 'Project reopened' });
  }

  return {
    label: 'Reopen project',
    description: project.archived
      ? 'Restore the project first'
      : 'Allow changes again, with a reason',
    icon: 'lock-open-variant-outline',
    isDisabled: project.archived,
    onPress: () => void promptAndReopen(),
  };
}

import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { useProjectCommand } from '@/hooks/useCommand';
import { deleteAllSteps, deleteStep } from '@/lib/commands/steps';
import { formatCount } from '@/lib/format/numbers';
import type { ChecklistStep } from '@/types/entities';
import type { Action } from '@/types/ui';

interface StepDeletion {
  createDeleteAction: (step: ChecklistStep, onDeleted?: () => void) => Action;
  createDeleteAllAction: (stepCount: number) => Action;
}

export function useStepDeletion(): StepDeletion {
  const dialogs = useDialogs();
  const deleteCommand = useProjectCommand(deleteStep);
  const deleteAllCommand = useProjectCommand(deleteAllSteps);

  function createConfirmedAction(label: string, subject: string, onConfirmed: () => void): Action {
    async function confirmDeletion(): Promise<void> {
      const isConfirmed = await dialogs.confirm({
        title: `Delete ${subject}?`,
        message: 'Notes and photos are deleted too. Linked cables stay in the port map.',
        confirmLabel: label,
        isDestructive: true,
      });
      if (isConfirmed) onConfirmed();
    }
    return {
      label,
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => void confirmDeletion(),
    };
  }

  return {
    createDeleteAction: (step, onDeleted) =>
      createConfirmedAction('Delete step', `“${step.title}”`, () =>
        deleteCommand.run(step.id, onDeleted),
      ),
    createDeleteAllAction: (stepCount) =>
      createConfirmedAction('Delete all steps', formatCount(stepCount, 'step'), () =>
        deleteAllCommand.run(),
      ),
  };
}

import { z } from 'zod';

import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { useShowToast } from '@/components/ui/toastStore';
import { useOpenLink } from '@/hooks/useAppNavigation';
import { useProjectCommand } from '@/hooks/useCommand';
import { useShowError } from '@/hooks/useShowError';
import { moveStep } from '@/lib/commands/steps';
import type { ChecklistStep } from '@/types/entities';

import { useStepDeletion } from './useStepDeletion';

/** Returns a function that shows a step's planning menu, which reorders without a drag. */
export function useStepMenu(stepCount: number): (step: ChecklistStep) => void {
  const dialogs = useDialogs();
  const openLink = useOpenLink();
  const showToast = useShowToast();
  const showError = useShowError();
  const moveCommand = useProjectCommand(moveStep);
  const { createDeleteAction } = useStepDeletion();

  async function moveToPosition(step: ChecklistStep, order: number): Promise<void> {
    await moveCommand.execute({ stepId: step.id, order });
    showToast({ message: `Moved to position ${order} of ${stepCount}` });
  }

  function promptForPosition(step: ChecklistStep): void {
    void dialogs.promptText({
      title: 'Move to position',
      message: step.title,
      fieldLabel: 'Position',
      fieldKind: 'integer',
      schema: z.string(),
      confirmLabel: 'Move',
      onSubmit: (text) => moveToPosition(step, Number(text)),
    });
  }

  return (step) =>
    dialogs.showMenu({
      title: step.title,
      actions: [
        {
          label: 'Move up',
          icon: 'arrow-up',
          isDisabled: step.order === 1,
          onPress: () => void moveToPosition(step, step.order - 1).catch(showError),
        },
        {
          label: 'Move down',
          icon: 'arrow-down',
          isDisabled: step.order === stepCount,
          onPress: () => void moveToPosition(step, step.order + 1).catch(showError),
        },
        {
          label: 'Move to position',
          icon: 'format-list-numbered',
          onPress: () => promptForPosition(step),
        },
        {
          label: 'Edit step',
          icon: 'pencil-outline',
          onPress: () => openLink({ screen: 'StepEditor', params: { stepId: step.id } }),
        },
        createDeleteAction(step),
      ],
    });
}

import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { useReportResult } from '@/hooks/cutover/useReportResult';
import { useTapGuard } from '@/hooks/cutover/useTapGuard';
import { useProjectCommand } from '@/hooks/useCommand';
import { transitionStep } from '@/lib/commands/transitionSteps';
import { optionalNoteSchema, reasonSchema } from '@/lib/rules/inputSchemas';
import {
  countBlockingMappings,
  getStepStateAfter,
  type StepAction,
} from '@/lib/rules/stepTransitions';
import type { StepRow } from '@/types/checklist';
import type { StepState } from '@/types/entities';
import type { Action } from '@/types/ui';

const REASON_PROMPTS = {
  skip: {
    title: 'Skip this step?',
    fieldLabel: 'Reason',
    suggestions: ['Not needed', 'Done earlier', 'Out of time'],
    schema: reasonSchema,
    confirmLabel: 'Skip step',
  },
  fail: {
    title: 'Mark this step as failed?',
    fieldLabel: 'Reason (optional)',
    schema: optionalNoteSchema.transform((reason) => reason ?? ''),
    confirmLabel: 'Fail step',
    isDestructive: true,
  },
};

/** Returns Start, Done, Skip and Fail, each disabled where it does not apply to `step`. */
export function useStepActions(step: StepRow): Record<StepAction, Omit<Action, 'icon'>> {
  const dialogs = useDialogs();
  const reportResult = useReportResult();
  const { isGuarded, guardWrite, startGuard } = useTapGuard();
  const command = useProjectCommand(transitionStep);

  function reportOutcome(outcome: string, onUndo?: () => void): void {
    reportResult(`Step ${step.order} ${outcome}`, onUndo);
  }

  function startStep(state: StepState): void {
    guardWrite(command.execute({ step: { id: step.id, state }, action: 'start' }), () =>
      reportOutcome('in progress'),
    );
  }

  function completeStep(): void {
    guardWrite(command.execute({ step, action: 'complete' }), () =>
      reportOutcome('done', () => startStep('done')),
    );
  }

  async function promptForReason(action: 'skip' | 'fail', outcome: string): Promise<void> {
    const enteredReason = await dialogs.promptText({
      ...REASON_PROMPTS[action],
      message: step.title,
      onSubmit: (reason) => command.execute({ step, action, reason }),
    });
    if (enteredReason === null) return;
    startGuard();
    reportOutcome(outcome);
  }

  function isUnavailable(action: StepAction): boolean {
    return isGuarded || getStepStateAfter(step.state, action) === null;
  }

  return {
    start: {
      label: 'Start',
      isDisabled: isUnavailable('start'),
      onPress: () => startStep(step.state),
    },
    complete: {
      label: 'Done',
      isDisabled: isUnavailable('complete') || countBlockingMappings(step) > 0,
      onPress: completeStep,
    },
    skip: {
      label: 'Skip',
      isDisabled: isUnavailable('skip'),
      onPress: () => void promptForReason('skip', 'skipped'),
    },
    fail: {
      label: 'Fail',
      isDisabled: isUnavailable('fail'),
      onPress: () => void promptForReason('fail', 'marked failed'),
    },
  };
}

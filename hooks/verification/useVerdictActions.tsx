import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { useShowToast } from '@/components/ui/toastStore';
import { PassUndecidedDialog } from '@/components/verification/PassUndecidedDialog';
import { useIsCutoverActive } from '@/hooks/cutover/useIsCutoverActive';
import { useProjectCommand } from '@/hooks/useCommand';
import { useHaptics } from '@/hooks/useHaptics';
import { applyVerdicts, passUndecidedMappings } from '@/lib/commands/verdicts';
import { formatCount } from '@/lib/format/numbers';
import { formatVerdictEffects } from '@/lib/format/verdicts';
import { countVerdictEffects, isVerdictApplicable } from '@/lib/rules/verification/verdictOutcomes';
import type { Action } from '@/types/ui';
import type { ResultsByOutcome, VerdictResult } from '@/types/verification';

interface VerdictActions {
  /** Null when no verdict would change anything. */
  applyAction: Action | null;
  /** Null when no cable is undecided. */
  passUndecidedAction: Action | null;
  /** Says what `applyAction` does, or what is left to do. */
  guidance: string;
  /** Null unless the project is in cutover and writable. */
  passResult: ((result: VerdictResult) => void) | null;
}

function describeRemainingWork({ fault, undecided, not_moved }: ResultsByOutcome): string {
  if (fault.length > 0) return `Fix ${formatCount(fault.length, 'fault')}, then check again.`;
  if (undecided.length > 0) {
    return `The output cannot decide ${formatCount(undecided.length, 'cable')}. Pass what you know is right.`;
  }
  return not_moved.length > 0
    ? `${formatCount(not_moved.length, 'cable')} left to move.`
    : 'Every cable in this check is verified.';
}

export function useVerdictActions(resultsByOutcome: ResultsByOutcome): VerdictActions {
  const isCutoverActive = useIsCutoverActive();
  const dialogs = useDialogs();
  const showToast = useShowToast();
  const playHaptics = useHaptics();
  const applyCommand = useProjectCommand(applyVerdicts);
  const passCommand = useProjectCommand(passUndecidedMappings);
  const applicableResults = Object.values(resultsByOutcome).flat().filter(isVerdictApplicable);

  function applyResults(): void {
    applyCommand.run({ results: applicableResults }, (counts) => {
      playHaptics(counts.failedCount > 0 ? 'error' : 'success');
      showToast({ message: `Applied: ${formatVerdictEffects(counts)}` });
    });
  }

  function passResults(results: VerdictResult[]): void {
    passCommand.run({ results }, (count) => {
      playHaptics('success');
      showToast({ message: `${formatCount(count, 'cable')} passed` });
    });
  }

  async function confirmAndPass(): Promise<void> {
    const results = await dialogs.openDialog<VerdictResult[]>((close) => (
      <PassUndecidedDialog results={resultsByOutcome.undecided} close={close} />
    ));
    if (results) passResults(results);
  }

  if (!isCutoverActive) {
    const guidance = 'Verdicts can be applied only during the cutover.';
    return { applyAction: null, passUndecidedAction: null, guidance, passResult: null };
  }

  const canApply = applicableResults.length > 0;
  const applyAction: Action = {
    label: 'Apply verdicts',
    icon: 'check-all',
    isLoading: applyCommand.isPending,
    onPress: applyResults,
  };
  const passUndecidedAction: Action = {
    label: 'Pass undecided',
    icon: 'account-check-outline',
    isLoading: passCommand.isPending,
    onPress: () => void confirmAndPass(),
  };
  return {
    applyAction: canApply ? applyAction : null,
    passUndecidedAction: resultsByOutcome.undecided.length > 0 ? passUndecidedAction : null,
    guidance: canApply
      ? `Once applied: ${formatVerdictEffects(countVerdictEffects(applicableResults))}.`
      : describeRemainingWork(resultsByOutcome),
    passResult: (result) => passResults([result]),
  };
}

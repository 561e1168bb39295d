import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { useProjectCommand } from '@/hooks/useCommand';
import {
  markMappingsMoved,
  retestMappings,
  retryMappings,
  rollBackMappings,
  undoMappings,
  verifyMappings,
} from '@/lib/commands/cutover';
import { undoRollback } from '@/lib/commands/undoRollback';
import { formatCount } from '@/lib/format/numbers';
import { formatStandalonePort } from '@/lib/format/recordLabels';
import { reasonSchema } from '@/lib/rules/inputSchemas';
import type { CableReference } from '@/types/cutover';
import type { MappingState } from '@/types/entities';

import { useReportResult } from './useReportResult';
import { useTapGuard } from './useTapGuard';

const ROLLBACK_REASONS = ['No link', 'Wrong VLAN', 'No power (PoE)', 'Out of time'];

type Cables = readonly CableReference[];

export interface CableCommands {
  /** True during a write and just after it; see `useTapGuard`. */
  isGuarded: boolean;
  markMoved: (cables: Cables) => void;
  passCheck: (cables: Cables) => void;
  failCheck: (cables: Cables) => void;
  retestLink: (cables: Cables) => void;
  retryMove: (cables: Cables) => void;
  undoLastAction: (cables: Cables) => void;
  /** Rolls back without a dialog, so its result offers Undo. */
  rollBack: (cable: CableReference, reason: string) => void;
  /** Asks for a reason and rolls back. Resolves to the reason, or to null if the user cancels. */
  promptRollBack: (cables: Cables, initialReason?: string) => Promise<string | null>;
}

/** Called after a write with its cables in their new state. */
export type CablesChangedListener = (cables: Cables) => void;

/** Called at the tap on Mark moved, with the write that is still pending. */
export type MoveStartListener = (write: Promise<void>) => void;

/** "Gi1/0/5" or "12 cables" */
function formatSubject(cables: Cables): string {
  const [firstCable] = cables;
  return firstCable && cables.length === 1
    ? formatStandalonePort(firstCable.sourcePortLabel)
    : formatCount(cables.length, 'cable');
}

function applyState(cables: Cables, state: MappingState): Cables {
  return cables.map((cable) => ({ ...cable, state }));
}

/** Binds the cutover commands to haptics, a result message with Undo, and the tap guard. */
export function useCableCommands(
  onChanged?: CablesChangedListener,
  onMoveStart?: MoveStartListener,
): CableCommands {
  const dialogs = useDialogs();
  const reportResult = useReportResult();
  const { isGuarded, guardWrite, startGuard } = useTapGuard();
  const moveCommand = useProjectCommand(markMappingsMoved);
  const verifyCommand = useProjectCommand(verifyMappings);
  const retestCommand = useProjectCommand(retestMappings);
  const retryCommand = useProjectCommand(retryMappings);
  const undoCommand = useProjectCommand(undoMappings);
  const rollBackCommand = useProjectCommand(rollBackMappings);
  const undoRollbackCommand = useProjectCommand(undoRollback);

  function reportOutcome(cables: Cables, outcome: string, onUndo?: () => void): void {
    reportResult(`${formatSubject(cables)} ${outcome}`, onUndo);
    onChanged?.(cables);
  }

  function undoLastAction(mappings: Cables): void {
    const isMoveUndone = mappings.every(({ state }) => state === 'moved');
    guardWrite(undoCommand.execute({ mappings }), () => {
      if (isMoveUndone) reportOutcome(applyState(mappings, 'mapped'), 'no longer marked moved');
      else reportOutcome(applyState(mappings, 'moved'), 'waiting for a check again');
    });
  }

  function reportUndoableOutcome(cables: Cables, outcome: string): void {
    reportOutcome(cables, outcome, () => undoLastAction(cables));
  }

  function markMoved(mappings: Cables): void {
    const write = moveCommand.execute({ mappings });
    guardWrite(
      write,
      () => reportUndoableOutcome(applyState(mappings, 'moved'), 'moved'),
      `Could not mark ${formatSubject(mappings)} as moved.`,
    );
    onMoveStart?.(write);
  }

  function reportRollback(cables: Cables, onUndo?: () => void): void {
    reportOutcome(applyState(cables, 'rolled_back'), 'rolled back', onUndo);
  }

  function undoCableRollback(cable: CableReference): void {
    guardWrite(
      undoRollbackCommand.execute({ mappingId: cable.id, previousState: cable.state }),
      () => reportResult(`${formatSubject([cable])} no longer rolled back`),
    );
  }

  async function promptRollBack(mappings: Cables, initialReason?: string): Promise<string | null> {
    const enteredReason = await dialogs.promptText({
      title: `Roll back ${formatSubject(mappings)}?`,
      message: `Plug ${mappings.length === 1 ? 'the' : 'each'} cable back into its port on the current switch. The report lists the reason.`,
      fieldLabel: 'Reason',
      initialValue: initialReason,
      suggestions: ROLLBACK_REASONS,
      schema: reasonSchema,
      confirmLabel: 'Roll back',
      isDestructive: true,
      onSubmit: (reason) => rollBackCommand.execute({ mappings, reason }),
    });
    if (enteredReason === null) return null;
    startGuard();
    reportRollback(mappings);
    return enteredReason;
  }

  return {
    isGuarded,
    undoLastAction,
    promptRollBack,
    markMoved,
    passCheck: (mappings) =>
      guardWrite(verifyCommand.execute({ mappings, isPassed: true }), () =>
        reportUndoableOutcome(applyState(mappings, 'verified'), 'verified'),
      ),
    failCheck: (mappings) =>
      guardWrite(verifyCommand.execute({ mappings, isPassed: false }), () =>
        reportUndoableOutcome(applyState(mappings, 'failed'), 'marked failed'),
      ),
    retestLink: (mappings) =>
      guardWrite(retestCommand.execute({ mappings }), () =>
        reportOutcome(applyState(mappings, 'moved'), 'ready to check again'),
      ),
    retryMove: (mappings) =>
      guardWrite(retryCommand.execute({ mappings }), () =>
        reportOutcome(applyState(mappings, 'mapped'), 'ready to move again'),
      ),
    rollBack: (cable, reason) =>
      guardWrite(rollBackCommand.execute({ mappings: [cable], reason }), () =>
        reportRollback([cable], () => undoCableRollback(cable)),
      ),
  };
}

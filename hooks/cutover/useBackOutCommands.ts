import { useState } from 'react';

import { listCablesInTargetSwitches } from '@/lib/queries/cutoverLists';
import type { CableReference } from '@/types/cutover';

import { useCableCommands } from './useCableCommands';
import { useLoadCables } from './useLoadCables';

export interface BackOutCommands {
  /** Undefined until the first cable is rolled back. */
  reason: string | undefined;
  isGuarded: boolean;
  rollBackCable: (cable: CableReference) => void;
  rollBackAllCables: () => void;
}

/** Asks for the reason once, so that each further cable takes one tap. */
export function useBackOutCommands(): BackOutCommands {
  const commands = useCableCommands();
  const loadCables = useLoadCables();
  const [reason, setReason] = useState<string>();

  async function promptForReason(cables: CableReference[]): Promise<void> {
    const enteredReason = await commands.promptRollBack(cables, reason);
    if (enteredReason !== null) setReason(enteredReason);
  }

  return {
    reason,
    isGuarded: commands.isGuarded,
    rollBackCable: (cable) => {
      if (reason === undefined) void promptForReason([cable]);
      else commands.rollBack(cable, reason);
    },
    rollBackAllCables: () => loadCables(listCablesInTargetSwitches, promptForReason),
  };
}

import { useState } from 'react';

import { useSession } from '@/hooks/sessionStore';
import { useProject } from '@/hooks/useProject';

import type { MoveStartListener } from './useCableCommands';

/** Returns whether a move is being stored, and the listener that tracks its write. */
export function usePendingMove(): [boolean, MoveStartListener] {
  const projectId = useProject().id;
  const isOperatorConfirmed = useSession((state) => projectId in state.operatorByProjectId);
  const [isPending, setIsPending] = useState(false);

  function endMove(): void {
    setIsPending(false);
  }

  function trackMove(write: Promise<void>): void {
    // The first write of a launch waits for the operator prompt, which the user can cancel.
    if (!isOperatorConfirmed) return;
    setIsPending(true);
    write.then(endMove, endMove);
  }

  return [isPending, trackMove];
}

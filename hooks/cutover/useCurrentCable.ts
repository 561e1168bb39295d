import { useEffect, useEffectEvent } from 'react';

import type { QueryState } from '@/components/ui/QueryBoundary';
import { useHaptics } from '@/hooks/useHaptics';
import { useSavePreferences } from '@/hooks/usePreferences';
import { useProject } from '@/hooks/useProject';
import { useProjectQuery } from '@/hooks/useProjectQuery';
import { useServices } from '@/hooks/useServices';
import { useShowError } from '@/hooks/useShowError';
import type { CableSearch } from '@/lib/queries/cablePositions';
import {
  getAdjacentCableId,
  getCutoverCables,
  type CableCursor,
  type CutoverCable,
} from '@/lib/queries/cutoverCables';

import type { CablesChangedListener, MoveStartListener } from './useCableCommands';
import { usePendingMove } from './usePendingMove';

interface CurrentCable {
  /** Its data is null when no cable is left to move. */
  query: QueryState<CutoverCable | null>;
  /** False when no other cable is left to move. */
  hasNextCable: boolean;
  /** True until the cable after this one is known. Marking it earlier could not advance. */
  isLoadingNextCable: boolean;
  showAdjacentCable: (direction: CableSearch['direction']) => void;
  showNextCableToMove: () => void;
  /** Advances after Mark moved. After any other action, shows the cable that it changed. */
  handleCablesChanged: CablesChangedListener;
  /** Shows the next cable during the write. The cursor stays, so a failure brings its cable back. */
  handleMoveStart: MoveStartListener;
}

/** Loads the cable at `cursor`, and stores it so that the next launch resumes there. */
export function useCurrentCable(
  cursor: CableCursor,
  setCursor: (cursor: CableCursor) => void,
): CurrentCable {
  const { database } = useServices();
  const projectId = useProject().id;
  const savePreferences = useSavePreferences();
  const playHaptics = useHaptics();
  const showError = useShowError();
  const [isMovePending, handleMoveStart] = usePendingMove();
  const { data, error, refetch, isPlaceholderData } = useProjectQuery(
    ['cutoverCables', cursor],
    () => getCutoverCables(database, projectId, cursor),
    { keepsPreviousData: true },
  );
  const nextCable = data?.nextCable;
  // Just after advancing, `data` is still that of the previous cursor.
  const cable = nextCable?.id === cursor.mappingId ? nextCable : data?.cable;
  const shownCable = isMovePending && nextCable ? nextCable : cable;
  const cableId = cable?.id ?? null;
  const nextCableId = nextCable?.id ?? null;

  const saveCursor = useEffectEvent((mappingId: string) =>
    savePreferences({ cutoverCursor: { projectId, mappingId } }),
  );
  useEffect(() => {
    if (cableId !== null) saveCursor(cableId);
  }, [cableId]);

  function showCable(mappingId: string): void {
    setCursor({ mappingId, isExact: true });
  }

  function showNextCableToMove(): void {
    setCursor({ mappingId: nextCableId, isExact: false });
  }

  return {
    query: { data: shownCable, error, refetch },
    hasNextCable: nextCableId !== null,
    isLoadingNextCable: isPlaceholderData,
    showNextCableToMove,
    handleMoveStart,
    showAdjacentCable: (direction) => {
      if (!shownCable) return;
      playHaptics('selection');
      getAdjacentCableId(database, projectId, shownCable.id, direction).then(showCable, showError);
    },
    handleCablesChanged: ([changedCable]) => {
      if (cable?.state === 'mapped' && changedCable?.state === 'moved') showNextCableToMove();
      else if (changedCable) showCable(changedCable.id);
    },
  };
}

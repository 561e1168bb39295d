import { useProjectQuery } from '@/hooks/useProjectQuery';
import { listRecentMoveBatches } from '@/lib/queries/cutoverLists';
import { calculateMsPerCable } from '@/lib/rules/cutoverPace';
import type { IsoDateTime } from '@/types/entities';

interface MovePace {
  /** Null until enough cables have been moved. */
  msPerCable: number | null;
  lastMovedAt: IsoDateTime | null;
}

/** Returns the measured pace, or undefined while it loads. */
export function useMovePace(): MovePace | undefined {
  const { data: batches } = useProjectQuery(['recentMoveBatches'], listRecentMoveBatches, {
    isDeferred: true,
  });
  if (!batches) return undefined;
  return { msPerCable: calculateMsPerCable(batches), lastMovedAt: batches[0]?.movedAt ?? null };
}

import { useNow } from '@/hooks/useNow';
import { useProject } from '@/hooks/useProject';
import { describeBackOutEstimate } from '@/lib/format/timers';
import { estimateMoves } from '@/lib/rules/cutoverPace';

import { useBackOutCableCount } from './useBackOutCableCount';
import { useMovePace } from './useMovePace';

const TICK_INTERVAL_MS = 10_000;

/** Compares moving every cable back with the time left. Null until there is a pace. */
export function useBackOutEstimate(): { message: string; isOverrun: boolean } | null {
  const { windowEnd } = useProject();
  const now = useNow(TICK_INTERVAL_MS);
  const cableCount = useBackOutCableCount();
  const msPerCable = useMovePace()?.msPerCable;
  if (cableCount === undefined || !msPerCable) return null;

  const estimate = estimateMoves(cableCount, msPerCable, now, windowEnd);
  return { message: describeBackOutEstimate(estimate), isOverrun: (estimate.spareMs ?? 0) < 0 };
}

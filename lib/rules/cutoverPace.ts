/** Estimates from the measured time per cable. */

import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { MoveBatch } from '@/types/cutover';
import type { IsoDateTime } from '@/types/entities';

const MIN_INTERVAL_COUNT = 3;
/** A longer interval per cable is an interruption, and is left out of the pace. */
const MAX_MS_PER_CABLE = minutesToMilliseconds(20);

/** Returns the mean time per cable of `batches`, newest first, or null with too few of them. */
export function calculateMsPerCable(batches: readonly MoveBatch[]): number | null {
  let intervalCount = 0;
  let totalDurationMs = 0;
  let totalCableCount = 0;
  for (const [index, { movedAt, cableCount }] of batches.entries()) {
    const previousBatch = batches[index + 1];
    if (!previousBatch) break;
    const durationMs = Date.parse(movedAt) - Date.parse(previousBatch.movedAt);
    if (durationMs / cableCount > MAX_MS_PER_CABLE) continue;
    intervalCount += 1;
    totalDurationMs += durationMs;
    totalCableCount += cableCount;
  }
  return intervalCount < MIN_INTERVAL_COUNT ? null : totalDurationMs / totalCableCount;
}

export interface MoveEstimate {
  durationMs: number;
  finishAt: Date;
  /** From `finishAt` to the end of the window: negative for an overrun, null without a window. */
  spareMs: number | null;
}

/** Estimates moving `cableCount` cables in either direction, starting at `now`. */
export function estimateMoves(
  cableCount: number,
  msPerCable: number,
  now: Date,
  windowEnd: IsoDateTime | null,
): MoveEstimate {
  const durationMs = cableCount * msPerCable;
  const finishAt = new Date(now.getTime() + durationMs);
  const spareMs = windowEnd === null ? null : Date.parse(windowEnd) - finishAt.getTime();
  return { durationMs, finishAt, spareMs };
}

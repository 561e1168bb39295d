import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { MoveEstimate } from '@/lib/rules/cutoverPace';

import { formatDuration } from './dates';

const MINUTE_MS = minutesToMilliseconds(1);
const MAX_TIMER_DURATION_MS = hoursToMilliseconds(100);

/** "1:12:08", or "1:12" without seconds; from 100 hours, "4 days". Rounds down. */
export function formatTimer(durationMs: number, { hasSeconds = false } = {}): string {
  if (durationMs >= MAX_TIMER_DURATION_MS) return formatDuration(durationMs);
  const totalSeconds = millisecondsToSeconds(Math.max(0, durationMs));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hasSeconds ? `${hours}:${minutes}:${seconds}` : `${hours}:${minutes}`;
}

/** For an overrun or an estimate, which must not read as "0 min". */
export function roundUpToMinute(durationMs: number): number {
  return Math.ceil(durationMs / MINUTE_MS) * MINUTE_MS;
}

/** "Backing out takes about 35 min. The window ends in 20 min." */
export function describeBackOutEstimate({ durationMs, spareMs }: MoveEstimate): string {
  const durationText = `Backing out takes about ${formatDuration(roundUpToMinute(durationMs))}.`;
  if (spareMs === null) return durationText;
  const remainingMs = durationMs + spareMs;
  return remainingMs > 0
    ? `${durationText} The window ends in ${formatDuration(Math.max(remainingMs, MINUTE_MS))}.`
    : `${durationText} The window has ended.`;
}

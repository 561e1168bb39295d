/** Formats stored UTC instants in the device's time zone. */

import { differenceInHours } from 'date-fns/differenceInHours';
import { format } from 'date-fns/format';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';

import type { IsoDateTime } from '@/types/entities';

type Instant = IsoDateTime | Date;

/** "22:00" */
export function formatTime(instant: Instant): string {
  return format(instant, 'HH:mm');
}

/** "16 Jan" */
export function formatDay(instant: Instant): string {
  return format(instant, 'd MMM');
}

/** "Sat 16 Jan, 22:00" */
export function formatDateTime(instant: Instant): string {
  return format(instant, 'EEE d MMM, HH:mm');
}

/** "Sat 16 Jan 2027, 22:00" */
export function formatFullDateTime(instant: Instant): string {
  return format(instant, 'EEE d MMM yyyy, HH:mm');
}

/** "Sat 16 Jan, 22:00 to 01:00", or null when neither end is set. */
export function formatWindow(start: IsoDateTime | null, end: IsoDateTime | null): string | null {
  if (!start) return end && `Until ${formatDateTime(end)}`;
  if (!end) return formatDateTime(start);
  const endText = differenceInHours(end, start) < 24 ? formatTime(end) : formatDateTime(end);
  return `${formatDateTime(start)} to ${endText}`;
}

/** "48 min", "1 h 48 min" or "3 days", rounded down. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = millisecondsToMinutes(Math.max(0, durationMs));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours >= 48) return `${Math.floor(hours / 24)} days`;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "just now" or "12 min ago". */
export function formatTimeAgo(instant: IsoDateTime, now: Date): string {
  const elapsedMs = now.getTime() - Date.parse(instant);
  return millisecondsToMinutes(elapsedMs) < 1 ? 'just now' : `${formatDuration(elapsedMs)} ago`;
}

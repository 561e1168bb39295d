import { format } from 'date-fns/format';

import type { IsoDateTime } from '@/types/entities';

import { styleText, type StyledText } from './textLines';

/** "16 Jan 2027 22:00 UTC+01:00". Each time has its own offset: a window can span a clock change. */
export function formatPrintedTime(instant: IsoDateTime | Date): string {
  return format(instant, "d MMM yyyy HH:mm 'UTC'xxx");
}

/** Fits a time on one line of a table cell. */
export const TIME_COLUMN_WIDTH = 168;

export function styleTime(instant: IsoDateTime | null): StyledText | null {
  return styleText('secondary', instant && formatPrintedTime(instant));
}

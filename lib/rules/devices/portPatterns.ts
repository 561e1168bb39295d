/** Expands port patterns such as `Gi[1-2]/0/[1-48], Te1/1/[1,3]` or `[A-B][01-24]`. */

import { MAX_NAME_LENGTH, MAX_PORTS_PER_DEVICE } from '@/constants/limits';
import { AppError } from '@/lib/errors';
import { formatNumber } from '@/lib/format/numbers';

const SEPARATOR_OUTSIDE_BRACKETS = /[,;](?![^[\]]*\])/;
const BRACKET_GROUP = /\[([^[\]]*)\]/;
const NUMBER_RANGE = /^(\d+)(?:\s*[-–]\s*(\d+))?$/;
const LETTER_RANGE = /^(?:[a-z](?:\s*[-–]\s*[a-z])?|[A-Z](?:\s*[-–]\s*[A-Z])?)$/;

export const PORT_LIMIT_MESSAGE = `A device can have at most ${formatNumber(MAX_PORTS_PER_DEVICE)} ports.`;

/** A sequence of values that is counted without being expanded. */
interface ValueRange {
  count: number;
  getValue: (offset: number) => string;
}

/** The alternatives at one position of a label. Literal text has a single one. */
type Segment = ValueRange[];

function countRangeValues(text: string, first: number, last: number): number {
  if (first <= last) return last - first + 1;
  throw new AppError('invalid_input', `[${text}] is backwards. Put the lower end first.`);
}

function parseRange(text: string): ValueRange {
  const [, firstDigits, lastDigits = firstDigits] = NUMBER_RANGE.exec(text) ?? [];
  if (firstDigits !== undefined) {
    return {
      count: countRangeValues(text, Number(firstDigits), Number(lastDigits)),
      getValue: (offset) =>
        String(BigInt(firstDigits) + BigInt(offset)).padStart(firstDigits.length, '0'),
    };
  }
  if (LETTER_RANGE.test(text)) {
    return {
      count: countRangeValues(text, text.charCodeAt(0), text.charCodeAt(text.length - 1)),
      getValue: (offset) => String.fromCharCode(text.charCodeAt(0) + offset),
    };
  }
  throw new AppError('invalid_input', `[${text}] is not a range. Write it like [1-48] or [1,3,5].`);
}

function parseSegments(term: string): Segment[] {
  // Splitting on a capturing group puts the contents of brackets at the odd indexes.
  return term.split(BRACKET_GROUP).map((text, index) => {
    if (index % 2 === 1) return text.split(',').map((range) => parseRange(range.trim()));
    if (/[[\]]/.test(text)) {
      throw new AppError(
        'invalid_input',
        'A bracket has no partner. Write each range like [1-48].',
      );
    }
    return [{ count: 1, getValue: () => text }];
  });
}

function countLabels(segments: readonly Segment[]): number {
  return segments
    .map((segment) => segment.reduce((sum, range) => sum + range.count, 0))
    .reduce((product, count) => product * count, 1);
}

function expandSegments(segments: readonly Segment[]): string[] {
  let labels = [''];
  for (const segment of segments) {
    const values = segment.flatMap(({ count, getValue }) =>
      Array.from({ length: count }, (_, offset) => getValue(offset)),
    );
    labels = labels.flatMap((label) => values.map((value) => label + value));
  }
  return labels;
}

/** Returns the labels of `pattern`. Throws an `AppError` if it is malformed or over a limit. */
export function expandPortPattern(pattern: string): string[] {
  if (pattern.length > MAX_NAME_LENGTH) {
    throw new AppError('limit_exceeded', `Use at most ${MAX_NAME_LENGTH} characters.`);
  }
  const terms = pattern
    .split(SEPARATOR_OUTSIDE_BRACKETS)
    .map((term) => term.trim())
    .filter(Boolean)
    .map(parseSegments);
  const labelCount = terms.reduce((sum, segments) => sum + countLabels(segments), 0);
  if (labelCount > MAX_PORTS_PER_DEVICE) throw new AppError('limit_exceeded', PORT_LIMIT_MESSAGE);
  return terms.flatMap(expandSegments);
}

/** What a History search matches: the text that an entry shows, never its JSON keys or ids. */

import { formatAuditValue } from '@/lib/format/auditText';
import type { AuditChange, AuditRecord, AuditValues } from '@/types/audit';

/** Control characters separate words too, so that no JSON escape such as `\n` can match. */
const WORD_SEPARATOR = /[\s\0-\x1F]+/;

function addValueTexts(texts: Set<string>, values: AuditValues | undefined): void {
  for (const fieldName in values) {
    const value = values[fieldName] ?? null;
    if (value !== null) texts.add(formatAuditValue(fieldName, value));
  }
}

function joinReadableText(records: readonly Omit<AuditRecord, 'entity' | 'id'>[]): string {
  // The records of a bulk command often share their value objects.
  const valueObjects = new Set<AuditValues | undefined>();
  for (const { before, after } of records) valueObjects.add(before).add(after);
  const valueTexts = new Set<string>();
  for (const values of valueObjects) addValueTexts(valueTexts, values);
  return records
    .map((record) => record.label)
    .concat([...valueTexts])
    .join(' ');
}

function joinDistinctWords(text: string, separator: string | RegExp): string {
  return Array.from(new Set(text.split(separator))).join(' ');
}

/** Builds `AuditPayload.searchText`. A query word has no spaces, so repeated words add nothing. */
export function buildSearchText(operator: string, change: AuditChange): string {
  const { summary, before, after, records } = change;
  const text = joinReadableText([{ label: `${summary} ${operator}`, before, after }, ...records]);
  // Splitting at spaces first leaves little text for the much slower regular expression.
  return joinDistinctWords(joinDistinctWords(text, ' ').toLowerCase(), WORD_SEPARATOR);
}

export interface RecordFocus {
  recordId?: string;
  searchWords?: string[];
}

/** Puts the record with `recordId` first, then the records that contain the most `searchWords`. */
export function sortRecordsByRelevance(
  records: readonly AuditRecord[],
  { recordId, searchWords = [] }: RecordFocus,
): AuditRecord[] {
  function calculateScore(record: AuditRecord): number {
    if (record.id === recordId) return searchWords.length + 1;
    if (searchWords.length === 0) return 0;
    const text = joinReadableText([record]).toLowerCase();
    return searchWords.filter((word) => text.includes(word)).length;
  }

  return records
    .map((record) => ({ record, score: calculateScore(record) }))
    .sort((left, right) => right.score - left.score)
    .map(({ record }) => record);
}

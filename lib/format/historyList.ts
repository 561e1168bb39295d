/** Arranges audit entries and search matches as the rows of History. */

import { format } from 'date-fns/format';

import { matchesSearchWords } from '@/lib/rules/text';
import type { AuditEntryRow } from '@/types/audit';
import type { NoteMatch } from '@/types/history';

import { formatFieldChange, listFieldChanges } from './auditText';
import { joinSummary } from './recordLabels';
import { containsAnyWord, createExcerpt } from './searchMatches';

export type HistoryItem = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'entry'; entry: AuditEntryRow }
  | { type: 'note'; match: NoteMatch }
  | { type: 'more_notes' }
);

/** Puts a heading before the first entry of each local day. */
export function listEntryItems(entries: readonly AuditEntryRow[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let previousDay: string | null | undefined;
  for (const entry of entries) {
    const day = entry.at && new Date(entry.at).toDateString();
    if (day !== previousDay) {
      const title = entry.at ? format(entry.at, 'EEEE d MMMM yyyy') : 'Unknown day';
      items.push({ key: `day-${entry.seq}`, type: 'heading', title });
    }
    items.push({ key: `entry-${entry.seq}`, type: 'entry', entry });
    previousDay = day;
  }
  return items;
}

export function listNoteItems(matches: readonly NoteMatch[], hasMore: boolean): HistoryItem[] {
  if (matches.length === 0) return [];
  const items: HistoryItem[] = [{ key: 'notes', type: 'heading', title: 'Notes and issues' }];
  for (const match of matches) items.push({ key: match.id, type: 'note', match });
  if (hasMore) items.push({ key: 'more-notes', type: 'more_notes' });
  return items;
}

/** Returns a row's extra line: what a search matched outside the summary, or else the reason. */
export function describeEntryContext(
  entry: AuditEntryRow,
  searchWords: readonly string[],
): string | null {
  const visibleText = `${entry.summary} ${entry.operator}`;
  const hiddenWords = searchWords.filter((word) => !matchesSearchWords(visibleText, [word]));
  const changes = listFieldChanges(entry.before, entry.values).filter((change) =>
    hiddenWords.length > 0
      ? containsAnyWord(joinSummary([change.before, change.after]), hiddenWords)
      : change.fieldName === 'reason',
  );
  if (changes.length > 0) {
    return createExcerpt(joinSummary(changes.map(formatFieldChange)), hiddenWords);
  }
  return hiddenWords.length > 0 ? `Its records mention ${hiddenWords.join(', ')}` : null;
}

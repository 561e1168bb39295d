import { useState } from 'react';

import { listEntryItems, listNoteItems, type HistoryItem } from '@/lib/format/historyList';
import { listAuditEntries, type AuditEntryFilter } from '@/lib/queries/auditEntries';
import { listNoteMatches } from '@/lib/queries/noteMatches';
import { removePortWord } from '@/lib/rules/portLabels';
import { splitSearchWords } from '@/lib/rules/text';
import type { HistoryFilter } from '@/types/history';

import { usePagedProjectQuery, useProjectQuery, type PagedQuery } from '../useProjectQuery';

/** Few enough that the matching entries start on the same screen. */
const INITIAL_NOTE_COUNT = 3;
const NOTE_COUNT_INCREMENT = 50;

export interface HistoryItemsQuery extends PagedQuery<HistoryItem> {
  searchWords: string[];
  /** The `seq` of the newest matching entry. */
  newestSeq: number | undefined;
  showMoreNotes: () => void;
}

/** Reads the rows of History: the notes and issues that match a search, then the entries by day. */
export function useHistoryItems(
  { searchQuery, entity, action }: HistoryFilter,
  recordId: string | undefined,
): HistoryItemsQuery {
  const searchWords = splitSearchWords(removePortWord(searchQuery));
  const entryFilter: AuditEntryFilter = {
    searchWords,
    recordId,
    entity: entity ?? undefined,
    actions: action ? [action] : undefined,
  };
  const entriesQuery = usePagedProjectQuery(
    ['auditEntries', entryFilter],
    (database, projectId, page) => listAuditEntries(database, projectId, entryFilter, page),
  );

  const [expansion, setExpansion] = useState({ searchQuery, noteCount: INITIAL_NOTE_COUNT });
  const noteCount =
    expansion.searchQuery === searchQuery ? expansion.noteCount : INITIAL_NOTE_COUNT;
  const includesNotes = searchWords.length > 0 && action === null && recordId === undefined;
  // One extra row tells whether there are more.
  const noteSearch = { searchWords, entity, limit: noteCount + 1 };
  const notesQuery = useProjectQuery(
    ['noteMatches', noteSearch],
    (database, projectId) => listNoteMatches(database, projectId, noteSearch),
    { keepsPreviousData: true, isEnabled: includesNotes },
  );
  const notes = includesNotes ? (notesQuery.data ?? []) : [];
  const noteItems = listNoteItems(notes.slice(0, noteCount), notes.length > noteCount);

  return {
    data: entriesQuery.data && [...noteItems, ...listEntryItems(entriesQuery.data)],
    error: entriesQuery.error ?? notesQuery.error,
    refetch: () => Promise.all([entriesQuery.refetch(), notesQuery.refetch()]),
    loadNextPage: entriesQuery.loadNextPage,
    searchWords,
    newestSeq: entriesQuery.data?.[0]?.seq,
    showMoreNotes: () => setExpansion({ searchQuery, noteCount: noteCount + NOTE_COUNT_INCREMENT }),
  };
}

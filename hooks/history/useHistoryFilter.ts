import { useState } from 'react';

import type { HistoryFilter } from '@/types/history';

import { useSessionFilter } from '../useSessionFilter';

const NO_FILTER: HistoryFilter = { searchQuery: '', entity: null, action: null };

interface HistoryFilterState {
  filter: HistoryFilter;
  isFiltered: boolean;
  setFilter: (filter: HistoryFilter) => void;
  clearFilter: () => void;
}

/** The project's History keeps its filter for the session; a record's always opens unfiltered. */
export function useHistoryFilter(isRecordHistory: boolean): HistoryFilterState {
  const sessionState = useSessionFilter('history', NO_FILTER);
  const localState = useState(NO_FILTER);
  const [filter, setFilter] = isRecordHistory ? localState : sessionState;
  return {
    filter,
    isFiltered: filter.searchQuery !== '' || filter.entity !== null || filter.action !== null,
    setFilter,
    clearFilter: () => setFilter(NO_FILTER),
  };
}

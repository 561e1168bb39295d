import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Database } from '@/lib/database/schema';
import type { Page } from '@/types/page';

import { useServices } from '../useServices';

const INITIAL_LIMIT = 100;

interface PickerSearch<Item> {
  query: UseQueryResult<Item[]>;
  searchText: string;
  setSearchText: (searchText: string) => void;
  /** Pass to a list's `onEndReached`. */
  loadMore: () => void;
}

/** Searches from a dialog, which renders outside the contexts that `usePagedProjectQuery` reads. */
export function usePickerSearch<Item>(
  key: readonly unknown[],
  readItems: (database: Database, searchText: string, page: Page) => Promise<Item[]>,
): PickerSearch<Item> {
  const { database } = useServices();
  const [{ searchText, limit }, setRequest] = useState({ searchText: '', limit: INITIAL_LIMIT });
  const query = useQuery({
    queryKey: [...key, searchText, limit],
    queryFn: () => readItems(database, searchText, { offset: 0, limit }),
    placeholderData: keepPreviousData,
  });

  return {
    query,
    searchText,
    setSearchText: (nextText) => setRequest({ searchText: nextText, limit: INITIAL_LIMIT }),
    loadMore() {
      if (query.data?.length === limit) setRequest({ searchText, limit: limit * 2 });
    },
  };
}

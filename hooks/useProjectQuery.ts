import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { QueryState } from '@/components/ui/QueryBoundary';
import type { Database } from '@/lib/database/schema';
import type { Page } from '@/types/page';

import { waitUntilIdle, withCancellation, withLowPriority } from './readScheduling';
import { useProject } from './useProject';
import { useServices } from './useServices';

const PAGE_SIZE = 100;

interface ProjectQueryOptions {
  /** Shows the previous key's data while the new key loads: for filters and selections. */
  keepsPreviousData?: boolean;
  /** Follows the first paint and yields to other work: for whole-project figures. */
  isDeferred?: boolean;
  isEnabled?: boolean;
}

/**
 * Reads from the open project. `key` names the query and lists its parameters. A write marks
 * every query stale, and only those of the focused screen refetch.
 */
export function useProjectQuery<Data>(
  key: readonly unknown[],
  readData: (database: Database, projectId: string) => Promise<Data>,
  { keepsPreviousData, isDeferred, isEnabled = true }: ProjectQueryOptions = {},
): UseQueryResult<Data> {
  const { database } = useServices();
  const projectId = useProject().id;
  const navigation = useNavigation();
  return useQuery({
    queryKey: [projectId, ...key],
    async queryFn(context) {
      if (!isDeferred) return readData(withCancellation(database, context.signal), projectId);
      await waitUntilIdle(context);
      return readData(withLowPriority(database, context), projectId);
    },
    meta: { isScreenRead: true, isDeferred },
    // A function, so that covering a screen does not re-render it; see `resumeScreenReads`.
    enabled: isEnabled && (() => navigation.isFocused()),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

export interface PagedQuery<Item> extends QueryState<Item[]> {
  /** Pass to a list's `onEndReached`. */
  loadNextPage: () => void;
}

export interface PagedProjectQuery<Item> extends PagedQuery<Item> {
  /** True while `data` is still that of the previous key. */
  isPlaceholderData: boolean;
}

/** Reads a long list one page at a time, so that opening it costs the same at any size. */
export function usePagedProjectQuery<Item>(
  key: readonly unknown[],
  readPage: (database: Database, projectId: string, page: Page) => Promise<Item[]>,
): PagedProjectQuery<Item> {
  const { database } = useServices();
  const projectId = useProject().id;
  const navigation = useNavigation();
  const { data, error, refetch, isPlaceholderData, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [projectId, ...key],
    queryFn: ({ pageParam, signal }) =>
      readPage(withCancellation(database, signal), projectId, {
        offset: pageParam,
        limit: PAGE_SIZE,
      }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length < PAGE_SIZE ? undefined : offset + PAGE_SIZE,
    meta: { isScreenRead: true },
    enabled: () => navigation.isFocused(),
    placeholderData: keepPreviousData,
  });

  function loadNextPage(): void {
    // Canceling a refetch here would leave the loaded pages stale after a write.
    if (hasNextPage && navigation.isFocused()) void fetchNextPage({ cancelRefetch: false });
  }

  return { data: data?.pages.flat(), error, refetch, isPlaceholderData, loadNextPage };
}

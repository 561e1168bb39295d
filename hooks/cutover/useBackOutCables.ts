import { usePagedProjectQuery, type PagedQuery } from '@/hooks/useProjectQuery';
import { listBackOutCables } from '@/lib/queries/cutoverLists';
import type { MappingRow } from '@/types/mappingRow';

import { useReassignedCables } from './useReassignedCables';

/** Reads every cable that is in a target switch. Those in a previous destination come first. */
export function useBackOutCables(): PagedQuery<MappingRow> {
  const reassignedQuery = useReassignedCables();
  const movedQuery = usePagedProjectQuery(['backOutCables'], listBackOutCables);
  return {
    data: movedQuery.data && reassignedQuery.data?.concat(movedQuery.data),
    error: movedQuery.error ?? reassignedQuery.error,
    refetch: () => Promise.all([movedQuery.refetch(), reassignedQuery.refetch()]),
    loadNextPage: movedQuery.loadNextPage,
  };
}

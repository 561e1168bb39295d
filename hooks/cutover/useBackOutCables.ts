import { useMappingCounts } from '@/hooks/useMappingCounts';
import { usePagedProjectQuery, useProjectQuery, type PagedQuery } from '@/hooks/useProjectQuery';
import { listBackOutCables } from '@/lib/queries/cutoverLists';
import { listReassignedCables } from '@/lib/queries/occupiedPort';
import { countCablesAtDestination } from '@/lib/rules/mappingTransitions';
import type { MappingRow } from '@/types/mappingRow';

interface BackOutCables extends PagedQuery<MappingRow> {
  /** Includes the pages that are not loaded yet. */
  cableCount: number | undefined;
}

/** Reads every cable that is in a target switch. Those left in a rejected port come first. */
export function useBackOutCables(): BackOutCables {
  const counts = useMappingCounts().data;
  const reassignedQuery = useProjectQuery(['reassignedCables'], listReassignedCables);
  const movedQuery = usePagedProjectQuery(['backOutCables'], listBackOutCables);
  const reassignedCables = reassignedQuery.data;
  return {
    data: movedQuery.data && reassignedCables?.concat(movedQuery.data),
    error: movedQuery.error ?? reassignedQuery.error,
    refetch: () => Promise.all([movedQuery.refetch(), reassignedQuery.refetch()]),
    loadNextPage: movedQuery.loadNextPage,
    cableCount:
      counts && reassignedCables && countCablesAtDestination(counts) + reassignedCables.length,
  };
}

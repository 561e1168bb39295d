import type { UseQueryResult } from '@tanstack/react-query';

import { AppError } from '@/lib/errors';
import type { MappingDetail } from '@/lib/queries/mappingDetail';
import type { MappingFilter } from '@/lib/rules/mappingSearch';
import type { MappingRow } from '@/types/mappingRow';

import { useActiveRow } from '../useActiveRow';
import type { PagedProjectQuery } from '../useProjectQuery';
import { useMappingDetail } from './useMappingDetail';

interface ActiveMapping {
  activeMappingId: string | null;
  setActiveMappingId: (mappingId: string) => void;
  detailQuery: UseQueryResult<MappingDetail>;
}

/** Loads the mapping of the active row, and returns to the first row if it is deleted. */
export function useActiveMapping(
  rowsQuery: PagedProjectQuery<MappingRow>,
  filter: MappingFilter,
  isDetailVisible: boolean,
): ActiveMapping {
  const [activeMappingId, setActiveMappingId] = useActiveRow(rowsQuery, filter);
  const detailQuery = useMappingDetail(isDetailVisible ? activeMappingId : null);
  const firstMappingId = rowsQuery.data?.[0]?.id ?? null;
  const isDeleted =
    detailQuery.error instanceof AppError && detailQuery.error.errorCode === 'not_found';
  if (isDeleted && activeMappingId !== firstMappingId) setActiveMappingId(firstMappingId);
  return { activeMappingId, setActiveMappingId, detailQuery };
}

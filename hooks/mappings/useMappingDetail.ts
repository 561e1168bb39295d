import type { UseQueryResult } from '@tanstack/react-query';

import { getMappingDetail, type MappingDetail } from '@/lib/queries/mappingDetail';

import { useProjectQuery } from '../useProjectQuery';

/** Reads nothing for a null `mappingId`. The previous mapping stays while the next one loads. */
export function useMappingDetail(mappingId: string | null): UseQueryResult<MappingDetail> {
  return useProjectQuery(
    ['mappingDetail', mappingId],
    (database, projectId) => getMappingDetail(database, projectId, mappingId ?? ''),
    { isEnabled: mappingId !== null, keepsPreviousData: true },
  );
}

import type { UseQueryResult } from '@tanstack/react-query';

import { useProjectQuery } from '@/hooks/useProjectQuery';
import { getLocatedCable, type LocatedCable } from '@/lib/queries/cutoverCables';

/** Its data stays the previous cable until that of a new `mappingId` has loaded. */
export function useLocatedCable(mappingId: string): UseQueryResult<LocatedCable> {
  return useProjectQuery(
    ['locatedCable', mappingId],
    (database, projectId) => getLocatedCable(database, projectId, mappingId),
    { keepsPreviousData: true },
  );
}

import type { UseQueryResult } from '@tanstack/react-query';

import { useProjectQuery } from '@/hooks/useProjectQuery';
import { listReassignedCables } from '@/lib/queries/occupiedPort';
import type { MappingRow } from '@/types/mappingRow';

export function useReassignedCables(): UseQueryResult<MappingRow[]> {
  return useProjectQuery(['reassignedCables'], listReassignedCables);
}

import type { UseQueryResult } from '@tanstack/react-query';

import { getMappingCounts } from '@/lib/queries/mappingCounts';
import type { MappingCounts } from '@/lib/rules/progress';

import { useProjectQuery } from './useProjectQuery';

export function useMappingCounts(): UseQueryResult<MappingCounts> {
  return useProjectQuery(['mappingCounts'], getMappingCounts);
}

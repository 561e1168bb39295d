import type { UseQueryResult } from '@tanstack/react-query';

import { getComparison } from '@/lib/queries/comparison';
import { getComparisonSides } from '@/lib/queries/comparisonSides';
import type { Comparison, ComparisonSides } from '@/types/comparison';

import { useProjectQuery } from '../useProjectQuery';

/** The comparison reads the whole project, so it follows the screen's first paint. */
export function useComparison(isEnabled = true): UseQueryResult<Comparison> {
  return useProjectQuery(['comparison'], getComparison, { isDeferred: true, isEnabled });
}

interface ComparisonQueries {
  sidesQuery: UseQueryResult<ComparisonSides>;
  comparisonQuery: UseQueryResult<Comparison>;
}

/** For the Comparison screen: reads the port counts, then at once the result of `useComparison`. */
export function useComparisonQueries(): ComparisonQueries {
  const sidesQuery = useProjectQuery(['comparisonSides'], getComparisonSides);
  const comparisonQuery = useProjectQuery(['comparison'], getComparison, {
    isEnabled: sidesQuery.data !== undefined,
  });
  return { sidesQuery: comparisonQuery.data ? comparisonQuery : sidesQuery, comparisonQuery };
}

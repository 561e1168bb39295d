import type { UseQueryResult } from '@tanstack/react-query';

import { getComparison } from '@/lib/queries/comparison';
import type { Comparison } from '@/types/comparison';

import { useProjectQuery } from '../useProjectQuery';

/** The comparison reads the whole project, so it follows the screen's first paint. */
export function useComparison(isEnabled = true): UseQueryResult<Comparison> {
  return useProjectQuery(['comparison'], getComparison, { isDeferred: true, isEnabled });
}

/** Shares the result of `useComparison`, but reads at once: for the screen that shows nothing else. */
export function useImmediateComparison(): UseQueryResult<Comparison> {
  return useProjectQuery(['comparison'], getComparison);
}

import type { QueryClient } from '@tanstack/react-query';

/**
 * Marks every query stale and refetches those on screen. Invalidation alone reuses a first fetch
 * that is still in flight, which may have read its rows before the write.
 */
export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}

/** After a navigation, runs the reads that the focused screen skipped while it was covered. */
export function resumeScreenReads(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    {
      type: 'active',
      predicate: ({ meta, state }) =>
        meta?.isScreenRead === true && (state.isInvalidated || state.data === undefined),
    },
    { cancelRefetch: false },
  );
}

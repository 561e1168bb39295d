import type { QueryClient } from '@tanstack/react-query';

/**
 * Marks every query stale and refetches those on screen. Invalidation alone reuses a first fetch
 * that is still in flight, which may have read its rows before the write.
 */
export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}

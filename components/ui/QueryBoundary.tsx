import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getUserMessage } from '@/lib/errors';

import { ErrorState } from './EmptyState';
import { LoadingState } from './LoadingState';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading state, its error state with Retry, or its data. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  const queryClient = useQueryClient();

  /** One cause usually fails all of a screen's queries, and some have no error state of their own. */
  function retryFailedQueries(): void {
    void query.refetch();
    void queryClient.refetchQueries({
      type: 'active',
      fetchStatus: 'idle',
      predicate: ({ state }) => state.status === 'error',
    });
  }

  if (query.error) {
    return (
      <ErrorState
        title="This could not be loaded"
        message={getUserMessage(query.error)}
        onRetry={retryFailedQueries}
      />
    );
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}

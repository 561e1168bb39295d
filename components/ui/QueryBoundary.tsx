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
  if (query.error) {
    return (
      <ErrorState
        title="This could not be loaded"
        message={getUserMessage(query.error)}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}

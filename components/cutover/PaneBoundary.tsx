import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { QueryBoundary, type QueryState } from '@/components/ui/QueryBoundary';

import { PaneMessage } from './PaneMessage';

interface PaneBoundaryProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** A `QueryBoundary` whose error state fits in a side pane. */
export function PaneBoundary<Data>({ query, children }: PaneBoundaryProps<Data>): ReactNode {
  if (!query.error) return <QueryBoundary query={query}>{children}</QueryBoundary>;
  return (
    <PaneMessage icon="alert-circle-outline" message="This could not be loaded.">
      <Button label="Retry" icon="refresh" onPress={() => void query.refetch()} />
    </PaneMessage>
  );
}

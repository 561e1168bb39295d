import type { ReactElement } from 'react';

import { BackButton } from './BackButton';
import { QueryBoundary, type QueryState } from './QueryBoundary';
import { Screen } from './Screen';

interface QueryScreenProps<Data> {
  /** The header's title until the data arrives. */
  title: string;
  query: QueryState<Data>;
  /** Renders the whole screen. It stays mounted if a later refetch fails. */
  children: (data: Data) => ReactElement;
}

/** Gives loading and error states to a pushed screen whose header or form depends on its data. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryScreenProps<Data>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title} leading={<BackButton />}>
      <QueryBoundary query={query}>{children}</QueryBoundary>
    </Screen>
  );
}

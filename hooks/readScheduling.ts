/**
 * All reads and writes share one connection. A running statement cannot be interrupted, so a read
 * of several statements stops or pauses between them.
 */

import type { QueryClient } from '@tanstack/react-query';

import type { Database } from '@/lib/database/schema';
import { delay } from '@/lib/delay';

const DEFERRED_QUERY_DELAY_MS = 250;

/** `onStatementEnd` runs after the connection is released, and before the caller gets the rows. */
function withStatementListener(
  database: Database,
  onStatementEnd: () => Promise<void> | void,
): Database {
  return database.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      await onStatementEnd();
      return result;
    },
  });
}

/** Once `signal` aborts, a read through the returned database ends with its current statement. */
export function withCancellation(database: Database, signal: AbortSignal): Database {
  return withStatementListener(database, () => {
    if (signal.aborted) throw new Error('The read was aborted through its signal');
  });
}

function hasForegroundWork(queryClient: QueryClient): boolean {
  const readCount = queryClient.isFetching({ predicate: (query) => !query.meta?.isDeferred });
  return readCount + queryClient.isMutating() > 0;
}

/** Resolves once the screen has had time to paint, and no command or foreground read is pending. */
export async function waitUntilIdle(queryClient: QueryClient, signal: AbortSignal): Promise<void> {
  do {
    await delay(DEFERRED_QUERY_DELAY_MS, signal);
  } while (hasForegroundWork(queryClient));
}

/** Like `withCancellation`, and pauses after a statement if a command or another read is pending. */
export function withLowPriority(
  database: Database,
  queryClient: QueryClient,
  signal: AbortSignal,
): Database {
  return withStatementListener(withCancellation(database, signal), async () => {
    if (hasForegroundWork(queryClient)) await delay(DEFERRED_QUERY_DELAY_MS, signal);
  });
}

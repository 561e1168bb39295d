/**
 * All reads and writes share one connection. A running statement cannot be interrupted, so a read
 * of several statements stops or pauses between them.
 */

import { hashKey, type QueryFunctionContext } from '@tanstack/react-query';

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

type DeferredRead = Pick<QueryFunctionContext, 'client' | 'queryKey' | 'signal'>;

function hasForegroundWork({ client, queryKey }: DeferredRead): boolean {
  // A foreground observer of the same key replaces the query's meta; a read must not wait for itself.
  const ownHash = hashKey(queryKey);
  const readCount = client.isFetching({
    predicate: ({ meta, queryHash }) => !meta?.isDeferred && queryHash !== ownHash,
  });
  return readCount + client.isMutating() > 0;
}

/** Resolves once the screen has had time to paint, and no command or foreground read is pending. */
export async function waitUntilIdle(read: DeferredRead): Promise<void> {
  do {
    await delay(DEFERRED_QUERY_DELAY_MS, read.signal);
  } while (hasForegroundWork(read));
}

/** Like `withCancellation`, and pauses after a statement if a command or another read is pending. */
export function withLowPriority(database: Database, read: DeferredRead): Database {
  return withStatementListener(withCancellation(database, read.signal), async () => {
    if (hasForegroundWork(read)) await delay(DEFERRED_QUERY_DELAY_MS, read.signal);
  });
}

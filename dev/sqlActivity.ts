/** Lets the interface benchmark wait until the app has stopped reading. */

import type { Database } from '@/lib/database/schema';

let lastStatementEndMs = 0;

export function trackSqlActivity(database: Database): Database {
  return database.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult({ result }) {
      lastStatementEndMs = performance.now();
      return Promise.resolve(result);
    },
  });
}

/** Waits for the connection to be free, and returns the time since the last statement ended. */
export function getSqlIdleMs(database: Database): Promise<number> {
  return database
    .connection()
    .execute(() => Promise.resolve())
    .then(() => performance.now() - lastStatementEndMs);
}

import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver, SqlRow } from '@/lib/database/sqlDriver';

const DATABASE_NAME = 'patchover.db';

export async function openExpoSqlDriver(): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  return {
    async executeStatement(sql, parameters) {
      const statement = await connection.prepareAsync(sql);
      try {
        const result = await statement.executeAsync<SqlRow>(parameters);
        return await result.getAllAsync();
      } finally {
        // Finalizing only repeats the statement's error, with a less specific message.
        await Promise.allSettled([statement.finalizeAsync()]);
      }
    },
    executeScript: (sql) => connection.execAsync(sql),
    close: () => connection.closeAsync(),
  };
}

import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlDriver, SqlRow, SqlValue } from '@/lib/database/sqlDriver';

const DATABASE_NAME = 'patchover.db';
export const MAX_CACHED_STATEMENT_COUNT = 100;
/** A statement holds its bound values until it runs again, so a bulk write is not cached. */
export const MAX_CACHED_TEXT_LENGTH = 10_000;

function countTextLength(sql: string, parameters: readonly SqlValue[]): number {
  return parameters.reduce<number>(
    (length, value) => length + (typeof value === 'string' ? value.length : 0),
    sql.length,
  );
}

/** Never rejects: finalizing only repeats the statement's error, with a less specific message. */
async function finalizeStatement(statement: SQLiteStatement): Promise<void> {
  await Promise.allSettled([statement.finalizeAsync()]);
}

/** Reuses prepared statements, which saves compiling them and two native calls for each run. */
export async function openExpoSqlDriver(): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  // The least recently used statement is first. Closing the connection finalizes all of them.
  const statementBySql = new Map<string, SQLiteStatement>();

  async function cacheStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    statementBySql.set(sql, statement);
    for (const [oldestSql, oldestStatement] of statementBySql) {
      if (statementBySql.size <= MAX_CACHED_STATEMENT_COUNT) return;
      statementBySql.delete(oldestSql);
      await finalizeStatement(oldestStatement);
    }
  }

  return {
    async executeStatement(sql, parameters) {
      const statement = statementBySql.get(sql) ?? (await connection.prepareAsync(sql));
      statementBySql.delete(sql);
      let isReusable = false;
      try {
        const result = await statement.executeAsync<SqlRow>(parameters);
        const rows = await result.getAllAsync();
        isReusable = countTextLength(sql, parameters) <= MAX_CACHED_TEXT_LENGTH;
        return rows;
      } finally {
        await (isReusable ? cacheStatement(sql, statement) : finalizeStatement(statement));
      }
    },
    executeScript: (sql) => connection.execAsync(sql),
    close: () => connection.closeAsync(),
  };
}

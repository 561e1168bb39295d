import { DatabaseSync } from 'node:sqlite';

import type { SqlDriver } from '@/lib/database/sqlDriver';

/**
 * Opens or creates a database file with `node:sqlite`. As on a device, foreign keys start off and
 * each call prepares its statement. `openDatabase` sets the journal and synchronous modes.
 */
export function openNodeSqlDriver(filePath: string): SqlDriver {
  const connection = new DatabaseSync(filePath, { enableForeignKeyConstraints: false });
  return {
    executeStatement: async (sql, parameters) => connection.prepare(sql).all(...parameters),
    executeScript: async (sql) => connection.exec(sql),
    close: async () => connection.close(),
  };
}

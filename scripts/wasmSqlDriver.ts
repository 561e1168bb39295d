import { Database } from 'node-sqlite3-wasm';

import type { SqlDriver } from '@/lib/database/sqlDriver';

/** Opens SQLite without `node:sqlite`, which Node 20 lacks. As on a device, foreign keys start off. */
export function openWasmSqlDriver(filePath = ':memory:'): SqlDriver {
  const connection = new Database(filePath);
  connection.exec('PRAGMA foreign_keys = OFF');
  return {
    executeStatement: async (sql, parameters) => connection.all(sql, parameters),
    executeScript: async (sql) => connection.exec(sql),
    close: async () => connection.close(),
  };
}

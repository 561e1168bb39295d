import { Database } from 'node-sqlite3-wasm';

/** In-memory SQLite that starts with foreign keys off, as on a phone. `statements` logs each call. */
export function createFakeSqlDriver(fileName = ':memory:') {
  const connection = new Database(fileName);
  connection.exec('PRAGMA foreign_keys = OFF');
  const statements: string[] = [];
  return {
    statements,
    async executeStatement(sql, parameters) {
      statements.push(sql);
      return connection.all(sql, parameters);
    },
    async executeScript(sql) {
      statements.push(sql);
      connection.exec(sql);
    },
    async close() {
      connection.close();
    },
  };
}

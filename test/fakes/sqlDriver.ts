import { openWasmSqlDriver } from '@/scripts/wasmSqlDriver';

/** Real SQLite, in memory unless `filePath` is given. `statements` logs each call. */
export function createFakeSqlDriver(filePath?) {
  const { executeStatement, executeScript, close } = openWasmSqlDriver(filePath);
  const statements: string[] = [];
  return {
    statements,
    executeStatement(sql, parameters) {
      statements.push(sql);
      return executeStatement(sql, parameters);
    },
    executeScript(sql) {
      statements.push(sql);
      return executeScript(sql);
    },
    close,
  };
}

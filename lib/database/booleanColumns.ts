/** SQLite stores booleans as 0 and 1. A column named `isX`, `hasX` or `archived` is a boolean. */

import type { SqlRow, SqlValue } from './sqlDriver';

const BOOLEAN_COLUMN_NAME = /^(?:(?:is|has)[A-Z]|archived$)/;

export function encodeParameter(value: unknown): SqlValue {
  if (typeof value === 'string' || typeof value === 'number' || value === null) return value;
  if (typeof value === 'boolean') return value ? 1 : 0;
  throw new TypeError(
    `SQL parameter must be a string, number, boolean or null, got ${typeof value}`,
  );
}

/** Converts the boolean columns of `rows` in place. */
export function decodeBooleanColumns(rows: SqlRow[]): void {
  const columnNames = Object.keys(rows[0] ?? {}).filter((name) => BOOLEAN_COLUMN_NAME.test(name));
  for (const columnName of columnNames) {
    for (const row of rows) {
      if (row[columnName] !== null) row[columnName] = row[columnName] !== 0;
    }
  }
}

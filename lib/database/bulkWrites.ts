/**
 * Multi-row writes. On a phone each SQL call crosses to a native thread, so rows are sent in as
 * few statements as the parameter limit allows. Table and column names come from code, never input.
 * `OR FAIL` saves journaling each statement: after an error the whole transaction rolls back.
 */

import { CompiledQuery } from 'kysely';

import type { Database, Tables } from './schema';

// SQLite's limit is 32,766; the rest is reserved for the project id and values that all rows share.
const MAX_ROW_PARAMETER_COUNT = 32_700;

type UpdatableTable = Exclude<
  keyof Tables,
  'projects' | 'stepMappings' | 'auditEntries' | 'preferences'
>;

interface ValuesClause {
  sql: string;
  parameters: unknown[];
}

function listColumns<Row extends object>(rows: readonly Row[]): (keyof Row & string)[] {
  return Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
}

function* generateValuesClauses<Row>(
  rows: readonly Row[],
  columns: readonly (keyof Row)[],
): Generator<ValuesClause> {
  const rowPlaceholders = `(${columns.map(() => '?').join()})`;
  const batchSize = Math.floor(MAX_ROW_PARAMETER_COUNT / columns.length);
  for (let offset = 0; offset < rows.length; offset += batchSize) {
    const batch = rows.slice(offset, offset + batchSize);
    const parameters: unknown[] = [];
    for (const row of batch) {
      for (const column of columns) parameters.push(row[column]);
    }
    yield { sql: `VALUES ${batch.map(() => rowPlaceholders).join()}`, parameters };
  }
}

export async function insertRows<Table extends keyof Tables>(
  transaction: Database,
  table: Table,
  rows: readonly Tables[Table][],
): Promise<void> {
  // An omitted column is null, which saves a parameter in each row.
  const columns = listColumns(rows).filter((column) => rows.some((row) => row[column] !== null));
  const columnList = columns.map((column) => `"${column}"`).join();
  for (const values of generateValuesClauses(rows, columns)) {
    const sql = `INSERT OR FAIL INTO ${table} (${columnList}) ${values.sql}`;
    await transaction.executeQuery(CompiledQuery.raw(sql, values.parameters));
  }
}

/**
 * Sets `commonFields` and then its own fields on each row, matched by `id`. All of `rows` must have
 * the same fields.
 */
export async function updateRows<Table extends UpdatableTable>(
  transaction: Database,
  table: Table,
  projectId: string,
  rows: readonly (Partial<Tables[Table]> & { id: string })[],
  commonFields: Partial<Tables[Table]> = {},
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const varyingColumns = listColumns(rows).filter(
    (column) => column !== 'id' && rows.some((row) => row[column] !== firstRow[column]),
  );
  // A value that all rows share is sent once.
  const firstFields = { ...commonFields, ...firstRow };
  const sharedColumns = listColumns([firstFields]).filter(
    (column) => column !== 'id' && !varyingColumns.includes(column),
  );
  const sharedValues = sharedColumns.map((column) => firstFields[column]);
  const assignments = [
    ...sharedColumns.map((column) => `"${column}" = ?`),
    ...varyingColumns.map((column, index) => `"${column}" = changes.column${index + 2}`),
  ];
  for (const values of generateValuesClauses(rows, ['id', ...varyingColumns])) {
    // The unary plus stops the planner from scanning the project instead of looking up each id.
    const sql = `UPDATE OR FAIL ${table} SET ${assignments.join()} FROM (${values.sql}) AS changes
      WHERE ${table}.id = changes.column1 AND +${table}.projectId = ?`;
    const parameters = [...sharedValues, ...values.parameters, projectId];
    await transaction.executeQuery(CompiledQuery.raw(sql, parameters));
  }
}

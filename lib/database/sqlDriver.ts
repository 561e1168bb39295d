export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

/** One SQLite connection. Callers never overlap calls. */
export interface SqlDriver {
  /** Runs one statement and returns the rows that it produces, if any. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

import { INITIAL_SCHEMA } from './001-initialSchema';

/**
 * The script at index n migrates `PRAGMA user_version` from n to n + 1. A released script never
 * changes: append a new one.
 */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

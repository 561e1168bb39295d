/** Drivers report SQLite's result codes only as message text. */

import { AppError } from '@/lib/errors';

import type { SqlDriver } from './sqlDriver';

export function rethrowSqlError(error: unknown): never {
  if (!String(error).includes('database or disk is full')) throw error;
  throw new AppError(
    'storage_full',
    'Not enough space; nothing was saved. Free some space and try again.',
    { cause: error },
  );
}

/** After a disk-full error SQLite has already rolled back, and ROLLBACK must not hide that error. */
export async function rollBackTransaction(sqlDriver: SqlDriver): Promise<void> {
  try {
    await sqlDriver.executeScript('ROLLBACK');
  } catch (error) {
    if (!String(error).includes('no transaction is active')) throw error;
  }
}

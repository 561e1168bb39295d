import { Kysely } from 'kysely';

import { AppError } from '@/lib/errors';

import { createDialect } from './dialect';
import { MIGRATIONS } from './migrations';
import type { Database, Tables } from './schema';
import type { SqlDriver } from './sqlDriver';
import { rethrowSqlError, rollBackTransaction } from './sqlErrors';

// The cache may grow to 32 MB: the default of 2 MB is smaller than the indexes of a large project.
// Without recursive_triggers, REPLACE would bypass the audit log's delete trigger.
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -32768;
  PRAGMA foreign_keys = ON;
  PRAGMA recursive_triggers = ON;
`;

async function readSchemaVersion(sqlDriver: SqlDriver): Promise<number> {
  const [row] = await sqlDriver.executeStatement('PRAGMA user_version', []);
  return Number(row?.user_version);
}

/** Applies all pending migrations in one transaction, so that a failure changes nothing. */
async function applyMigrations(
  sqlDriver: SqlDriver,
  migrations: readonly string[],
  schemaVersion: number,
): Promise<void> {
  try {
    await sqlDriver.executeScript(`
      BEGIN IMMEDIATE;
      ${migrations.slice(schemaVersion).join('\n')}
      PRAGMA user_version = ${migrations.length};
      COMMIT;
    `);
  } catch (error) {
    await rollBackTransaction(sqlDriver);
    rethrowSqlError(error);
  }
}

/** Configures the connection and migrates the schema. A newer schema is refused unmodified. */
export async function openDatabase(
  sqlDriver: SqlDriver,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const schemaVersion = await readSchemaVersion(sqlDriver);
  if (schemaVersion > migrations.length) {
    throw new AppError(
      'unsupported_version',
      'Your projects were saved by a newer version of Patchover. Update the app to open them.',
    );
  }
  await sqlDriver.executeScript(CONNECTION_PRAGMAS);
  if (schemaVersion < migrations.length) {
    await applyMigrations(sqlDriver, migrations, schemaVersion);
  }
  return new Kysely<Tables>({ dialect: createDialect(sqlDriver) });
}

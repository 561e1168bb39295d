import { MIGRATIONS } from '@/lib/database/migrations';
import { openDatabase } from '@/lib/database/openDatabase';
import { createFakeSqlDriver } from '@/test/fakes/sqlDriver';

async function readPragma(sqlDriver, name) {
  const [row] = await sqlDriver.executeStatement(`PRAGMA ${name}`, []);
  return row[name];
}

function readSchema(sqlDriver) {
  return sqlDriver.executeStatement('SELECT sql FROM sqlite_schema', []);
}

it.each([
  ['foreign_keys', 1],
  ['recursive_triggers', 1],
  ['synchronous', 2],
  ['user_version', MIGRATIONS.length],
])('sets %s to %i', async (name, expectedValue) => {
  const sqlDriver = createFakeSqlDriver();

  await openDatabase(sqlDriver);

  expect(await readPragma(sqlDriver, name)).toBe(expectedValue);
});

it('applies only the pending migrations', async () => {
  const sqlDriver = createFakeSqlDriver();
  await openDatabase(sqlDriver);

  await openDatabase(sqlDriver, [...MIGRATIONS, 'CREATE TABLE added (id TEXT);']);

  expect(await readSchema(sqlDriver)).toContainEqual({ sql: 'CREATE TABLE added (id TEXT)' });
});

it('leaves the database unchanged when a migration fails', async () => {
  const sqlDriver = createFakeSqlDriver();
  await openDatabase(sqlDriver);
  const schemaBefore = await readSchema(sqlDriver);

  const opening = openDatabase(sqlDriver, [...MIGRATIONS, 'DROP TABLE photos;', 'NOT SQL;']);

  await expect(opening).rejects.toThrow('syntax error');
  expect(await readSchema(sqlDriver)).toEqual(schemaBefore);
  expect(await readPragma(sqlDriver, 'user_version')).toBe(MIGRATIONS.length);
});

it('refuses a newer database after reading only its version', async () => {
  const sqlDriver = createFakeSqlDriver();
  await sqlDriver.executeScript(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(openDatabase(sqlDriver)).rejects.toMatchObject({ errorCode: 'unsupported_version' });
  expect(sqlDriver.statements.slice(1)).toEqual(['PRAGMA user_version']);
});

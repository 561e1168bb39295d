import { openDatabaseAsync } from 'expo-sqlite';

import {
  MAX_CACHED_STATEMENT_COUNT,
  MAX_CACHED_TEXT_LENGTH,
  openExpoSqlDriver,
} from '@/lib/services/expo/sqlDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openFailingDriver() {
  const statement = {
    executeAsync: jest.fn().mockRejectedValue(new Error('database or disk is full')),
    finalizeAsync: jest.fn().mockRejectedValue(new Error('Error finalizing statement')),
  };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return { statement, driver: await openExpoSqlDriver() };
}

async function openRecordingDriver() {
  const preparedSql = [];
  const finalizedSql = [];
  openDatabaseAsync.mockResolvedValue({
    async prepareAsync(sql) {
      preparedSql.push(sql);
      return {
        executeAsync: async () => ({ getAllAsync: async () => [] }),
        finalizeAsync: async () => finalizedSql.push(sql),
      };
    },
  });
  return { preparedSql, finalizedSql, driver: await openExpoSqlDriver() };
}

it('prepares a repeated statement once', async () => {
  const { driver, preparedSql } = await openRecordingDriver();
  await driver.executeStatement('SELECT ?', [1]);

  await driver.executeStatement('SELECT ?', [2]);

  expect(preparedSql).toEqual(['SELECT ?']);
});

it('finalizes the least recently used statement when the cache is full', async () => {
  const { driver, finalizedSql } = await openRecordingDriver();
  for (let index = 0; index < MAX_CACHED_STATEMENT_COUNT; index += 1) {
    await driver.executeStatement(`SELECT ${index}`, []);
  }
  await driver.executeStatement('SELECT 0', []);

  await driver.executeStatement('SELECT NULL', []);

  expect(finalizedSql).toEqual(['SELECT 1']);
});

it('finalizes a statement with long parameters at once', async () => {
  const { driver, finalizedSql } = await openRecordingDriver();

  await driver.executeStatement('SELECT ?', ['x'.repeat(MAX_CACHED_TEXT_LENGTH)]);

  expect(finalizedSql).toEqual(['SELECT ?']);
});

it('reports the statement’s error when finalizing fails too', async () => {
  const { driver } = await openFailingDriver();

  await expect(driver.executeStatement('SELECT 1', [])).rejects.toThrow('database or disk is full');
});

it('finalizes a statement that failed', async () => {
  const { driver, statement } = await openFailingDriver();

  await expect(driver.executeStatement('SELECT 1', [])).rejects.toThrow();

  expect(statement.finalizeAsync).toHaveBeenCalled();
});

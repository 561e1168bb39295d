import { openDatabaseAsync } from 'expo-sqlite';

import { openExpoSqlDriver } from '@/lib/services/expo/sqlDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openFailingDriver() {
  const statement = {
    executeAsync: jest.fn().mockRejectedValue(new Error('database or disk is full')),
    finalizeAsync: jest.fn().mockRejectedValue(new Error('Error finalizing statement')),
  };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return { statement, driver: await openExpoSqlDriver() };
}

it('reports the statement’s error when finalizing fails too', async () => {
  const { driver } = await openFailingDriver();

  await expect(driver.executeStatement('SELECT 1', [])).rejects.toThrow('database or disk is full');
});

it('finalizes a statement that failed', async () => {
  const { driver, statement } = await openFailingDriver();

  await expect(driver.executeStatement('SELECT 1', [])).rejects.toThrow();

  expect(statement.finalizeAsync).toHaveBeenCalled();
});

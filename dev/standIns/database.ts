import { openDatabase } from '@/lib/database/openDatabase';
import type { Database } from '@/lib/database/schema';
import { delay } from '@/lib/delay';
import { openExpoSqlDriver } from '@/lib/services/expo/sqlDriver';

import { usePreviewStore } from '../previewStore';

const PROJECT_INSERT_OR_DELETE = /^(?:insert into|delete from) "?projects\b/i;
const STALL_POLL_INTERVAL_MS = 100;

async function applyDatabaseCondition(): Promise<void> {
  while (usePreviewStore.getState().databaseCondition === 'stalled') {
    await delay(STALL_POLL_INTERVAL_MS);
  }
  if (usePreviewStore.getState().databaseCondition === 'failing') {
    throw new Error('disk I/O error');
  }
}

async function publishProjectCount(database: Database): Promise<void> {
  const projects = await database.selectFrom('projects').select('id').execute();
  usePreviewStore.setState({ projectCount: projects.length });
}

/** Opens the real expo-sqlite database and keeps the preview's `projectCount` current. */
export async function openObservedDatabase(): Promise<Database> {
  const sqlDriver = await openExpoSqlDriver();
  const database: Database = await openDatabase({
    ...sqlDriver,
    async executeStatement(sql, parameters) {
      await applyDatabaseCondition();
      // The count query waits for the connection, so it runs after the transaction ends.
      if (PROJECT_INSERT_OR_DELETE.test(sql)) void publishProjectCount(database);
      return sqlDriver.executeStatement(sql, parameters);
    },
  });
  await publishProjectCount(database);
  return database;
}

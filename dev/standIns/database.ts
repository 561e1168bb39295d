import { openDatabase } from '@/lib/database/openDatabase';
import type { Database } from '@/lib/database/schema';
import { openExpoSqlDriver } from '@/lib/services/expo/sqlDriver';

import { usePreviewStore } from '../previewStore';

const PROJECT_INSERT_OR_DELETE = /^(?:insert into|delete from) "?projects\b/i;

async function publishProjectCount(database: Database): Promise<void> {
  const projects = await database.selectFrom('projects').select('id').execute();
  usePreviewStore.setState({ projectCount: projects.length });
}

/** Opens the real expo-sqlite database and keeps the preview's `projectCount` current. */
export async function openObservedDatabase(): Promise<Database> {
  const sqlDriver = await openExpoSqlDriver();
  const database: Database = await openDatabase({
    ...sqlDriver,
    executeStatement(sql, parameters) {
      // The count query waits for the connection, so it runs after the transaction ends.
      if (PROJECT_INSERT_OR_DELETE.test(sql)) void publishProjectCount(database);
      return sqlDriver.executeStatement(sql, parameters);
    },
  });
  await publishProjectCount(database);
  return database;
}

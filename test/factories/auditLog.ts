import { runProjectCommand } from '@/lib/commands/runProjectCommand';

import { createTestProject } from './store';

/** Appends an entry without changing any record. */
export function appendEntry(context, change = {}) {
  return runProjectCommand(context, async () => ({
    result: undefined,
    audit: {
      entity: 'mapping',
      entityId: context.projectId,
      action: 'update',
      summary: 'Edited a cable',
      records: [],
      ...change,
    },
  }));
}

export function createAuditRecords(context, recordCount) {
  return Array.from({ length: recordCount }, (_, index) => ({
    entity: 'mapping',
    id: context.crypto.createId(),
    label: `old-1 Gi1/0/${index + 1}`,
    before: { state: 'moved' },
    after: { state: 'verified' },
  }));
}

/** Creates a project whose log has `entryCount` entries, including the one for its creation. */
export async function createProjectWithLog(entryCount) {
  const context = await createTestProject();
  for (let seq = 2; seq <= entryCount; seq += 1) {
    await appendEntry(context, { before: { note: 'Old' }, after: { note: `Note ${seq}` } });
  }
  return context;
}

/** Runs `sql` as an outside editor would: without the triggers and foreign keys. */
export function alterDatabase(context, sql) {
  return context.sqlDriver.executeScript(`
    DROP TRIGGER IF EXISTS rejectAuditUpdate;
    DROP TRIGGER IF EXISTS rejectAuditDelete;
    PRAGMA foreign_keys = OFF;
    ${sql};
    PRAGMA foreign_keys = ON;
  `);
}

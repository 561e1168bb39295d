import { createProject } from '@/lib/commands/projects';
import { openDatabase } from '@/lib/database/openDatabase';
import { createFakeServices } from '@/test/fakes/services';
import { createFakeSqlDriver } from '@/test/fakes/sqlDriver';

/** A fresh install. The result is both a `StoreContext` for commands and `Services` for the app. */
export async function createTestStore() {
  const sqlDriver = createFakeSqlDriver();
  const database = await openDatabase(sqlDriver);
  return { ...createFakeServices(), sqlDriver, database, openDatabase: async () => database };
}

/** Creates an empty project and returns its `ProjectContext`, which includes the store. */
export async function createTestProject(fields = {}, existingStore?) {
  const store = existingStore ?? (await createTestStore());
  const project = await createProject(store, {
    name: 'Floor 3 refresh',
    operatorName: 'Night shift',
    ...fields,
  });
  return { ...store, projectId: project.id, operator: project.operatorName };
}

/** Returns the project's rows of `table` in insertion order. */
export function readRows(context, table) {
  return context.database
    .selectFrom(table)
    .selectAll()
    .where('projectId', '=', context.projectId)
    .orderBy('rowid')
    .execute();
}

/** Returns the newest audit entry with its `after` column parsed as `payload`. */
export async function readLastAuditEntry(context) {
  const entry = (await readRows(context, 'auditEntries')).at(-1);
  return { ...entry, payload: JSON.parse(entry.after) };
}

/** Sets the status directly, without the command's rules or audit entry. */
export async function setProjectStatus(context, status) {
  const now = context.clock.getNow().toISOString();
  const isSigned = status === 'signed_off';
  await context.database
    .updateTable('projects')
    .set({
      status,
      cutoverStartedAt: status === 'planning' ? null : now,
      signedBy: isSigned ? 'Site manager' : null,
      signedAt: isSigned ? now : null,
    })
    .where('id', '=', context.projectId)
    .execute();
}

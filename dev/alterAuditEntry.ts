import type { Database } from '@/lib/database/schema';
import { sql } from 'kysely';

export async function alterAuditEntry(database: Database, seq: number): Promise<void> {
  await sql`DROP TRIGGER IF EXISTS rejectAuditUpdate`.execute(database);
  await database
    .updateTable('auditEntries')
    .set({ operator: 'Altered operator' })
    .where('seq', '=', seq)
    .execute();
}

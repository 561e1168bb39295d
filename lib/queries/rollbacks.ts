import { sql } from 'kysely';

import type { Database } from '@/lib/database/schema';
import type { Rollback, RollbackKind } from '@/types/entities';
import type { Page } from '@/types/page';

/** Lists rollbacks and corrections, newest first: all of them, or one `kind` or `page`. */
export function listRollbacks(
  database: Database,
  projectId: string,
  { kind, page }: { kind?: RollbackKind; page?: Page } = {},
): Promise<Rollback[]> {
  let query = database
    .selectFrom('rollbacks')
    .selectAll()
    .where('projectId', '=', projectId)
    .orderBy('at', 'desc')
    .orderBy(sql`rowid`, 'desc');
  if (kind) query = query.where('kind', '=', kind);
  if (page) query = query.limit(page.limit).offset(page.offset);
  return query.execute();
}

export function getRollbackCounts(
  database: Database,
  projectId: string,
): Promise<Record<RollbackKind, number>> {
  return database
    .selectFrom('rollbacks')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('kind', '=', 'physical').as('physical'),
      fn.countAll<number>().filterWhere('kind', '=', 'correction').as('correction'),
    ])
    .where('projectId', '=', projectId)
    .executeTakeFirstOrThrow();
}

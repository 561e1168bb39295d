import { sql } from 'kysely';

import { belongsToProject } from '@/lib/database/predicates';
import type { Rollback } from '@/types/entities';

import type { CommandScope } from './context';

export async function updateLatestRollback(
  { transaction, project }: CommandScope,
  mappingId: string,
  changes: Partial<Pick<Rollback, 'kind' | 'reason' | 'occupiedPortId'>>,
): Promise<void> {
  const latestId = transaction
    .selectFrom('rollbacks')
    .select('id')
    .where(belongsToProject('rollbacks', project.id))
    .where('mappingId', '=', mappingId)
    .orderBy(sql`rowid`, 'desc')
    .limit(1);
  await transaction.updateTable('rollbacks').set(changes).where('id', '=', latestId).execute();
}

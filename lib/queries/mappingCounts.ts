import type { Database } from '@/lib/database/schema';
import { sumMappingCounts, type MappingCounts } from '@/lib/rules/progress';

export async function getMappingCounts(
  database: Database,
  projectId: string,
): Promise<MappingCounts> {
  const groups = await database
    .selectFrom('mappings')
    .select(({ fn }) => ['state', 'isExcluded', fn.countAll<number>().as('count')])
    .where('projectId', '=', projectId)
    .groupBy(['state', 'isExcluded'])
    .execute();
  return sumMappingCounts(groups);
}

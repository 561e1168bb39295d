import type { Database } from '@/lib/database/schema';
import type { ReadinessCounts } from '@/lib/rules/cutoverReadiness';

import { queryMappingsInOrder } from './mappingRows';
import { countUndecidedPorts } from './portMap';
import { countUnlinkedMappings } from './stepMappings';
import { getStepProgress } from './steps';

export async function getReadinessCounts(
  database: Database,
  projectId: string,
): Promise<ReadinessCounts> {
  const { missingBaselineCount } = await queryMappingsInOrder(database, projectId)
    .select(({ fn }) => fn.countAll<number>().as('missingBaselineCount'))
    .where('mappings.state', '<>', 'unmapped')
    .where('sourcePort.linkState', 'is', null)
    .executeTakeFirstOrThrow();
  return {
    missingBaselineCount,
    undecidedCount: await countUndecidedPorts(database, projectId),
    unlinkedCount: await countUnlinkedMappings(database, projectId),
    stepCount: (await getStepProgress(database, projectId)).stepCount,
  };
}

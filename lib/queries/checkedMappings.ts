import type { Database } from '@/lib/database/schema';
import type { Mapping } from '@/types/entities';
import type { MappingEnds } from '@/types/mappingRow';

import { MAPPING_END_COLUMNS, queryMappingsInOrder } from './mappingRows';

export type CheckedMapping = MappingEnds &
  Pick<Mapping, 'state' | 'verifiedAt' | 'verdict' | 'verdictEvidence' | 'verdictAt'>;

/** Lists, in natural order, the cables that were checked by hand or from switch output. */
export function listCheckedMappings(
  database: Database,
  projectId: string,
): Promise<CheckedMapping[]> {
  return queryMappingsInOrder(database, projectId)
    .select(MAPPING_END_COLUMNS)
    .select(['state', 'verifiedAt', 'verdict', 'verdictEvidence', 'verdictAt'])
    .where('state', '<>', 'unmapped')
    .where((builder) =>
      builder('state', 'in', ['verified', 'failed']).or('verdict', 'is not', null),
    )
    .execute();
}

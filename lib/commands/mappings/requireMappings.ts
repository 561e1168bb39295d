import { sql } from 'kysely';

import { isInList } from '@/lib/database/predicates';
import { AppError } from '@/lib/errors';
import { MAPPING_END_COLUMNS, queryMappings } from '@/lib/queries/mappingRows';
import type { Mapping } from '@/types/entities';
import type { MappingEnds } from '@/types/mappingRow';

import type { CommandScope } from '../context';

export type StoredMapping = Pick<Mapping, 'id' | 'state'> & MappingEnds;

/** Loads the distinct `mappingIds` in storage order. Throws if one is not in the project. */
export async function requireMappings(
  { transaction, project }: CommandScope,
  mappingIds: readonly string[],
): Promise<StoredMapping[]> {
  const mappings = await queryMappings(transaction, project.id)
    .select(['mappings.id', 'mappings.state', ...MAPPING_END_COLUMNS])
    .where(isInList('mappings.id', mappingIds))
    .orderBy(sql`mappings.rowid`)
    .execute();
  if (mappings.length < mappingIds.length) {
    throw new AppError('not_found', 'A selected cable no longer exists.');
  }
  return mappings;
}

import { belongsToProject, isInList } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import { formatMappingDestination, formatMappingSource } from '@/lib/format/recordLabels';

import { MAPPING_END_COLUMNS, orderBySourcePort, queryMappings } from './mappingRows';

/**
 * Describes the first record that depends on one of the ports, in the user's words and without a
 * final period. Returns null if none does.
 */
export async function findPortReference(
  database: Database,
  projectId: string,
  portIds: readonly string[],
): Promise<string | null> {
  const mappings = orderBySourcePort(queryMappings(database, projectId))
    .select(MAPPING_END_COLUMNS)
    .limit(1);
  const isSource = isInList('mappings.sourcePortId', portIds);

  const mapping = await mappings
    .where((builder) => builder.or([isSource, isInList('mappings.destPortId', portIds)]))
    .where('mappings.state', '<>', 'unmapped')
    .executeTakeFirst();
  if (mapping) {
    return `${formatMappingSource(mapping)} is mapped to ${formatMappingDestination(mapping)}`;
  }

  const hop = await mappings
    .innerJoin('cableHops', 'cableHops.mappingId', 'mappings.id')
    .innerJoin('ports as hopPort', 'hopPort.id', 'cableHops.portId')
    .select('hopPort.label')
    .where(belongsToProject('cableHops', projectId))
    .where(isInList('cableHops.portId', portIds))
    .executeTakeFirst();
  if (hop) return `port ${hop.label} is in the cable path of ${formatMappingSource(hop)}`;

  const annotatedMapping = await mappings
    .where(isSource)
    .where((builder) =>
      builder.or([
        builder('mappings.note', 'is not', null),
        builder.exists(
          builder.selectFrom('cableHops').select('id').whereRef('mappingId', '=', 'mappings.id'),
        ),
        builder.exists(
          builder
            .selectFrom('photos')
            .select('photos.id')
            .where('photos.projectId', '=', projectId)
            .whereRef('ownerId', '=', 'mappings.id'),
        ),
      ]),
    )
    .executeTakeFirst();
  return annotatedMapping
    ? `${formatMappingSource(annotatedMapping)} has a note, a photo or a cable path in the port map`
    : null;
}

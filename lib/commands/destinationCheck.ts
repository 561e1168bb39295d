import { belongsToProject } from '@/lib/database/predicates';
import { requireRecord, ValidationError } from '@/lib/errors';
import { formatMappingSource } from '@/lib/format/recordLabels';
import { MAPPING_END_COLUMNS, queryMappings } from '@/lib/queries/mappingRows';
import { NOT_A_TARGET_MESSAGE } from '@/lib/rules/mappingEdits';
import type { Mapping } from '@/types/entities';
import type { MappingEnds } from '@/types/mappingRow';
import type { PortReference } from '@/types/portReference';

import type { CommandScope } from './context';

const FIELD_NAME = 'destPortId';

/** The destination belongs to `conflictingMapping`, with which the editor may offer a swap. */
export class DuplicateDestinationError extends ValidationError {
  readonly conflictingMapping: Pick<Mapping, 'id' | 'state'> & MappingEnds;

  constructor(conflictingMapping: DuplicateDestinationError['conflictingMapping']) {
    const message = `Port already mapped from ${formatMappingSource(conflictingMapping)}`;
    super(FIELD_NAME, message, 'duplicate');
    this.name = 'DuplicateDestinationError';
    this.conflictingMapping = conflictingMapping;
  }
}

/**
 * Returns the port if `mappingId` may take it: it is on a target switch, and is neither the
 * mapping's own source nor another mapping's destination. Otherwise throws a `ValidationError`.
 */
export async function requireAvailableDestination(
  { transaction, project }: CommandScope,
  mappingId: string,
  destPortId: string,
): Promise<PortReference> {
  const row = await transaction
    .selectFrom('ports')
    .innerJoin('devices', 'devices.id', 'ports.deviceId')
    .leftJoin('mappings', 'mappings.sourcePortId', 'ports.id')
    .select(['ports.label', 'devices.name', 'devices.role', 'mappings.id as sourceMappingId'])
    .where('ports.id', '=', destPortId)
    .where(belongsToProject('ports', project.id))
    .executeTakeFirst();
  const port = requireRecord(row, 'port');
  if (port.sourceMappingId === mappingId) {
    throw new ValidationError(FIELD_NAME, 'The source and destination cannot be the same port.');
  }
  if (port.role !== 'target') {
    throw new ValidationError(FIELD_NAME, NOT_A_TARGET_MESSAGE);
  }

  const conflictingMapping = await queryMappings(transaction, project.id)
    .select(['mappings.id', 'mappings.state', ...MAPPING_END_COLUMNS])
    .where('mappings.destPortId', '=', destPortId)
    .where('mappings.id', '!=', mappingId)
    .executeTakeFirst();
  if (conflictingMapping) throw new DuplicateDestinationError(conflictingMapping);
  return { portId: destPortId, portLabel: port.label, deviceName: port.name };
}

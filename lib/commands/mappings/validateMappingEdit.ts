import { AppError, ValidationError } from '@/lib/errors';
import { formatMappingDestination, formatMappingSource } from '@/lib/format/recordLabels';
import { MAPPING_END_COLUMNS, queryMappings } from '@/lib/queries/mappingRows';
import { listPickedPorts } from '@/lib/queries/pickedPorts';
import {
  canSwapDestinations,
  LOCKED_PORTS_MESSAGE,
  NOT_A_SOURCE_MESSAGE,
  type MappingFields,
} from '@/lib/rules/mappingEdits';
import { arePortsLocked } from '@/lib/rules/mappingTransitions';
import type { MappingRow } from '@/types/mappingRow';

import type { CommandScope } from '../context';
import { DuplicateDestinationError, requireAvailableDestination } from '../destinationCheck';

/** A destination that an edit gives to a second mapping. */
export interface DestinationTransfer {
  kind: 'swap' | 'source_change';
  mappingId: string;
  sourceLabel: string;
  destPortId: string;
}

async function requireHopPorts(scope: CommandScope, hops: MappingFields['hops']): Promise<void> {
  const portIds = new Set(hops.map((hop) => hop.portId).filter((portId) => portId !== null));
  const ports = await listPickedPorts(scope.transaction, scope.project.id, [...portIds]);
  if (ports.length < portIds.size) {
    throw new AppError('not_found', 'A port in the cable path no longer exists.');
  }
}

async function validateSourceChange(
  scope: CommandScope,
  mapping: MappingRow,
  { sourcePortId, destPortId }: MappingFields,
): Promise<DestinationTransfer> {
  const newSource = await queryMappings(scope.transaction, scope.project.id)
    .select(['mappings.id', ...MAPPING_END_COLUMNS])
    .where('mappings.sourcePortId', '=', sourcePortId)
    .executeTakeFirst();
  if (!newSource) {
    throw new ValidationError('sourcePortId', NOT_A_SOURCE_MESSAGE);
  }
  const sourceLabel = formatMappingSource(newSource);
  const existingDestination = formatMappingDestination(newSource);
  if (existingDestination !== null) {
    throw new ValidationError(
      'sourcePortId',
      `${sourceLabel} is already mapped to ${existingDestination}. Choose an unmapped port.`,
    );
  }
  if (destPortId === null) {
    throw new ValidationError('destPortId', `Choose a destination for ${sourceLabel}.`);
  }
  await requireAvailableDestination(scope, mapping.id, destPortId);
  return { kind: 'source_change', mappingId: newSource.id, sourceLabel, destPortId };
}

async function validateDestination(
  scope: CommandScope,
  mapping: MappingRow,
  destPortId: string,
  allowsSwap: boolean,
): Promise<DestinationTransfer | null> {
  try {
    await requireAvailableDestination(scope, mapping.id, destPortId);
    return null;
  } catch (error) {
    if (!allowsSwap || !(error instanceof DuplicateDestinationError)) throw error;
    const { conflictingMapping } = error;
    if (
      mapping.destPortId === null ||
      !canSwapDestinations(mapping.state, conflictingMapping.state)
    ) {
      throw error;
    }
    return {
      kind: 'swap',
      mappingId: conflictingMapping.id,
      sourceLabel: formatMappingSource(conflictingMapping),
      destPortId: mapping.destPortId,
    };
  }
}

/** Throws if `fields` cannot be saved. Returns what the edit changes on a second mapping, if any. */
export async function validateMappingEdit(
  scope: CommandScope,
  mapping: MappingRow,
  fields: MappingFields,
  allowsSwap: boolean,
): Promise<DestinationTransfer | null> {
  const isSourceChanged = fields.sourcePortId !== mapping.sourcePortId;
  const isDestinationChanged = fields.destPortId !== mapping.destPortId;
  if (arePortsLocked(mapping.state) && (isSourceChanged || isDestinationChanged)) {
    throw new AppError('invalid_state', LOCKED_PORTS_MESSAGE);
  }
  await requireHopPorts(scope, fields.hops);

  if (isSourceChanged) return validateSourceChange(scope, mapping, fields);
  if (fields.destPortId === null) return null;
  return validateDestination(scope, mapping, fields.destPortId, allowsSwap);
}

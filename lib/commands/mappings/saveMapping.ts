import { updateRows } from '@/lib/database/bulkWrites';
import {
  formatMappingDestination,
  formatMappingEnds,
  formatMappingSource,
} from '@/lib/format/recordLabels';
import { listCableHops } from '@/lib/queries/cablePaths';
import { getMappingRow } from '@/lib/queries/mappingRows';
import { diffValues } from '@/lib/rules/auditValues';
import { formatCablePath } from '@/lib/rules/cablePathSummary';
import { parseInput } from '@/lib/rules/inputSchemas';
import {
  areHopsEqual,
  areMappingFieldsEqual,
  getExclusionColumns,
  getStateAfterEdit,
  MAPPED_COLUMNS,
  mappingInputSchema,
  type MappingFields,
  type MappingInput,
} from '@/lib/rules/mappingEdits';
import type { AuditChange, AuditRecord, AuditValues } from '@/types/audit';
import type { CableHopRow } from '@/types/cablePath';
import type { MappingRow } from '@/types/mappingRow';

import type { CommandScope, ProjectContext } from '../context';
import { runProjectCommand } from '../runProjectCommand';
import { describeExclusion } from './bulkEdits';
import { replaceCablePaths } from './replaceCablePaths';
import { deleteStepLinks, transferStepLinks } from './stepLinks';
import { validateMappingEdit, type DestinationTransfer } from './validateMappingEdit';

/** An omitted field keeps its stored value. */
export interface SaveMappingInput extends Partial<MappingInput> {
  mappingId: string;
  /** Exchanges destinations with the mapping that has `destPortId`, if both are in state mapped. */
  allowsSwap?: boolean;
}

interface MappingSnapshot extends MappingRow {
  hops: CableHopRow[];
}

const CLEARED_ATTEMPT_COLUMNS = {
  movedAt: null,
  verifiedAt: null,
  verdict: null,
  verdictEvidence: null,
  verdictAt: null,
};

async function readSnapshot(
  { transaction, project }: CommandScope,
  mappingId: string,
): Promise<MappingSnapshot> {
  const mapping = await getMappingRow(transaction, project.id, mappingId);
  return { ...mapping, hops: await listCableHops(transaction, project.id, [mappingId]) };
}

async function writeMapping(
  scope: CommandScope,
  mapping: MappingSnapshot,
  { destPortId, isExcluded, note, hops }: MappingFields,
): Promise<void> {
  const state = getStateAfterEdit(mapping.state, destPortId);
  await updateRows(scope.transaction, 'mappings', scope.project.id, [
    {
      id: mapping.id,
      destPortId,
      state,
      note,
      ...(state !== mapping.state && CLEARED_ATTEMPT_COLUMNS),
      ...(isExcluded !== mapping.isExcluded && getExclusionColumns(isExcluded, scope.now)),
    },
  ]);
  if (state === 'unmapped') await deleteStepLinks(scope, [mapping.id]);
  if (!areHopsEqual(mapping.hops, hops)) {
    await replaceCablePaths(scope, [{ mappingId: mapping.id, hops }]);
  }
}

function getAuditValues(mapping: MappingSnapshot): AuditValues {
  return {
    destination: formatMappingDestination(mapping),
    state: mapping.state,
    isExcluded: mapping.isExcluded,
    note: mapping.note,
    cablePath: formatCablePath(mapping.hops),
  };
}

function createAuditRecord(before: MappingSnapshot, after: MappingSnapshot): AuditRecord {
  return {
    entity: 'mapping',
    id: after.id,
    label: formatMappingEnds(after),
    ...diffValues(getAuditValues(before), getAuditValues(after)),
  };
}

function describeEdit(
  before: MappingSnapshot,
  after: MappingSnapshot,
  transfer: DestinationTransfer | null,
): Pick<AuditChange, 'action' | 'summary'> {
  const source = formatMappingSource(after);
  if (transfer?.kind === 'swap') {
    return {
      action: 'swap',
      summary: `Swapped the destinations of ${source} and ${transfer.sourceLabel}`,
    };
  }
  if (transfer) {
    return {
      action: 'map',
      summary: `Changed the source from ${source} to ${transfer.sourceLabel}`,
    };
  }
  if (before.destPortId !== after.destPortId) {
    return after.destPortId === null
      ? { action: 'unmap', summary: `Unmapped ${source}` }
      : { action: 'map', summary: `Mapped ${source} to ${formatMappingDestination(after)}` };
  }
  if (before.isExcluded !== after.isExcluded) return describeExclusion(source, after.isExcluded);
  return { action: 'update', summary: `Edited ${source}` };
}

/** `destPortId` is unique, so each port is released before the other mapping takes it. */
async function writeTransfer(
  scope: CommandScope,
  mapping: MappingSnapshot,
  fields: MappingFields,
  { kind, mappingId, destPortId }: DestinationTransfer,
): Promise<void> {
  const { transaction, project } = scope;
  if (kind === 'swap') {
    await updateRows(transaction, 'mappings', project.id, [
      { id: mappingId, destPortId: null, state: 'unmapped' },
    ]);
    await writeMapping(scope, mapping, fields);
  } else {
    await transferStepLinks(scope, mapping.id, mappingId);
    await writeMapping(scope, mapping, { ...fields, destPortId: null });
  }
  await updateRows(transaction, 'mappings', project.id, [
    { id: mappingId, destPortId, ...MAPPED_COLUMNS },
  ]);
}

/**
 * Saves the row editor. With another `sourcePortId`, the destination moves to that port's mapping,
 * while the path and the note stay with `mappingId`.
 */
export function saveMapping(context: ProjectContext, input: SaveMappingInput): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    const before = await readSnapshot(scope, input.mappingId);
    const fields = parseInput(mappingInputSchema, { ...before, ...input });
    if (areMappingFieldsEqual(before, fields)) return { result: undefined, audit: null };
    const transfer = await validateMappingEdit(scope, before, fields, input.allowsSwap === true);

    const otherBefore = transfer && (await readSnapshot(scope, transfer.mappingId));
    if (transfer) await writeTransfer(scope, before, fields, transfer);
    else await writeMapping(scope, before, fields);

    const after = await readSnapshot(scope, before.id);
    const records = [createAuditRecord(before, after)];
    if (otherBefore) {
      records.push(createAuditRecord(otherBefore, await readSnapshot(scope, otherBefore.id)));
    }
    return {
      result: undefined,
      audit: {
        entity: 'mapping',
        entityId: before.id,
        records,
        ...describeEdit(before, after, transfer),
      },
    };
  });
}

/** Each command skips the mappings to which it does not apply, and returns how many it changed. */

import { updateRows } from '@/lib/database/bulkWrites';
import { formatMappingDestination, formatMappingSource } from '@/lib/format/recordLabels';
import { listMappingRowsByIds } from '@/lib/queries/mappingRows';
import { canSetExcluded, canUnmapInBulk, getExclusionColumns } from '@/lib/rules/mappingEdits';
import type { AuditRecord } from '@/types/audit';
import type { MappingRow } from '@/types/mappingRow';

import type { CommandScope, ProjectContext } from '../context';
import { runProjectCommand } from '../runProjectCommand';
import { createSelectionChange, type AuditDescription } from './selectionChange';
import { deleteStepLinks } from './stepLinks';

/** `subject` is a port's label or a count of ports. */
export function describeExclusion(subject: string, isExcluded: boolean): AuditDescription {
  return isExcluded
    ? { action: 'exclude', summary: `Marked ${subject} as Not moving` }
    : { action: 'include', summary: `Cleared Not moving from ${subject}` };
}

function createSourceRecord(mapping: MappingRow): AuditRecord {
  return { entity: 'mapping', id: mapping.id, label: formatMappingSource(mapping) };
}

/** Unmaps mappings whose cables are in their source ports, and unlinks them from their steps. */
export async function clearDestinations(
  scope: CommandScope,
  mappings: readonly MappingRow[],
): Promise<void> {
  const mappingIds = mappings.map(({ id }) => id);
  const rows = mappingIds.map((id) => ({ id, destPortId: null, state: 'unmapped' as const }));
  await updateRows(scope.transaction, 'mappings', scope.project.id, rows);
  await deleteStepLinks(scope, mappingIds);
}

export function unmapMappings(
  context: ProjectContext,
  mappingIds: readonly string[],
): Promise<number> {
  return runProjectCommand(context, async (scope) => {
    const { transaction, project } = scope;
    const selectedMappings = await listMappingRowsByIds(transaction, project.id, mappingIds);
    const mappings = selectedMappings.filter(canUnmapInBulk);
    await clearDestinations(scope, mappings);

    const records = mappings.map((mapping) => ({
      ...createSourceRecord(mapping),
      before: { destination: formatMappingDestination(mapping), state: mapping.state },
      after: { destination: null, state: 'unmapped' },
    }));
    const audit = createSelectionChange(project.id, records, 'port', (subject) => ({
      action: 'unmap',
      summary: `Unmapped ${subject}`,
    }));
    return { result: mappings.length, audit };
  });
}

/** Sets or clears Not moving. */
export function setMappingsExcluded(
  context: ProjectContext,
  { mappingIds, isExcluded }: { mappingIds: readonly string[]; isExcluded: boolean },
): Promise<number> {
  return runProjectCommand(context, async ({ transaction, project, now }) => {
    const selectedMappings = await listMappingRowsByIds(transaction, project.id, mappingIds);
    const mappings = selectedMappings.filter((mapping) => canSetExcluded(mapping, isExcluded));
    const rows = mappings.map(({ id }) => ({ id, ...getExclusionColumns(isExcluded, now) }));
    await updateRows(transaction, 'mappings', project.id, rows);

    const records = mappings.map(createSourceRecord);
    const audit = createSelectionChange(project.id, records, 'port', (subject) =>
      describeExclusion(subject, isExcluded),
    );
    return { result: mappings.length, audit };
  });
}

import { countImportedRows } from '@/lib/format/importText';
import { formatCount } from '@/lib/format/numbers';
import { formatMappingEnds, formatPortReference } from '@/lib/format/recordLabels';
import { sanitizeText } from '@/lib/rules/text';
import type { AuditChange, AuditRecord } from '@/types/audit';
import type { ImportSource, PlannedRow } from '@/types/portImport';

import type { DraftPort } from './PlanDraft';
import type { ImportPlan } from './planImport';

function createRowRecord(
  { port, link }: DraftPort,
  { record, outcome, changes }: PlannedRow,
): AuditRecord {
  const auditRecord: AuditRecord =
    link?.mapping.sourcePortId === port.id
      ? { entity: 'mapping', id: link.mapping.id, label: formatMappingEnds(link.ends) }
      : { entity: 'port', id: port.id, label: formatPortReference(record.device, port.label) };
  if (outcome === 'updated') {
    auditRecord.before = Object.fromEntries(
      changes.map(({ field, before }) => [field, before ?? null]),
    );
    auditRecord.after = Object.fromEntries(changes.map(({ field, after }) => [field, after]));
  }
  return auditRecord;
}

/** Returns the audit change of a plan, or null when it writes nothing. */
export function describeImport(
  source: ImportSource,
  { report, draft, acceptedRowByPort }: ImportPlan,
): AuditChange | null {
  const { rowCounts } = report;
  const importedCount = countImportedRows(report);
  if (importedCount === 0) return null;

  const records = [...draft.devices.insertedRows, ...draft.devices.updatedRows].map(
    ({ id, name }): AuditRecord => ({ entity: 'device', id, label: name }),
  );
  acceptedRowByPort.forEach((row, draftPort) => {
    if (row.outcome !== 'unchanged') records.push(createRowRecord(draftPort, row));
  });
  const subject =
    source.kind === 'csv'
      ? formatCount(importedCount, 'row')
      : `a baseline of ${formatCount(importedCount, 'port')}`;
  return {
    entity: 'project',
    entityId: draft.context.projectId,
    action: 'import',
    summary: `Imported ${subject} from ${sanitizeText(source.name)}`,
    records,
    after: {
      newRows: rowCounts.created,
      updatedRows: rowCounts.updated,
      skippedRows: rowCounts.skipped + rowCounts.unchanged,
      rejectedRows: rowCounts.error,
    },
  };
}

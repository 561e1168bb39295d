import type { AuditEntry } from '@/types/audit';

import type { CsvDocument } from './csvDocument';

/** Stored names and values, so that the chain can be recomputed from the file. */
const FIELDS = [
  'seq',
  'at',
  'operator',
  'summary',
  'action',
  'entity',
  'entityId',
  'id',
  'projectId',
  'prevHash',
  'hash',
  'before',
  'after',
] as const;

export function createAuditCsv(
  entries: readonly (AuditEntry & { summary: string | null })[],
): CsvDocument {
  return {
    contentName: 'Audit',
    headers: FIELDS,
    rows: entries.map((entry) => FIELDS.map((field) => entry[field])),
  };
}

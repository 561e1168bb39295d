import { formatCount } from '@/lib/format/numbers';
import type { AuditChange, AuditRecord } from '@/types/audit';

export type AuditDescription = Pick<AuditChange, 'action' | 'summary'>;

/**
 * Returns the audit change of a command on selected mappings, or null when `records` is empty.
 * `describeChange` receives the label of a single mapping, or else a count of `noun`.
 */
export function createSelectionChange(
  projectId: string,
  records: AuditRecord[],
  noun: 'port' | 'cable',
  describeChange: (subject: string) => AuditDescription,
): AuditChange | null {
  const [firstRecord] = records;
  if (!firstRecord) return null;
  const isSingle = records.length === 1;
  return {
    entity: 'mapping',
    entityId: isSingle ? firstRecord.id : projectId,
    records,
    ...describeChange(isSingle ? firstRecord.label : formatCount(records.length, noun)),
  };
}

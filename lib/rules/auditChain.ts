/** The stored form of an audit entry and the text that its hash covers. */

import type { AuditChange, AuditEntry, AuditPayload } from '@/types/audit';

export const GENESIS_HASH = '0'.repeat(64);

export type UnhashedAuditEntry = Omit<AuditEntry, 'hash'>;
type AuditEntryHeader = Pick<
  AuditEntry,
  'id' | 'projectId' | 'seq' | 'at' | 'operator' | 'prevHash'
>;

export function buildAuditEntry(header: AuditEntryHeader, change: AuditChange): UnhashedAuditEntry {
  const payload: AuditPayload = {
    id: header.id,
    projectId: header.projectId,
    operator: header.operator,
    entity: change.entity,
    entityId: change.entityId,
    before: change.before ?? null,
    summary: change.summary,
    values: change.after ?? null,
    recordCount: change.records.length,
    records: change.records,
  };
  return {
    ...header,
    entity: change.entity,
    entityId: change.entityId,
    action: change.action,
    before: change.before ? JSON.stringify(change.before) : null,
    after: JSON.stringify(payload),
  };
}

/** Returns the text whose SHA-256 is the entry's hash. */
export function getHashInput(
  entry: Pick<AuditEntry, 'prevHash' | 'seq' | 'at' | 'action' | 'after'>,
): string {
  return `${entry.prevHash}${entry.seq}${entry.at}${entry.action}${entry.after}`;
}

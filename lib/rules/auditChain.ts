/** The stored form of an audit entry, the text that its hash covers, and chain verification. */

import type { CryptoService } from '@/lib/services/crypto';
import type { AuditChange, AuditEntry, AuditPayload } from '@/types/audit';
import type { Project } from '@/types/entities';

import { SEARCH_TEXT_END } from './auditPayload';
import { buildSearchText } from './auditSearch';

export const GENESIS_HASH = '0'.repeat(64);

export type AuditHead = Pick<Project, 'auditHeadSeq' | 'auditHeadHash'>;
export type UnhashedAuditEntry = Omit<AuditEntry, 'hash'>;
type AuditEntryHeader = Pick<
  AuditEntry,
  'id' | 'projectId' | 'seq' | 'at' | 'operator' | 'prevHash'
>;

export function buildAuditEntry(header: AuditEntryHeader, change: AuditChange): UnhashedAuditEntry {
  const payload: AuditPayload = {
    searchText: buildSearchText(header.operator, change),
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

/** Compares text, so that the payload of a bulk entry is never parsed. */
function doColumnsMatchPayload(entry: AuditEntry): boolean {
  const { id, projectId, operator, entity, entityId, before, after } = entry;
  const fields = JSON.stringify({ id, projectId, operator, entity, entityId }).slice(1, -1);
  const expectedText = `",${fields},"before":${before ?? 'null'},"summary":`;
  const start = after.indexOf(SEARCH_TEXT_END);
  return before !== 'null' && after.slice(start, start + expectedText.length) === expectedText;
}

/**
 * Returns the first expected `seq` that is missing, altered or beyond `head`, or null for an
 * intact chain. `entryPages` yields the entries in order of `seq`.
 */
export async function findBrokenSeq(
  entryPages: AsyncIterable<readonly AuditEntry[]>,
  head: AuditHead,
  hashText: CryptoService['hashText'],
): Promise<number | null> {
  let expectedSeq = 1;
  let prevHash = GENESIS_HASH;
  for await (const entries of entryPages) {
    for (const entry of entries) {
      const isValid =
        entry.seq === expectedSeq &&
        entry.seq <= head.auditHeadSeq &&
        entry.prevHash === prevHash &&
        doColumnsMatchPayload(entry) &&
        entry.hash === (await hashText(getHashInput(entry)));
      if (!isValid) return expectedSeq;
      prevHash = entry.hash;
      expectedSeq += 1;
    }
  }
  // Creating a project writes entry 1, so an empty log is truncated whatever the head says.
  const isTruncated = expectedSeq <= Math.max(head.auditHeadSeq, 1);
  if (isTruncated) return expectedSeq;
  return prevHash === head.auditHeadHash ? null : head.auditHeadSeq;
}

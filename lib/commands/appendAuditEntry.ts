import { buildAuditEntry, getHashInput } from '@/lib/rules/auditChain';
import type { CryptoService } from '@/lib/services/crypto';
import type { AuditChange } from '@/types/audit';

import type { CommandScope } from './context';

/**
 * Continues the chain from the head on the project row, not from the last stored entry, so that a
 * truncated log stays detectable after later writes.
 */
export async function appendAuditEntry(
  { transaction, project, operator, now }: CommandScope,
  crypto: CryptoService,
  change: AuditChange,
): Promise<void> {
  const header = {
    id: crypto.createId(),
    projectId: project.id,
    seq: project.auditHeadSeq + 1,
    at: now,
    operator,
    prevHash: project.auditHeadHash,
  };
  const entry = buildAuditEntry(header, change);
  const hash = await crypto.hashText(getHashInput(entry));
  await transaction
    .insertInto('auditEntries')
    .values({ ...entry, hash })
    .execute();
  await transaction
    .updateTable('projects')
    .set({ auditHeadSeq: entry.seq, auditHeadHash: hash })
    .where('id', '=', project.id)
    .execute();
}

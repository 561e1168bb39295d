import { buildAuditEntry, getHashInput } from '@/lib/rules/auditChain';
import type { CryptoService } from '@/lib/services/crypto';
import type { AuditChange } from '@/types/audit';

import type { CommandScope } from './context';

/** Skips entries that were placed beyond the head, so that an altered log cannot block a write. */
async function getNextSeq({ transaction, project }: CommandScope): Promise<number> {
  const { maxSeq } = await transaction
    .selectFrom('auditEntries')
    .select(({ fn }) => fn.max<number | null>('seq').as('maxSeq'))
    .where('projectId', '=', project.id)
    .executeTakeFirstOrThrow();
  return Math.max(project.auditHeadSeq, maxSeq ?? 0) + 1;
}

/**
 * Continues the chain from the head on the project row, not from the last stored entry, so that a
 * truncated log stays detectable after later writes.
 */
export async function appendAuditEntry(
  scope: CommandScope,
  crypto: CryptoService,
  change: AuditChange,
): Promise<void> {
  const { transaction, project, operator, now } = scope;
  const header = {
    id: crypto.createId(),
    projectId: project.id,
    seq: await getNextSeq(scope),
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

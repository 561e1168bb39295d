import type { Database } from '@/lib/database/schema';
import { delay } from '@/lib/delay';
import { requireRecord } from '@/lib/errors';
import { findBrokenSeq, type AuditHead } from '@/lib/rules/auditChain';
import type { CryptoService } from '@/lib/services/crypto';
import type { AuditChainStatus, AuditEntry } from '@/types/audit';

const PAGE_SIZE = 500;

interface LogExtent extends AuditHead {
  entryCount: number;
  /** Null for an empty log. */
  maxSeq: number | null;
}

/** One statement, so that a write cannot fall between reading the head and counting the entries. */
async function getLogExtent(database: Database, projectId: string): Promise<LogExtent> {
  const entries = database.selectFrom('auditEntries').where('projectId', '=', projectId);
  const extent = await database
    .selectFrom('projects')
    .select([
      'auditHeadSeq',
      'auditHeadHash',
      entries
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .$asScalar()
        .$notNull()
        .as('entryCount'),
      entries.select(({ fn }) => fn.max('seq').as('seq')).as('maxSeq'),
    ])
    .where('id', '=', projectId)
    .executeTakeFirst();
  return requireRecord(extent, 'project');
}

/** Yields to the interface between pages, and ignores the entries appended meanwhile. */
async function* readEntryPages(
  database: Database,
  projectId: string,
  maxSeq: number,
): AsyncGenerator<AuditEntry[]> {
  let lastReadSeq = 0;
  while (lastReadSeq < maxSeq) {
    if (lastReadSeq > 0) await delay(0);
    const entries = await database
      .selectFrom('auditEntries')
      .selectAll()
      .where('projectId', '=', projectId)
      .where('seq', '>', lastReadSeq)
      .where('seq', '<=', maxSeq)
      .orderBy('seq')
      .limit(PAGE_SIZE)
      .execute();
    yield entries;
    lastReadSeq = entries.at(-1)?.seq ?? maxSeq;
  }
}

/** Recomputes every hash of the project's log and compares the last one with the stored head. */
export async function verifyAuditChain(
  database: Database,
  crypto: CryptoService,
  projectId: string,
): Promise<AuditChainStatus> {
  const extent = await getLogExtent(database, projectId);
  const entryPages = readEntryPages(database, projectId, extent.maxSeq ?? 0);
  const brokenAtSeq = await findBrokenSeq(entryPages, extent, crypto.hashText);
  // If entries 1 to the head are intact, a surplus entry was inserted before entry 1.
  const hasSurplusEntry = extent.entryCount > extent.auditHeadSeq;
  return {
    brokenAtSeq: brokenAtSeq ?? (hasSurplusEntry ? 1 : null),
    entryCount: extent.entryCount,
    headHash: extent.auditHeadHash,
  };
}

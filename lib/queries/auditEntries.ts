import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { Database } from '@/lib/database/schema';
import { requireRecord } from '@/lib/errors';
import {
  parseAuditOverview,
  parseAuditRecords,
  RECORDS_START,
  SEARCH_TEXT_END,
  SEARCH_TEXT_START,
} from '@/lib/rules/auditPayload';
import { isIsoDateTime } from '@/lib/rules/isoDateTime';
import type { AuditAction, AuditEntity, AuditEntryRow, AuditRecord } from '@/types/audit';
import type { Page } from '@/types/page';

export interface AuditEntryFilter {
  seq?: number;
  entity?: AuditEntity;
  actions?: readonly AuditAction[];
  /** Keeps the entries that changed this record, alone or in bulk. */
  recordId?: string;
  /** From `splitSearchWords`. */
  searchWords?: readonly string[];
}

// SQL string positions start at 1.
const SEARCH_TEXT_POSITION = sql.lit(SEARCH_TEXT_START.length + 1);
const FIELDS_POSITION = sql`instr(after, ${SEARCH_TEXT_END})`;
const RECORDS_POSITION = sql`instr(after, ${RECORDS_START})`;

const SEARCH_TEXT = sql`substr(after, ${SEARCH_TEXT_POSITION}, ${FIELDS_POSITION} - ${SEARCH_TEXT_POSITION})`;
/** The payload without its search text and records, which are large in a bulk entry. */
const FIELDS_TEXT = sql<string>`substr(after, ${FIELDS_POSITION}, ${RECORDS_POSITION} - ${FIELDS_POSITION})`;

/** Both sides are case-folded already. The word is escaped as it is in the stored JSON string. */
function hasWordInSearchText(word: string): RawBuilder<SqlBool> {
  return sql`instr(${SEARCH_TEXT}, ${JSON.stringify(word).slice(1, -1)}) > 0`;
}

/** Ids occur only in id fields, so the payload needs no parsing. */
function hasRecord(recordId: string): RawBuilder<SqlBool> {
  return sql`instr(after, ${`${recordId}"`}) > 0`;
}

/** Lists entries newest first. Without `page`, lists all that match. */
export async function listAuditEntries(
  database: Database,
  projectId: string,
  filter: AuditEntryFilter = {},
  page?: Page,
): Promise<AuditEntryRow[]> {
  let query = database
    .selectFrom('auditEntries')
    .select(['seq', 'at', 'operator', 'entity', 'action', 'hash', FIELDS_TEXT.as('fieldsText')])
    .where('projectId', '=', projectId)
    .orderBy('seq', 'desc');
  if (filter.seq !== undefined) query = query.where('seq', '=', filter.seq);
  if (filter.entity) query = query.where('entity', '=', filter.entity);
  if (filter.actions) query = query.where('action', 'in', filter.actions);
  if (filter.recordId) query = query.where(hasRecord(filter.recordId));
  for (const word of filter.searchWords ?? []) query = query.where(hasWordInSearchText(word));
  if (page) query = query.limit(page.limit).offset(page.offset);

  const rows = await query.execute();
  return rows.map(({ fieldsText, at, ...columns }) => ({
    ...columns,
    ...parseAuditOverview(fieldsText),
    at: isIsoDateTime(at) ? at : null,
  }));
}

/** Lists the records that one entry changed. This reads and parses its whole payload. */
export async function listAuditRecords(
  database: Database,
  projectId: string,
  seq: number,
): Promise<AuditRecord[]> {
  const entry = await database
    .selectFrom('auditEntries')
    .select('after')
    .where('projectId', '=', projectId)
    .where('seq', '=', seq)
    .executeTakeFirst();
  return parseAuditRecords(requireRecord(entry, 'entry').after);
}

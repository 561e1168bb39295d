import { sql } from 'kysely';

import type { Database } from '@/lib/database/schema';
import { createAuditCsv } from '@/lib/export/csv/auditCsv';
import type { CsvDocument } from '@/lib/export/csv/csvDocument';
import { createIssuesCsv } from '@/lib/export/csv/issuesCsv';
import { createPortMapCsv } from '@/lib/export/csv/portMapCsv';

import { listCableHops } from './cablePaths';
import { listIssues } from './issues';
import { MAPPING_ROW_COLUMNS, queryMappingsInOrder } from './mappingRows';

// An altered entry can hold invalid JSON, and must still be exported.
const AUDIT_SUMMARY = sql<string | null>`iif(json_valid(after), after ->> 'summary', NULL)`;

export async function getPortMapCsv(database: Database, projectId: string): Promise<CsvDocument> {
  const rows = await queryMappingsInOrder(database, projectId)
    .select([...MAPPING_ROW_COLUMNS, 'sourcePort.voiceVlan', 'sourcePort.allowedVlans'])
    .execute();
  return createPortMapCsv(rows, await listCableHops(database, projectId));
}

export async function getIssuesCsv(database: Database, projectId: string): Promise<CsvDocument> {
  return createIssuesCsv(await listIssues(database, projectId));
}

export async function getAuditCsv(database: Database, projectId: string): Promise<CsvDocument> {
  const entries = await database
    .selectFrom('auditEntries')
    .selectAll()
    .select(AUDIT_SUMMARY.as('summary'))
    .where('projectId', '=', projectId)
    .orderBy('seq')
    .execute();
  return createAuditCsv(entries);
}

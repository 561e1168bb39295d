import { sql, type RawBuilder } from 'kysely';

import type { Database, Tables } from '@/lib/database/schema';
import { requireRecord } from '@/lib/errors';
import type { ReportSectionCounts } from '@/types/report';

function countProjectRows(table: keyof Tables, condition = sql`TRUE`): RawBuilder<number> {
  return sql`(SELECT count(*) FROM ${sql.table(table)} WHERE projectId = projects.id AND ${condition})`;
}

/** Counts the items of each section: devices for the summary, switches for the comparison. */
export async function getReportSectionCounts(
  database: Database,
  projectId: string,
): Promise<ReportSectionCounts> {
  const counts = await database
    .selectFrom('projects')
    .select([
      countProjectRows('devices').as('summary'),
      countProjectRows('devices', sql`role IN ('current', 'target')`).as('comparison'),
      countProjectRows('mappings').as('portMap'),
      countProjectRows('checklistSteps').as('checklist'),
      countProjectRows('issues').as('issues'),
      countProjectRows('rollbacks', sql`kind = 'physical'`).as('rollbacks'),
      countProjectRows('photos').as('photos'),
      'auditHeadSeq as audit',
    ])
    .where('id', '=', projectId)
    .executeTakeFirst();
  return requireRecord(counts, 'project');
}

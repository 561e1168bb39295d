import { sql } from 'kysely';

import { containsAllWords } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import { requireRecord } from '@/lib/errors';
import { getIssueTarget } from '@/lib/rules/issues';
import { splitSearchWords } from '@/lib/rules/text';
import type { Issue, IssueSeverity, IssueStatus } from '@/types/entities';
import type { Page } from '@/types/page';

import { getRecordLabels } from './recordLabels';

export interface IssueFilter {
  status?: IssueStatus;
  severity?: IssueSeverity;
  targetId?: string;
  searchText?: string;
}

export interface IssueCounts extends Record<IssueStatus, number> {
  openCritical: number;
}

const SEVERITY_RANK = sql`CASE severity
  WHEN 'critical' THEN 0 WHEN 'high' THEN 1 WHEN 'medium' THEN 2 ELSE 3 END`;
const SEARCH_COLUMNS = ['title', 'description', 'targetLabel'];

/** Replaces each stored `targetLabel` with the current one, unless the target was deleted. */
async function applyCurrentTargetLabels(
  database: Database,
  projectId: string,
  issues: readonly Issue[],
): Promise<Issue[]> {
  const references = issues
    .flatMap((issue) => getIssueTarget(issue) ?? [])
    .map((target) => ({ entity: target.targetType, id: target.targetId }));
  const labelById = await getRecordLabels(database, projectId, references);
  return issues.map((issue) => ({
    ...issue,
    targetLabel: (issue.targetId && labelById.get(issue.targetId)) ?? issue.targetLabel,
  }));
}

/** Lists issues: open before resolved, then by descending severity, then newest first. */
export async function listIssues(
  database: Database,
  projectId: string,
  { status, severity, targetId, searchText = '' }: IssueFilter = {},
  page?: Page,
): Promise<Issue[]> {
  let query = database
    .selectFrom('issues')
    .selectAll()
    .where('projectId', '=', projectId)
    .where(containsAllWords(SEARCH_COLUMNS, splitSearchWords(searchText)))
    .orderBy((builder) => builder('status', '=', 'open'), 'desc')
    .orderBy(SEVERITY_RANK)
    .orderBy('createdAt', 'desc')
    .orderBy(sql`rowid`, 'desc');
  if (status) query = query.where('status', '=', status);
  if (severity) query = query.where('severity', '=', severity);
  if (targetId) query = query.where('targetId', '=', targetId);
  if (page) query = query.limit(page.limit).offset(page.offset);
  return applyCurrentTargetLabels(database, projectId, await query.execute());
}

export async function getIssue(
  database: Database,
  projectId: string,
  issueId: string,
): Promise<Issue> {
  const rows = await database
    .selectFrom('issues')
    .selectAll()
    .where('projectId', '=', projectId)
    .where('id', '=', issueId)
    .execute();
  const [issue] = await applyCurrentTargetLabels(database, projectId, rows);
  return requireRecord(issue, 'issue');
}

export function getIssueCounts(database: Database, projectId: string): Promise<IssueCounts> {
  return database
    .selectFrom('issues')
    .select(({ fn }) => {
      const openCount = fn.countAll<number>().filterWhere('status', '=', 'open');
      return [
        openCount.as('open'),
        openCount.filterWhere('severity', '=', 'critical').as('openCritical'),
        fn.countAll<number>().filterWhere('status', '=', 'resolved').as('resolved'),
      ];
    })
    .where('projectId', '=', projectId)
    .executeTakeFirstOrThrow();
}

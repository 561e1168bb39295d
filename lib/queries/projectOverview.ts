import { sql } from 'kysely';

import type { Database } from '@/lib/database/schema';
import type { ProjectOverview } from '@/types/projectOverview';

import { getMappingCounts } from './mappingCounts';

export async function getProjectOverview(
  database: Database,
  projectId: string,
): Promise<ProjectOverview> {
  const rowCount = database.fn.countAll<number>();
  const devices = database
    .selectFrom('devices')
    .select([
      rowCount.as('deviceCount'),
      rowCount.filterWhere('role', '=', 'current').as('currentSwitchCount'),
      rowCount.filterWhere('role', '=', 'target').as('targetSwitchCount'),
      rowCount.filterWhere('type', '=', 'switch').as('switchCount'),
      rowCount.filterWhere('type', '=', 'patch_panel').as('panelCount'),
      sql<number>`count(DISTINCT lower(coalesce(rack, ''))) FILTER (WHERE uPosition IS NOT NULL)`.as(
        'rackCount',
      ),
    ])
    .where('projectId', '=', projectId);
  const steps = database
    .selectFrom('checklistSteps')
    .select([
      rowCount.as('stepCount'),
      rowCount.filterWhere('state', '=', 'done').as('doneStepCount'),
    ])
    .where('projectId', '=', projectId);
  const openIssues = database
    .selectFrom('issues')
    .select([
      rowCount.as('openIssueCount'),
      rowCount.filterWhere('severity', '=', 'critical').as('openCriticalIssueCount'),
    ])
    .where('projectId', '=', projectId)
    .where('status', '=', 'open');
  const auditEntries = database
    .selectFrom('auditEntries')
    .select(rowCount.as('auditEntryCount'))
    .where('projectId', '=', projectId);
  const movedMappings = database
    .selectFrom('mappings')
    .select(({ fn }) => fn.min('movedAt').as('oldestMovedAt'))
    .where('projectId', '=', projectId)
    .where('state', '=', 'moved');

  // Each subquery is one row of aggregates, so their product is one row.
  const counts = await database
    .selectFrom([
      devices.as('deviceCounts'),
      steps.as('stepCounts'),
      openIssues.as('issueCounts'),
      auditEntries.as('auditCounts'),
      movedMappings.as('movedTimes'),
    ])
    .selectAll()
    .executeTakeFirstOrThrow();
  return { ...counts, mappingCounts: await getMappingCounts(database, projectId) };
}

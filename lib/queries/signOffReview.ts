import { sql } from 'kysely';

import type { Database } from '@/lib/database/schema';
import { countFindings } from '@/lib/rules/comparison';
import {
  listSignOffBlockers,
  listSignOffWarnings,
  type SignOffBlockers,
  type SignOffFinding,
  type SignOffWarningFacts,
} from '@/lib/rules/signOffFindings';
import type { CryptoService } from '@/lib/services/crypto';
import type { AuditChainStatus } from '@/types/audit';
import type { Comparison } from '@/types/comparison';
import { FAILING_VERDICTS, type Project } from '@/types/entities';

import { verifyAuditChain } from './auditChainStatus';
import { getComparison } from './comparison';
import { getIssueCounts } from './issues';
import { getMappingCounts } from './mappingCounts';
import { countUndecidedPorts } from './portMap';
import { getProject } from './projects';

export interface SignOffReview {
  /** The sum of the counts of `blockers`. */
  blockerCount: number;
  blockers: SignOffFinding[];
  warnings: SignOffFinding[];
  chainStatus: AuditChainStatus;
  comparison: Comparison;
}

type PlanCounts = Pick<SignOffWarningFacts, 'mismatchCount' | 'brokenPathCount'>;
type WorkCounts = Pick<
  SignOffWarningFacts,
  'unfinishedStepCount' | 'flaggedMappingCount' | 'downgradedIssueCount' | 'excludedPortCount'
>;

const ROW_COUNT = sql<number>`count(*)`.as('rowCount');

/** Counts only, cheap enough for Home and the drawer. */
export async function getSignOffBlockers(
  database: Database,
  projectId: string,
): Promise<SignOffBlockers> {
  const mappingCounts = await getMappingCounts(database, projectId);
  const undecidedPortCount = await countUndecidedPorts(database, projectId);
  const openCriticalIssueCount = (await getIssueCounts(database, projectId)).openCritical;
  const unverifiedMappingCount = mappingCounts.withDestination - mappingCounts.verified;
  return {
    mappingCounts,
    undecidedPortCount,
    openCriticalIssueCount,
    totalCount: unverifiedMappingCount + undecidedPortCount + openCriticalIssueCount,
  };
}

async function getWorkCounts(database: Database, project: Project): Promise<WorkCounts> {
  const unfinishedSteps = await database
    .selectFrom('checklistSteps')
    .select(ROW_COUNT)
    .where('projectId', '=', project.id)
    .where('state', 'not in', ['done', 'skipped'])
    .executeTakeFirstOrThrow();
  const mappings = database
    .selectFrom('mappings')
    .select(ROW_COUNT)
    .where('projectId', '=', project.id);
  const flaggedMappings = await mappings
    .where('state', '=', 'verified')
    .where('verdict', 'in', FAILING_VERDICTS)
    .executeTakeFirstOrThrow();
  // Before the cutover `cutoverStartedAt` is NULL, and a comparison with it matches no row.
  const excludedPorts = await mappings
    .where('state', '=', 'unmapped')
    .where('isExcluded', '=', true)
    .where('excludedAt', '>=', project.cutoverStartedAt)
    .executeTakeFirstOrThrow();
  const downgradedIssues = await database
    .selectFrom('issues')
    .select(ROW_COUNT)
    .where('projectId', '=', project.id)
    .where('severity', '<>', 'critical')
    .where('downgradedAt', '>=', project.cutoverStartedAt)
    .executeTakeFirstOrThrow();

  return {
    unfinishedStepCount: unfinishedSteps.rowCount,
    flaggedMappingCount: flaggedMappings.rowCount,
    excludedPortCount: excludedPorts.rowCount,
    downgradedIssueCount: downgradedIssues.rowCount,
  };
}

function countPlanFindings(comparison: Comparison): PlanCounts {
  return {
    mismatchCount:
      countFindings(comparison, 'vlan_mismatch') + countFindings(comparison, 'speed_mismatch'),
    brokenPathCount: countFindings(comparison, 'broken_path'),
  };
}

/** Reads the whole project and verifies its audit chain, so a screen defers it. */
export async function getSignOffReview(
  database: Database,
  crypto: CryptoService,
  projectId: string,
): Promise<SignOffReview> {
  const project = await getProject(database, projectId);
  const blockers = await getSignOffBlockers(database, projectId);
  const chainStatus = await verifyAuditChain(database, crypto, projectId);
  const comparison = await getComparison(database, projectId);
  const warnings = listSignOffWarnings({
    hasMappings: blockers.mappingCounts.withDestination > 0,
    hasCutoverStarted: project.cutoverStartedAt !== null,
    brokenAtSeq: chainStatus.brokenAtSeq,
    ...(await getWorkCounts(database, project)),
    ...countPlanFindings(comparison),
  });
  return {
    blockerCount: blockers.totalCount,
    blockers: listSignOffBlockers(blockers),
    warnings,
    chainStatus,
    comparison,
  };
}

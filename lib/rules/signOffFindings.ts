/** The blockers and warnings that a reviewer sees before signing. */

import { formatChainStatus } from '@/lib/format/auditText';
import { formatCount } from '@/lib/format/numbers';
import type { ScreenLink } from '@/types/navigation';

import type { MappingStateFilter } from './mappingSearch';
import type { MappingCounts } from './progress';

export interface SignOffFinding {
  /** The number of cables, ports, steps or issues concerned. */
  count: number;
  /** A statement without a final period: "3 cables failed verification". */
  message: string;
  remedy: string;
  /** Where the finding is fixed. */
  link: ScreenLink;
}

export interface SignOffBlockers {
  mappingCounts: MappingCounts;
  /** Ports in use that are neither mapped nor marked Not moving. */
  undecidedPortCount: number;
  openCriticalIssueCount: number;
  /** The two counts above, plus the mappings with a destination that are not verified. */
  totalCount: number;
}

export interface SignOffWarningFacts {
  hasMappings: boolean;
  hasCutoverStarted: boolean;
  unfinishedStepCount: number;
  mismatchCount: number;
  brokenPathCount: number;
  /** Verified mappings whose last switch check gave a failing verdict. */
  flaggedMappingCount: number;
  /** Counted since the cutover began. */
  downgradedIssueCount: number;
  /** Counted since the cutover began. */
  excludedPortCount: number;
  brokenAtSeq: number | null;
}

function createPortMapLink(stateFilter: MappingStateFilter): ScreenLink {
  return { screen: 'PortMap', params: { stateFilter } };
}

function omitEmptyFindings(findings: SignOffFinding[]): SignOffFinding[] {
  return findings.filter((finding) => finding.count > 0);
}

export function listSignOffBlockers(blockers: SignOffBlockers): SignOffFinding[] {
  const { mappingCounts, undecidedPortCount, openCriticalIssueCount } = blockers;
  return omitEmptyFindings([
    {
      count: openCriticalIssueCount,
      message: `${formatCount(openCriticalIssueCount, 'critical issue is', 'critical issues are')} open`,
      remedy: 'Fix the cause, then mark the issue resolved.',
      link: { screen: 'Issues' },
    },
    {
      count: mappingCounts.failed,
      message: `${formatCount(mappingCounts.failed, 'cable')} failed verification`,
      remedy: 'Retest, or use another port.',
      link: createPortMapLink('failed'),
    },
    {
      count: mappingCounts.rolled_back,
      message: `${formatCount(mappingCounts.rolled_back, 'cable was', 'cables were')} rolled back`,
      remedy: 'Try the move again, or remove the destination.',
      link: createPortMapLink('rolled_back'),
    },
    {
      count: mappingCounts.moved,
      message: `${formatCount(mappingCounts.moved, 'moved cable is', 'moved cables are')} not verified`,
      remedy: 'Check the link, then pass or fail it.',
      link: createPortMapLink('moved'),
    },
    {
      count: mappingCounts.mapped,
      message: `${formatCount(mappingCounts.mapped, 'cable has', 'cables have')} not been moved`,
      remedy: 'Move and verify each one in the cutover.',
      link: createPortMapLink('mapped'),
    },
    {
      count: undecidedPortCount,
      message: `${formatCount(undecidedPortCount, 'port in use has', 'ports in use have')} no destination`,
      remedy: 'Choose a destination, or mark the port Not moving.',
      link: createPortMapLink('undecided'),
    },
  ]);
}

export function listSignOffWarnings(facts: SignOffWarningFacts): SignOffFinding[] {
  return omitEmptyFindings([
    {
      count: facts.brokenAtSeq === null ? 0 : 1,
      message: formatChainStatus(facts),
      remedy: 'The history was changed outside Patchover.',
      link: { screen: 'History' },
    },
    {
      count: facts.hasMappings ? 0 : 1,
      message: 'No port is mapped',
      remedy: 'The report will list no moved cables.',
      link: { screen: 'PortMap' },
    },
    {
      count: facts.hasCutoverStarted ? 0 : 1,
      message: 'The cutover was never started',
      remedy: 'Start it to record the moves.',
      link: { screen: 'Cutover' },
    },
    {
      count: facts.flaggedMappingCount,
      message: `${formatCount(facts.flaggedMappingCount, 'verified cable')} failed a later switch check`,
      remedy: 'Fix the fault, then check the switch again.',
      link: createPortMapLink('verified'),
    },
    {
      count: facts.unfinishedStepCount,
      message: `${formatCount(facts.unfinishedStepCount, 'step is', 'steps are')} unfinished`,
      remedy: 'Mark each one done, or skip it with a reason.',
      link: { screen: 'Checklist' },
    },
    {
      count: facts.mismatchCount,
      message: formatCount(
        facts.mismatchCount,
        'VLAN or speed mismatch',
        'VLAN or speed mismatches',
      ),
      remedy: 'Confirm that each difference is intended.',
      link: { screen: 'Comparison' },
    },
    {
      count: facts.brokenPathCount,
      message: `${formatCount(facts.brokenPathCount, 'cable path is', 'cable paths are')} broken`,
      remedy: 'Correct the hops in the mapping.',
      link: { screen: 'Comparison' },
    },
    {
      count: facts.downgradedIssueCount,
      message: `${formatCount(facts.downgradedIssueCount, 'critical issue was', 'critical issues were')} downgraded during the cutover`,
      remedy: 'Confirm that the lower severity is right.',
      link: { screen: 'Issues' },
    },
    {
      count: facts.excludedPortCount,
      message: `${formatCount(facts.excludedPortCount, 'port was', 'ports were')} marked Not moving during the cutover`,
      remedy: 'Confirm that nothing was left on the old switch.',
      link: createPortMapLink('excluded'),
    },
  ]);
}

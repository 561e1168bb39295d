/** The one-line descriptions of the drawer's rows. */

import type { SectionName } from '@/constants/sections';
import { calculateProgressPercent, countPortsToMap } from '@/lib/rules/progress';
import type { ProjectDetails } from '@/types/entities';
import type { ProjectOverview } from '@/types/projectOverview';

import { formatDuration } from './dates';
import { formatMappedCount } from './mappingText';
import { formatCount, formatNumber } from './numbers';
import { joinSummary } from './recordLabels';

/** What each section is for; shown before its counts load, and while it has nothing to count. */
export const SECTION_PURPOSES: Record<SectionName, string> = {
  Home: 'Status and next step',
  Devices: 'Switches and panels',
  Racks: 'Where devices sit',
  PortMap: 'Where cables go',
  Comparison: 'Current and target',
  Checklist: 'Steps in order',
  Cutover: 'Move and verify',
  Issues: 'What needs fixing',
  History: 'Every change',
  SignOff: 'Review and sign',
  Reports: 'PDF and CSV',
};

/** `reviewCount` is undefined while the comparison runs. */
export function describeReviewCount(reviewCount: number | undefined): string {
  return reviewCount ? `${formatNumber(reviewCount)} to review` : SECTION_PURPOSES.Comparison;
}

function describeCutover({ status, archived, windowEnd }: ProjectDetails, now: Date): string {
  if (status === 'planning') return 'Not started';
  if (status === 'signed_off' || archived) return 'Closed';
  if (windowEnd === null) return 'In progress';
  const remainingMs = Date.parse(windowEnd) - now.getTime();
  return `${formatDuration(Math.abs(remainingMs))} ${remainingMs >= 0 ? 'left' : 'over'}`;
}

interface SectionFacts {
  project: ProjectDetails;
  overview: ProjectOverview;
  reviewCount: number | undefined;
  blockerCount: number | undefined;
  now: Date;
}

export function describeSections({
  project,
  overview,
  reviewCount,
  blockerCount,
  now,
}: SectionFacts): Record<SectionName, string> {
  const { mappingCounts, switchCount, panelCount, rackCount, stepCount, openIssueCount } = overview;
  const summaries = {
    ...SECTION_PURPOSES,
    Comparison: describeReviewCount(reviewCount),
    Cutover: describeCutover(project, now),
    Issues: openIssueCount > 0 ? `${formatNumber(openIssueCount)} open` : 'None open',
    History: formatCount(overview.auditEntryCount, 'entry', 'entries'),
  };
  if (project.status !== 'planning') {
    summaries.Home = `${calculateProgressPercent(mappingCounts)}% verified`;
  }
  if (switchCount + panelCount > 0) {
    summaries.Devices = joinSummary([
      formatCount(switchCount, 'switch', 'switches'),
      panelCount > 0 && formatCount(panelCount, 'panel'),
    ]);
  }
  if (rackCount > 0) summaries.Racks = formatCount(rackCount, 'rack');
  if (mappingCounts.total > 0) {
    summaries.PortMap = formatMappedCount(
      mappingCounts.withDestination,
      countPortsToMap(mappingCounts),
    );
  }
  if (stepCount > 0) {
    summaries.Checklist = `${formatNumber(overview.doneStepCount)} of ${formatCount(stepCount, 'step')}`;
  }
  if (project.signedBy !== null) summaries.SignOff = `Signed by ${project.signedBy}`;
  else if (blockerCount) summaries.SignOff = formatCount(blockerCount, 'blocker');
  return summaries;
}

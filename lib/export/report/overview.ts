import { PROJECT_STATUS_LABELS } from '@/constants/labels';
import type { Tone } from '@/constants/palette';
import { formatChainStatus } from '@/lib/format/auditText';
import type { IssueCounts } from '@/lib/queries/issues';
import type { SignOffReview } from '@/lib/queries/signOffReview';
import type { MappingCounts } from '@/lib/rules/progress';
import type { AuditChainStatus } from '@/types/audit';
import type { Project } from '@/types/entities';
import type { ReportSection } from '@/types/report';

import { formatPrintedTime } from '../print/printedTime';
import { styleText, type StyledText } from '../print/textLines';

/** What every report states, whichever sections are chosen. */
export interface ReportOverview {
  project: Project;
  createdAt: Date;
  mappingCounts: MappingCounts;
  issueCounts: IssueCounts;
  /** Physical rollbacks only. */
  rollbackCount: number;
  review: SignOffReview;
  omittedSections: readonly ReportSection[];
}

export interface ReportStatus {
  title: string;
  detail: string;
  tone: Tone;
}

export function describeReportStatus(project: Project): ReportStatus {
  if (project.signedAt === null) {
    const detail = `Project status: ${PROJECT_STATUS_LABELS[project.status]}. The figures can still change.`;
    return { title: 'Draft, not signed off', detail, tone: 'neutral' };
  }
  const detail = `Signed by ${project.signedBy} on ${formatPrintedTime(project.signedAt)}.`;
  return project.overrideReason === null
    ? { title: 'Signed off', detail, tone: 'success' }
    : { title: 'Signed off with an override', detail, tone: 'warning' };
}

export function styleChainStatus(chainStatus: AuditChainStatus): StyledText | null {
  const tone = chainStatus.brokenAtSeq === null ? 'success' : 'danger';
  return styleText('strong', formatChainStatus(chainStatus), tone);
}

import { REPORT_SECTION_LABELS } from '@/constants/reports';
import { formatCount } from '@/lib/format/numbers';
import type { SignOffFinding } from '@/lib/rules/signOffFindings';

import { describeReportStatus, styleChainStatus, type ReportOverview } from './overview';
import type { Block } from '../print/paginate';
import { layOutFacts } from '../print/table';
import { layOutSectionHeading } from '../print/textBlocks';
import { styleText, type TextContent } from '../print/textLines';

const HEAD_HASH_EXPLANATION =
  'The log is tamper-evident: each entry’s SHA-256 hash covers the entry before it. A copy of the project with this head hash and an intact log has the same history.';

function styleFindings(findings: readonly SignOffFinding[]): TextContent {
  if (findings.length === 0) return [styleText('body', 'None')];
  return findings.map(({ message }) => styleText('body', message));
}

export function* layOutReportStatus(overview: ReportOverview): Generator<Block> {
  const { project, review } = overview;
  const { chainStatus } = review;
  const { title, detail, tone } = describeReportStatus(project);
  const omittedLabels = overview.omittedSections.map((section) => REPORT_SECTION_LABELS[section]);
  yield layOutSectionHeading('Status of this report');
  yield* layOutFacts([
    ['Sign-off', styleText('strong', title, tone), styleText('body', detail)],
    ['Override reason', styleText('body', project.overrideReason ?? 'None')],
    ['Blockers', ...styleFindings(review.blockers)],
    ['Warnings', ...styleFindings(review.warnings)],
    [
      'Audit log',
      styleChainStatus(chainStatus),
      styleText('body', formatCount(chainStatus.entryCount, 'entry', 'entries')),
    ],
    [
      'Head hash',
      styleText('code', chainStatus.headHash),
      styleText('secondary', HEAD_HASH_EXPLANATION),
    ],
    ['Omitted sections', styleText('body', omittedLabels.join(', ') || 'None')],
  ]);
}

import { ISSUE_SEVERITY_APPEARANCE } from '@/constants/appearance';
import { ISSUE_SEVERITY_LABELS, ISSUE_STATUS_LABELS } from '@/constants/labels';
import type { Block } from '@/lib/export/print/paginate';
import { formatPrintedTime, styleTime, TIME_COLUMN_WIDTH } from '@/lib/export/print/printedTime';
import { layOutTable, type TableColumn, type TableRow } from '@/lib/export/print/table';
import { layOutIntroduction, layOutParagraph } from '@/lib/export/print/textBlocks';
import { styleText } from '@/lib/export/print/textLines';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { joinSummary } from '@/lib/format/recordLabels';
import type { Issue } from '@/types/entities';

const COLUMNS: TableColumn[] = [
  { title: 'Severity', width: 70 },
  { title: 'Issue' },
  { title: 'Status', width: 86 },
  { title: 'Raised', width: TIME_COLUMN_WIDTH },
];

function createRow(issue: Issue): TableRow {
  const { severity, status, targetLabel, resolvedAt } = issue;
  const { tone } = ISSUE_SEVERITY_APPEARANCE[severity];
  const context = joinSummary([
    targetLabel && `Linked to ${targetLabel}`,
    resolvedAt && `Resolved ${formatPrintedTime(resolvedAt)}`,
  ]);
  return {
    cells: [
      [styleText('strong', ISSUE_SEVERITY_LABELS[severity], tone)],
      [styleText('strong', issue.title)],
      [styleText(status === 'open' ? 'strong' : 'body', ISSUE_STATUS_LABELS[status])],
      [styleTime(issue.createdAt)],
    ],
    details: [styleText('secondary', context), styleText('body', issue.description)],
    isHighlighted: status === 'open' && severity === 'critical',
  };
}

export function* layOutIssues(issues: readonly Issue[]): Generator<Block> {
  if (issues.length === 0) {
    yield layOutParagraph('No issues were recorded.');
    return;
  }
  const openCount = issues.filter((issue) => issue.status === 'open').length;
  yield layOutIntroduction(
    `${formatCount(issues.length, 'issue')} recorded, ${formatNumber(openCount)} still open.`,
  );
  yield* layOutTable(COLUMNS, issues, createRow);
}

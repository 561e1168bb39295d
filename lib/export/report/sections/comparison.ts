import { FINDING_SEVERITY_APPEARANCE } from '@/constants/appearance';
import { FINDING_KIND_LABELS, FINDING_SEVERITY_LABELS } from '@/constants/labels';
import type { Block } from '@/lib/export/print/paginate';
import { layOutTable, type TableColumn, type TableRow } from '@/lib/export/print/table';
import {
  layOutIntroduction,
  layOutParagraph,
  layOutSubheading,
} from '@/lib/export/print/textBlocks';
import { styleText } from '@/lib/export/print/textLines';
import { formatNumber } from '@/lib/format/numbers';
import { listComparisonChecks, type ComparisonCheck } from '@/lib/rules/comparison/checks';
import type { Comparison, ComparisonSide, Finding } from '@/types/comparison';

const COUNT_COLUMN_WIDTH = 84;
const CHECK_COLUMNS: TableColumn[] = [
  { title: 'Check', width: 158 },
  { title: 'Result', width: 158 },
  { title: 'Detail' },
];
const FINDING_COLUMNS: TableColumn[] = [
  { title: 'Action', width: 60 },
  { title: 'Subject', width: 98 },
  { title: 'Finding' },
];

function createCheckRow({ label, value, detail, severity }: ComparisonCheck): TableRow {
  const tone = severity === null ? 'success' : FINDING_SEVERITY_APPEARANCE[severity].tone;
  return {
    cells: [
      [styleText('body', label)],
      [styleText('strong', value, tone)],
      [styleText('secondary', detail)],
    ],
  };
}

function createFindingRow({ severity, kind, message, remedy }: Finding): TableRow {
  const { tone } = FINDING_SEVERITY_APPEARANCE[severity];
  return {
    cells: [
      [styleText('strong', FINDING_SEVERITY_LABELS[severity], tone)],
      [styleText('body', FINDING_KIND_LABELS[kind])],
      [styleText('body', message), styleText('secondary', remedy)],
    ],
  };
}

function* layOutSide<CountName extends string>(
  title: string,
  { switches, totals }: ComparisonSide<Record<NoInfer<CountName>, number>>,
  countColumns: readonly { title: string; countName: CountName }[],
): Generator<Block> {
  if (switches.length === 0) return;
  const columns = countColumns.map((column): TableColumn => ({
    title: column.title,
    width: COUNT_COLUMN_WIDTH,
    kind: 'numeric',
  }));
  const rows = switches.map(({ device, counts }) => ({
    cells: [
      [styleText('code', device.name)],
      ...countColumns.map(({ countName }) => [styleText('body', formatNumber(counts[countName]))]),
    ],
  }));
  const totalTexts = countColumns.map(({ countName }) => formatNumber(totals[countName]));
  if (rows.length > 1) {
    rows.push({ cells: ['Total', ...totalTexts].map((text) => [styleText('strong', text)]) });
  }
  yield layOutSubheading(title);
  yield* layOutTable([{ title: 'Switch' }, ...columns], rows, (row) => row);
}

export function* layOutComparison(comparison: Comparison): Generator<Block> {
  const { current, target, findings } = comparison;
  if (current.switches.length + target.switches.length === 0) {
    yield layOutParagraph('The project has no current or target switch to compare.');
    return;
  }
  yield layOutIntroduction('The current switches compared with the switches that replace them.');
  yield* layOutTable(CHECK_COLUMNS, listComparisonChecks(comparison), createCheckRow);
  yield* layOutSide('Current switches', current, [
    { title: 'Ports', countName: 'portCount' },
    { title: 'In use', countName: 'inUseCount' },
    { title: 'Mapped', countName: 'mappedCount' },
    { title: 'Not moving', countName: 'excludedCount' },
    { title: 'Unmapped', countName: 'unmappedCount' },
  ]);
  yield* layOutSide('Target switches', target, [
    { title: 'Ports', countName: 'portCount' },
    { title: 'Used', countName: 'usedCount' },
    { title: 'Faulty', countName: 'faultyCount' },
    { title: 'Free', countName: 'freeCount' },
  ]);
  if (findings.length > 0) yield layOutSubheading('Findings');
  yield* layOutTable(FINDING_COLUMNS, findings, createFindingRow);
}

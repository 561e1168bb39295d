import { VERDICT_LABELS } from '@/constants/labels';
import type { Block } from '@/lib/export/print/paginate';
import { styleTime, TIME_COLUMN_WIDTH } from '@/lib/export/print/printedTime';
import { layOutTable, type TableColumn, type TableRow } from '@/lib/export/print/table';
import {
  layOutIntroduction,
  layOutParagraph,
  layOutSubheading,
} from '@/lib/export/print/textBlocks';
import { styleText } from '@/lib/export/print/textLines';
import { formatNumber } from '@/lib/format/numbers';
import {
  formatMappingDestination,
  formatMappingSource,
  joinSummary,
} from '@/lib/format/recordLabels';
import type { CheckedMapping } from '@/lib/queries/checkedMappings';
import { groupBy } from '@/lib/rules/groupBy';
import { describeEvidence } from '@/lib/rules/verdictEvidence';
import { FAILING_VERDICTS, VERDICTS, type Verdict } from '@/types/entities';

import { styleMappingState } from './portMap';

const TOTAL_COLUMNS: TableColumn[] = [
  { title: 'Result' },
  { title: 'Cables', width: 78, kind: 'numeric' },
  { title: 'Now verified', width: 100, kind: 'numeric' },
];
const EVIDENCE_COLUMNS: TableColumn[] = [
  { title: 'Cable', width: 170 },
  { title: 'Result' },
  { title: 'State', width: TIME_COLUMN_WIDTH },
];

function getResultLabel(verdict: Verdict | null): string {
  return verdict === null ? 'Checked by hand' : VERDICT_LABELS[verdict];
}

function createTotalRow(group: [CheckedMapping, ...CheckedMapping[]]): TableRow {
  const verifiedCount = group.filter((mapping) => mapping.state === 'verified').length;
  const texts = [
    getResultLabel(group[0].verdict),
    formatNumber(group.length),
    formatNumber(verifiedCount),
  ];
  return { cells: texts.map((text) => [styleText('body', text)]) };
}

function createEvidenceRow(mapping: CheckedMapping): TableRow {
  const { verdict } = mapping;
  const evidence = verdict && describeEvidence(verdict, mapping.verdictEvidence);
  const isFailing = verdict !== null && FAILING_VERDICTS.includes(verdict);
  return {
    cells: [
      [
        styleText('code', formatMappingSource(mapping)),
        styleText('code', `→ ${formatMappingDestination(mapping)}`),
      ],
      [styleText('body', joinSummary([getResultLabel(verdict), evidence]))],
      [styleMappingState(mapping.state), styleTime(mapping.verifiedAt ?? mapping.verdictAt)],
    ],
    isHighlighted: isFailing || mapping.state === 'failed',
  };
}

export function* layOutVerification(mappings: readonly CheckedMapping[]): Generator<Block> {
  if (mappings.length === 0) {
    yield layOutParagraph('No cable has been checked.');
    return;
  }
  const mappingsByVerdict = groupBy(mappings, (mapping) => mapping.verdict);
  const groups = [...VERDICTS, null]
    .map((verdict) => mappingsByVerdict.get(verdict))
    .filter((group) => group !== undefined);
  yield layOutIntroduction(
    'A cable is checked by hand or from the target switch’s own output. A result from the output says which values it compared.',
  );
  yield* layOutTable(TOTAL_COLUMNS, groups, createTotalRow);
  yield layOutSubheading('Evidence');
  yield* layOutTable(EVIDENCE_COLUMNS, mappings, createEvidenceRow);
}

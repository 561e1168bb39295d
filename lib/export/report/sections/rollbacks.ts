import { MAPPING_STATE_LABELS } from '@/constants/labels';
import type { Block } from '@/lib/export/print/paginate';
import { styleTime, TIME_COLUMN_WIDTH } from '@/lib/export/print/printedTime';
import { layOutTable, type TableColumn, type TableRow } from '@/lib/export/print/table';
import {
  layOutIntroduction,
  layOutParagraph,
  layOutSubheading,
} from '@/lib/export/print/textBlocks';
import { styleText } from '@/lib/export/print/textLines';
import { formatCount } from '@/lib/format/numbers';
import type { Rollback } from '@/types/entities';

const COLUMNS: TableColumn[] = [
  { title: 'Cable and reason' },
  { title: 'State before', width: 100 },
  { title: 'Operator and time', width: TIME_COLUMN_WIDTH },
];

function createRow(rollback: Rollback): TableRow {
  return {
    cells: [
      [styleText('code', rollback.mappingLabel), styleText('body', rollback.reason)],
      [styleText('body', MAPPING_STATE_LABELS[rollback.fromState])],
      [styleText('body', rollback.operator), styleTime(rollback.at)],
    ],
  };
}

export function* layOutRollbacks(records: readonly Rollback[]): Generator<Block> {
  const rollbacks = records.filter((record) => record.kind === 'physical');
  const corrections = records.filter((record) => record.kind === 'correction');
  yield rollbacks.length === 0
    ? layOutParagraph('No cable was rolled back.')
    : layOutIntroduction(
        `${formatCount(rollbacks.length, 'rollback')}. A rollback returns a cable to its source port.`,
      );
  yield* layOutTable(COLUMNS, rollbacks, createRow);
  if (corrections.length === 0) return;
  yield layOutSubheading(
    'Corrections',
    'Undone marks, retests and changes of port. They do not count as rollbacks.',
  );
  yield* layOutTable(COLUMNS, corrections, createRow);
}

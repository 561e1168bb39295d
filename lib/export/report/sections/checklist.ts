import { STEP_STATE_APPEARANCE } from '@/constants/appearance';
import { STEP_STATE_LABELS } from '@/constants/labels';
import type { Block } from '@/lib/export/print/paginate';
import { styleTime, TIME_COLUMN_WIDTH } from '@/lib/export/print/printedTime';
import { layOutTable, type TableColumn, type TableRow } from '@/lib/export/print/table';
import { layOutIntroduction, layOutParagraph } from '@/lib/export/print/textBlocks';
import { styleText } from '@/lib/export/print/textLines';
import { formatCount, formatNumber, formatRowNumber } from '@/lib/format/numbers';
import type { StepRow } from '@/types/checklist';

const COLUMNS: TableColumn[] = [
  { title: 'No.', width: 36 },
  { title: 'Step' },
  { title: 'Moved', width: 70 },
  { title: 'State', width: 92 },
  { title: 'Finished', width: TIME_COLUMN_WIDTH },
];
const FLAG_MESSAGE = 'Marked done, but not all of its cables are now moved or verified.';

function createRow(step: StepRow): TableRow {
  const movedText = `${formatNumber(step.movedCount)} of ${formatNumber(step.linkedCount)}`;
  return {
    cells: [
      [styleText('secondary', formatRowNumber(step.order))],
      [styleText('body', step.title)],
      [styleText('body', step.linkedCount > 0 && movedText)],
      [styleText('strong', STEP_STATE_LABELS[step.state], STEP_STATE_APPEARANCE[step.state].tone)],
      [styleTime(step.completedAt)],
    ],
    details: [
      styleText('strong', step.isFlagged && FLAG_MESSAGE, 'danger'),
      styleText('body', step.reason && `Reason: ${step.reason}`),
      styleText('secondary', step.notes),
    ],
    isHighlighted: step.isFlagged || step.state === 'failed',
  };
}

export function* layOutChecklist(steps: readonly StepRow[]): Generator<Block> {
  if (steps.length === 0) {
    yield layOutParagraph('The project has no checklist.');
    return;
  }
  const doneCount = steps.filter((step) => step.state === 'done').length;
  yield layOutIntroduction(
    `${formatNumber(doneCount)} of ${formatCount(steps.length, 'step')} done.`,
  );
  yield* layOutTable(COLUMNS, steps, createRow);
}

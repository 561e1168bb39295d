import type { Block } from '@/lib/export/print/paginate';
import { formatPrintedTime, styleTime, TIME_COLUMN_WIDTH } from '@/lib/export/print/printedTime';
import { layOutTable, type TableColumn, type TableRow } from '@/lib/export/print/table';
import { layOutIntroduction, layOutParagraph } from '@/lib/export/print/textBlocks';
import { styleText } from '@/lib/export/print/textLines';
import { formatFieldChanges } from '@/lib/format/auditText';
import { formatCount } from '@/lib/format/numbers';
import { isIsoDateTime } from '@/lib/rules/isoDateTime';
import type { AuditChainStatus, AuditEntryRow, AuditValues } from '@/types/audit';

import { styleChainStatus } from '../overview';

const HASH_PREFIX_LENGTH = 8;
const COLUMNS: TableColumn[] = [
  { title: 'No.', width: 42 },
  { title: 'Change' },
  { title: 'Operator and time', width: TIME_COLUMN_WIDTH },
  { title: 'Hash', width: 60 },
];

/** A printed time states its UTC offset, which the screens omit. */
function formatTimeValues(values: AuditValues | null): AuditValues {
  return Object.fromEntries(
    Object.entries(values ?? {}).map(([fieldName, value]) => {
      const isTime = typeof value === 'string' && isIsoDateTime(value);
      return [fieldName, isTime ? formatPrintedTime(value) : value];
    }),
  );
}

function createRow(entry: AuditEntryRow, chainStatus: AuditChainStatus): TableRow {
  const isFirstBroken = entry.seq === chainStatus.brokenAtSeq;
  const changes = formatFieldChanges(
    formatTimeValues(entry.before),
    formatTimeValues(entry.values),
  );
  return {
    cells: [
      [styleText('secondary', String(entry.seq))],
      [
        isFirstBroken ? styleChainStatus(chainStatus) : null,
        styleText('body', entry.summary),
        styleText('secondary', changes),
      ],
      [styleText('body', entry.operator), styleTime(entry.at)],
      [styleText('code', entry.hash.slice(0, HASH_PREFIX_LENGTH), 'secondaryText')],
    ],
    isHighlighted: isFirstBroken,
  };
}

/** `entries` are oldest first. */
export function* layOutAuditLog(
  entries: readonly AuditEntryRow[],
  chainStatus: AuditChainStatus,
): Generator<Block> {
  if (entries.length === 0) {
    yield layOutParagraph('The audit log has been emptied.');
    return;
  }
  yield layOutIntroduction(
    `${formatCount(entries.length, 'entry', 'entries')}, oldest first, each with the start of its hash. The project file lists every record that a bulk entry changed.`,
  );
  yield* layOutTable(COLUMNS, entries, (entry) => createRow(entry, chainStatus));
}

import { BLANK_MARKERS, FIELD_LABELS } from '@/constants/csvFields';
import { formatRejection } from '@/lib/format/importText';
import { findMappedField } from '@/lib/import/csv/columnMapping';
import { listCsvColumns, splitTable } from '@/lib/import/csv/tableLayout';
import { unescapeFormula } from '@/lib/rules/formulaEscape';
import type { CsvRow, ImportChoices, PlannedRow } from '@/types/portImport';

import type { CsvDocument } from './csvDocument';

/** A dash that stands for a blank would be escaped, and then be imported as text. */
function restoreCell(cell = ''): string {
  return cell.startsWith('-') && BLANK_MARKERS.has(cell) ? '' : unescapeFormula(cell);
}

/** The rows with errors, each after its message. A column without a header gets its field's name. */
export function createRejectedRowsCsv(
  sourceRows: readonly CsvRow[],
  { headerRowIndex, columnMapping }: ImportChoices,
  plannedRows: readonly PlannedRow[],
): CsvDocument {
  const columns = listCsvColumns(splitTable(sourceRows, headerRowIndex));
  const cellsByLine = new Map<number | null, string[]>(
    sourceRows.map((row) => [row.lineNumber, row.cells]),
  );
  const headers = columns.map(({ index, header }) => {
    const field = findMappedField(columnMapping, index);
    return header || (field ? FIELD_LABELS[field] : '');
  });
  const rows = plannedRows.flatMap(({ record, rejection }) => {
    if (rejection?.outcome !== 'error') return [];
    const cells = cellsByLine.get(record.lineNumber) ?? [];
    return [
      [
        formatRejection(record, rejection),
        ...columns.map(({ index }) => restoreCell(cells[index])),
      ],
    ];
  });
  return { contentName: 'Rejected rows', headers: ['Import error', ...headers], rows };
}

/** From text to records: the part of an import that does not depend on the project. */

import { AppError } from '@/lib/errors';
import { sanitizeText } from '@/lib/rules/text';
import type {
  CsvRow,
  ImportChoices,
  ImportRequest,
  ImportSource,
  PortRecord,
} from '@/types/portImport';
import type { TextSource } from '@/types/textSource';

import { hasPortColumn } from './csv/columnMapping';
import { guessColumnMapping } from './csv/guessColumnMapping';
import { parseCsvRows } from './csv/parseCsvRows';
import { readCsvRecords } from './csv/readCsvRecords';
import { guessHeaderRowIndex, splitTable, type CsvTable } from './csv/tableLayout';
import { requireImportRowCount, requireImportSize } from './importLimits';
import { readBaselineRecords } from './readBaselineRecords';
import { parseSwitchOutput } from './switchOutput/parseSwitchOutput';

const FORMAT_SAMPLE_LINE_COUNT = 20;

const DEFAULT_CHOICES: ImportChoices = {
  headerRowIndex: null,
  columnMapping: {},
  deviceName: '',
  destinationDeviceName: '',
  tagMeaning: null,
  speedUnits: {},
  vlanNumbers: [],
  overwritesValues: false,
};

/** A spreadsheet can have the headers of a status table, but no terminal log is fully delimited. */
function isFullyDelimited(text: string): boolean {
  const lines = text.split(/[\r\n]+/, FORMAT_SAMPLE_LINE_COUNT).filter(Boolean);
  const tabCounts = new Set(lines.map((line) => line.split('\t').length - 1));
  return lines.every((line) => /[,;]/.test(line)) || (tabCounts.size === 1 && !tabCounts.has(0));
}

function parseSource({ name, text }: TextSource): ImportSource {
  requireImportSize(text.length);
  const output = isFullyDelimited(text) ? null : parseSwitchOutput(text);
  return output
    ? { kind: 'switchOutput', name, output }
    : { kind: 'csv', name, rows: parseCsvRows(text) };
}

function requireDataRows({ headers, dataRows }: CsvTable): void {
  requireImportRowCount(dataRows.length);
  if (dataRows.length > 0) return;
  throw new AppError(
    'invalid_file',
    headers.length > 0
      ? 'This has a header but no rows. Add one row per port.'
      : 'This file is empty. Choose one with a row per port.',
  );
}

/** Returns the choices that follow from taking a row as the header. */
export function chooseHeaderRow(
  rows: readonly CsvRow[],
  headerRowIndex: number | null,
): Pick<ImportChoices, 'headerRowIndex' | 'columnMapping'> {
  return { headerRowIndex, columnMapping: guessColumnMapping(splitTable(rows, headerRowIndex)) };
}

function guessChoices(source: ImportSource, deviceName: string): ImportChoices {
  if (source.kind === 'switchOutput') {
    return { ...DEFAULT_CHOICES, deviceName: source.output.hostname ?? deviceName };
  }
  const layout = chooseHeaderRow(source.rows, guessHeaderRowIndex(source.rows));
  requireDataRows(splitTable(source.rows, layout.headerRowIndex));
  const delimitedRowCount = source.rows.filter((row) => row.cells.length > 1).length;
  if (!hasPortColumn(layout.columnMapping) && delimitedRowCount * 2 <= source.rows.length) {
    throw new AppError(
      'invalid_file',
      'This is neither a port list nor switch output. Use columns separated by commas, semicolons or tabs, or the interface status table with its header.',
    );
  }
  return { ...DEFAULT_CHOICES, ...layout, deviceName };
}

/**
 * Parses CSV or switch output and guesses how to read it. `deviceName` applies when the text names
 * no device. Throws an `AppError` for text that cannot be imported at all.
 */
export function createImportRequest(textSource: TextSource, deviceName = ''): ImportRequest {
  const source = parseSource(textSource);
  return { source, choices: guessChoices(source, deviceName) };
}

export function readPortRecords({ source, choices }: ImportRequest): PortRecord[] {
  const deviceName = sanitizeText(choices.deviceName).trim();
  if (source.kind === 'switchOutput') return readBaselineRecords(source.output, deviceName);

  const table = splitTable(source.rows, choices.headerRowIndex);
  requireDataRows(table);
  if (!hasPortColumn(choices.columnMapping)) {
    throw new AppError('invalid_file', 'No column holds ports. Name one “Port”, or choose it.');
  }
  const destinationDeviceName = sanitizeText(choices.destinationDeviceName).trim();
  return readCsvRecords(table, { ...choices, deviceName, destinationDeviceName });
}

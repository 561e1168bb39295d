import Papa from 'papaparse';

import { escapeFormula } from '@/lib/rules/formulaEscape';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const CHUNK_ROW_COUNT = 500;

type CsvCell = string | number | null | undefined;

type CsvRow = readonly CsvCell[];

export interface CsvDocument {
  /** What the file holds, for its name: "Port map". */
  contentName: string;
  headers: readonly string[];
  /** Iterated once. */
  rows: Iterable<CsvRow>;
}

/** A header and the function that gives its cell. */
export type CsvColumnDefinition<Item> = readonly [header: string, getCell: (item: Item) => CsvCell];

export function createCsvDocument<Item>(
  contentName: string,
  columns: readonly CsvColumnDefinition<Item>[],
  items: readonly Item[],
): CsvDocument {
  function* generateRows(): Generator<CsvRow> {
    for (const item of items) yield columns.map(([, getCell]) => getCell(item));
  }
  return { contentName, headers: columns.map(([header]) => header), rows: generateRows() };
}

function formatLines(rows: readonly CsvRow[]): string {
  const escapedRows = rows.map((row) => row.map((cell) => escapeFormula(String(cell ?? ''))));
  // A spreadsheet that also splits at semicolons or tabs would otherwise start a new cell there.
  const quotes = (cell: string): boolean => /[;\t]/.test(cell);
  return Papa.unparse(escapedRows, { newline: LINE_END, quotes }) + LINE_END;
}

/** Encodes the document as UTF-8 with a BOM, without which Excel misreads accents. */
export function* encodeCsvChunks({ headers, rows }: CsvDocument): Generator<Uint8Array> {
  const encoder = new TextEncoder();
  yield encoder.encode(BYTE_ORDER_MARK + formatLines([headers]));
  const pendingRows: CsvRow[] = [];
  for (const row of rows) {
    pendingRows.push(row);
    if (pendingRows.length === CHUNK_ROW_COUNT) {
      yield encoder.encode(formatLines(pendingRows.splice(0)));
    }
  }
  if (pendingRows.length > 0) yield encoder.encode(formatLines(pendingRows));
}

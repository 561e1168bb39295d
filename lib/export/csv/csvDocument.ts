import Papa from 'papaparse';

import { escapeFormula } from '@/lib/rules/formulaEscape';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const CHUNK_ROW_COUNT = 500;

export type CsvCell = string | number | null | undefined;

export interface CsvDocument {
  /** What the file holds, for its name: "Port map". */
  contentName: string;
  headers: readonly string[];
  rows: readonly (readonly CsvCell[])[];
}

/** A header and the function that gives its cell. */
export type CsvColumnDefinition<Item> = readonly [header: string, getCell: (item: Item) => CsvCell];

export function createCsvDocument<Item>(
  contentName: string,
  columns: readonly CsvColumnDefinition<Item>[],
  items: readonly Item[],
): CsvDocument {
  return {
    contentName,
    headers: columns.map(([header]) => header),
    rows: items.map((item) => columns.map(([, getCell]) => getCell(item))),
  };
}

function formatLines(rows: CsvDocument['rows']): string {
  const escapedRows = rows.map((row) => row.map((cell) => escapeFormula(String(cell ?? ''))));
  // A spreadsheet that also splits at semicolons or tabs would otherwise start a new cell there.
  const quotes = (cell: string): boolean => /[;\t]/.test(cell);
  return Papa.unparse(escapedRows, { newline: LINE_END, quotes }) + LINE_END;
}

/** Encodes the document as UTF-8 with a BOM, without which Excel misreads accents. */
export function* encodeCsvChunks({ headers, rows }: CsvDocument): Generator<Uint8Array> {
  const encoder = new TextEncoder();
  yield encoder.encode(BYTE_ORDER_MARK + formatLines([headers]));
  for (let offset = 0; offset < rows.length; offset += CHUNK_ROW_COUNT) {
    yield encoder.encode(formatLines(rows.slice(offset, offset + CHUNK_ROW_COUNT)));
  }
}

/** Separates a file's titles and header from its data. */

import { foldCase, foldWidth } from '@/lib/rules/text';
import type { CsvRow } from '@/types/portImport';

import { countMatches, isKnownHeader, isNamedPort, isPossiblePort } from './cellPatterns';
import { HEADER_SEARCH_ROW_COUNT } from './parseCsvRows';

const SAMPLE_VALUE_COUNT = 50;

export interface CsvTable {
  /** Empty for a file without a header. */
  headers: string[];
  dataRows: CsvRow[];
}

function countFilledCells(row: CsvRow): number {
  return countMatches(row.cells, Boolean);
}

function scoreHeaderRow({ cells }: CsvRow): number {
  const isDataRow = cells.some((cell) => isNamedPort(cell) && !/^vlan/i.test(cell));
  return isDataRow
    ? 0
    : countMatches(cells, isKnownHeader) - countMatches(cells, (cell) => /^\d+$/.test(cell));
}

function listTopRows(rows: readonly CsvRow[]): CsvRow[] {
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row) => ({ ...row, cells: row.cells.map(foldWidth) }));
}

/** Returns the index of the row that names the columns, or null for a file without one. */
export function guessHeaderRowIndex(rows: readonly CsvRow[]): number | null {
  const topRows = listTopRows(rows);
  const scores = topRows.map(scoreHeaderRow);
  const bestScore = Math.max(...scores);
  if (bestScore >= 2) return scores.indexOf(bestScore);

  // Unfamiliar headers: a full row of words directly above the first port.
  const dataIndex = topRows.findIndex((row) => row.cells.some(isPossiblePort));
  const [candidate, firstDataRow] = [topRows[dataIndex - 1], topRows[dataIndex]];
  if (!firstDataRow) return bestScore === 1 ? scores.indexOf(1) : null;
  if (!candidate) return null;
  const isRowOfWords =
    countFilledCells(candidate) >= countFilledCells(firstDataRow) &&
    !candidate.cells.some((cell) => /\d/.test(cell));
  return isRowOfWords || scores[dataIndex - 1] === 1 ? dataIndex - 1 : null;
}

/** Tells repeated headers apart by the merged cells above them: "Current" or "New" over "Port". */
function readHeaders(rows: readonly CsvRow[], headerRowIndex: number): string[] {
  const headers = rows[headerRowIndex]?.cells ?? [];
  const groupCells = rows[headerRowIndex - 1]?.cells ?? [];
  const namedHeaders = headers.filter(Boolean).map(foldCase);
  if (new Set(namedHeaders).size === namedHeaders.length || countMatches(groupCells, Boolean) < 2) {
    return headers;
  }
  return headers.map((header, index) => {
    const group = groupCells.slice(0, index + 1).findLast(Boolean);
    if (!header || !group) return header;
    const [firstWord] = group.split(' ');
    return [`${firstWord} ${header}`, `${group} ${header}`].find(isKnownHeader) ?? header;
  });
}

export function splitTable(rows: readonly CsvRow[], headerRowIndex: number | null): CsvTable {
  if (headerRowIndex !== null) {
    return { headers: readHeaders(rows, headerRowIndex), dataRows: rows.slice(headerRowIndex + 1) };
  }
  const firstDataIndex = listTopRows(rows).findIndex(
    (row) => countFilledCells(row) > 2 || row.cells.some(isPossiblePort),
  );
  return { headers: [], dataRows: rows.slice(Math.max(firstDataIndex, 0)) };
}

export interface CsvColumn {
  index: number;
  header: string;
  /** The first filled cells of the column. */
  sampleValues: string[];
}

/** Lists the columns that have a header or a value. */
export function listCsvColumns({ headers, dataRows }: CsvTable): CsvColumn[] {
  const columnCount = dataRows.reduce(
    (max, row) => Math.max(max, row.cells.length),
    headers.length,
  );
  const columns = Array.from({ length: columnCount }, (_, index) => {
    const sampleValues: string[] = [];
    for (const { cells } of dataRows) {
      const cell = cells[index];
      if (cell) sampleValues.push(foldWidth(cell));
      if (sampleValues.length === SAMPLE_VALUE_COUNT) break;
    }
    return { index, header: headers[index] ?? '', sampleValues };
  });
  return columns.filter(({ header, sampleValues }) => header !== '' || sampleValues.length > 0);
}

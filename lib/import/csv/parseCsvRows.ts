import Papa from 'papaparse';

import { AppError } from '@/lib/errors';
import { sanitizeText } from '@/lib/rules/text';
import type { CsvRow } from '@/types/portImport';

import { countMatches, isKnownHeader, isNamedPort } from './cellPatterns';
import { requireImportRowCount } from '../importLimits';

/** The header is one of this many rows at the top of a file. */
export const HEADER_SEARCH_ROW_COUNT = 30;

const MAX_COLUMN_COUNT = 250;
/** A comma comes last because it also separates VLANs, so it must not win a tie. */
const DELIMITERS = ['\t', ';', ','];
const DELIMITER_SAMPLE_LENGTH = 20_000;
/** A BOM, and the zero-width spaces that text copied from a web page carries. */
const INVISIBLE_CHARACTER = /[\uFEFF\u200B\u2060]/g;
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t ]*(?=\n|$)/i;
/** The wrapper with which exporters stop Excel from converting a value: `="1/1/5"`. */
const TEXT_FORMULA = /^="([^"]*)"$/;

/** Papaparse's own guess compares row lengths, which title rows and VLAN lists distort. */
function guessDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, DELIMITER_SAMPLE_LENGTH), {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    const recognizedCount = countMatches(
      data.flat(),
      (cell) => isKnownHeader(cell) || isNamedPort(cell),
    );
    return recognizedCount + countMatches(data, (cells) => cells.length > 1);
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function cleanCell(cell: string): string {
  const text = cell.trim();
  return text.startsWith('=') ? text.replace(TEXT_FORMULA, '$1').trim() : text;
}

function createRow(rawCells: readonly string[], lineNumber: number): CsvRow {
  const cells = rawCells.map(cleanCell);
  if (cells.length > MAX_COLUMN_COUNT && cells.splice(MAX_COLUMN_COUNT).some(Boolean)) {
    throw new AppError(
      'limit_exceeded',
      `Line ${lineNumber} has more than the limit of ${MAX_COLUMN_COUNT} columns. Delete the ones you do not need.`,
    );
  }
  return { lineNumber, cells };
}

function splitRows(text: string, delimiter: string): { rows: CsvRow[]; hasPaddedQuote: boolean } {
  const rows: CsvRow[] = [];
  let lineNumber = 1;
  let rowOffset = 0;
  let hasPaddedQuote = false;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: rawCells, errors, meta }) {
      if (errors.length > 0) {
        throw new AppError(
          'invalid_file',
          `A quote (") on line ${lineNumber} is not closed at the end of its cell. Close or remove it, then import again.`,
        );
      }
      const row = createRow(rawCells, lineNumber);
      if (row.cells.some(Boolean)) rows.push(row);
      // The header is not known yet, so only the rows that must be data are counted.
      requireImportRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
      const rowText = text.slice(rowOffset, meta.cursor);
      rowOffset = meta.cursor;
      // Only a quoted cell can hold a line break.
      lineNumber += rowText.includes('"') ? rowText.split('\n').length - 1 : 1;
      hasPaddedQuote ||= rowText.includes(' "') && rawCells.some((cell) => /^ +"/.test(cell));
    },
  });
  return { rows, hasPaddedQuote };
}

/** Splits delimited text into its non-blank rows. Throws an `AppError` for an unclosed quote. */
export function parseCsvRows(rawText: string): CsvRow[] {
  const fullText = sanitizeText(rawText).replace(INVISIBLE_CHARACTER, '').replace(/\r\n?/g, '\n');
  // Papaparse accepts spaces after a closing quote only before a delimiter or a line end.
  const text = `${fullText.replace(SEPARATOR_LINE, '')}\n`;
  const declaredDelimiter = SEPARATOR_LINE.exec(fullText)?.[1];
  const delimiter = DELIMITERS.find((known) => known === declaredDelimiter) ?? guessDelimiter(text);

  const { rows, hasPaddedQuote } = splitRows(text, delimiter);
  if (!hasPaddedQuote) return rows;
  // Papaparse takes a quote after padding literally, which would split the cell at its commas.
  return splitRows(text.replace(new RegExp(`(^|${delimiter}) +"`, 'gm'), '$1"'), delimiter).rows;
}

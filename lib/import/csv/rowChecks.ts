/** The faults that a spreadsheet row shows by itself. */

import { FIELD_LABELS } from '@/constants/csvFields';
import { quoteValue } from '@/lib/format/quoteValue';
import { memoize } from '@/lib/rules/memoize';
import { isLogicalInterface } from '@/lib/rules/portLabels';
import { isSpreadsheetDate } from '@/lib/rules/spreadsheetDates';
import { foldCase } from '@/lib/rules/text';
import type { ColumnMapping, CsvField, PortRecord, RowRejection } from '@/types/portImport';

import { countMatches, isNamedPort, isPossiblePort } from './cellPatterns';
import { findMappedField, listMappedColumns } from './columnMapping';
import type { CsvTable } from './tableLayout';
import { createRowError, LOGICAL_INTERFACE_REJECTION } from '../rowRejections';

const FORMULA_ERROR = /^#(?:N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!)$/;
const DITTO_MARK = /^(?:["”〃^]|''|ditto|same as above)$/i;
const COMMENT = /^(?:#(?!\d)|\/\/)/;
const TOTAL = /^(?:grand |sub)?totals?(?:$|[\s:])|^summe?$/i;
/** Dates from 1982 to 2064 in a column that was set to General after the conversion. */
const DATE_SERIAL = /^[3-5]\d{4}$/;
const PORT_LIST = /\d ?[,;&\n]|\d (?:to|and) |\/\d+ ?[-–] ?[a-z]*\d+\//i;
const PORT_RANGE = /(?:^|\D)(\d+) ?[-–] ?(\d+)$/;
const DEVICE_FIELDS: readonly CsvField[] = ['device', 'destinationDevice', 'patchPanel'];

function isSeveralPorts(port: string): boolean {
  const range = PORT_RANGE.exec(port);
  return PORT_LIST.test(port) || (range !== null && Number(range[2]) > Number(range[1]));
}

function formatDateError(portName: string, port: string): string {
  return `${portName} ${quoteValue(port)} was turned into a date by a spreadsheet. Format the column as Text and enter the port again.`;
}

/** A panel's ports are named freely, so `1-12` is no range and `30101` no date. */
function findPanelPortError(panelPort: string): string | null {
  return isSpreadsheetDate(panelPort) ? formatDateError(FIELD_LABELS.panelPort, panelPort) : null;
}

function findPortError(port: string): string | null {
  if (isSpreadsheetDate(port) || DATE_SERIAL.test(port)) {
    return formatDateError(FIELD_LABELS.port, port);
  }
  if (isSeveralPorts(port)) {
    return `${quoteValue(port)} is more than one port. Give each port its own row.`;
  }
  const [firstWord = ''] = port.split(/[ ?*]/, 1);
  return firstWord !== port && isNamedPort(firstWord) && !isNamedPort(port)
    ? `${quoteValue(port)} has text after the port. Leave only the port in the cell.`
    : null;
}

function isLoneText(cells: readonly string[], port: string): boolean {
  return (
    port === cells.find(Boolean) && countMatches(cells, Boolean) === 1 && !isPossiblePort(port)
  );
}

/** Returns why a row is not data, or null if it is. */
function findSkipReason(
  cells: readonly string[],
  { port, values }: PortRecord,
  portHeader: string,
): string | null {
  const firstCell = cells.find(Boolean) ?? '';
  // A description in the first column can look like a comment or a total: `### UPLINK ###`.
  const isFreeText = firstCell === values.description || firstCell === values.endpoint;
  const isComment = COMMENT.test(firstCell) && !FORMULA_ERROR.test(firstCell);
  if (isComment && !(isFreeText && isPossiblePort(port))) return 'A comment, not a port.';
  if (TOTAL.test(firstCell) && !(isFreeText && isNamedPort(port))) return 'A total, not a port.';
  if (port !== '' && foldCase(port) === portHeader) return 'Repeats the header.';
  return isLoneText(cells, port) && /\s|^\D*$/.test(port) ? 'A heading or note, not a port.' : null;
}

/** A lone `IDF1-SW2` is probably the name of the switch whose ports follow. */
function findSwitchHeadingError(cells: readonly string[], port: string): string | null {
  return cells.length > 1 && isLoneText(cells, port)
    ? `${quoteValue(port)} looks like a heading. If it names a switch, add a Device column with that name on each of its rows.`
    : null;
}

/** Returns a function that gives the first fault of a row, or null. */
export function createRowChecker(
  { headers }: CsvTable,
  columnMapping: ColumnMapping,
): (cells: readonly string[], record: PortRecord) => RowRejection | null {
  const portHeader = foldCase(headers[columnMapping.port ?? -1] ?? '');
  const namedColumnCount = headers.findLastIndex(Boolean) + 1;
  const mappedColumns = listMappedColumns(columnMapping);
  const deviceColumns = mappedColumns.filter(({ field }) => DEVICE_FIELDS.includes(field));
  const isLogical = memoize(isLogicalInterface);
  const getPortError = memoize(findPortError);
  const getPanelPortError = memoize(findPanelPortError);

  function findCellError(cells: readonly string[]): string | null {
    if (
      headers.length > 0 &&
      cells.length > headers.length &&
      cells.slice(namedColumnCount).some(Boolean)
    ) {
      return 'This row has more cells than the header. Put quotes around a cell that contains the separator.';
    }
    for (const { field, index } of mappedColumns) {
      const cell = cells[index];
      if (cell?.startsWith('#') && FORMULA_ERROR.test(cell)) {
        return `${FIELD_LABELS[field]} is the formula error ${cell}. Correct or clear the cell.`;
      }
    }
    for (const { field, index } of deviceColumns) {
      const cell = cells[index];
      if (cell && DITTO_MARK.test(cell)) {
        return `${FIELD_LABELS[field]} is the ditto mark ${quoteValue(cell)}. Enter the name on each row.`;
      }
    }
    return null;
  }

  function findDestinationError(port: string): string | null {
    return isLogical(port)
      ? `Destination ${quoteValue(port)} is a logical interface. Use a physical port.`
      : getPortError(port);
  }

  return (cells, record) => {
    const { port } = record;
    const { destinationPort, panelPort } = record.values;
    const skipReason = findSkipReason(cells, record, portHeader);
    if (skipReason) return { outcome: 'skipped', message: skipReason };
    if (isLogical(port)) return LOGICAL_INTERFACE_REJECTION;
    const message =
      findCellError(cells) ??
      getPortError(port) ??
      findSwitchHeadingError(cells, port) ??
      (destinationPort ? findDestinationError(destinationPort) : null) ??
      (panelPort ? getPanelPortError(panelPort) : null);
    return message === null ? null : createRowError(message);
  };
}

/** Returns a function that gives the warning for a row that continues in a second port list. */
export function createSecondListCheck(
  { headers }: CsvTable,
  columnMapping: ColumnMapping,
): (cells: readonly string[]) => string | null {
  const portHeader = headers[columnMapping.port ?? -1];
  const columnIndex = headers.findIndex(
    (header, index) => header === portHeader && !findMappedField(columnMapping, index),
  );
  if (!portHeader || columnIndex < 0) return () => null;
  return (cells) => {
    const port = cells[columnIndex];
    return port
      ? `${quoteValue(port)} in a second ${quoteValue(portHeader)} column is left out. Choose a field for that column, or give each port its own row.`
      : null;
  };
}

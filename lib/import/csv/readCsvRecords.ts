/** Turns the cells of each data row into normalized values. */

import { BLANK_MARKERS, FIELD_LABELS, NOT_MOVING, NOT_MOVING_MARKERS } from '@/constants/csvFields';
import { unescapeFormula } from '@/lib/rules/formulaEscape';
import { memoize } from '@/lib/rules/memoize';
import { normalizeSpeed } from '@/lib/rules/speeds';
import { foldCase } from '@/lib/rules/text';
import { parseVlanCell, type VlanParseResult } from '@/lib/rules/vlans';
import {
  SPEED_FIELDS,
  type CsvField,
  type ImportChoices,
  type PortRecord,
  type PortValues,
} from '@/types/portImport';

import { parseLinkStateCell, parseModeCell } from './cellPatterns';
import { getSpeedUnit, getTagMeaning } from './columnMeanings';
import { createRowChecker } from './rowChecks';
import type { CsvTable } from './tableLayout';
import { quoteValue } from '../quoteValue';

const VLAN_FIELDS = ['vlan', 'voiceVlan', 'allowedVlans', 'destinationVlan'] as const;
const ALL_VLANS = '1-4094';
/** Meraki's `idf-1 / 49 - uplink`, or `idf-1 Gi1/0/5` */
const DEVICE_AND_PORT = /^(.+?) \/ (\S+)|^([^\s:]+)[\s:]+(.+)/;
const PANEL_TYPE = /front ?port|rear ?port|panel/i;

/** Returns a field's cell in the current row, or undefined when it is blank or not mapped. */
type CellReader = (field: CsvField) => string | undefined;

function cleanCell(cell: string | undefined, field: CsvField): string | undefined {
  if (!cell) return undefined;
  // "TBD" is a meaningful description, but a dash is not.
  const isBlank =
    field === 'description' ? /^[-–—]+$/.test(cell) : BLANK_MARKERS.has(cell.toLowerCase());
  return isBlank ? undefined : unescapeFormula(cell);
}

/** Removes what tools add to a port: the text marker of `'1/1/5`, the decimals of `5.0`. */
function cleanPort(cell: string | undefined): string | undefined {
  return cell?.replace(/^'|^(\d+)[.,]00?$/, '$1');
}

function readSource(
  readCell: CellReader,
  choices: ImportChoices,
): { device: string; port: string } {
  const combinedCell = readCell('deviceAndPort');
  if (combinedCell) {
    const match = DEVICE_AND_PORT.exec(combinedCell);
    return {
      device: match?.[1] ?? match?.[3] ?? '',
      port: match?.[2] ?? match?.[4] ?? combinedCell,
    };
  }
  return {
    device:
      choices.columnMapping.device === undefined ? choices.deviceName : (readCell('device') ?? ''),
    port: cleanPort(readCell('port')) ?? '',
  };
}

function readDestination(readCell: CellReader, choices: ImportChoices, values: PortValues): void {
  const device = readCell('destinationDevice');
  const port = cleanPort(readCell('destinationPort'));
  if ([device, port].some((cell) => cell && NOT_MOVING_MARKERS.has(cell.toLowerCase()))) {
    values.destinationPort = NOT_MOVING;
    return;
  }
  const usesDefaultDevice = port && choices.columnMapping.destinationDevice === undefined;
  values.destinationDevice = usesDefaultDevice
    ? choices.destinationDeviceName || undefined
    : device;
  values.destinationPort = port;
}

function readCabling(readCell: CellReader, values: PortValues): void {
  const isFarEndPanel = !readCell('patchPanel') && PANEL_TYPE.test(readCell('endpointType') ?? '');
  values.patchPanel = readCell(isFarEndPanel ? 'endpoint' : 'patchPanel');
  values.panelPort = cleanPort(readCell(isFarEndPanel ? 'endpointPort' : 'panelPort'));
  values.endpoint = isFarEndPanel ? undefined : readCell('endpoint');
  values.endpointPort = values.endpoint && cleanPort(readCell('endpointPort'));
}

function readVlans(
  readCell: CellReader,
  parseVlan: (cell: string) => VlanParseResult,
  record: PortRecord,
): void {
  for (const field of VLAN_FIELDS) {
    const cell = readCell(field);
    if (!cell) continue;
    const result = parseVlan(cell);
    if (result.status === 'valid') {
      record.values[field] = result.vlan ?? undefined;
    } else {
      const vlanName = result.status === 'name_only' ? result.name : undefined;
      const prefix = field === 'vlan' ? '' : `${FIELD_LABELS[field]}: `;
      record.rejection ??= { outcome: 'error', message: prefix + result.message, vlanName };
    }
  }
  if (record.values.allowedVlans === 'trunk') record.values.allowedVlans = ALL_VLANS;
}

/** Returns the VLAN that a port with a blank VLAN cell has by its mode, or by its tagged VLANs. */
function inferVlan(
  readCell: CellReader,
  choices: ImportChoices,
  values: PortValues,
): string | undefined {
  if (choices.columnMapping.mode === undefined) return values.allowedVlans && 'trunk';
  const mode = parseModeCell(readCell('mode') ?? '');
  return mode === 'access' ? undefined : mode;
}

function readLinkState(readCell: CellReader, record: PortRecord): void {
  const cell = readCell('linkState');
  if (!cell) return;
  record.values.linkState = parseLinkStateCell(cell);
  if (!record.values.linkState) {
    record.warning = `Link state ${quoteValue(cell)} is left out. Use up, down or disabled.`;
  }
}

function createVlanParser({ vlanNumbers }: ImportChoices): (cell: string) => VlanParseResult {
  const vlanByName = new Map(vlanNumbers.map(({ name, vlan }) => [foldCase(name), vlan]));
  return memoize((cell) => parseVlanCell(vlanByName.get(foldCase(cell)) ?? cell));
}

/** Reads one record per data row. A row that cannot be imported has a `rejection`. */
export function readCsvRecords(table: CsvTable, choices: ImportChoices): PortRecord[] {
  const tagMeaning = getTagMeaning(table, choices);
  const parseVlan = createVlanParser(choices);
  const checkRow = createRowChecker(table, choices.columnMapping);
  const speedParsers = SPEED_FIELDS.map((field) => {
    const unit = getSpeedUnit(table, choices, field) ?? 'mbps';
    return { field, parseSpeed: memoize((cell) => normalizeSpeed(cell, unit) ?? undefined) };
  });

  return table.dataRows.map(({ lineNumber, cells }) => {
    const readCell: CellReader = (field) => {
      const columnIndex = choices.columnMapping[field];
      return columnIndex === undefined ? undefined : cleanCell(cells[columnIndex], field);
    };
    const { device, port } = readSource(readCell, choices);
    const values: PortValues = { description: readCell('description') };
    const record: PortRecord = {
      lineNumber,
      device,
      port,
      values,
      isUplink: false,
      rejection: null,
      warning: null,
    };

    values[tagMeaning] = readCell('tag');
    for (const { field, parseSpeed } of speedParsers)
      values[field] = parseSpeed(readCell(field) ?? '');
    readVlans(readCell, parseVlan, record);
    if (!readCell('vlan')) values.vlan = inferVlan(readCell, choices, values);
    readLinkState(readCell, record);
    readDestination(readCell, choices, values);
    readCabling(readCell, values);
    record.rejection = checkRow(cells, record) ?? record.rejection;
    return record;
  });
}

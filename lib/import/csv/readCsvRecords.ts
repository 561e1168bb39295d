/** Turns the cells of each data row into normalized values. */

import { FIELD_LABELS, NOT_MOVING, NOT_MOVING_MARKERS } from '@/constants/csvFields';
import { MAX_VLAN_ID, MIN_VLAN_ID } from '@/constants/limits';
import { quoteValue } from '@/lib/format/quoteValue';
import { memoize } from '@/lib/rules/memoize';
import { normalizeSpeed } from '@/lib/rules/speeds';
import { foldCase } from '@/lib/rules/text';
import { parseVlanCell, type VlanParseResult } from '@/lib/rules/vlans';
import type { ImportChoices, PortRecord, PortValues, SpeedUnit } from '@/types/portImport';

import { parseLinkStateCell, parseModeCell } from './cellPatterns';
import { createCellReader, type FieldTexts } from './cellReader';
import { hasDeviceColumn, lacksDestinationDeviceColumn } from './columnMapping';
import { getSpeedUnit, getTagMeaning } from './columnMeanings';
import { createRowChecker, createSecondListCheck } from './rowChecks';
import type { CsvTable } from './tableLayout';

const VLAN_FIELDS = ['vlan', 'voiceVlan', 'allowedVlans', 'destinationVlan'] as const;
const PANEL_TYPE = /front ?port|rear ?port|panel/i;

type VlanParser = (text: string) => VlanParseResult;

function isNotMoving(text: string | undefined): boolean {
  return text !== undefined && NOT_MOVING_MARKERS.has(text.toLowerCase());
}

function readDestination(texts: FieldTexts, choices: ImportChoices, values: PortValues): void {
  const { destinationDevice: device, destinationPort: port } = texts;
  if (isNotMoving(device) || isNotMoving(port)) {
    values.destinationPort = NOT_MOVING;
    return;
  }
  const usesDefaultDevice = port && lacksDestinationDeviceColumn(choices.columnMapping);
  values.destinationDevice = usesDefaultDevice
    ? choices.destinationDeviceName || undefined
    : device;
  values.destinationPort = port;
}

function readCabling(texts: FieldTexts, values: PortValues): void {
  const isFarEndPanel =
    !texts.patchPanel && texts.endpointType && PANEL_TYPE.test(texts.endpointType);
  values.patchPanel = isFarEndPanel ? texts.endpoint : texts.patchPanel;
  values.panelPort = isFarEndPanel ? texts.endpointPort : texts.panelPort;
  if (isFarEndPanel || !texts.endpoint) return;
  values.endpoint = texts.endpoint;
  values.endpointPort = texts.endpointPort;
}

function readVlans(texts: FieldTexts, parseVlan: VlanParser, record: PortRecord): void {
  for (const field of VLAN_FIELDS) {
    const text = texts[field];
    if (!text) continue;
    const result = parseVlan(text);
    if (result.status === 'valid') {
      record.values[field] = result.vlan ?? undefined;
    } else {
      const vlanName = result.status === 'name_only' ? result.name : undefined;
      const prefix = field === 'vlan' ? '' : `${FIELD_LABELS[field]}: `;
      record.rejection ??= { outcome: 'error', message: prefix + result.message, vlanName };
    }
  }
  if (record.values.allowedVlans === 'trunk') {
    record.values.allowedVlans = `${MIN_VLAN_ID}-${MAX_VLAN_ID}`;
  }
}

/** Returns the VLAN that a port with a blank VLAN cell has by its mode, or by its tagged VLANs. */
function inferVlan(texts: FieldTexts, { columnMapping }: ImportChoices): string | undefined {
  if (columnMapping.mode === undefined) return texts.allowedVlans && 'trunk';
  const mode = parseModeCell(texts.mode ?? '');
  return mode === 'access' ? undefined : mode;
}

function readLinkState(text: string, record: PortRecord): void {
  record.values.linkState = parseLinkStateCell(text);
  if (!record.values.linkState) {
    record.warning ??= `Link state ${quoteValue(text)} is left out. Use up, down or disabled.`;
  }
}

function createVlanParser({ vlanNumbers }: ImportChoices): VlanParser {
  const vlanByName = new Map(vlanNumbers.map(({ name, vlan }) => [foldCase(name), vlan]));
  return memoize((text) => parseVlanCell(vlanByName.get(foldCase(text)) ?? text));
}

function createSpeedParser(unit: SpeedUnit | null): (text: string) => string | undefined {
  return memoize((text) => normalizeSpeed(text, unit ?? 'mbps') ?? undefined);
}

/** Reads one record per data row. A row that cannot be imported has a `rejection`. */
export function readCsvRecords(table: CsvTable, choices: ImportChoices): PortRecord[] {
  const defaultDevice = hasDeviceColumn(choices.columnMapping) ? '' : choices.deviceName;
  const tagMeaning = getTagMeaning(table, choices);
  const readCells = createCellReader(choices.columnMapping);
  const checkRow = createRowChecker(table, choices.columnMapping);
  const findSecondListWarning = createSecondListCheck(table, choices.columnMapping);
  const parseVlan = createVlanParser(choices);
  const parseSpeed = createSpeedParser(getSpeedUnit(table, choices, 'speed'));
  const parseDestinationSpeed = createSpeedParser(getSpeedUnit(table, choices, 'destinationSpeed'));

  return table.dataRows.map(({ lineNumber, cells }) => {
    const texts = readCells(cells);
    const values: PortValues = {
      description: texts.description,
      speed: texts.speed && parseSpeed(texts.speed),
      destinationSpeed: texts.destinationSpeed && parseDestinationSpeed(texts.destinationSpeed),
    };
    const record: PortRecord = {
      lineNumber,
      device: texts.device ?? defaultDevice,
      port: texts.port ?? '',
      values,
      isUplink: false,
      rejection: null,
      warning: findSecondListWarning(cells),
    };

    values[tagMeaning] = texts.tag;
    if (!texts.vlan) values.vlan = inferVlan(texts, choices);
    if (texts.linkState) readLinkState(texts.linkState, record);
    readVlans(texts, parseVlan, record);
    readDestination(texts, choices, values);
    readCabling(texts, values);
    record.rejection = checkRow(cells, record) ?? record.rejection;
    return record;
  });
}

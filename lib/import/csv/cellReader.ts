/** Extracts each field's text from a row, including from cells that hold two fields. */

import { BLANK_MARKERS } from '@/constants/csvFields';
import { unescapeFormula } from '@/lib/rules/formulaEscape';
import { memoize } from '@/lib/rules/memoize';
import { foldWidth } from '@/lib/rules/text';
import type { ColumnMapping, CsvField } from '@/types/portImport';

import { isPossiblePort } from './cellPatterns';
import { listMappedColumns } from './columnMapping';

/** A field that is blank or not mapped is undefined. */
export type FieldTexts = Partial<Record<CsvField, string>>;

/** Meraki's `idf-1 / 49 - uplink`, or `idf-1 Gi1/0/5` */
const DEVICE_AND_PORT = /^(.+?) \/ (\S+)|^([^\s:]+)[\s:]+(\S.*)/;
/** SolarWinds' `GigabitEthernet0/1 - Gi0/1 · Uplink`, or `49 (uplink)` */
const PORT_AND_REMARK = /^(\S+)(?: - \S+)? · (.+)$|^(\S+) (?:- (.+)|\((.+)\))$/;
/** Meraki's `10, voice 20` */
const VLAN_AND_VOICE = /^(\d+),? voice (\d+)$/i;

const PORT_FIELDS: readonly CsvField[] = [
  'member',
  'port',
  'destinationMember',
  'destinationPort',
  'panelPort',
  'endpointPort',
];

function cleanValue(cell: string): string | undefined {
  return BLANK_MARKERS.has(cell.toLowerCase()) ? undefined : unescapeFormula(cell);
}

/** "TBD" is a meaningful description, but a dash is not. */
function cleanDescription(cell: string): string | undefined {
  return /^[-–—]+$/.test(cell) ? undefined : unescapeFormula(cell);
}

function createCellCleaner(field: CsvField): (cell: string) => string | undefined {
  if (field === 'description') return cleanDescription;
  const isPortField = PORT_FIELDS.includes(field);
  return memoize((cell) => cleanValue(isPortField ? foldWidth(cell) : cell));
}

/** Removes what tools add to a port: the text marker of `'1/1/5`, the decimals of `5.0`. */
function cleanPort(text: string): string {
  return text.replace(/^'(?=\d)|^(\d+)[.,]00?$/, '$1');
}

export function splitPortAndRemark(text: string): { port: string; remark?: string } {
  const [port, remark] = PORT_AND_REMARK.exec(text)?.slice(1).filter(Boolean) ?? [];
  // A second port after a dash is a range, which the row checks reject.
  const hasRemark = port && remark && isPossiblePort(port) && !isPossiblePort(remark);
  return hasRemark ? { port, remark } : { port: cleanPort(text) };
}

/** Text without a number, such as "Not moving", or that is a port by itself has no device. */
export function splitDeviceAndPort(text: string): [device: string | undefined, port: string] {
  const foldedText = foldWidth(text);
  if (!/\d/.test(foldedText) || isPossiblePort(foldedText)) return [undefined, foldedText];
  const [device, port = text] = DEVICE_AND_PORT.exec(text)?.slice(1).filter(Boolean) ?? [];
  return [device, foldWidth(port)];
}

/** A port that is more than a number names its member itself. */
function joinMemberAndPort(member: string | undefined, port: string): string {
  return member && /^\d+$/.test(port) ? `${member}/${port}` : port;
}

export function createCellReader(
  columnMapping: ColumnMapping,
): (cells: readonly string[]) => FieldTexts {
  const mappedColumns = listMappedColumns(columnMapping).map(({ field, index }) => ({
    field,
    index,
    cleanCell: createCellCleaner(field),
  }));
  const readPort = memoize(splitPortAndRemark);

  return (cells) => {
    const texts: FieldTexts = {};
    for (const { field, index, cleanCell } of mappedColumns) {
      const cell = cells[index];
      if (cell) texts[field] = cleanCell(cell);
    }

    if (texts.deviceAndPort) [texts.device, texts.port] = splitDeviceAndPort(texts.deviceAndPort);
    if (texts.destinationDeviceAndPort) {
      [texts.destinationDevice, texts.destinationPort] = splitDeviceAndPort(
        texts.destinationDeviceAndPort,
      );
    }
    if (texts.port) {
      const { port, remark } = readPort(texts.port);
      texts.port = joinMemberAndPort(texts.member, port);
      texts.description ??= remark;
    }
    if (texts.destinationPort) {
      const { port } = readPort(texts.destinationPort);
      texts.destinationPort = joinMemberAndPort(texts.destinationMember, port);
    }
    if (texts.panelPort) texts.panelPort = cleanPort(texts.panelPort);
    const vlanMatch = texts.vlan && VLAN_AND_VOICE.exec(foldWidth(texts.vlan));
    if (vlanMatch) [, texts.vlan, texts.voiceVlan] = vlanMatch;
    return texts;
  };
}

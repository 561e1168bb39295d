/** Replaces a plain header with the alias that its neighbors imply: `panelport` after "Panel". */

import {
  HEADER_ALIASES,
  PLAIN_HEADERS,
  SOURCE_SWITCH_HEADERS,
  SWITCH_ID_HEADERS,
} from '@/constants/headerAliases';

import { normalizeHeader } from './cellPatterns';
import { hasDistinctValues, hasText, hasUniqueValues } from './columnContents';
import type { CsvColumn } from './tableLayout';

/** Returns the new header of `column`, or undefined to keep it. All headers are normalized. */
type HeaderRule = (column: CsvColumn, columns: readonly CsvColumn[]) => string | undefined;

const PORT_HEADER_BY_OWNER = [
  ['destinationDevice', 'destinationport'],
  ['patchPanel', 'panelport'],
  ['endpoint', 'endpointport'],
] as const;

const NEIGHBOR_HEADERS = new Map([
  ['deviceid', 'neighbor'],
  ['portid', 'neighborport'],
]);

function hasAnyHeader(columns: readonly CsvColumn[], aliases: readonly string[]): boolean {
  return columns.some(({ header }) => aliases.includes(header));
}

function listEarlierColumns(column: CsvColumn, columns: readonly CsvColumn[]): CsvColumn[] {
  return columns.filter(({ index }) => index < column.index);
}

/** In a CDP or LLDP table, "Device ID" and "Port ID" beside "Local Intf" are the neighbor's. */
const qualifyNeighbor: HeaderRule = ({ header }, columns) =>
  columns.some((other) => other.header.startsWith('localint'))
    ? NEIGHBOR_HEADERS.get(header)
    : undefined;

/**
 * "Device" is the endpoint beside "Switch". If it differs from row to row, it is also the endpoint
 * beside "Switch IP" or after a column of unique ports.
 */
const qualifyHost: HeaderRule = (column, columns) => {
  if (
    !PLAIN_HEADERS.host.includes(column.header) ||
    hasAnyHeader(columns, HEADER_ALIASES.endpoint)
  ) {
    return undefined;
  }
  const hasSwitchColumn = columns.some(
    (other) => SOURCE_SWITCH_HEADERS.includes(other.header) && hasText(other),
  );
  const followsUniquePorts = listEarlierColumns(column, columns).some(
    (other) => HEADER_ALIASES.port.includes(other.header) && hasUniqueValues(other),
  );
  const isSwitchKnown =
    followsUniquePorts ||
    columns.some((other) => SWITCH_ID_HEADERS.includes(other.header) && !hasDistinctValues(other));
  const isEndpoint = hasSwitchColumn || (isSwitchKnown && hasDistinctValues(column));
  return isEndpoint ? `connected${column.header}` : undefined;
};

/** A second "Switch" is the target. */
const qualifyRepeatedSwitch: HeaderRule = (column, columns) => {
  const { header } = column;
  const isRepeated = hasAnyHeader(listEarlierColumns(column, columns), [header]);
  return isRepeated && PLAIN_HEADERS.switch.includes(header) ? `destination${header}` : undefined;
};

/** One of several "Port" columns belongs to the device directly before it. */
const qualifyPort: HeaderRule = (column, columns) => {
  if (!PLAIN_HEADERS.port.includes(column.header)) return undefined;
  const otherColumns = columns.filter((other) => other !== column);
  if (!hasAnyHeader(otherColumns, HEADER_ALIASES.port)) return undefined;
  const previousHeader = listEarlierColumns(column, columns).at(-1)?.header ?? '';
  return PORT_HEADER_BY_OWNER.find(([owner]) =>
    HEADER_ALIASES[owner].includes(previousHeader),
  )?.[1];
};

/** A second "VLAN" or "Speed" after the destination port is that port's. */
const qualifyRepeatedSetting: HeaderRule = (column, columns) => {
  if (!PLAIN_HEADERS.setting.includes(column.header)) return undefined;
  const earlierColumns = listEarlierColumns(column, columns);
  const isDestinationSetting =
    hasAnyHeader(earlierColumns, [column.header]) &&
    hasAnyHeader(earlierColumns, HEADER_ALIASES.destinationPort);
  return isDestinationSetting ? `destination${column.header}` : undefined;
};

/** Each rule sees the headers that the rules before it gave. */
const HEADER_RULES = [
  qualifyNeighbor,
  qualifyHost,
  qualifyRepeatedSwitch,
  qualifyPort,
  qualifyRepeatedSetting,
];

function applyHeaderRule(columns: CsvColumn[], rule: HeaderRule): CsvColumn[] {
  return columns.map((column) => ({ ...column, header: rule(column, columns) ?? column.header }));
}

/** Returns the columns with their headers normalized and qualified. */
export function qualifyHeaders(columns: readonly CsvColumn[]): CsvColumn[] {
  return HEADER_RULES.reduce(
    applyHeaderRule,
    columns.map((column) => ({ ...column, header: normalizeHeader(column.header) })),
  );
}

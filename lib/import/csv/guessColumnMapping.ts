import {
  AMBIGUOUS_HEADER_ALIASES,
  HEADER_ALIASES,
  HEADER_KEYWORDS,
  OTHER_MEANING_KEYWORDS,
  SOURCE_PORT_HEADERS,
} from '@/constants/headerAliases';
import { groupBy } from '@/lib/rules/groupBy';
import type { ColumnMapping, CsvField } from '@/types/portImport';

import { isKnownHeader, normalizeHeader } from './cellPatterns';
import {
  hasDevicesWithPorts,
  hasDistinctValues,
  hasLinkStates,
  hasModes,
  hasNamedPorts,
  hasPossiblePorts,
  hasSpeeds,
  hasText,
  hasValues,
  hasVlans,
  type ColumnTest,
} from './columnContents';
import { findMappedField, hasPortColumn } from './columnMapping';
import { guessFromValues } from './guessFromValues';
import { listCsvColumns, type CsvColumn, type CsvTable } from './tableLayout';

function isSourcePortColumn(column: CsvColumn): boolean {
  return SOURCE_PORT_HEADERS.includes(column.header) && hasPossiblePorts(column);
}

/** Fields claim columns in this order. Each takes a column that passes its earliest test. */
const FIELD_TESTS: readonly [CsvField, ColumnTest, ...ColumnTest[]][] = [
  ['deviceAndPort', hasDevicesWithPorts],
  ['port', isSourcePortColumn, hasNamedPorts, hasPossiblePorts],
  ['device', hasText],
  ['destinationDevice', hasValues],
  ['destinationPort', hasPossiblePorts],
  ['voiceVlan', hasVlans],
  ['allowedVlans', hasVlans],
  ['destinationVlan', hasVlans],
  ['vlan', hasVlans, hasValues],
  ['mode', hasModes],
  ['linkState', hasLinkStates],
  ['speed', hasSpeeds],
  ['destinationSpeed', hasSpeeds],
  ['description', hasValues],
  ['patchPanel', hasValues],
  ['panelPort', hasValues],
  ['endpoint', hasValues],
  ['endpointPort', hasValues],
  ['endpointType', hasValues],
  ['tag', hasDistinctValues],
];

const PORT_FIELD_BY_OWNER = [
  ['destinationDevice', 'destinationPort'],
  ['patchPanel', 'panelPort'],
  ['endpoint', 'endpointPort'],
] as const;

/** Normalizes the headers. A plain "Port" after "New switch" or "Patch panel" is that device's port. */
function normalizeColumns(columns: readonly CsvColumn[]): CsvColumn[] {
  const headers = columns.map((column) => normalizeHeader(column.header));
  const hasSeveralPorts =
    headers.filter((header) => HEADER_ALIASES.port.includes(header)).length > 1;
  return columns.map((column, index) => {
    const [header = '', previousHeader = ''] = [headers[index], headers[index - 1]];
    const isPlainPort = hasSeveralPorts && (header === 'port' || header === 'interface');
    const pair =
      isPlainPort &&
      PORT_FIELD_BY_OWNER.find(([owner]) => HEADER_ALIASES[owner].includes(previousHeader));
    return { ...column, header: pair ? normalizeHeader(pair[1]) : header };
  });
}

/** Matches a header that no alias lists, such as "VLANs on port", by the field's keyword. */
function hasKeyword({ header }: CsvColumn, field: CsvField): boolean {
  const keyword = HEADER_KEYWORDS[field];
  if (!keyword?.test(header) || isKnownHeader(header)) return false;
  return !OTHER_MEANING_KEYWORDS.test(header.replace(keyword, ''));
}

function guessFromHeaders(columns: readonly CsvColumn[]): ColumnMapping {
  const mapping: ColumnMapping = {};
  const columnsByHeader = groupBy(columns, (column) => column.header);
  const isUnmapped: ColumnTest = (column) => !findMappedField(mapping, column.index);

  function listCandidates(aliases: readonly string[] = []): CsvColumn[] {
    return aliases.flatMap((alias) => columnsByHeader.get(alias) ?? []).filter(isUnmapped);
  }

  for (const [field, ...tests] of FIELD_TESTS) {
    if (mapping.deviceAndPort !== undefined && (field === 'device' || field === 'port')) continue;
    const certainColumns = listCandidates(HEADER_ALIASES[field]);
    const candidates = [...certainColumns, ...listCandidates(AMBIGUOUS_HEADER_ALIASES[field])];
    const keywordColumns = columns.filter(
      (column) => isUnmapped(column) && hasKeyword(column, field),
    );
    const column =
      [...candidates, ...keywordColumns].find(tests[0]) ??
      tests.map((test) => candidates.find(test)).find(Boolean) ??
      certainColumns[0];
    if (column) mapping[field] = column.index;
  }
  if (hasPortColumn(mapping)) return mapping;
  // An unfamiliar header can mean anything, so only unmistakable ports are taken from under one.
  const portColumn = columns.find((column) => isUnmapped(column) && hasNamedPorts(column));
  return portColumn ? { ...mapping, port: portColumn.index } : mapping;
}

/** Guesses each column's field from its header and its values, or from the values alone. */
export function guessColumnMapping(table: CsvTable): ColumnMapping {
  const columns = listCsvColumns(table);
  return table.headers.length === 0
    ? guessFromValues(columns)
    : guessFromHeaders(normalizeColumns(columns));
}

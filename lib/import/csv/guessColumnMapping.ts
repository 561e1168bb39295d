import {
  AMBIGUOUS_HEADER_ALIASES,
  HEADER_ALIASES,
  HEADER_KEYWORDS,
  OTHER_MEANING_KEYWORDS,
  SOURCE_PORT_HEADERS,
} from '@/constants/headerAliases';
import { groupBy } from '@/lib/rules/groupBy';
import type { ColumnMapping, CsvField } from '@/types/portImport';

import { isKnownHeader } from './cellPatterns';
import {
  hasDevicesWithPorts,
  hasDistinctValues,
  hasLinkStates,
  hasMemberNumbers,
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
import { qualifyHeaders } from './qualifyHeaders';
import { listCsvColumns, type CsvColumn, type CsvTable } from './tableLayout';

function isSourcePortColumn(column: CsvColumn): boolean {
  return SOURCE_PORT_HEADERS.includes(column.header) && hasPossiblePorts(column);
}

/** Fields claim columns in this order. Each takes a column that passes its earliest test. */
const FIELD_TESTS: readonly [CsvField, ColumnTest, ...ColumnTest[]][] = [
  ['deviceAndPort', hasDevicesWithPorts],
  ['destinationDeviceAndPort', hasDevicesWithPorts],
  ['port', isSourcePortColumn, hasNamedPorts, hasPossiblePorts],
  ['device', hasText],
  ['destinationDevice', hasValues],
  ['destinationPort', hasPossiblePorts],
  ['member', hasMemberNumbers],
  ['destinationMember', hasMemberNumbers],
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

/** A column that holds both a device and its port stands for the two separate fields. */
const COMBINED_FIELDS: Partial<Record<CsvField, CsvField>> = {
  device: 'deviceAndPort',
  port: 'deviceAndPort',
  destinationDevice: 'destinationDeviceAndPort',
  destinationPort: 'destinationDeviceAndPort',
};

/** A member column counts only directly before its port: a "Slot" elsewhere can be a panel's. */
const FOLLOWING_FIELDS: Partial<Record<CsvField, CsvField>> = {
  member: 'port',
  destinationMember: 'destinationPort',
};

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
    const [combinedField, followingField] = [COMBINED_FIELDS[field], FOLLOWING_FIELDS[field]];
    if (combinedField && mapping[combinedField] !== undefined) continue;
    const certainColumns = listCandidates(HEADER_ALIASES[field]);
    const candidates = [...certainColumns, ...listCandidates(AMBIGUOUS_HEADER_ALIASES[field])];
    const keywordColumns = columns.filter(
      (column) => isUnmapped(column) && hasKeyword(column, field),
    );
    const column =
      [...candidates, ...keywordColumns].find(tests[0]) ??
      tests.map((test) => candidates.find(test)).find(Boolean) ??
      certainColumns[0];
    if (!column || (followingField && mapping[followingField] !== column.index + 1)) continue;
    mapping[field] = column.index;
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
    : guessFromHeaders(qualifyHeaders(columns));
}

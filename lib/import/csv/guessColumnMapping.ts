import { AMBIGUOUS_HEADER_ALIASES, HEADER_ALIASES } from '@/constants/headerAliases';
import { groupBy } from '@/lib/rules/groupBy';
import type { ColumnMapping, CsvField } from '@/types/portImport';

import { normalizeHeader } from './cellPatterns';
import {
  hasDevicesWithPorts,
  hasDistinctValues,
  hasLinkStates,
  hasModes,
  hasNamedPorts,
  hasPossiblePorts,
  hasSpeeds,
  hasSpeedsWithUnits,
  hasText,
  hasValues,
  hasVlans,
  type ColumnTest,
} from './columnContents';
import { hasPortColumn } from './columnMapping';
import { listCsvColumns, type CsvColumn, type CsvTable } from './tableLayout';

/** Fields claim columns in this order. Each takes a column that passes its earliest test. */
const FIELD_TESTS: readonly [CsvField, ...ColumnTest[]][] = [
  ['deviceAndPort', hasDevicesWithPorts],
  ['port', hasNamedPorts, hasPossiblePorts],
  ['device', hasText],
  ['destinationDevice', hasValues],
  ['destinationPort', hasPossiblePorts],
  ['vlan', hasVlans, hasValues],
  ['voiceVlan', hasVlans],
  ['allowedVlans', hasVlans],
  ['destinationVlan', hasVlans],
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

function isUnmapped(mapping: ColumnMapping, column: CsvColumn): boolean {
  return !Object.values(mapping).includes(column.index);
}

function guessFromHeaders(columns: readonly CsvColumn[]): ColumnMapping {
  const mapping: ColumnMapping = {};
  const columnsByHeader = groupBy(columns, (column) => normalizeHeader(column.header));

  function listCandidates(aliases: readonly string[] = []): CsvColumn[] {
    return aliases
      .flatMap((alias) => columnsByHeader.get(alias) ?? [])
      .filter((column) => isUnmapped(mapping, column));
  }

  for (const [field, ...tests] of FIELD_TESTS) {
    if (mapping.deviceAndPort !== undefined && (field === 'device' || field === 'port')) continue;
    const certainColumns = listCandidates(HEADER_ALIASES[field]);
    const candidates = [...certainColumns, ...listCandidates(AMBIGUOUS_HEADER_ALIASES[field])];
    const column = tests.map((test) => candidates.find(test)).find(Boolean) ?? certainColumns[0];
    if (column) mapping[field] = column.index;
  }
  return mapping;
}

/** Assumes the usual order: a device directly before its port, and the source before the destination. */
function guessFromValues(columns: readonly CsvColumn[]): ColumnMapping {
  const mapping: ColumnMapping = {};

  function claimColumn(field: CsvField, ...tests: ColumnTest[]): void {
    const column = columns.find(
      (candidate) => isUnmapped(mapping, candidate) && tests.every((test) => test(candidate)),
    );
    if (column) mapping[field] ??= column.index;
  }

  function precedes(field: CsvField): ColumnTest {
    return (column) => column.index + 1 === mapping[field];
  }

  function followsDeviceNames({ index }: CsvColumn): boolean {
    const previous = columns.find((column) => column.index === index - 1);
    return (
      previous !== undefined &&
      isUnmapped(mapping, previous) &&
      hasText(previous) &&
      !hasDistinctValues(previous)
    );
  }

  claimColumn('port', hasNamedPorts);
  claimColumn('port', hasPossiblePorts, followsDeviceNames);
  claimColumn('port', hasPossiblePorts);
  claimColumn('linkState', hasLinkStates);
  claimColumn('mode', hasModes, (column) => !column.sampleValues.some((value) => /\d/.test(value)));
  claimColumn('speed', hasSpeedsWithUnits);
  claimColumn('device', precedes('port'), hasText);
  claimColumn('destinationPort', hasNamedPorts);
  claimColumn('destinationPort', hasPossiblePorts, hasDistinctValues, followsDeviceNames);
  claimColumn('vlan', hasVlans);
  if (mapping.device !== undefined)
    claimColumn('destinationDevice', precedes('destinationPort'), hasText);
  claimColumn('description', hasText);
  return mapping;
}

/** Guesses each column's field from its header and its values, or from the values alone. */
export function guessColumnMapping(table: CsvTable): ColumnMapping {
  const columns = listCsvColumns(table);
  if (table.headers.length === 0) return guessFromValues(columns);

  const mapping = guessFromHeaders(columns);
  if (hasPortColumn(mapping)) return mapping;
  // An unfamiliar header can mean anything, so only unmistakable ports are taken from under one.
  const portColumn = columns.find((column) => isUnmapped(mapping, column) && hasNamedPorts(column));
  return portColumn ? { ...mapping, port: portColumn.index } : mapping;
}

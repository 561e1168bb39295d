import type { ColumnMapping, CsvField } from '@/types/portImport';

import {
  hasConsecutiveNumbers,
  hasDistinctValues,
  hasLinkStates,
  hasModes,
  hasNamedPorts,
  hasPossiblePorts,
  hasSpeedsWithUnits,
  hasText,
  hasVlans,
  hasWords,
  MIN_REPETITION_ROW_COUNT,
  type ColumnTest,
} from './columnContents';
import { findMappedField } from './columnMapping';
import type { CsvColumn } from './tableLayout';

function hasDeviceNames(column: CsvColumn): boolean {
  return hasText(column) && !hasDistinctValues(column);
}

/** `trunk` can be a VLAN cell too, but then numbers are among the values. */
function hasOnlyModes(column: CsvColumn): boolean {
  return hasModes(column) && !column.sampleValues.some((value) => /\d/.test(value));
}

/** Bare numbers are VLANs, unless all of them are the usual speeds and one is at least a gigabit. */
function hasBareSpeeds({ sampleValues }: CsvColumn): boolean {
  return (
    sampleValues.every((value) => /^(?:10+|auto)$/i.test(value)) &&
    sampleValues.some((value) => value.startsWith('1000'))
  );
}

/** For a file without a header. Assumes a device before its port, and the source before the destination. */
export function guessFromValues(columns: readonly CsvColumn[]): ColumnMapping {
  const mapping: ColumnMapping = {};

  function findUnmappedColumn(...tests: ColumnTest[]): CsvColumn | undefined {
    return columns.find(
      (column) => !findMappedField(mapping, column.index) && tests.every((test) => test(column)),
    );
  }

  function claimColumn(field: CsvField, ...tests: ColumnTest[]): void {
    const column = findUnmappedColumn(...tests);
    if (column) mapping[field] ??= column.index;
  }

  function isDirectlyBefore(field: CsvField): ColumnTest {
    return ({ index }) => index + 1 === mapping[field];
  }

  function followsDeviceNames(column: CsvColumn): boolean {
    return (
      findUnmappedColumn(({ index }) => index + 1 === column.index, hasDeviceNames) !== undefined
    );
  }

  claimColumn('linkState', hasLinkStates);
  claimColumn('mode', hasOnlyModes);
  claimColumn('speed', hasSpeedsWithUnits);
  claimColumn('speed', hasBareSpeeds);
  claimColumn('port', hasConsecutiveNumbers, followsDeviceNames, ({ index }) => index === 1);
  claimColumn('port', hasNamedPorts);
  claimColumn('port', hasPossiblePorts, followsDeviceNames);
  claimColumn('port', hasPossiblePorts);
  claimColumn('device', isDirectlyBefore('port'), hasText);
  claimColumn('device', ({ index }) => index < (mapping.port ?? 0), hasDeviceNames);
  claimColumn('destinationPort', hasNamedPorts);
  claimColumn('destinationPort', hasPossiblePorts, hasDistinctValues, followsDeviceNames);
  claimColumn('vlan', hasVlans);
  claimColumn(
    'destinationDevice',
    isDirectlyBefore('destinationPort'),
    (column) =>
      hasDeviceNames(column) ||
      (hasText(column) && column.sampleValues.length < MIN_REPETITION_ROW_COUNT),
  );
  claimColumn('description', hasWords);
  return mapping;
}

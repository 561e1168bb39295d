/** The meaning of columns that can be read in more than one way: the user's choice, else a guess. */

import { isLogicalInterface } from '@/lib/rules/portLabels';
import { getSpeedMbps, normalizeSpeed } from '@/lib/rules/speeds';
import { foldCase } from '@/lib/rules/text';
import type {
  ColumnMapping,
  ImportChoices,
  SpeedField,
  SpeedUnit,
  TagMeaning,
} from '@/types/portImport';

import { countMatches } from './cellPatterns';
import { createCellReader } from './cellReader';
import type { CsvTable } from './tableLayout';

const ETHERNET_SPEEDS_MBPS: ReadonlySet<number | null> = new Set([
  10, 100, 1000, 2500, 5000, 10_000, 25_000, 40_000, 50_000, 100_000, 200_000, 400_000, 800_000,
]);

/** In order of preference when the values fit several units equally. */
const UNIT_HEADER_PATTERNS: readonly { unit: SpeedUnit; pattern: RegExp }[] = [
  { unit: 'mbps', pattern: /mb(?:ps|it|\/s)/i },
  { unit: 'bps', pattern: /[^kmg](?:bps|bit\/s)/i },
  { unit: 'kbps', pattern: /kb(?:ps|it|\/s)/i },
  { unit: 'gbps', pattern: /gb(?:ps|it|\/s)/i },
];

/** Returns the unit of a speed column's bare numbers, or null when it has none. */
export function getSpeedUnit(
  table: CsvTable,
  choices: Pick<ImportChoices, 'columnMapping' | 'speedUnits'>,
  field: SpeedField,
): SpeedUnit | null {
  const columnIndex = choices.columnMapping[field];
  if (columnIndex === undefined) return null;
  const bareNumbers = [
    ...new Set(table.dataRows.map(({ cells }) => cells[columnIndex] ?? '')),
  ].filter((cell) => normalizeSpeed(cell, 'mbps') !== normalizeSpeed(cell, 'gbps'));
  if (bareNumbers.length === 0) return null;

  const header = table.headers[columnIndex] ?? '';
  const matchCounts = UNIT_HEADER_PATTERNS.map(({ unit }) =>
    countMatches(bareNumbers, (cell) =>
      ETHERNET_SPEEDS_MBPS.has(getSpeedMbps(normalizeSpeed(cell, unit))),
    ),
  );
  const guess =
    UNIT_HEADER_PATTERNS.find(({ pattern }) => pattern.test(header)) ??
    UNIT_HEADER_PATTERNS[matchCounts.indexOf(Math.max(...matchCounts))];
  return choices.speedUnits[field] ?? guess?.unit ?? null;
}

function hasOneTagPerDevice({ dataRows }: CsvTable, columnMapping: ColumnMapping): boolean {
  const readCells = createCellReader(columnMapping);
  const tagKeyByDeviceKey = new Map<string, string>();
  for (const { cells } of dataRows) {
    const { device = '', port = '', tag = '' } = readCells(cells);
    // A row that is not imported often has no tag.
    if (tag === '' && (port === '' || isLogicalInterface(port))) continue;
    const deviceKey = foldCase(device);
    const tagKey = foldCase(tag);
    if ((tagKeyByDeviceKey.get(deviceKey) ?? tagKey) !== tagKey) return false;
    tagKeyByDeviceKey.set(deviceKey, tagKey);
  }
  return true;
}

/** A tag is the device's asset tag when it is the same on all rows of each device. */
export function getTagMeaning(
  table: CsvTable,
  choices: Pick<ImportChoices, 'columnMapping' | 'tagMeaning'>,
): TagMeaning {
  const { tag: tagIndex } = choices.columnMapping;
  if (choices.tagMeaning) return choices.tagMeaning;
  if (tagIndex === undefined || /cable|drop|jack|outlet/i.test(table.headers[tagIndex] ?? '')) {
    return 'cableLabel';
  }

  return hasOneTagPerDevice(table, choices.columnMapping) ? 'assetTag' : 'cableLabel';
}

/** Tests of what a column holds, judged by its sample values. */

import { BLANK_MARKERS, NOT_MOVING_MARKERS } from '@/constants/csvFields';
import { isLogicalInterface } from '@/lib/rules/portLabels';
import { isRecognizedSpeed, normalizeSpeed } from '@/lib/rules/speeds';
import { parseVlanCell } from '@/lib/rules/vlans';

import {
  countMatches,
  isNamedPort,
  isPossiblePort,
  parseLinkStateCell,
  parseModeCell,
} from './cellPatterns';
import { splitDeviceAndPort, splitPortAndRemark } from './cellReader';
import type { CsvColumn } from './tableLayout';

/** Fewer rows cannot show whether a column repeats its values. */
export const MIN_REPETITION_ROW_COUNT = 4;

export type ColumnTest = (column: CsvColumn) => boolean;

/** Leaves out `N/A`, `IGNORE` and the like, which can occur in any column. */
function listRealValues({ sampleValues }: CsvColumn): string[] {
  return sampleValues.filter(
    (value) =>
      !BLANK_MARKERS.has(value.toLowerCase()) && !NOT_MOVING_MARKERS.has(value.toLowerCase()),
  );
}

/** Returns a test that at least half of a column's values match. */
function createMajorityTest(matches: (value: string) => unknown): ColumnTest {
  return (column) => {
    const values = listRealValues(column);
    return values.length > 0 && countMatches(values, matches) * 2 >= values.length;
  };
}

function isSpeed(value: string): boolean {
  return isRecognizedSpeed(normalizeSpeed(value));
}

const hasInterfaceNames = createMajorityTest((value) =>
  isNamedPort(splitPortAndRemark(value).port),
);

export const hasValues = createMajorityTest(Boolean);
export const hasPossiblePorts = createMajorityTest(isPossiblePort);
export const hasText = createMajorityTest((value) => /\D/.test(value));
/** Excludes IP and MAC addresses, whose letters are all hexadecimal. */
export const hasWords = createMajorityTest((value) => /[^\da-f.:/\s-]/i.test(value));
export const hasVlans = createMajorityTest((value) => parseVlanCell(value).status === 'valid');
export const hasLinkStates = createMajorityTest(parseLinkStateCell);
export const hasModes = createMajorityTest(parseModeCell);
export const hasDevicesWithPorts = createMajorityTest((value) => {
  const [device, port] = splitDeviceAndPort(value);
  return (
    device && (value.includes(' / ') ? /\d/.test(port) : /^[a-z]/i.test(port) && isNamedPort(port))
  );
});
export const hasSpeedsWithUnits = createMajorityTest(
  (value) => /[a-z]/i.test(value) && isSpeed(value),
);

/** `vlan10` is an interface name too, but a column that has nothing else holds VLANs. */
export function hasNamedPorts(column: CsvColumn): boolean {
  return hasInterfaceNames(column) && !column.sampleValues.every(isLogicalInterface);
}

/** One speed is enough: NetBox's `type` can be mostly `virtual`. */
export function hasSpeeds({ sampleValues }: CsvColumn): boolean {
  return sampleValues.some(isSpeed);
}

export function hasDistinctValues(column: CsvColumn): boolean {
  const values = listRealValues(column);
  return new Set(values).size * 2 > values.length;
}

export function hasUniqueValues(column: CsvColumn): boolean {
  const values = listRealValues(column);
  return values.length >= MIN_REPETITION_ROW_COUNT && new Set(values).size === values.length;
}

/** A single member number tells no ports apart. */
export function hasMemberNumbers(column: CsvColumn): boolean {
  const values = listRealValues(column);
  return new Set(values).size > 1 && values.every((value) => /^\d\d?$/.test(value));
}

/** Port numbers mostly count up from row to row, unlike VLANs. */
export function hasConsecutiveNumbers(column: CsvColumn): boolean {
  const numbers = listRealValues(column).map(Number);
  const stepCount = numbers.filter((number, index) => number - 1 === numbers[index - 1]).length;
  return stepCount > 0 && stepCount * 2 >= numbers.length;
}

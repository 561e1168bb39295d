/** Tests of what a column holds, judged by its sample values. */

import { BLANK_MARKERS, NOT_MOVING_MARKERS } from '@/constants/csvFields';
import { isLogicalInterface } from '@/lib/rules/portLabels';
import { getSpeedMbps, normalizeSpeed } from '@/lib/rules/speeds';
import { parseVlanCell } from '@/lib/rules/vlans';

import {
  countMatches,
  isNamedPort,
  isPossiblePort,
  parseLinkStateCell,
  parseModeCell,
} from './cellPatterns';
import type { CsvColumn } from './tableLayout';

export type ColumnTest = (column: CsvColumn) => boolean;

function isMarker(value: string): boolean {
  return BLANK_MARKERS.has(value.toLowerCase()) || NOT_MOVING_MARKERS.has(value.toLowerCase());
}

/** Returns a test that at least half of a column's values match. */
function createMajorityTest(matches: (value: string) => unknown): ColumnTest {
  return ({ sampleValues }) => {
    const values = sampleValues.filter((value) => !isMarker(value));
    return values.length > 0 && countMatches(values, matches) * 2 >= values.length;
  };
}

function isSpeed(value: string): boolean {
  const speed = normalizeSpeed(value);
  return speed === 'auto' || getSpeedMbps(speed) !== null;
}

const hasInterfaceNames = createMajorityTest(isNamedPort);

export const hasValues = createMajorityTest(Boolean);
export const hasPossiblePorts = createMajorityTest(isPossiblePort);
export const hasText = createMajorityTest((value) => /\D/.test(value));
export const hasVlans = createMajorityTest((value) => parseVlanCell(value).status === 'valid');
export const hasLinkStates = createMajorityTest(parseLinkStateCell);
export const hasModes = createMajorityTest(parseModeCell);
export const hasDevicesWithPorts = createMajorityTest(
  (value) => /\S \/ \S*\d/.test(value) && !isNamedPort(value),
);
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

export function hasDistinctValues({ sampleValues }: CsvColumn): boolean {
  return new Set(sampleValues).size * 2 > sampleValues.length;
}

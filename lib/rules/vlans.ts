import { BLANK_MARKERS } from '@/constants/csvFields';
import { MAX_VLAN_ID, MAX_VLAN_TEXT_LENGTH, MIN_VLAN_ID } from '@/constants/limits';
import { formatNumber } from '@/lib/format/numbers';
import { quoteValue } from '@/lib/format/quoteValue';

import { isSpreadsheetDate } from './spreadsheetDates';
import { foldWidth } from './text';
import type { ValueComparison } from './valueComparison';

export type VlanParseResult =
  /** `vlan` is null for a blank cell. */
  | { status: 'valid'; vlan: string | null }
  | { status: 'name_only'; name: string; message: string }
  | { status: 'invalid'; message: string };

const MODE_BY_SPELLING = new Map([
  ['trunk', 'trunk'],
  ['trunking', 'trunk'],
  ['tagged', 'trunk'],
  ['all', 'trunk'],
  ['routed', 'routed'],
]);
/** `Trunk: 10,20`, `trunk (10,20)`, `access 10` */
const MODE_BEFORE_IDS = /^(?:trunk|access|(?:un)?tagged|native)[ :-]*(?:\((.+)\)|(\d.*))$/;
const ITEM_SEPARATOR = /[,;|&]| and /;
const NUMBER_SEPARATOR = /[ :/+]/;
/** A data frame writes a column of integers that has blanks as `10.0`. */
const ID_OR_RANGE = /^(\d+)(?:-(\d+)|\.00?)?$/;
/** Each captures the only number that can be the VLAN's. */
const NAMED_ID_PATTERNS = [
  // Data (10)
  /^(?!\d+ ?\()[^()]*\((\d+)\)$/,
  // 111 (HMI2), 20 (2nd floor)
  /^(\d+) ?\((?:[^()\d]|\d+[a-z]{2})[^()]*\)$/,
  // 10 - Floor 2
  /^(\d+) ?[:_-] ?[^\d ()-][^()]*$/,
  // 10 Data
  /^(\d+) [^\d()-][^\d()]*$/,
];

type VlanRange = [first: number, last: number];

function parseNumbers(item: string): VlanRange[] | null {
  const ranges: VlanRange[] = [];
  for (const token of item.split(NUMBER_SEPARATOR).filter(Boolean)) {
    const match = ID_OR_RANGE.exec(token);
    if (!match) return null;
    ranges.push([Number(match[1]), Number(match[2] ?? match[1])]);
  }
  return ranges.length > 0 ? ranges : null;
}

function parseNamedId(item: string): VlanRange[] | null {
  const digits = NAMED_ID_PATTERNS.map((pattern) => pattern.exec(item)?.[1]).find(Boolean);
  return digits === undefined ? null : [[Number(digits), Number(digits)]];
}

/** Returns null unless every item of the list has a number, so that none is dropped silently. */
function parseRanges(text: string): VlanRange[] | null {
  const itemRanges = text
    .replace(/\bvlans?[ _:-]?(?=\d)/g, '')
    .replace(MODE_BEFORE_IDS, '$1$2')
    .replace(/ ?[-–] ?| to (?=\d)/g, '-')
    .replace(/[[\]']/g, '')
    .split(ITEM_SEPARATOR)
    .map((item) => item.trim())
    .filter(Boolean)
    .map((item) => parseNumbers(item) ?? parseNamedId(item));
  return itemRanges.length > 0 && itemRanges.every((ranges) => ranges !== null)
    ? itemRanges.flat()
    : null;
}

/** Sorts and merges the ranges, so that equal sets of VLANs have equal text. */
function formatRanges(ranges: readonly VlanRange[]): string {
  const mergedRanges: VlanRange[] = [];
  for (const [first, last] of [...ranges].sort((left, right) => left[0] - right[0])) {
    const previous = mergedRanges.at(-1);
    if (previous && first <= previous[1] + 1) previous[1] = Math.max(previous[1], last);
    else mergedRanges.push([first, last]);
  }
  return mergedRanges.map(([first, last]) => (first === last ? first : `${first}-${last}`)).join();
}

function findRangeError(ranges: readonly VlanRange[]): string | null {
  const invalidId = ranges.flat().find((id) => id < MIN_VLAN_ID || id > MAX_VLAN_ID);
  if (invalidId !== undefined) {
    return `VLAN ${invalidId} is out of range. Use ${MIN_VLAN_ID} to ${MAX_VLAN_ID}.`;
  }
  const reversed = ranges.find(([first, last]) => first > last);
  return reversed
    ? `VLAN range ${reversed.join('-')} is backwards. Put the lower VLAN first.`
    : null;
}

/** Normalizes a typed or imported VLAN: blank, a mode, a number with or without a name, or a list. */
export function parseVlanCell(cellText: string): VlanParseResult {
  if (cellText.length > MAX_VLAN_TEXT_LENGTH) {
    const message = `The VLAN list is too long. Use at most ${formatNumber(MAX_VLAN_TEXT_LENGTH)} characters.`;
    return { status: 'invalid', message };
  }
  const trimmedText = cellText.trim();
  const text = foldWidth(trimmedText).toLowerCase().replace(/\s+/g, ' ');
  if (BLANK_MARKERS.has(text)) return { status: 'valid', vlan: null };
  const mode = MODE_BY_SPELLING.get(text);
  if (mode) return { status: 'valid', vlan: mode };

  if (isSpreadsheetDate(text)) {
    const message = `VLAN ${quoteValue(trimmedText)} looks like a date. Format the column as Text and enter the VLANs again.`;
    return { status: 'invalid', message };
  }

  const ranges = parseRanges(text);
  if (ranges) {
    const message = findRangeError(ranges);
    return message
      ? { status: 'invalid', message }
      : { status: 'valid', vlan: formatRanges(ranges) };
  }
  const remedy = `Use a number from ${MIN_VLAN_ID} to ${MAX_VLAN_ID}.`;
  return /^[-+.]|^\d+\b|,/.test(text)
    ? { status: 'invalid', message: `VLAN ${quoteValue(trimmedText)} is not valid. ${remedy}` }
    : {
        status: 'name_only',
        name: trimmedText,
        message: `VLAN ${quoteValue(trimmedText)} has no number. ${remedy}`,
      };
}

function isVlanList(vlan: string): boolean {
  return /[,-]/.test(vlan);
}

/** Compares normalized VLANs. `trunk` matches any list. */
export function compareVlans(left: string | null, right: string | null): ValueComparison {
  if (left === null || right === null) return 'not_recorded';
  const isTrunkAndList =
    (left === 'trunk' && isVlanList(right)) || (right === 'trunk' && isVlanList(left));
  return left === right || isTrunkAndList ? 'match' : 'mismatch';
}

/** Formats a normalized VLAN under a VLAN heading: "110", "10, 20", "Trunk". */
export function formatVlan(vlan: string): string {
  if (vlan === 'trunk') return 'Trunk';
  if (vlan === 'routed') return 'Routed';
  return vlan.replace(/,/g, ', ');
}

/** Formats a normalized VLAN for a summary line: "VLAN 110", "Trunk". */
export function describeVlan(vlan: string): string {
  return /^\d/.test(vlan) ? `VLAN ${formatVlan(vlan)}` : formatVlan(vlan);
}

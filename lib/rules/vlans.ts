import { MAX_VLAN_ID, MIN_VLAN_ID } from '@/constants/limits';

import type { ValueComparison } from './valueComparison';

export type VlanParseResult =
  /** `vlan` is null for a blank cell. */
  | { status: 'valid'; vlan: string | null }
  | { status: 'name_only'; name: string; message: string }
  | { status: 'invalid'; message: string };

const BLANK_CELLS = new Set(['', '-', '--', 'n/a', 'none', 'tbd']);
const MODE_BY_SPELLING = new Map([
  ['trunk', 'trunk'],
  ['all', 'trunk'],
  ['routed', 'routed'],
]);
const LIST_SEPARATOR = /[\s,;:|/]+/;
const ID_OR_RANGE = /^(\d+)(?:-(\d+))?$/;
const NAMED_ID_PATTERNS = [/\((?:vlan ?)?(\d+)\)$/, /^(?:vlan ?)?(\d+)(?: ?[(:_-] ?| )[^\d\s,;-]/];

type VlanRange = [first: number, last: number];

function parseRanges(text: string): VlanRange[] | null {
  const tokens = text
    .replace(/vlans?[ _-]?(?=\d)/g, '')
    .replace(/ ?[-–] ?/g, '-')
    .split(LIST_SEPARATOR)
    .filter(Boolean);
  const ranges: VlanRange[] = [];
  for (const token of tokens) {
    const match = ID_OR_RANGE.exec(token);
    if (!match) return null;
    ranges.push([Number(match[1]), Number(match[2] ?? match[1])]);
  }
  return ranges.length > 0 ? ranges : null;
}

function parseNamedId(text: string): VlanRange[] | null {
  const digits = NAMED_ID_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
  return digits === undefined ? null : [[Number(digits), Number(digits)]];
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
  const trimmedText = cellText.trim();
  const text = trimmedText.toLowerCase().replace(/\s+/g, ' ');
  if (BLANK_CELLS.has(text)) return { status: 'valid', vlan: null };
  const mode = MODE_BY_SPELLING.get(text);
  if (mode) return { status: 'valid', vlan: mode };

  const ranges = parseRanges(text) ?? parseNamedId(text);
  if (ranges) {
    const message = findRangeError(ranges);
    return message
      ? { status: 'invalid', message }
      : { status: 'valid', vlan: formatRanges(ranges) };
  }
  const remedy = `Use a number from ${MIN_VLAN_ID} to ${MAX_VLAN_ID}.`;
  return /^[-+.\d]/.test(text)
    ? { status: 'invalid', message: `VLAN “${trimmedText}” is not valid. ${remedy}` }
    : {
        status: 'name_only',
        name: trimmedText,
        message: `VLAN “${trimmedText}” has no number. ${remedy}`,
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

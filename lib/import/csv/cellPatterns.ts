/** Recognizes what a cell or a header holds. */

import { LINK_STATE_SPELLINGS } from '@/constants/csvFields';
import { AMBIGUOUS_HEADER_ALIASES, HEADER_ALIASES } from '@/constants/headerAliases';
import { UNNUMBERED_PORT_NAMES } from '@/constants/portPrefixes';
import { isInterfaceName } from '@/lib/rules/portLabels';
import { isSpreadsheetDate } from '@/lib/rules/spreadsheetDates';
import { LINK_STATES, type LinkState } from '@/types/entities';

const MAX_PORT_LENGTH = 40;
const MAX_HEADER_LENGTH = 80;
/** `5`, `Port 5`, `A5`, `1/A5`, `1:5` */
const NUMBERED_PORT = /^(?:port[ _#-]?|\d\d?[:/])?[a-l]?\d{1,4}(?:\.0)?$/i;

const KNOWN_HEADERS = new Set([
  ...Object.values(HEADER_ALIASES).flat(),
  ...Object.values(AMBIGUOUS_HEADER_ALIASES).flat(),
]);

/** Returns the form in which aliases are listed: `speed` for "Speed (Mb/s)". */
export function normalizeHeader(header: string): string {
  const text = header.slice(0, MAX_HEADER_LENGTH).normalize('NFD').toLowerCase();
  const fullKey = text.replace(/[^a-z\d]/g, '');
  // A parenthesis can qualify the header, as in "Port (new)".
  return KNOWN_HEADERS.has(fullKey) ? fullKey : text.replace(/[([].*|[^a-z\d]/g, '');
}

export function isKnownHeader(cell: string): boolean {
  return KNOWN_HEADERS.has(normalizeHeader(cell));
}

/** Matches `Gi1/0/5` and `1/1/5`, which nothing but a port resembles. */
export function isNamedPort(cell: string): boolean {
  return cell.length <= MAX_PORT_LENGTH && isInterfaceName(cell) && !isSpreadsheetDate(cell);
}

/** Also matches a bare number, which can as well be a VLAN or a row number. */
export function isPossiblePort(cell: string): boolean {
  return (
    NUMBERED_PORT.test(cell) || isNamedPort(cell) || UNNUMBERED_PORT_NAMES.has(cell.toLowerCase())
  );
}

export function parseLinkStateCell(cell: string): LinkState | undefined {
  const spelling = cell.toLowerCase().replace(/[^a-z]/g, '');
  return LINK_STATES.find((linkState) => LINK_STATE_SPELLINGS[linkState].test(spelling));
}

export function parseModeCell(cell: string): 'access' | 'trunk' | 'routed' | undefined {
  if (/^(?:trunk|tagged)/i.test(cell)) return 'trunk';
  if (/^routed$/i.test(cell)) return 'routed';
  return /^(?:static )?access$/i.test(cell) ? 'access' : undefined;
}

export function countMatches<Item>(
  items: readonly Item[],
  matches: (item: Item) => unknown,
): number {
  return items.reduce((count, item) => (matches(item) ? count + 1 : count), 0);
}

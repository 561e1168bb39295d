/** Port identity, order and position, derived from a port's label. */

import {
  LOGICAL_INTERFACE_PREFIXES,
  PORT_PREFIXES,
  SINGLE_LETTER_PORT_PREFIXES,
} from '@/constants/portPrefixes';

import { createNaturalSortKey } from './text';

const PREFIX_KEY_BY_SPELLING = new Map(
  PORT_PREFIXES.flatMap(({ key, spellings }) => spellings.map((spelling) => [spelling, key])),
);
const PREFIX_RANK_BY_KEY = new Map(
  PORT_PREFIXES.map(({ key }, index) => [key, String(index).padStart(2, '0')]),
);
/** `Ap1/0/1` is a Catalyst 9000's internal link to its application container. */
const APP_HOSTING_PREFIXES = ['ap', 'appgigabitethernet'];
const NUMBERED_LABEL = /^(\D*)((?:\d+\/)*)(\d+)(.*)$/;

/** The parts of a normalized label: `gi` `1/0/` `5` and an empty suffix for `gi1/0/5`. */
interface LabelParts {
  prefix: string;
  path: string;
  portNumber: string;
  suffix: string;
}

function normalizePrefix(spelling: string, hasPath: boolean): string {
  const abbreviationKey = hasPath ? SINGLE_LETTER_PORT_PREFIXES.get(spelling) : undefined;
  return abbreviationKey ?? PREFIX_KEY_BY_SPELLING.get(spelling) ?? spelling;
}

function splitLabel(label: string): LabelParts {
  const compactLabel = label
    .toLowerCase()
    .replace(/\s+/g, '')
    .replace(/[\u2010-\u2013]/g, '-')
    .replace(/(^|\D)0+(?=\d)/g, '$1');
  const match = NUMBERED_LABEL.exec(compactLabel);
  if (!match) return { prefix: compactLabel, path: '', portNumber: '', suffix: '' };

  const [, spelling = '', path = '', portNumber = '', suffix = ''] = match;
  const isJunosDefaultUnit = spelling.endsWith('-') && suffix === '.0';
  return {
    prefix: normalizePrefix(spelling, path !== ''),
    path,
    portNumber,
    suffix: isJunosDefaultUnit ? '' : suffix,
  };
}

function joinLabelKey({ prefix, path, portNumber, suffix }: LabelParts): string {
  return prefix + path + portNumber + suffix;
}

/** Orders by member and slot, then port type, then number; unknown types (`mgmt0`) come last. */
function joinSortKey(parts: LabelParts): string {
  const prefixRank = PREFIX_RANK_BY_KEY.get(parts.prefix);
  if (prefixRank === undefined) return `~${createNaturalSortKey(joinLabelKey(parts))}`;
  const numberKey = createNaturalSortKey(parts.portNumber + parts.suffix);
  return `${createNaturalSortKey(parts.path)}!${prefixRank}!${numberKey}`;
}

/** Returns a port's identity: `gi1/0/1` for `Gi1/0/1`, `gi 1/0/01` and `GigabitEthernet1/0/1`. */
export function normalizePortLabel(label: string): string {
  return joinLabelKey(splitLabel(label));
}

/** Returns the stored columns that derive from a port's label. */
export function createPortKeys(label: string): { labelKey: string; sortKey: string } {
  const parts = splitLabel(label);
  return { labelKey: joinLabelKey(parts), sortKey: joinSortKey(parts) };
}

/** Turns a search for "old-1 port 7" into "old-1 7": labels and 1.0.0's audit entries lack the word. */
export function removePortWord(searchText: string): string {
  return searchText.replace(/(\S) port(?= \d)/gi, '$1');
}

export interface PortAddress {
  /** The normalized prefix: `gi`, `ge-`, or empty. */
  prefix: string;
  /** The numbers before the port number: `[2, 0]` for `Gi2/0/14`. */
  path: number[];
  portNumber: number;
}

/** Returns the numbers in a label, or null for a label without any (`Console`). */
export function parsePortAddress(label: string): PortAddress | null {
  const { prefix, path, portNumber } = splitLabel(label);
  if (portNumber === '') return null;
  return { prefix, path: path.split('/').slice(0, -1).map(Number), portNumber: Number(portNumber) };
}

/** Returns whether the label names a VLAN interface, aggregate, loopback or subinterface. */
export function isLogicalInterface(label: string): boolean {
  const { prefix, path, suffix } = splitLabel(label);
  if (path !== '' && APP_HOSTING_PREFIXES.includes(prefix)) return true;
  const isSubinterface = prefix !== '' && PREFIX_RANK_BY_KEY.has(prefix) && /^\.\d+$/.test(suffix);
  return isSubinterface || LOGICAL_INTERFACE_PREFIXES.has(prefix.replace(/[-_.]/g, ''));
}

/** Returns whether text is unmistakably an interface: `Gi0/1`, `1/1/5` or `Vlan10`, but not `5`. */
export function isInterfaceName(text: string): boolean {
  const { prefix, path, portNumber, suffix } = splitLabel(text);
  if (portNumber === '' || !/^(?:[.:]\d+)?$/.test(suffix)) return false;
  if (prefix === '') return path !== '';
  return PREFIX_RANK_BY_KEY.has(prefix) || isLogicalInterface(text);
}

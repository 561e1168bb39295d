/** Stack members and the physical order of their ports, derived from port labels. */

import type { Port } from '@/types/entities';

import { groupBy } from './groupBy';
import { memoize } from './memoize';
import { createPortKeys, normalizePortLabel, parsePortAddress } from './portLabels';
import { compareText } from './text';

/** `gi2/0/1`, `ge-1/0/0`, `2/1/1` */
const THREE_PART_LABEL = /^(\D*)(\d+)\/(\d+\/\d.*)$/;
/** `2/1`, `2/a1`, `2:1`. After a prefix, as in `gi0/1` or `eth1/1`, the first number is a slot. */
const TWO_PART_LABEL = /^()(\d)[/:](.+)$/;
/** Arista's `eth49/1` is lane 1 of port 49. */
const BREAKOUT_LABEL = /^(eth\d{2,})\/(\d+)$/;
const SHORT_LABEL_LENGTH = 4;

export type LayoutPort = Pick<Port, 'label' | 'isUplink'>;

export interface MemberAddress {
  /** As written in the label: 2 for `Gi2/0/1`, 1 for `ge-1/0/0`. */
  number: number;
  /** 0-based for every vendor: 1 for both `Gi2/0/1` and `ge-1/0/0`. */
  index: number;
}

export interface PositionedPort<Item> {
  port: Item;
  /** 1-based and unique in the member. Ports that are not recorded leave gaps. */
  position: number;
  /** A bank is a run of ports with its own numbering, such as an uplink module. */
  bankIndex: number;
  /** 1-based position in the bank. */
  bankPosition: number;
}

/** Each list is in physical order. */
export interface StackMember<Item> extends MemberAddress {
  ports: PositionedPort<Item>[];
  accessPorts: PositionedPort<Item>[];
  uplinks: PositionedPort<Item>[];
}

interface ParsedPort<Item> {
  port: Item;
  member: MemberAddress | null;
  prefix: string;
  slotPath: string;
  portNumber: number;
  /** The count of numbers before the port number, the member's included. */
  depth: number;
  sortKey: string;
}

/** What a label says without its member number. */
type LocalAddress = Omit<ParsedPort<unknown>, 'port' | 'member'>;

const STANDALONE_MEMBER: MemberAddress = { number: 1, index: 0 };

/** Junos counts members and ports from zero. */
function isJunosPrefix(prefix: string): boolean {
  return /^(?:fe|m?ge|xe|et)-$/.test(prefix);
}

function splitMember(labelKey: string): { member: MemberAddress | null; localLabel: string } {
  const match = THREE_PART_LABEL.exec(labelKey) ?? TWO_PART_LABEL.exec(labelKey);
  if (!match) return { member: null, localLabel: labelKey.replace(BREAKOUT_LABEL, '$1:$2') };

  const [, prefix = '', digits, remainder = ''] = match;
  const number = Number(digits);
  // Junos numbers the sockets of a slot in one sequence, whichever speed their prefix names.
  if (isJunosPrefix(prefix)) {
    return { member: { number, index: number }, localLabel: `ge-${remainder}` };
  }
  return { member: { number, index: Math.max(number - 1, 0) }, localLabel: prefix + remainder };
}

/** Returns the stack member that `label` names, or null for a label such as `Gi0/1` or `12`. */
export function parseStackMember(label: string): MemberAddress | null {
  return splitMember(normalizePortLabel(label)).member;
}

function parseLocalAddress(localLabel: string): LocalAddress {
  const address = parsePortAddress(localLabel) ?? { prefix: localLabel, path: [], portNumber: 1 };
  return {
    prefix: address.prefix,
    slotPath: address.path.join('/'),
    portNumber: address.portNumber,
    depth: address.path.length,
    sortKey: createPortKeys(localLabel).sortKey,
  };
}

// Stack members and switches repeat the same few local labels.
const getLocalAddress = memoize(parseLocalAddress);

/** A stored port has a `labelKey`, which saves normalizing its label. */
function parsePorts<Item extends LayoutPort & { labelKey?: string }>(
  ports: readonly Item[],
): ParsedPort<Item>[] {
  return ports.map((port) => {
    const { member, localLabel } = splitMember(port.labelKey ?? normalizePortLabel(port.label));
    const { prefix, slotPath, portNumber, depth, sortKey } = getLocalAddress(localLabel);
    return { port, member, prefix, slotPath, portNumber, depth: depth + (member ? 1 : 0), sortKey };
  });
}

/** Management ports (`Fa0`, `Gi0/0`) have shorter addresses than front ports, and come last. */
function comparePhysicalOrder<Item>(left: ParsedPort<Item>, right: ParsedPort<Item>): number {
  return right.depth - left.depth || compareText(left.sortKey, right.sortKey);
}

/** `Gi0/1` after `Fa0/24` starts a bank; `Te1/0/37` after `Tw1/0/36` continues one. */
function isBankStart<Item>(current: ParsedPort<Item>, previous?: ParsedPort<Item>): boolean {
  if (current.slotPath !== previous?.slotPath || current.depth !== previous.depth) return true;
  return current.prefix !== previous.prefix && current.portNumber <= previous.portNumber;
}

/** An import renames only some placeholders; the others fill the gaps of the first bank. */
function mergeBareNumbers<Item>(
  sortedPorts: [ParsedPort<Item>, ...ParsedPort<Item>[]],
): ParsedPort<Item>[] {
  const [{ prefix, slotPath, depth }] = sortedPorts;
  const isBareNumber = (port: ParsedPort<Item>): boolean => port.prefix === '' && port.depth === 0;
  if (depth === 0 || isJunosPrefix(prefix) || !sortedPorts.some(isBareNumber)) return sortedPorts;

  const isInFirstBank = (port: ParsedPort<Item>): boolean =>
    isBareNumber(port) ||
    (port.prefix === prefix && port.slotPath === slotPath && port.depth === depth);
  const bankPorts = sortedPorts
    .filter(isInFirstBank)
    .map((port) => ({ ...port, prefix, slotPath, depth }))
    .sort((left, right) => left.portNumber - right.portNumber);
  if (new Set(bankPorts.map((port) => port.portNumber)).size < bankPorts.length) return sortedPorts;
  return bankPorts.concat(sortedPorts.filter((port) => !isInFirstBank(port)));
}

function assignPositions<Item>(sortedPorts: readonly ParsedPort<Item>[]): PositionedPort<Item>[] {
  let bank = { index: -1, offset: 0, firstNumber: 1 };
  let position = 0;
  return sortedPorts.map((current, index) => {
    if (isBankStart(current, sortedPorts[index - 1])) {
      const isZeroBased = isJunosPrefix(current.prefix) || current.portNumber === 0;
      bank = { index: bank.index + 1, offset: position, firstNumber: isZeroBased ? 0 : 1 };
    }
    position = Math.max(position, bank.offset + current.portNumber - bank.firstNumber) + 1;
    return {
      port: current.port,
      position,
      bankIndex: bank.index,
      bankPosition: position - bank.offset,
    };
  });
}

function findFirstMember(ports: readonly ParsedPort<unknown>[]): MemberAddress | null {
  let firstMember: MemberAddress | null = null;
  for (const { member } of ports) {
    if (member && (!firstMember || member.number < firstMember.number)) firstMember = member;
  }
  return firstMember;
}

/** Groups the ports of one device. A port whose label names no member belongs to the first. */
export function groupPortsByMember<Item extends LayoutPort>(
  ports: readonly Item[],
): StackMember<Item>[] {
  const parsedPorts = parsePorts(ports);
  const firstMember = findFirstMember(parsedPorts) ?? STANDALONE_MEMBER;
  const groups = groupBy(parsedPorts, ({ member }) => (member ?? firstMember).number);

  return Array.from(groups.values(), (group) => {
    group.sort(comparePhysicalOrder);
    const positionedPorts = assignPositions(mergeBareNumbers(group));
    return {
      ...(group[0].member ?? firstMember),
      ports: positionedPorts,
      accessPorts: positionedPorts.filter(({ port }) => !port.isUplink),
      uplinks: positionedPorts.filter(({ port }) => port.isUplink),
    };
  }).sort((left, right) => left.number - right.number);
}

/** Returns the text printed beside a socket: "14" for `Gi2/0/14`, "mgmt" for `mgmt`. */
export function getShortPortLabel(label: string): string {
  return /\d{1,4}$/.exec(normalizePortLabel(label))?.[0] ?? label.slice(0, SHORT_LABEL_LENGTH);
}

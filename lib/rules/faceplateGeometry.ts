/** The drawing of a stack member's front, in units that the caller scales. */

import type { DeviceType } from '@/types/entities';

import { groupBy } from './groupBy';
import { getShortPortLabel, type LayoutPort, type StackMember } from './portLayout';

export const SOCKET_SIZE = 25;
const SOCKET_GAP = 1.5;
const BLOCK_GAP = 9;
const LATCH_INSET = 7;
const LATCH_HEIGHT = 4;
const PORTS_PER_BLOCK = 12;
const COLUMNS_PER_BLOCK = PORTS_PER_BLOCK / 2;

/** The count of access ports drawn side by side: 48, or 24 where the width is a phone's. */
export type SectionSize = 24 | 48;

/** A full-width section has room for a block of uplinks as well. */
const MAX_SLOT_COUNTS: Record<SectionSize, number> = { 24: 24, 48: 48 + PORTS_PER_BLOCK };

export interface FaceplateSocket<Item> {
  /** Null for a socket whose port is not recorded. */
  port: Item | null;
  /** The top left corner of a square of `SOCKET_SIZE`. */
  x: number;
  y: number;
  isTopRow: boolean;
}

export interface FaceplateSection<Item> {
  width: number;
  height: number;
  /** In physical order. */
  ports: Item[];
  sockets: FaceplateSocket<Item>[];
}

/** Consecutive sockets of one bank. */
type SlotRun<Item> = (Item | null)[];

function roundUp(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}

/** Splits each bank into runs of at most `sectionSize` sockets. A run without ports is omitted. */
function listSlotRuns<Item extends LayoutPort>(
  member: StackMember<Item>,
  sectionSize: SectionSize,
): SlotRun<Item>[] {
  const groups = [
    ...groupBy(
      member.ports,
      ({ bankIndex, bankPosition }) => `${bankIndex}/${Math.ceil(bankPosition / sectionSize)}`,
    ).values(),
  ];
  return groups.map((group, groupIndex) => {
    const portBySlot = new Map(
      group.map(({ port, bankPosition }) => [(bankPosition - 1) % sectionSize, port]),
    );
    const { bankIndex, port: firstPort } = group[0];
    let length = Math.max(...portBySlot.keys()) + 1;
    if (groups[groupIndex + 1]?.[0].bankIndex === bankIndex) length = sectionSize;
    else if (length > group.length) {
      length = roundUp(length, bankIndex === 0 && !firstPort.isUplink ? PORTS_PER_BLOCK : 2);
    }
    return Array.from({ length }, (_, slot) => portBySlot.get(slot) ?? null);
  });
}

/** A switch has odd ports above even ones. A panel is numbered along each row. */
function listColumns<Item>(
  run: SlotRun<Item>,
  deviceType: DeviceType,
  sectionSize: SectionSize,
): SlotRun<Item>[] {
  const columns = groupBy(run.entries(), ([slot]) =>
    deviceType === 'switch' ? Math.floor(slot / 2) : slot % (sectionSize / 2),
  );
  return Array.from(columns.values(), (column) => column.map(([, port]) => port));
}

function isUplinkColumn(column: SlotRun<LayoutPort> = []): boolean {
  return column.some(Boolean) && column.every((port) => port?.isUplink ?? true);
}

function buildSection<Item extends LayoutPort>(
  runs: readonly SlotRun<Item>[],
  deviceType: DeviceType,
  sectionSize: SectionSize,
): FaceplateSection<Item> {
  const pitch = SOCKET_SIZE + SOCKET_GAP;
  const sockets: FaceplateSocket<Item>[] = [];
  let x = -BLOCK_GAP;
  for (const run of runs) {
    const columns = listColumns(run, deviceType, sectionSize);
    for (const [columnIndex, column] of columns.entries()) {
      const isFirstUplink = isUplinkColumn(column) && !isUplinkColumn(columns[columnIndex - 1]);
      if (columnIndex % COLUMNS_PER_BLOCK === 0 || isFirstUplink) x += BLOCK_GAP;
      for (const [rowIndex, port] of column.entries()) {
        sockets.push({ port, x, y: rowIndex * pitch, isTopRow: rowIndex === 0 });
      }
      x += pitch;
    }
  }
  return {
    width: x - SOCKET_GAP,
    height: sockets.every(({ isTopRow }) => isTopRow) ? SOCKET_SIZE : pitch + SOCKET_SIZE,
    ports: runs.flat().filter((port) => port !== null),
    sockets,
  };
}

/** Lays a member out in sections, each drawn on its own line. Most switches fit in one of 48. */
export function listFaceplateSections<Item extends LayoutPort>(
  member: StackMember<Item>,
  deviceType: DeviceType,
  sectionSize: SectionSize = 48,
): FaceplateSection<Item>[] {
  const runGroups: SlotRun<Item>[][] = [];
  for (const run of listSlotRuns(member, sectionSize)) {
    const lastGroup = runGroups.at(-1);
    if (lastGroup && lastGroup.flat().length + run.length <= MAX_SLOT_COUNTS[sectionSize]) {
      lastGroup.push(run);
    } else {
      runGroups.push([run]);
    }
  }
  return runGroups.map((runs) => buildSection(runs, deviceType, sectionSize));
}

/** Returns the SVG path of an RJ45 socket with its latch facing outward, or of an uplink's cage. */
export function getSocketPath({ port, x, y, isTopRow }: FaceplateSocket<LayoutPort>): string {
  const direction = isTopRow ? -1 : 1;
  const firstSide = `M${x} ${isTopRow ? y + SOCKET_SIZE : y}v${direction * (SOCKET_SIZE - LATCH_HEIGHT)}`;
  const latch = `v${direction * LATCH_HEIGHT}h${SOCKET_SIZE - 2 * LATCH_INSET}v${-direction * LATCH_HEIGHT}`;
  const outerSide = port?.isUplink ? `h${SOCKET_SIZE}` : `h${LATCH_INSET}${latch}h${LATCH_INSET}`;
  return `${firstSide}${outerSide}v${-direction * (SOCKET_SIZE - LATCH_HEIGHT)}z`;
}

export interface SocketText {
  text: string;
  /** The center of the baseline. */
  x: number;
  y: number;
  fontSize: number;
}

/** Returns the port number to print inside a socket; its text is empty for a socket without a port. */
export function getSocketText({ port, x, y, isTopRow }: FaceplateSocket<LayoutPort>): SocketText {
  const text = port ? getShortPortLabel(port.label) : '';
  const fontSize = text.length > 3 ? 9 : 11.5;
  const centerY = y + (SOCKET_SIZE + (isTopRow ? LATCH_HEIGHT : -LATCH_HEIGHT)) / 2;
  return { text, x: x + SOCKET_SIZE / 2, y: centerY + Math.round(fontSize * 0.35), fontSize };
}

/** "Ports 1 to 24", "Port 5" or "Uplinks". */
export function describeFaceplateSection({ ports }: FaceplateSection<LayoutPort>): string {
  const labels = ports
    .filter((port) => !port.isUplink)
    .map((port) => getShortPortLabel(port.label));
  if (labels.length === 0) return 'Uplinks';
  return labels.length === 1 ? `Port ${labels[0]}` : `Ports ${labels[0]} to ${labels.at(-1)}`;
}

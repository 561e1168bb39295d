/** Hops run from the endpoint through any panels to the source port, or the reverse. */

import { isNumericPortLabel } from '@/lib/format/recordLabels';
import type { PathHop } from '@/types/cablePath';

type CableBreakReason =
  'port_deleted' | 'port_repeated' | 'source_not_at_end' | 'invalid_start' | 'inner_hop_not_panel';

interface CableBreak {
  /** The 0-based index of the hop at which the path breaks. */
  hopIndex: number;
  reason: CableBreakReason;
}

export type CableTrace =
  | { status: 'not_recorded' | 'complete' | 'far_end_unknown' }
  /** `message` says where and why, in the user's words. */
  | ({ status: 'broken'; message: string } & CableBreak);

export type CablePathStatus = CableTrace['status'];

export const CABLE_PATH_STATUS_LABELS: Record<CablePathStatus, string> = {
  not_recorded: 'Not recorded',
  complete: 'Complete',
  far_end_unknown: 'Far end unknown',
  broken: 'Broken',
};

/** "PP-A 05", or the name alone for an endpoint's first port. */
export function formatHop({ deviceName, deviceType, portLabel }: PathHop, separator = ' '): string {
  if (deviceName === null) return 'Deleted port';
  return deviceType === 'endpoint' && portLabel === '1'
    ? deviceName
    : `${deviceName}${separator}${portLabel}`;
}

/** "PP-1 port 1" or "core Te1/1": in running text, "PP-1 1" reads as one name. */
export function formatHopInSentence(hop: PathHop): string {
  return formatHop(hop, isNumericPortLabel(hop.portLabel ?? '') ? ' port ' : ' ');
}

function findRepeatedHopIndex(hops: readonly PathHop[]): number {
  const visitedPortIds = new Set<string | null>();
  for (const [index, { portId }] of hops.entries()) {
    if (visitedPortIds.has(portId)) return index;
    visitedPortIds.add(portId);
  }
  return -1;
}

function findCableBreak(hops: readonly PathHop[], sourcePortId: string): CableBreak | null {
  const lastIndex = hops.length - 1;

  const deletedIndex = hops.findIndex((hop) => hop.portId === null);
  if (deletedIndex >= 0) return { hopIndex: deletedIndex, reason: 'port_deleted' };

  const repeatedIndex = findRepeatedHopIndex(hops);
  if (repeatedIndex >= 0) return { hopIndex: repeatedIndex, reason: 'port_repeated' };

  const sourceIndex = hops.findIndex((hop) => hop.portId === sourcePortId);
  if (sourceIndex !== 0 && sourceIndex !== lastIndex) {
    return { hopIndex: sourceIndex < 0 ? lastIndex : sourceIndex, reason: 'source_not_at_end' };
  }
  if (sourceIndex !== 0 && hops[0]?.deviceType !== 'endpoint') {
    return { hopIndex: 0, reason: 'invalid_start' };
  }

  const nonPanelIndex = hops.findIndex(
    (hop, index) => index > 0 && index < lastIndex && hop.deviceType !== 'patch_panel',
  );
  return nonPanelIndex >= 0 ? { hopIndex: nonPanelIndex, reason: 'inner_hop_not_panel' } : null;
}

function describeCableBreak(cableBreak: CableBreak, hop: PathHop, sourcePortId: string): string {
  switch (cableBreak.reason) {
    case 'port_deleted':
      return `The port at hop ${cableBreak.hopIndex + 1} was deleted.`;
    case 'port_repeated':
      return `${formatHopInSentence(hop)} is in the path twice.`;
    case 'source_not_at_end':
      return hop.portId === sourcePortId
        ? `The source port ${formatHopInSentence(hop)} is in the middle of the path, not at one end.`
        : `The path stops at ${formatHopInSentence(hop)} and never reaches the source port.`;
    case 'invalid_start':
      return `The path starts at ${formatHopInSentence(hop)}, not at an endpoint or the source port.`;
    case 'inner_hop_not_panel':
      return `${formatHopInSentence(hop)} is in the middle of the path but is not a patch panel.`;
  }
}

/** Classifies the path of one mapping. `hops` are in `seq` order. */
export function traceCablePath(hops: readonly PathHop[], sourcePortId: string): CableTrace {
  const lastHop = hops.at(-1);
  if (!lastHop) return { status: 'not_recorded' };

  const cableBreak = findCableBreak(hops, sourcePortId);
  if (cableBreak) {
    const brokenHop = hops[cableBreak.hopIndex] ?? lastHop;
    const message = describeCableBreak(cableBreak, brokenHop, sourcePortId);
    return { status: 'broken', message, ...cableBreak };
  }
  const isFarEndUnknown = hops.length === 1 || lastHop.deviceType === 'patch_panel';
  return { status: isFarEndUnknown ? 'far_end_unknown' : 'complete' };
}

import type { PathHop } from '@/types/cablePath';

import { formatHop } from './cableTrace';

export interface CablePathSummary {
  endpointName: string | null;
  /** The panel nearest the switch. */
  panelName: string | null;
  panelPortLabel: string | null;
  /** The label of the cable in the switch port. */
  cableLabel: string | null;
}

/**
 * Returns the hop whose `cableLabel` names the cable in the switch port: the source hop if the path
 * starts there, otherwise the hop before it. Without a source hop, that is the last hop.
 */
export function findSwitchCableHop<Hop extends Pick<PathHop, 'portId'>>(
  hops: readonly Hop[],
  sourcePortId: string,
): Hop | undefined {
  const sourceIndex = hops.findIndex((hop) => hop.portId === sourcePortId);
  return sourceIndex < 0 ? hops.at(-1) : hops[Math.max(0, sourceIndex - 1)];
}

/** Returns what identifies a mapping's cable at the rack. `hops` are in `seq` order. */
export function summarizeCablePath(
  hops: readonly PathHop[],
  sourcePortId: string,
): CablePathSummary {
  const panelHops = hops.filter((hop) => hop.deviceType === 'patch_panel');
  const nearestPanelHop = hops[0]?.portId === sourcePortId ? panelHops[0] : panelHops.at(-1);
  return {
    endpointName: hops.find((hop) => hop.deviceType === 'endpoint')?.deviceName ?? null,
    panelName: nearestPanelHop?.deviceName ?? null,
    panelPortLabel: nearestPanelHop?.portLabel ?? null,
    cableLabel: findSwitchCableHop(hops, sourcePortId)?.cableLabel ?? null,
  };
}

/** "Desk 1 → cable H-1 → PP-A 05 → old-1 Gi1/0/5", or null without hops. */
export function formatCablePath(hops: readonly PathHop[]): string | null {
  const parts = hops.map((hop) =>
    hop.cableLabel === null ? formatHop(hop) : `${formatHop(hop)} → cable ${hop.cableLabel}`,
  );
  return parts.length === 0 ? null : parts.join(' → ');
}

/** Lays a traced path out from the far end to the destination. Drawing is the component's job. */

import { formatDeviceKind } from '@/lib/format/deviceSummary';
import { formatMappingSource, joinSummary } from '@/lib/format/recordLabels';
import type { MappingDetail } from '@/lib/queries/mappingDetail';
import type { PathHop } from '@/types/cablePath';
import type { Device } from '@/types/entities';

import { createHop, getDestinationPort, getSourcePort, reverseCablePath } from './cablePathEdits';
import { formatHop, traceCablePath, type CablePathStatus } from './cableTrace';
import { formatDeviceLocation } from './deviceLocation';
import { STATES_AT_DESTINATION } from './mappingTransitions';

export interface TraceLink {
  kind: 'cable' | 'unknown' | 'gap' | 'planned_move' | 'completed_move';
  text: string | null;
}

export interface TraceNode {
  title: string;
  subtitle: string;
  /** Null for a deleted port or an unknown far end. */
  device: Device | null;
  /** True for the source or the destination, whichever has the cable now. */
  holdsCable: boolean;
  breakMessage: string | null;
  warningMessage: string | null;
  /** The link to the next node. The last node's is not drawn. */
  link: TraceLink;
}

export interface TraceDiagram {
  status: CablePathStatus;
  nodes: TraceNode[];
}

function formatCableText(cableLabel: string | null | undefined): string | null {
  return cableLabel ? `Cable ${cableLabel}` : null;
}

function describeDevice(device: Device, portLabel: string | null): string {
  return joinSummary([formatDeviceKind(device), formatDeviceLocation(device, portLabel)]);
}

function createNode(hop: PathHop & { breakMessage?: string }, detail: MappingDetail): TraceNode {
  const device = detail.devices.find(({ id }) => id === hop.deviceId) ?? null;
  const otherSources = detail.sharedPanelPorts
    .filter(({ portId }) => portId === hop.portId)
    .map(formatMappingSource);
  return {
    title: formatHop(hop, ' · '),
    subtitle: device ? describeDevice(device, hop.portLabel) : 'No longer in this project',
    device,
    holdsCable: false,
    breakMessage: hop.breakMessage ?? null,
    warningMessage:
      otherSources.length > 0 ? `Also in the path of ${otherSources.join(', ')}.` : null,
    link: { kind: 'cable', text: formatCableText(hop.cableLabel) },
  };
}

function createUnknownEndNode(lastHop: PathHop | undefined): TraceNode {
  return {
    title: 'Far end',
    subtitle: 'No endpoint recorded',
    device: null,
    holdsCable: false,
    breakMessage: null,
    warningMessage: null,
    link: { kind: 'unknown', text: formatCableText(lastHop?.cableLabel) },
  };
}

const COMPLETED_MOVE: TraceLink = { kind: 'completed_move', text: 'Moved to' };
const PLANNED_MOVE: TraceLink = { kind: 'planned_move', text: 'Moves to' };

function createMoveNodes(sourceNode: TraceNode, detail: MappingDetail): TraceNode[] {
  const destination = getDestinationPort(detail.mapping);
  if (!destination) return [sourceNode];
  const isMoved = STATES_AT_DESTINATION.includes(detail.mapping.state);
  const destinationNode = { ...createNode(createHop(destination), detail), holdsCable: isMoved };
  if (detail.occupiedPort) {
    const occupiedNode = createNode(createHop(detail.occupiedPort), detail);
    return [
      { ...sourceNode, link: COMPLETED_MOVE },
      { ...occupiedNode, holdsCable: true, link: PLANNED_MOVE },
      destinationNode,
    ];
  }
  const link = isMoved ? COMPLETED_MOVE : PLANNED_MOVE;
  return [{ ...sourceNode, holdsCable: !isMoved, link }, destinationNode];
}

export function createTraceDiagram(detail: MappingDetail): TraceDiagram {
  const { mapping, hops } = detail;
  const trace = traceCablePath(hops, mapping.sourcePortId);
  const flaggedHops = hops.map((hop, index) =>
    trace.status === 'broken' && trace.hopIndex === index
      ? { ...hop, breakMessage: trace.message }
      : hop,
  );
  const orientedHops =
    hops[0]?.portId === mapping.sourcePortId ? reverseCablePath(flaggedHops) : flaggedHops;
  const nodes = orientedHops.map((hop) => createNode(hop, detail));

  // The move starts at the source, so a path that ends elsewhere is drawn with a gap before it.
  const lastNode = nodes.pop();
  let sourceNode = createNode(createHop(getSourcePort(mapping)), detail);
  if (lastNode && orientedHops.at(-1)?.portId === mapping.sourcePortId) sourceNode = lastNode;
  else if (lastNode) nodes.push({ ...lastNode, link: { kind: 'gap', text: 'Not connected' } });

  if (trace.status === 'far_end_unknown') nodes.unshift(createUnknownEndNode(hops.at(-1)));
  return { status: trace.status, nodes: [...nodes, ...createMoveNodes(sourceNode, detail)] };
}

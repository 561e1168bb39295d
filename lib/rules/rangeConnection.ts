/** "Connect a range": patches a run of panel ports to a run of source ports. */

import { z } from 'zod';

import { MAX_PORTS_PER_DEVICE } from '@/constants/limits';
import { formatCount } from '@/lib/format/numbers';
import { formatMappingSource } from '@/lib/format/recordLabels';
import type { PathHop, PortUsage } from '@/types/cablePath';
import type { PickedPort } from '@/types/portReference';

import { insertHop } from './cablePathEdits';
import { findSwitchCableHop } from './cablePathSummary';
import { formatHopInSentence, traceCablePath } from './cableTrace';
import { createIntegerSchema } from './devices/deviceInput';
import { optionalNameSchema } from './inputSchemas';

const TRAILING_NUMBER = /\d{1,9}$/;

export const rangeInputSchema = z.object({
  firstPanelPortId: z.string().min(1, 'Choose a patch panel.'),
  firstSourcePortId: z.string().min(1, 'Choose the first switch port.'),
  portCount: createIntegerSchema(1, MAX_PORTS_PER_DEVICE).pipe(
    z.number('Enter the number of ports.'),
  ),
  firstCableLabel: optionalNameSchema.refine(
    (label) => label === null || TRAILING_NUMBER.test(label),
    'End the label with a number, such as P-0101.',
  ),
});

export type RangeInput = z.input<typeof rangeInputSchema>;
export type RangeFields = z.output<typeof rangeInputSchema>;

interface RangeSource {
  mappingId: string;
  port: PickedPort;
  hops: readonly PathHop[];
}

/** Both runs, each from its first port to the end of its device. */
export interface RangePorts {
  panelPorts: { port: PickedPort; usages: readonly PortUsage[] }[];
  sources: RangeSource[];
}

export interface RangeConnection {
  mappingId: string;
  panelPort: PickedPort;
  sourcePort: PickedPort;
  /** The mapping's path afterwards. */
  hops: readonly PathHop[];
  /** Why this pair is left as it is, or null if it is connected. */
  skipReason: string | null;
}

/** Adds `offset` to the number that ends `label`, keeping its leading zeros. */
function incrementLabel(label: string, offset: number): string {
  return label.replace(TRAILING_NUMBER, (digits) =>
    String(Number(digits) + offset).padStart(digits.length, '0'),
  );
}

function findSkipReason(source: RangeSource, usages: readonly PortUsage[]): string | null {
  if (usages.some((usage) => usage.mappingId === source.mappingId)) return 'Already connected';
  if (usages[0]) return `The panel port goes to ${formatMappingSource(usages[0])}`;
  const panelHop = source.hops.find((hop) => hop.deviceType === 'patch_panel');
  if (panelHop) return `The switch port goes to ${formatHopInSentence(panelHop)}`;
  const { status } = traceCablePath(source.hops, source.port.portId);
  return status === 'broken' ? 'The switch port has a broken path' : null;
}

/** An existing label on the cable in the switch port is kept. */
function connectPanelPort(
  source: RangeSource,
  panelPort: PickedPort,
  cableLabel: string | null,
): PathHop[] {
  const hops = insertHop(source.hops, panelPort, source.port);
  const switchCableHop = findSwitchCableHop(hops, source.port.portId);
  return hops.map((hop) =>
    hop === switchCableHop ? { ...hop, cableLabel: hop.cableLabel ?? cableLabel } : hop,
  );
}

/** Returns why the runs are too short for `portCount`, or null if they are long enough. */
export function describeRangeShortfall(
  { panelPorts, sources }: RangePorts,
  portCount: number,
): string | null {
  const shorterRun = panelPorts.length <= sources.length ? panelPorts : sources;
  const firstPort = shorterRun[0]?.port;
  if (!firstPort || shorterRun.length >= portCount) return null;
  const availablePorts = formatCount(shorterRun.length, 'port');
  return `${firstPort.deviceName} has only ${availablePorts} from port ${firstPort.portLabel} on.`;
}

/** Pairs the runs in order. A pair with recorded cabling is skipped, never overwritten. */
export function planRangeConnections(
  { panelPorts, sources }: RangePorts,
  { portCount, firstCableLabel }: Pick<RangeFields, 'portCount' | 'firstCableLabel'>,
): RangeConnection[] {
  return panelPorts.slice(0, portCount).flatMap(({ port: panelPort, usages }, index) => {
    const source = sources[index];
    if (!source) return [];
    const skipReason = findSkipReason(source, usages);
    const cableLabel = firstCableLabel && incrementLabel(firstCableLabel, index);
    const hops =
      skipReason === null ? connectPanelPort(source, panelPort, cableLabel) : source.hops;
    return { mappingId: source.mappingId, panelPort, sourcePort: source.port, hops, skipReason };
  });
}

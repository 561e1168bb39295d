import type { AutoMapSource, AutoMapTarget } from '@/types/autoMap';

import { groupPortsByMember, type PositionedPort, type StackMember } from '../portLayout';
import { listPortRun } from '../portRuns';
import type { AutoMapOptions } from './autoMapOptions';

const MAX_ACCESS_PORT_COUNT = 48;

export interface PositionedSource {
  port: AutoMapSource;
  memberIndex: number;
  position: number;
}

type TargetQueue = Iterator<AutoMapTarget, undefined>;

interface MemberLookup {
  portByLabelKey: Map<string, AutoMapTarget>;
  accessPortByPosition: Map<number, AutoMapTarget>;
  freeUplinks: TargetQueue;
}

function createFreePortQueue(ports: readonly AutoMapTarget[]): TargetQueue {
  return ports.filter((port) => port.mappedFrom === null && !port.isFaulty).values();
}

/**
 * A port list marks no uplinks, so an unmarked source may take the uplink that has its label,
 * unless a larger switch has an access port with that label: `Gi1/0/25`.
 */
function canMatchByLabel({ port, bankIndex, position }: PositionedPort<AutoMapTarget>): boolean {
  return !port.isUplink || bankIndex > 0 || position > MAX_ACCESS_PORT_COUNT;
}

function createMemberLookup({
  ports,
  accessPorts,
  uplinks,
}: StackMember<AutoMapTarget>): MemberLookup {
  return {
    portByLabelKey: new Map(ports.filter(canMatchByLabel).map(({ port }) => [port.labelKey, port])),
    accessPortByPosition: new Map(accessPorts.map(({ port, position }) => [position, port])),
    freeUplinks: createFreePortQueue(uplinks.map(({ port }) => port)),
  };
}

/**
 * Returns a function that gives each source, called in order, its counterpart on the target. A
 * counterpart by position may be taken; uplinks and consecutive ports come from the free ones.
 */
export function createTargetFinder(
  targetPorts: readonly AutoMapTarget[],
  firstSourceMemberIndex: number,
  { method, startPortId }: Pick<AutoMapOptions, 'method' | 'startPortId'>,
): (source: PositionedSource) => AutoMapTarget | undefined {
  const members = groupPortsByMember(targetPorts);
  const lookupByMemberIndex = new Map(
    members.map((member) => [member.index, createMemberLookup(member)]),
  );
  const startMember = members.find(({ ports }) =>
    ports.some(({ port }) => port.id === startPortId),
  );
  const memberOffset = startMember ? startMember.index - firstSourceMemberIndex : 0;

  const orderedPorts = members.flatMap(({ ports }) => ports.map(({ port }) => port));
  const consecutivePorts = createFreePortQueue(listPortRun(orderedPorts, startPortId));

  return ({ port, memberIndex, position }) => {
    const member = lookupByMemberIndex.get(memberIndex + memberOffset);
    if (port.isUplink) return member?.freeUplinks.next().value;
    if (method === 'consecutive') return consecutivePorts.next().value;
    // On a chassis with unrecorded ports, an equal label is more reliable than a counted position.
    return member?.portByLabelKey.get(port.labelKey) ?? member?.accessPortByPosition.get(position);
  };
}

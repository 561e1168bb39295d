import type { LocatedCable } from '@/lib/queries/cutoverCables';
import { getSourcePort } from '@/lib/rules/cablePathEdits';
import { STATES_AT_DESTINATION } from '@/lib/rules/mappingTransitions';

interface LocatedPort {
  deviceId: string | null;
  deviceName: string;
  portId: string | null;
  portLabel: string;
  location: string | null;
}

export interface RouteEnd extends LocatedPort {
  /** "Unplug from" */
  heading: string;
}

/** The two ports between which a cable moves. */
export interface CableRoute {
  from: RouteEnd;
  to: RouteEnd;
}

function locateSource(cable: LocatedCable): LocatedPort {
  return { ...getSourcePort(cable), location: cable.sourceLocation };
}

function locateDestination(cable: LocatedCable): LocatedPort {
  return {
    deviceId: cable.destDeviceId,
    deviceName: cable.destDeviceName ?? '',
    portId: cable.destPortId,
    portLabel: cable.destPortLabel ?? '',
    location: cable.destLocation,
  };
}

/** Only a cable that is waiting to be moved gets headings that read as an instruction. */
function getMoveHeadings({ state }: LocatedCable): [from: string, to: string] {
  if (STATES_AT_DESTINATION.includes(state)) return ['Was in', 'Now in'];
  return state === 'rolled_back' ? ['Back in', 'Planned for'] : ['Unplug from', 'Plug into'];
}

export function getMoveRoute(cable: LocatedCable): CableRoute {
  const [fromHeading, toHeading] = getMoveHeadings(cable);
  return {
    from: { ...(cable.occupiedPort ?? locateSource(cable)), heading: fromHeading },
    to: { ...locateDestination(cable), heading: toHeading },
  };
}

export function getBackOutRoute(cable: LocatedCable): CableRoute {
  return {
    from: { ...(cable.occupiedPort ?? locateDestination(cable)), heading: 'Unplug from' },
    to: { ...locateSource(cable), heading: 'Plug back into' },
  };
}

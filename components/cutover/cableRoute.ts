import type { LocatedCable } from '@/lib/queries/cutoverCables';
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

function getSourcePort(cable: LocatedCable): LocatedPort {
  return {
    deviceId: cable.sourceDeviceId,
    deviceName: cable.sourceDeviceName,
    portId: cable.sourcePortId,
    portLabel: cable.sourcePortLabel,
    location: cable.sourceLocation,
  };
}

function getDestinationPort(cable: LocatedCable): LocatedPort {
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
    from: { ...(cable.occupiedPort ?? getSourcePort(cable)), heading: fromHeading },
    to: { ...getDestinationPort(cable), heading: toHeading },
  };
}

export function getBackOutRoute(cable: LocatedCable): CableRoute {
  return {
    from: { ...(cable.occupiedPort ?? getDestinationPort(cable)), heading: 'Unplug from' },
    to: { ...getSourcePort(cable), heading: 'Plug back into' },
  };
}

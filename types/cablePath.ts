import type { CableHop, DeviceType } from './entities';

/** A hop with its port and device. Those fields are null after the port was deleted. */
export interface PathHop extends Pick<CableHop, 'portId' | 'cableLabel'> {
  portLabel: string | null;
  deviceId: string | null;
  deviceName: string | null;
  deviceType: DeviceType | null;
}

/** A stored hop joined with its port and device. */
export interface CableHopRow extends PathHop, Pick<CableHop, 'id' | 'mappingId' | 'seq'> {}

/** A port and the mapping whose path runs through it. */
export interface PortUsage {
  portId: string | null;
  mappingId: string;
  sourceDeviceName: string;
  sourcePortLabel: string;
}

import type { DeviceType } from './entities';

/** A port with the labels that name it on screen. */
export interface PortReference {
  portId: string;
  portLabel: string;
  deviceName: string;
}

/** A port as a picker returns it. With a cable label it is a `PathHop`. */
export interface PickedPort extends PortReference {
  deviceId: string;
  deviceType: DeviceType;
}

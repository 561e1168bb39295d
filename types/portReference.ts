/** A port with the labels that name it on screen. */
export interface PortReference {
  portId: string;
  portLabel: string;
  deviceName: string;
}

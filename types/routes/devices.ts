import type { Device } from '../entities';

export type DeviceRoutes = {
  Devices: undefined;
  DeviceDetail: { deviceId: string };
  /** Without `deviceId`, creates a device that starts from `defaults`. */
  DeviceEditor: {
    deviceId?: string;
    defaults?: Partial<Pick<Device, 'type' | 'role' | 'assetTag'>>;
  };
  PortEditor: { deviceId: string; portIds: string[] };
  Racks: undefined;
  Comparison: undefined;
};

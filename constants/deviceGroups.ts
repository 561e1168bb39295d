import type { Device } from '@/types/entities';

export interface DeviceGroup extends Pick<Device, 'type' | 'role'> {
  title: string;
  /** The label of its filter chip. */
  shortTitle: string;
}

/** In the order of the device list. */
export const DEVICE_GROUPS: readonly DeviceGroup[] = [
  { type: 'switch', role: 'current', title: 'Current switches', shortTitle: 'Current' },
  { type: 'switch', role: 'target', title: 'Target switches', shortTitle: 'Target' },
  { type: 'switch', role: 'none', title: 'Other switches', shortTitle: 'Other switches' },
  { type: 'patch_panel', role: 'none', title: 'Patch panels', shortTitle: 'Panels' },
  { type: 'endpoint', role: 'none', title: 'Endpoints', shortTitle: 'Endpoints' },
];

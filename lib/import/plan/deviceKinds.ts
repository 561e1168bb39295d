import type { Device } from '@/types/entities';

/** The device that each column of a row names. */
export const DEVICE_KINDS = {
  current: { type: 'switch', role: 'current', label: 'a current switch' },
  target: { type: 'switch', role: 'target', label: 'a target switch' },
  none: { type: 'switch', role: 'none', label: 'a switch that is neither current nor target' },
  patch_panel: { type: 'patch_panel', role: 'none', label: 'a patch panel' },
  endpoint: { type: 'endpoint', role: 'none', label: 'an endpoint' },
} as const;

export type DeviceKind = keyof typeof DEVICE_KINDS;

export function getDeviceKind({ type, role }: Pick<Device, 'type' | 'role'>): DeviceKind {
  return type === 'switch' ? role : type;
}

import type { Device } from '@/types/entities';

/** The devices that one picker offers. */
export interface PickableDeviceKind extends Pick<Device, 'type' | 'role'> {
  /** In lowercase, for use in a sentence. */
  noun: string;
  /** The sizes in which the picker can create such a device from a name alone. */
  quickPortCounts: readonly number[];
}

export const DEVICE_KINDS = {
  currentSwitch: { type: 'switch', role: 'current', noun: 'current switch', quickPortCounts: [] },
  targetSwitch: { type: 'switch', role: 'target', noun: 'target switch', quickPortCounts: [] },
  otherSwitch: { type: 'switch', role: 'none', noun: 'far-end switch', quickPortCounts: [24, 48] },
  patchPanel: { type: 'patch_panel', role: 'none', noun: 'patch panel', quickPortCounts: [24, 48] },
  endpoint: { type: 'endpoint', role: 'none', noun: 'endpoint', quickPortCounts: [1] },
} as const satisfies Record<string, PickableDeviceKind>;

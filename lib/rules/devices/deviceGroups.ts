import { DEVICE_GROUPS, type DeviceGroup } from '@/constants/deviceGroups';
import type { Device } from '@/types/entities';

export type DeviceKind = Pick<Device, 'type' | 'role'>;

export interface CountedDeviceGroup extends DeviceGroup {
  count: number;
}

export function isSameKind(left: DeviceKind, right: DeviceKind | null): boolean {
  return left.type === right?.type && left.role === right.role;
}

export function isSinglePortEndpoint(device: Pick<Device, 'type' | 'portCount'>): boolean {
  return device.type === 'endpoint' && device.portCount === 1;
}

/** Returns the kind that a new device starts as: a target while only current switches exist. */
export function suggestDeviceKind(existingKinds: readonly DeviceKind[]): DeviceKind {
  const roles = existingKinds.map((kind) => kind.role);
  const lacksTarget = roles.includes('current') && !roles.includes('target');
  return { type: 'switch', role: lacksTarget ? 'target' : 'current' };
}

/** Returns the groups that have devices, in list order. */
export function listCountedGroups(
  counts: readonly (DeviceKind & { count: number })[],
): CountedDeviceGroup[] {
  return DEVICE_GROUPS.flatMap((group) =>
    counts.filter((row) => isSameKind(row, group)).map(({ count }) => ({ ...group, count })),
  );
}

/** Returns the devices group by group, each group after its title. */
export function insertGroupTitles<Item extends DeviceKind>(
  devices: readonly Item[],
): (Item | string)[] {
  return DEVICE_GROUPS.flatMap((group) => {
    const groupDevices = devices.filter((device) => isSameKind(device, group));
    return groupDevices.length > 0 ? [group.title, ...groupDevices] : [];
  });
}

export function countDevices(groups: readonly CountedDeviceGroup[]): number {
  return groups.reduce((sum, group) => sum + group.count, 0);
}

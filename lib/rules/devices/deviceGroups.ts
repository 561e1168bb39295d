import { DEVICE_GROUPS, type DeviceGroup } from '@/constants/deviceGroups';
import type { Device } from '@/types/entities';

export type DeviceKind = Pick<Device, 'type' | 'role'>;

export interface CountedDeviceGroup extends DeviceGroup {
  count: number;
}

export function isSameKind(left: DeviceKind, right: DeviceKind | null): boolean {
  return left.type === right?.type && left.role === right.role;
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
export function insertGroupTitles(devices: readonly Device[]): (Device | string)[] {
  return DEVICE_GROUPS.flatMap((group) => {
    const groupDevices = devices.filter((device) => isSameKind(device, group));
    return groupDevices.length > 0 ? [group.title, ...groupDevices] : [];
  });
}

export function countDevices(groups: readonly CountedDeviceGroup[]): number {
  return groups.reduce((sum, group) => sum + group.count, 0);
}

import { DEVICE_GROUPS, type DeviceGroup } from '@/constants/deviceGroups';
import { formatCount } from '@/lib/format/numbers';
import { joinSummary } from '@/lib/format/recordLabels';
import type { Device, DeviceType } from '@/types/entities';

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

/** Counts the devices of all groups, or of those of one `type`. */
export function countDevices(groups: readonly CountedDeviceGroup[], type?: DeviceType): number {
  return groups
    .filter((group) => type === undefined || group.type === type)
    .reduce((sum, group) => sum + group.count, 0);
}

/** "2 switches · 4 panels · 66 endpoints" */
export function describeDeviceCounts(groups: readonly CountedDeviceGroup[]): string {
  return joinSummary([
    formatCount(countDevices(groups, 'switch'), 'switch', 'switches'),
    formatCount(countDevices(groups, 'patch_panel'), 'panel'),
    formatCount(countDevices(groups, 'endpoint'), 'endpoint'),
  ]);
}

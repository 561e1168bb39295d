import { DEVICE_ROLE_LABELS, DEVICE_TYPE_LABELS } from '@/constants/labels';
import { formatDeviceLocation } from '@/lib/rules/deviceLocation';
import { isSinglePortEndpoint } from '@/lib/rules/devices/deviceGroups';
import type { Device } from '@/types/entities';

import { formatCount } from './numbers';
import { joinSummary } from './recordLabels';

/** ["C9300-48P · 112 ports", "Rack A, U38 · SW-0042"], without an empty line. */
export function listDeviceSummaryLines(device: Device): string[] {
  return [
    joinSummary([
      device.model,
      !isSinglePortEndpoint(device) && formatCount(device.portCount, 'port'),
    ]),
    joinSummary([formatDeviceLocation(device), device.assetTag]),
  ].filter(Boolean);
}

export function formatDeviceSummary(device: Device): string {
  return joinSummary(listDeviceSummaryLines(device));
}

/** "Current switch", "Switch" or "Patch panel" */
export function formatDeviceKind({ type, role }: Pick<Device, 'type' | 'role'>): string {
  return role === 'none' ? DEVICE_TYPE_LABELS[type] : `${DEVICE_ROLE_LABELS[role]} switch`;
}

/** "Target switch · C9300-48P · SW-0042", for a list that mixes kinds of devices. */
export function formatDeviceOption(device: Device): string {
  return joinSummary([formatDeviceKind(device), device.model, device.assetTag]);
}

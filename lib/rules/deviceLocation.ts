/** Where a device, or one member of a stack, is mounted. */

import { z } from 'zod';

import type { Device } from '@/types/entities';

import { parseStackMember, type MemberAddress } from './portLayout';

export type DeviceLocation = Pick<Device, 'rack' | 'uPosition' | 'uHeight' | 'memberUPositions'>;

const storedPositionsSchema = z.record(z.string(), z.number());

/** Parses `Device.memberUPositions` into U positions by member number. */
export function parseMemberUPositions(json: string | null): Record<string, number> {
  return json === null ? {} : storedPositionsSchema.parse(JSON.parse(json));
}

/** A member without a stored position takes 1U, counted down from the top of the device. */
export function getMemberUPosition(
  device: Omit<DeviceLocation, 'rack'>,
  member: MemberAddress | null,
): number | null {
  if (device.uPosition === null || member === null) return device.uPosition;
  const storedPosition = parseMemberUPositions(device.memberUPositions)[member.number];
  return storedPosition ?? Math.max(device.uPosition + device.uHeight - 1 - member.index, 1);
}

export function getMemberUHeight(deviceUHeight: number, memberCount: number): number {
  return Math.max(Math.floor(deviceUHeight / Math.max(memberCount, 1)), 1);
}

function listUPositions(device: DeviceLocation, member: MemberAddress | null): number[] {
  const uPosition = getMemberUPosition(device, member);
  if (uPosition === null) return [];
  const memberPositions = Object.values(parseMemberUPositions(device.memberUPositions));
  return member === null && memberPositions.length > 0 ? memberPositions : [uPosition];
}

/** "Rack A, U41, U35", or null. With `portLabel`, the only U is that of the port's stack member. */
export function formatDeviceLocation(
  device: DeviceLocation,
  portLabel?: string | null,
): string | null {
  const uPositions = listUPositions(device, portLabel ? parseStackMember(portLabel) : null);
  const uLabels = uPositions.map((uPosition) => `U${uPosition}`);
  return [device.rack, ...uLabels].filter(Boolean).join(', ') || null;
}

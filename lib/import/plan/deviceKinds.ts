import { DEVICE_KINDS } from '@/constants/deviceKinds';
import type { Device } from '@/types/entities';

export type TypeAndRole = Pick<Device, 'type' | 'role'>;

export function isSameKind(left: TypeAndRole, right: TypeAndRole): boolean {
  return left.type === right.type && left.role === right.role;
}

/** "a target switch", "an endpoint" */
export function describeKind(device: TypeAndRole): string {
  const noun = Object.values(DEVICE_KINDS).find((kind) => isSameKind(kind, device))?.noun;
  return `${device.type === 'endpoint' ? 'an' : 'a'} ${noun}`;
}

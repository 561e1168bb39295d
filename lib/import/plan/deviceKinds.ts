import { DEVICE_KINDS } from '@/constants/deviceKinds';
import { isSameKind, type DeviceKind } from '@/lib/rules/devices/deviceGroups';

/** "a target switch", "an endpoint" */
export function describeKind(device: DeviceKind): string {
  const noun = Object.values(DEVICE_KINDS).find((kind) => isSameKind(kind, device))?.noun;
  return `${device.type === 'endpoint' ? 'an' : 'a'} ${noun}`;
}

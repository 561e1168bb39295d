import { DEVICE_ROLE_LABELS, DEVICE_TYPE_LABELS } from '@/constants/labels';
import type { Device } from '@/types/entities';

/** "Target switch" or "Patch panel". */
export function describeDeviceKind({ type, role }: Device): string {
  return role === 'none' ? DEVICE_TYPE_LABELS[type] : `${DEVICE_ROLE_LABELS[role]} switch`;
}

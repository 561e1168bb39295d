import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { DEVICE_ROLE_LABELS, DEVICE_TYPE_LABELS } from '@/constants/labels';
import type { Device } from '@/types/entities';

/** The role of a current or target switch; the type of any other device. */
export function DeviceBadge({ device: { type, role } }: { device: Device }): ReactElement {
  return (
    <Badge
      label={role === 'none' ? DEVICE_TYPE_LABELS[type] : DEVICE_ROLE_LABELS[role]}
      tone={role === 'target' ? 'accent' : 'neutral'}
    />
  );
}

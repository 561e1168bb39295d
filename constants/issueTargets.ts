import type { IssueTarget } from '@/types/entities';
import type { IconName } from '@/types/ui';

import { SECTIONS } from './sections';

/** The name and icon of each kind of record that an issue can be linked to. */
export const ISSUE_TARGETS: Record<IssueTarget['targetType'], { label: string; icon: IconName }> = {
  mapping: { label: 'Cable', icon: SECTIONS.PortMap.icon },
  device: { label: 'Device', icon: SECTIONS.Devices.icon },
  step: { label: 'Step', icon: SECTIONS.Checklist.icon },
};

/** The tone and icon of each state. State is never shown by color alone. */

import type { FindingSeverity } from '@/types/comparison';
import type {
  DeviceType,
  IssueSeverity,
  MappingState,
  ProjectStatus,
  StepState,
} from '@/types/entities';
import type { IconName } from '@/types/ui';

import type { Tone } from './palette';

export interface Appearance {
  tone: Tone;
  icon: IconName;
}

export const PROJECT_STATUS_APPEARANCE: Record<ProjectStatus, Appearance> = {
  planning: { tone: 'info', icon: 'pencil-ruler' },
  in_cutover: { tone: 'warning', icon: 'lightning-bolt' },
  signed_off: { tone: 'success', icon: 'check-decagram-outline' },
};

export const MAPPING_STATE_APPEARANCE: Record<MappingState, Appearance> = {
  unmapped: { tone: 'neutral', icon: 'minus' },
  mapped: { tone: 'info', icon: 'arrow-right' },
  moved: { tone: 'warning', icon: 'swap-horizontal' },
  verified: { tone: 'success', icon: 'check' },
  failed: { tone: 'danger', icon: 'close' },
  rolled_back: { tone: 'reverted', icon: 'undo' },
};

export const STEP_STATE_APPEARANCE: Record<StepState, Appearance> = {
  pending: { tone: 'neutral', icon: 'circle-outline' },
  in_progress: { tone: 'accent', icon: 'play-outline' },
  done: { tone: 'success', icon: 'check' },
  skipped: { tone: 'warning', icon: 'skip-next-outline' },
  failed: { tone: 'danger', icon: 'close' },
};

export const ISSUE_SEVERITY_APPEARANCE: Record<IssueSeverity, Appearance> = {
  low: { tone: 'neutral', icon: 'chevron-down' },
  medium: { tone: 'info', icon: 'equal' },
  high: { tone: 'warning', icon: 'chevron-up' },
  critical: { tone: 'danger', icon: 'alert-octagon-outline' },
};

export const DEVICE_TYPE_ICONS: Record<DeviceType, IconName> = {
  switch: 'dns-outline',
  patch_panel: 'ray-start-vertex-end',
  endpoint: 'monitor',
};

export const FINDING_SEVERITY_APPEARANCE: Record<FindingSeverity, Appearance> = {
  error: { tone: 'danger', icon: 'alert-circle-outline' },
  warning: { tone: 'warning', icon: 'alert-outline' },
  note: { tone: 'neutral', icon: 'information-outline' },
};

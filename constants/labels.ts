/** The words that screens, reports and exports use for each enum value. */

import type { FindingKind, FindingSeverity } from '@/types/comparison';
import type {
  DeviceRole,
  DeviceType,
  IssueSeverity,
  IssueStatus,
  LinkState,
  MappingState,
  ProjectStatus,
  StepState,
  Verdict,
} from '@/types/entities';

export const PROJECT_STATUS_LABELS: Record<ProjectStatus, string> = {
  planning: 'Planning',
  in_cutover: 'In cutover',
  signed_off: 'Signed off',
};

export const DEVICE_TYPE_LABELS: Record<DeviceType, string> = {
  switch: 'Switch',
  patch_panel: 'Patch panel',
  endpoint: 'Endpoint',
};

export const DEVICE_ROLE_LABELS: Record<DeviceRole, string> = {
  current: 'Current',
  target: 'Target',
  none: 'Neither',
};

export const LINK_STATE_LABELS: Record<LinkState, string> = {
  up: 'Up',
  down: 'Down',
  disabled: 'Disabled',
};

export const MAPPING_STATE_LABELS: Record<MappingState, string> = {
  unmapped: 'Unmapped',
  mapped: 'Mapped',
  moved: 'Moved',
  verified: 'Verified',
  failed: 'Failed',
  rolled_back: 'Rolled back',
};

export const VERDICT_LABELS: Record<Verdict, string> = {
  not_in_output: 'Not in the output',
  port_mismatch: 'Wrong port',
  baseline_link_down: 'No link, as before',
  link_down: 'No link',
  vlan_mismatch: 'Wrong VLAN',
  speed_downgrade: 'Slower than before',
  mac_not_learned: 'Link up, device not seen',
  link_only: 'Link up, device not confirmed',
  passed: 'Passed',
};

export const STEP_STATE_LABELS: Record<StepState, string> = {
  pending: 'Pending',
  in_progress: 'In progress',
  done: 'Done',
  skipped: 'Skipped',
  failed: 'Failed',
};

export const ISSUE_SEVERITY_LABELS: Record<IssueSeverity, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  critical: 'Critical',
};

export const ISSUE_STATUS_LABELS: Record<IssueStatus, string> = {
  open: 'Open',
  resolved: 'Resolved',
};

export const FINDING_SEVERITY_LABELS: Record<FindingSeverity, string> = {
  error: 'Fix',
  warning: 'Check',
  note: 'Note',
};

export const FINDING_KIND_LABELS: Record<FindingKind, string> = {
  destination_used_twice: 'Used twice',
  capacity_shortfall: 'Capacity',
  unmapped_in_use: 'Unmapped',
  faulty_destination: 'Faulty port',
  vlan_mismatch: 'VLAN',
  speed_mismatch: 'Speed',
  broken_path: 'Broken path',
  shared_panel_port: 'Panel port',
  rack_overlap: 'Rack',
  unmapped_spare: 'Spare ports',
};

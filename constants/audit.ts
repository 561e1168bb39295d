/** The words, tone and icon of each audit entity and action. */

import type { AuditAction, AuditEntity } from '@/types/audit';
import type { IconName } from '@/types/ui';

import { MAPPING_STATE_APPEARANCE, STEP_STATE_APPEARANCE, type Appearance } from './appearance';

export const AUDIT_ENTITY_APPEARANCE: Record<AuditEntity, { label: string; icon: IconName }> = {
  project: { label: 'Project', icon: 'folder-outline' },
  device: { label: 'Device', icon: 'dns-outline' },
  port: { label: 'Port', icon: 'ethernet' },
  mapping: { label: 'Mapping', icon: 'ethernet-cable' },
  step: { label: 'Step', icon: 'format-list-checks' },
  issue: { label: 'Issue', icon: 'alert-outline' },
  photo: { label: 'Photo', icon: 'camera-outline' },
};

export interface AuditActionAppearance extends Appearance {
  label: string;
}

export const AUDIT_ACTION_APPEARANCE: Record<AuditAction, AuditActionAppearance> = {
  create: { label: 'Created', tone: 'accent', icon: 'plus' },
  update: { label: 'Edited', tone: 'neutral', icon: 'pencil-outline' },
  delete: { label: 'Deleted', tone: 'danger', icon: 'trash-can-outline' },
  import: { label: 'Imported', tone: 'accent', icon: 'tray-arrow-down' },
  map: { label: 'Mapped', ...MAPPING_STATE_APPEARANCE.mapped },
  auto_map: { label: 'Auto-mapped', tone: 'info', icon: 'auto-fix' },
  unmap: { label: 'Unmapped', ...MAPPING_STATE_APPEARANCE.unmapped },
  swap: { label: 'Swapped', tone: 'info', icon: 'swap-vertical' },
  exclude: { label: 'Not moving', tone: 'neutral', icon: 'cancel' },
  include: { label: 'Back in plan', tone: 'info', icon: 'playlist-plus' },
  connect: { label: 'Connected', tone: 'info', icon: 'ethernet-cable' },
  start_cutover: { label: 'Cutover started', tone: 'warning', icon: 'lightning-bolt' },
  mark_moved: { label: 'Moved', ...MAPPING_STATE_APPEARANCE.moved },
  verify_pass: { label: 'Verified', ...MAPPING_STATE_APPEARANCE.verified },
  verify_fail: { label: 'Failed', ...MAPPING_STATE_APPEARANCE.failed },
  apply_verdicts: { label: 'Switch check', tone: 'success', icon: 'console' },
  roll_back: { label: 'Rolled back', ...MAPPING_STATE_APPEARANCE.rolled_back },
  retry: { label: 'Tried again', tone: 'info', icon: 'redo' },
  undo: { label: 'Undone', tone: 'reverted', icon: 'undo-variant' },
  retest: { label: 'Retested', tone: 'warning', icon: 'refresh' },
  change_destination: { label: 'Port changed', tone: 'info', icon: 'call-split' },
  reorder: { label: 'Reordered', tone: 'neutral', icon: 'sort' },
  start: { label: 'Step started', ...STEP_STATE_APPEARANCE.in_progress },
  complete: { label: 'Step done', ...STEP_STATE_APPEARANCE.done },
  skip: { label: 'Step skipped', ...STEP_STATE_APPEARANCE.skipped },
  fail: { label: 'Step failed', ...STEP_STATE_APPEARANCE.failed },
  resolve: { label: 'Resolved', tone: 'success', icon: 'check-circle-outline' },
  reopen: { label: 'Reopened', tone: 'warning', icon: 'lock-open-variant-outline' },
  sign_off: { label: 'Signed off', tone: 'success', icon: 'check-decagram-outline' },
  archive: { label: 'Archived', tone: 'neutral', icon: 'archive-outline' },
  restore: { label: 'Restored', tone: 'neutral', icon: 'archive-arrow-up-outline' },
};

/** For an action that only an altered log can contain. */
export const UNKNOWN_ACTION_APPEARANCE: AuditActionAppearance = {
  label: 'Unknown',
  tone: 'neutral',
  icon: 'help',
};

/** Replaces the action on the first entry that fails verification. */
export const BROKEN_ENTRY_APPEARANCE: AuditActionAppearance = {
  label: 'Altered',
  tone: 'danger',
  icon: 'shield-alert-outline',
};

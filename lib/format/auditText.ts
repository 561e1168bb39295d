/** Readable text for audit entries. Every function also accepts the values of an altered log. */

import {
  AUDIT_ACTION_APPEARANCE,
  AUDIT_ENTITY_APPEARANCE,
  UNKNOWN_ACTION_APPEARANCE,
  type AuditActionAppearance,
} from '@/constants/audit';
import {
  DEVICE_ROLE_LABELS,
  DEVICE_TYPE_LABELS,
  ISSUE_SEVERITY_LABELS,
  ISSUE_STATUS_LABELS,
  LINK_STATE_LABELS,
  MAPPING_STATE_LABELS,
  PROJECT_STATUS_LABELS,
  STEP_STATE_LABELS,
  VERDICT_LABELS,
} from '@/constants/labels';
import { isIsoDateTime } from '@/lib/rules/isoDateTime';
import { formatSpeed } from '@/lib/rules/speeds';
import { formatVlan } from '@/lib/rules/vlans';
import type { AuditChainStatus, AuditValues } from '@/types/audit';

import { formatFullDateTime } from './dates';
import { joinSummary } from './recordLabels';

type TextFormatter = (text: string) => string;
type OptionalValues = AuditValues | null | undefined;

const ACTION_APPEARANCES = new Map(Object.entries(AUDIT_ACTION_APPEARANCE));
const ENTITY_APPEARANCES = new Map(Object.entries(AUDIT_ENTITY_APPEARANCE));

/** The fields whose label does not follow from their name. */
const FIELD_LABELS = new Map([
  ['isExcluded', 'Not moving'],
  ['linkState', 'Link'],
  ['macAddresses', 'MAC addresses'],
  ['memberUPositions', 'Member U positions'],
  ['operatorName', 'Operator'],
  ['stepState', 'State'],
  ['targetLabel', 'Linked to'],
  ['verdict', 'Switch check'],
]);

function createEnumFormatter(labels: Record<string, string>): TextFormatter {
  const labelByValue = new Map(Object.entries(labels));
  return (value) => labelByValue.get(value) ?? value;
}

const FORMATTER_BY_FIELD = new Map([
  ['state', createEnumFormatter(MAPPING_STATE_LABELS)],
  ['stepState', createEnumFormatter(STEP_STATE_LABELS)],
  ['status', createEnumFormatter({ ...PROJECT_STATUS_LABELS, ...ISSUE_STATUS_LABELS })],
  ['severity', createEnumFormatter(ISSUE_SEVERITY_LABELS)],
  ['role', createEnumFormatter(DEVICE_ROLE_LABELS)],
  ['type', createEnumFormatter(DEVICE_TYPE_LABELS)],
  ['verdict', createEnumFormatter(VERDICT_LABELS)],
  ['linkState', createEnumFormatter(LINK_STATE_LABELS)],
  ['vlan', formatVlan],
  ['allowedVlans', formatVlan],
  ['baselineVlan', formatVlan],
  ['destinationVlan', formatVlan],
  ['speed', formatSpeed],
  ['baselineSpeed', formatSpeed],
  ['destinationSpeed', formatSpeed],
]);

export function getAuditActionAppearance(action: string): AuditActionAppearance {
  return ACTION_APPEARANCES.get(action) ?? UNKNOWN_ACTION_APPEARANCE;
}

export function formatAuditEntity(entity: string): string {
  return ENTITY_APPEARANCES.get(entity)?.label ?? 'Unknown';
}

/** "Voice VLAN" for `voiceVlan`, "Uplink" for `isUplink`. */
export function formatAuditField(fieldName: string): string {
  const words = fieldName
    .replace(/^is(?=[A-Z])/, '')
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
    .replace(/\bvlan/g, 'VLAN')
    .trim();
  return FIELD_LABELS.get(fieldName) ?? words.charAt(0).toUpperCase() + words.slice(1);
}

export function formatAuditValue(fieldName: string, value: AuditValues[string]): string {
  if (value === null) return 'None';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return String(value);
  const formatText = FORMATTER_BY_FIELD.get(fieldName);
  if (formatText) return formatText(value);
  return isIsoDateTime(value) ? formatFullDateTime(value) : value;
}

export interface FieldChange {
  fieldName: string;
  label: string;
  /** Null when the entry did not record that side. */
  before: string | null;
  after: string | null;
}

function formatRecordedValue(fieldName: string, values: OptionalValues): string | null {
  const value = values?.[fieldName];
  return value === undefined ? null : formatAuditValue(fieldName, value);
}

/** Pairs the readable values of each field. Omits a field that is unchanged, or empty on both sides. */
export function listFieldChanges(before: OptionalValues, after: OptionalValues): FieldChange[] {
  return Object.keys({ ...before, ...after })
    .filter((fieldName) => before?.[fieldName] !== after?.[fieldName])
    .filter((fieldName) => (before?.[fieldName] ?? after?.[fieldName] ?? null) !== null)
    .map((fieldName) => ({
      fieldName,
      label: formatAuditField(fieldName),
      before: formatRecordedValue(fieldName, before),
      after: formatRecordedValue(fieldName, after),
    }));
}

/** "State: Moved → Rolled back" */
export function formatFieldChange({ label, before, after }: FieldChange): string {
  return `${label}: ${[before, after].filter((side) => side !== null).join(' → ')}`;
}

/** "State: Moved → Rolled back · Reason: No link" */
export function formatFieldChanges(before: OptionalValues, after: OptionalValues): string {
  return joinSummary(listFieldChanges(before, after).map(formatFieldChange));
}

export function formatChainStatus({ brokenAtSeq }: Pick<AuditChainStatus, 'brokenAtSeq'>): string {
  return brokenAtSeq === null ? 'History intact' : `Integrity broken at #${brokenAtSeq}`;
}

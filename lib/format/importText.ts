/** The words in which the preview and the summary describe an import. */

import { FIELD_LABELS, NOT_MOVING } from '@/constants/csvFields';
import { LINK_STATE_LABELS } from '@/constants/labels';
import { formatSpeed } from '@/lib/rules/speeds';
import { describeVlan, formatVlan } from '@/lib/rules/vlans';
import type {
  ImportReport,
  PlannedRow,
  PortRecord,
  PortValues,
  RowRejection,
  ValueChange,
} from '@/types/portImport';

import { formatCount } from './numbers';
import { joinSummary } from './recordLabels';

/** Returns the number of rows that create or update something. */
export function countImportedRows({ rowCounts }: ImportReport): number {
  return rowCounts.created + rowCounts.updated;
}

function formatMacCount(macAddresses: string): string {
  return formatCount(macAddresses.split(' ').length, 'MAC address', 'MAC addresses');
}

export function formatImportValue(field: keyof PortValues, value: string): string {
  if (/vlan/i.test(field)) return formatVlan(value);
  return /speed/i.test(field) ? formatSpeed(value) : value;
}

function describeValues(values: PortValues): string {
  const { destinationDevice, destinationPort } = values;
  return joinSummary([
    destinationPort === NOT_MOVING && NOT_MOVING,
    destinationDevice && `To ${destinationDevice} ${destinationPort}`,
    values.linkState && LINK_STATE_LABELS[values.linkState],
    values.vlan && describeVlan(values.vlan),
    values.voiceVlan && `Voice ${formatVlan(values.voiceVlan)}`,
    values.allowedVlans && `Allows ${formatVlan(values.allowedVlans)}`,
    values.speed && formatSpeed(values.speed),
    values.description,
    values.endpoint !== values.description && values.endpoint,
    values.patchPanel && `${values.patchPanel} ${values.panelPort}`,
    values.cableLabel && `Cable ${values.cableLabel}`,
    values.assetTag && `Asset tag ${values.assetTag}`,
    values.macAddresses && formatMacCount(values.macAddresses),
  ]);
}

function describeChange({ field, before, after }: ValueChange): string {
  if (field === 'macAddresses')
    return `${before ? 'Now shows' : 'Shows'} ${after.includes(' ') ? formatMacCount(after) : after}`;
  const previousText = before === undefined ? '' : `${formatImportValue(field, before)} → `;
  return `${FIELD_LABELS[field]} ${previousText}${formatImportValue(field, after)}`;
}

/** Returns what a row holds, what it changes, or why it is left out. */
export function describePlannedRow({ record, outcome, changes, rejection }: PlannedRow): string {
  if (rejection) return rejection.message;
  if (outcome === 'unchanged') return 'Already in the project.';
  if (outcome === 'created') return describeValues(record.values) || 'No details';
  // A baseline value normally changes together with the port's own.
  const ownChanges = changes.filter(({ field }) => !field.startsWith('baseline'));
  return joinSummary((ownChanges.length > 0 ? ownChanges : changes).map(describeChange));
}

/** "Line 7: VLAN 5000 is out of range. Use 1 to 4094." */
export function formatRejection({ lineNumber }: PortRecord, { message }: RowRejection): string {
  return lineNumber === null ? message : `Line ${lineNumber}: ${message}`;
}

/** The words in which the preview and the summary describe an import. */

import { DEVICE_TYPE_ICONS } from '@/constants/appearance';
import { FIELD_LABELS, NOT_MOVING } from '@/constants/csvFields';
import { LINK_STATE_LABELS } from '@/constants/labels';
import { formatPortReference, joinSummary } from '@/lib/format/recordLabels';
import { LOGICAL_INTERFACE_REJECTION } from '@/lib/import/rowRejections';
import { formatSpeed } from '@/lib/rules/speeds';
import { describeVlan, formatVlan } from '@/lib/rules/vlans';
import type { DeviceRole, DeviceType } from '@/types/entities';
import type {
  ImportReport,
  ImportSource,
  PlannedRow,
  PortRecord,
  PortValues,
  RowRejection,
  ValueChange,
} from '@/types/portImport';
import type { IconName } from '@/types/ui';

import { formatAuditValue } from './auditText';
import { formatNameList } from './nameList';
import { formatCount, formatNumber } from './numbers';

type Nouns = [singular: string, plural?: string];

/** Returns the number of rows that create or update something. */
export function countImportedRows({ rowCounts }: ImportReport): number {
  return rowCounts.created + rowCounts.updated;
}

/** "68 rows" of a CSV file, or "104 ports" of switch output. */
export function formatImportedCount(source: ImportSource, rowCount: number): string {
  return formatCount(rowCount, source.kind === 'csv' ? 'row' : 'port');
}

/** "Imported 68 rows · 2 rejected" */
export function describeImportResult(source: ImportSource, report: ImportReport): string {
  const rejectedCount = report.rowCounts.error;
  return joinSummary([
    `Imported ${formatImportedCount(source, countImportedRows(report))}`,
    rejectedCount > 0 && `${formatNumber(rejectedCount)} rejected`,
  ]);
}

function formatMacCount(macAddresses: string): string {
  return formatCount(macAddresses.split(' ').length, 'MAC');
}

function describeValues(values: PortValues): string {
  const { destinationDevice, destinationPort, patchPanel, panelPort } = values;
  return joinSummary([
    destinationPort === NOT_MOVING && NOT_MOVING,
    destinationDevice &&
      destinationPort &&
      `To ${formatPortReference(destinationDevice, destinationPort)}`,
    values.linkState && LINK_STATE_LABELS[values.linkState],
    values.vlan && describeVlan(values.vlan),
    values.voiceVlan && `Voice ${formatVlan(values.voiceVlan)}`,
    values.allowedVlans && `Allows ${formatVlan(values.allowedVlans)}`,
    values.speed && formatSpeed(values.speed),
    values.description,
    values.endpoint !== values.description && values.endpoint,
    patchPanel && panelPort && formatPortReference(patchPanel, panelPort),
    values.cableLabel && `Cable ${values.cableLabel}`,
    values.assetTag && `Asset tag ${values.assetTag}`,
    values.macAddresses && formatMacCount(values.macAddresses),
  ]);
}

function describeChange({ field, before, after }: ValueChange): string {
  if (field === 'macAddresses') {
    return `${before ? 'Now shows' : 'Shows'} ${after.includes(' ') ? formatMacCount(after) : after}`;
  }
  const previousText = before === undefined ? '' : `${formatAuditValue(field, before)} → `;
  return `${FIELD_LABELS[field]} ${previousText}${formatAuditValue(field, after)}`;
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

export interface ImportEffect {
  icon: IconName;
  /** "4 target switches" */
  title: string;
  /** The first few names, for devices. */
  detail: string;
}

/** Lists what an import adds and changes, without the kinds of which there are none. */
export function listImportEffects(report: ImportReport): ImportEffect[] {
  function describeCount(icon: IconName, count: number, nouns: Nouns, detail = ''): ImportEffect[] {
    return count === 0 ? [] : [{ icon, title: formatCount(count, ...nouns), detail }];
  }

  function describeDevices(
    icon: IconName,
    kind: DeviceRole | DeviceType,
    nouns: Nouns,
  ): ImportEffect[] {
    const names = report.createdDevices
      .filter(({ type, role }) => type === kind || role === kind)
      .map((device) => device.name);
    return describeCount(icon, names.length, nouns, formatNameList(names));
  }

  if (countImportedRows(report) === 0) {
    return [{ icon: 'equal', title: 'No changes', detail: 'No row adds anything to the project.' }];
  }
  const logicalRows = report.rows.filter((row) => row.rejection === LOGICAL_INTERFACE_REJECTION);
  return [
    describeDevices(DEVICE_TYPE_ICONS.switch, 'current', [
      'new current switch',
      'new current switches',
    ]),
    describeDevices(DEVICE_TYPE_ICONS.switch, 'target', [
      'new target switch',
      'new target switches',
    ]),
    describeDevices(DEVICE_TYPE_ICONS.patch_panel, 'patch_panel', ['new patch panel']),
    describeDevices(DEVICE_TYPE_ICONS.endpoint, 'endpoint', ['new endpoint']),
    describeCount('ethernet', report.createdSwitchPortCount, ['new switch port']),
    describeCount('pencil-outline', report.rowCounts.updated, ['port updated', 'ports updated']),
    describeCount('arrow-right', report.mappedCount, ['port mapped', 'ports mapped']),
    describeCount('cancel', report.excludedCount, ['port not moving', 'ports not moving']),
    describeCount('cable-data', report.cablePathCount, ['cable path']),
    describeCount('minus', logicalRows.length, [
      'logical interface skipped',
      'logical interfaces skipped',
    ]),
  ].flat();
}

/** The checks that a row passes before it changes the draft, so that an invalid row creates nothing. */

import { FIELD_LABELS, NOT_MOVING } from '@/constants/csvFields';
import { DEVICE_KINDS } from '@/constants/deviceKinds';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_PORTS_PER_DEVICE } from '@/constants/limits';
import { formatNumber } from '@/lib/format/numbers';
import { quoteValue } from '@/lib/format/quoteValue';
import { formatMappingSource, formatPortInSentence } from '@/lib/format/recordLabels';
import { isSameKind, type DeviceKind } from '@/lib/rules/devices/deviceGroups';
import { foldCase } from '@/lib/rules/text';
import type { PortRecord, PortValues } from '@/types/portImport';

import { describeKind } from './deviceKinds';
import type { DraftDevice, PlanDraft, RecordMatch } from './PlanDraft';
import { CABLING_FIELDS } from './valueChanges';
import { isPossiblePort } from '../csv/cellPatterns';

const NAME_FIELDS: ReadonlySet<keyof PortValues> = new Set([
  'speed',
  'destinationDevice',
  'destinationPort',
  'destinationSpeed',
  'assetTag',
  ...CABLING_FIELDS,
]);

/** A device that a row names, and the port that it uses. */
interface DeviceReference {
  kind: DeviceKind;
  name: string;
  portLabel: string | undefined;
  existing: DraftDevice | undefined;
}

function formatLengthError(field: keyof typeof FIELD_LABELS, maxLength: number): string {
  return `${FIELD_LABELS[field]} is too long. Use at most ${formatNumber(maxLength)} characters.`;
}

function findNameError(field: keyof typeof FIELD_LABELS, name: string): string | null {
  if (name.length > MAX_NAME_LENGTH) return formatLengthError(field, MAX_NAME_LENGTH);
  return name.includes('\n') ? `${quoteValue(name)} spans several lines. Put it on one.` : null;
}

function findValueError(values: PortValues): string | null {
  let field: keyof PortValues;
  for (field in values) {
    const value = values[field];
    const message = value && NAME_FIELDS.has(field) && findNameError(field, value);
    if (message) return message;
  }
  const { description = '' } = values;
  return description.length > MAX_NOTE_LENGTH
    ? formatLengthError('description', MAX_NOTE_LENGTH)
    : null;
}

function findMissingValueError({ device, port, values }: PortRecord): string | null {
  const { destinationDevice, destinationPort } = values;
  if (port === '') return 'The port is missing. Enter one, or delete the row.';
  if (device === '') return `Port ${quoteValue(port)} has no device. Enter the name of its switch.`;

  if (destinationDevice && !destinationPort) {
    return `Destination ${quoteValue(destinationDevice)} has no port. Add the port, or clear the device.`;
  }
  if (!destinationDevice && destinationPort && destinationPort !== NOT_MOVING) {
    return `Destination port ${quoteValue(destinationPort)} has no device. Add the device, or clear the port.`;
  }
  return null;
}

function listDeviceReferences(
  draft: PlanDraft,
  { device, port, values }: PortRecord,
  { sourceDevice, destinationDevice }: RecordMatch,
): DeviceReference[] {
  const isTargetRow = !values.destinationPort && sourceDevice?.device.role === 'target';
  const references: DeviceReference[] = [
    {
      kind: isTargetRow ? DEVICE_KINDS.targetSwitch : DEVICE_KINDS.currentSwitch,
      name: device,
      portLabel: port,
      existing: sourceDevice,
    },
  ];
  if (values.destinationDevice) {
    references.push({
      kind: DEVICE_KINDS.targetSwitch,
      name: values.destinationDevice,
      portLabel: values.destinationPort,
      existing: destinationDevice,
    });
  }
  if (values.patchPanel) {
    references.push({
      kind: DEVICE_KINDS.patchPanel,
      name: values.patchPanel,
      portLabel: values.panelPort,
      existing: draft.findDevice(values.patchPanel),
    });
  }
  if (values.endpoint) {
    references.push({
      kind: DEVICE_KINDS.endpoint,
      name: values.endpoint,
      portLabel: values.endpointPort,
      existing: draft.findDevice(values.endpoint),
    });
  }
  return references;
}

function isFull({ portsByKey, placeholders }: DraftDevice): boolean {
  return portsByKey.size - placeholders.size >= MAX_PORTS_PER_DEVICE;
}

function findDeviceError(draft: PlanDraft, references: readonly DeviceReference[]): string | null {
  for (const { kind, name, portLabel, existing } of references) {
    // A new device has the kind of the row's first reference to it.
    const actualKind =
      existing?.device ?? references.find((other) => foldCase(other.name) === foldCase(name))?.kind;
    if (actualKind && !isSameKind(actualKind, kind)) {
      return `${name} is ${describeKind(actualKind)}, so it cannot be ${describeKind(kind)}. Check the columns, or use another name.`;
    }
    if (existing && isFull(existing) && !draft.findPort(existing, portLabel)) {
      return `${name} has reached the limit of ${formatNumber(MAX_PORTS_PER_DEVICE)} ports. Use another device.`;
    }
  }
  return null;
}

function findDestinationError({ values }: PortRecord, match: RecordMatch): string | null {
  const { destinationDevice, destinationPort } = values;
  if (!destinationDevice || !destinationPort) return null;
  if (!match.destinationPort && !/\d/.test(destinationPort) && !isPossiblePort(destinationPort)) {
    return `Destination ${quoteValue(destinationPort)} is not a port. Enter a port or “${NOT_MOVING}”.`;
  }
  const link = match.destinationPort?.link;
  if (!link || link === match.sourcePort?.link) return null;
  return `Port already mapped from ${formatMappingSource(link.ends)}. Choose a destination other than ${formatPortInSentence(destinationPort)}.`;
}

/** Returns the first reason why the row cannot be imported, or null. */
export function findRecordError(
  draft: PlanDraft,
  record: PortRecord,
  match: RecordMatch,
): string | null {
  return (
    findMissingValueError(record) ??
    findNameError('device', record.device) ??
    findNameError('port', record.port) ??
    findValueError(record.values) ??
    findDeviceError(draft, listDeviceReferences(draft, record, match)) ??
    findDestinationError(record, match)
  );
}

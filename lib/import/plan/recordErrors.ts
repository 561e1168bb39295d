/** The checks that a row passes before it changes the draft, so that an invalid row creates nothing. */

import { FIELD_LABELS, NOT_MOVING } from '@/constants/csvFields';
import { DEVICE_KINDS } from '@/constants/deviceKinds';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_PORTS_PER_DEVICE } from '@/constants/limits';
import { formatNumber } from '@/lib/format/numbers';
import { formatMappingSource } from '@/lib/format/recordLabels';
import { isSameKind, type DeviceKind } from '@/lib/rules/devices/deviceGroups';
import { foldCase } from '@/lib/rules/text';
import type { PortRecord } from '@/types/portImport';

import { describeKind } from './deviceKinds';
import type { DraftDevice, PlanDraft } from './PlanDraft';
import { CABLING_FIELDS } from './valueChanges';
import { isPossiblePort } from '../csv/cellPatterns';
import { quoteValue } from '../quoteValue';

const NAME_FIELDS = [
  'speed',
  'destinationDevice',
  'destinationPort',
  'destinationSpeed',
  'assetTag',
  ...CABLING_FIELDS,
] as const;

/** A device that a row names, and the port that it uses. */
interface DeviceReference {
  kind: DeviceKind;
  name: string;
  portLabel: string | undefined;
}

function formatLengthError(field: keyof typeof FIELD_LABELS, maxLength: number): string {
  return `${FIELD_LABELS[field]} is too long. Use at most ${formatNumber(maxLength)} characters.`;
}

function findLengthError({ device, port, values }: PortRecord): string | null {
  if (device.length > MAX_NAME_LENGTH) return formatLengthError('device', MAX_NAME_LENGTH);
  if (port.length > MAX_NAME_LENGTH) return formatLengthError('port', MAX_NAME_LENGTH);
  if ((values.description ?? '').length > MAX_NOTE_LENGTH) {
    return formatLengthError('description', MAX_NOTE_LENGTH);
  }
  const longField = NAME_FIELDS.find((field) => (values[field] ?? '').length > MAX_NAME_LENGTH);
  return longField ? formatLengthError(longField, MAX_NAME_LENGTH) : null;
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

function findLineBreakError({ device, port, values }: PortRecord): string | null {
  const names = [device, port, values.destinationDevice, values.destinationPort];
  const name = names.find((text) => text?.includes('\n'));
  return name ? `${quoteValue(name)} spans several lines. Put it on one.` : null;
}

function listDeviceReferences(
  draft: PlanDraft,
  { device, port, values }: PortRecord,
): DeviceReference[] {
  const isTargetRow = !values.destinationPort && draft.findDevice(device)?.device.role === 'target';
  const references: DeviceReference[] = [
    {
      kind: isTargetRow ? DEVICE_KINDS.targetSwitch : DEVICE_KINDS.currentSwitch,
      name: device,
      portLabel: port,
    },
  ];
  if (values.destinationDevice)
    references.push({
      kind: DEVICE_KINDS.targetSwitch,
      name: values.destinationDevice,
      portLabel: values.destinationPort,
    });
  if (values.patchPanel)
    references.push({
      kind: DEVICE_KINDS.patchPanel,
      name: values.patchPanel,
      portLabel: values.panelPort,
    });
  if (values.endpoint)
    references.push({
      kind: DEVICE_KINDS.endpoint,
      name: values.endpoint,
      portLabel: values.endpointPort,
    });
  return references;
}

function isFull({ portsByKey, placeholders }: DraftDevice): boolean {
  return portsByKey.size - placeholders.size >= MAX_PORTS_PER_DEVICE;
}

function findDeviceError(draft: PlanDraft, record: PortRecord): string | null {
  const newReferences: DeviceReference[] = [];
  for (const reference of listDeviceReferences(draft, record)) {
    const { kind, name, portLabel } = reference;
    const existing = draft.findDevice(name);
    const actualKind =
      existing?.device ??
      newReferences.find((other) => foldCase(other.name) === foldCase(name))?.kind;
    if (actualKind && !isSameKind(actualKind, kind)) {
      return `${name} is ${describeKind(actualKind)}, so it cannot be ${describeKind(kind)}. Check the columns, or use another name.`;
    }
    if (existing && isFull(existing) && !draft.findPort(name, portLabel)) {
      return `${name} has reached the limit of ${formatNumber(MAX_PORTS_PER_DEVICE)} ports. Use another device.`;
    }
    if (!existing) newReferences.push(reference);
  }
  return null;
}

function findDestinationError(
  draft: PlanDraft,
  { device, port, values }: PortRecord,
): string | null {
  const { destinationDevice, destinationPort } = values;
  if (!destinationDevice || !destinationPort) return null;
  const destination = draft.findPort(destinationDevice, destinationPort);
  if (!destination && !/\d/.test(destinationPort) && !isPossiblePort(destinationPort)) {
    return `Destination ${quoteValue(destinationPort)} is not a port. Enter a port or “${NOT_MOVING}”.`;
  }
  const link = destination?.link;
  if (!link || link === draft.findPort(device, port)?.link) return null;
  return `Port already mapped from ${formatMappingSource(link.ends)}. Choose a destination other than ${destinationPort}.`;
}

/** Returns the first reason why the row cannot be imported, or null. */
export function findRecordError(draft: PlanDraft, record: PortRecord): string | null {
  return (
    findMissingValueError(record) ??
    findLengthError(record) ??
    findLineBreakError(record) ??
    findDeviceError(draft, record) ??
    findDestinationError(draft, record)
  );
}

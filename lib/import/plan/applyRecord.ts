import { DEVICE_KINDS } from '@/constants/deviceKinds';
import { getStateAfterEdit } from '@/lib/rules/mappingEdits';
import type { PortRecord, PortValues, ValueChange } from '@/types/portImport';

import { applyCabling } from './applyCabling';
import type { DraftDevice, DraftLink, DraftPort, PlanDraft, RecordMatch } from './PlanDraft';
import { isCablingChange, isDestinationChange, isPortField } from './valueChanges';

interface Destination {
  owner: DraftDevice;
  draftPort: DraftPort;
}

/** Returns undefined for a record without a destination, or one that is Not moving. */
function ensureDestination(
  draft: PlanDraft,
  match: RecordMatch,
  { destinationDevice, destinationPort }: PortValues,
): Destination | undefined {
  if (destinationDevice === undefined || destinationPort === undefined) return undefined;
  const owner =
    match.destinationDevice ?? draft.ensureDevice(destinationDevice, DEVICE_KINDS.targetSwitch);
  return { owner, draftPort: draft.ensurePort(owner, destinationPort) };
}

/** Without a `destination`, marks the mapping Not moving. */
function setDestination(
  draft: PlanDraft,
  link: DraftLink,
  destination: Destination | undefined,
): void {
  const { mapping, ends } = link;
  if (ends.destDeviceName !== null && ends.destPortLabel !== null) {
    const previousPort = draft.findPort(draft.findDevice(ends.destDeviceName), ends.destPortLabel);
    if (previousPort) previousPort.link = undefined;
  }
  if (destination) destination.draftPort.link = link;
  ends.destDeviceName = destination?.owner.device.name ?? null;
  ends.destPortLabel = destination?.draftPort.port.label ?? null;

  const destPortId = destination?.draftPort.port.id ?? null;
  draft.mappings.update(mapping, {
    destPortId,
    state: getStateAfterEdit(mapping.state, destPortId),
    isExcluded: !destination,
    excludedAt: destination ? null : draft.context.now,
  });
}

/** A port list can give a link state too, and Junos output gives nothing else. */
function isFirstBaselineValue({ field, before }: ValueChange): boolean {
  return before === undefined && (field === 'linkState' || field === 'baselineSpeed');
}

/** Writes the `changes` of a valid record to the draft and returns the record's port. */
export function applyRecord(
  draft: PlanDraft,
  record: PortRecord,
  match: RecordMatch,
  changes: readonly ValueChange[],
): DraftPort {
  const owner = match.sourceDevice ?? draft.ensureDevice(record.device, DEVICE_KINDS.currentSwitch);
  const source = draft.ensurePort(owner, record.port);
  const { port, link } = source;
  const destination = ensureDestination(draft, match, record.values);
  const destinationPort = destination?.draftPort.port;

  for (const { field, after } of changes) {
    if (isPortField(field)) {
      draft.ports.setField(port, field, after);
    } else if (field === 'assetTag') {
      draft.devices.setField(owner.device, field, after);
    } else if (destinationPort && field === 'destinationVlan') {
      draft.ports.setField(destinationPort, 'vlan', after);
    } else if (destinationPort && field === 'destinationSpeed') {
      draft.ports.setField(destinationPort, 'speed', after);
    }
  }
  // Only the first baseline marks uplinks, so that a later one keeps the user's correction.
  if (record.isUplink && changes.some(isFirstBaselineValue)) {
    draft.ports.setField(port, 'isUplink', true);
  }
  if (link && changes.some(isDestinationChange)) setDestination(draft, link, destination);
  if (link && changes.some(isCablingChange)) applyCabling(draft, link, record.values, changes);
  return source;
}

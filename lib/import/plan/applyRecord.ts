import { NOT_MOVING } from '@/constants/csvFields';
import { DEVICE_KINDS } from '@/constants/deviceKinds';
import type { Port } from '@/types/entities';
import type { PortRecord, PortValues, ValueChange } from '@/types/portImport';

import { applyCabling } from './applyCabling';
import type { DraftLink, DraftPort, PlanDraft } from './PlanDraft';
import { CABLING_FIELDS, PORT_FIELDS } from './valueChanges';

function applyDestination(draft: PlanDraft, link: DraftLink, values: PortValues): void {
  const { mapping, ends } = link;
  const previousPort = draft.findPort(
    ends.destDeviceName ?? undefined,
    ends.destPortLabel ?? undefined,
  );
  if (previousPort) previousPort.link = undefined;

  const { destinationDevice, destinationPort = NOT_MOVING } = values;
  const target =
    destinationDevice === undefined
      ? null
      : draft.ensureDevice(destinationDevice, DEVICE_KINDS.targetSwitch);
  const destination = target && draft.ensurePort(target, destinationPort);
  ends.destDeviceName = target?.device.name ?? null;
  ends.destPortLabel = destination?.port.label ?? null;
  if (!destination) {
    draft.mappings.update(mapping, {
      destPortId: null,
      state: 'unmapped',
      isExcluded: true,
      excludedAt: draft.context.now,
    });
    return;
  }
  destination.link = link;
  draft.mappings.update(mapping, {
    destPortId: destination.port.id,
    state: mapping.state === 'unmapped' ? 'mapped' : mapping.state,
    isExcluded: false,
    excludedAt: null,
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
  changes: readonly ValueChange[],
): DraftPort {
  const { values } = record;
  const changedFields = changes.map((change) => change.field);
  const isChanged = (field: keyof PortValues): boolean => changedFields.includes(field);
  const owner = draft.ensureDevice(record.device, DEVICE_KINDS.currentSwitch);
  const source = draft.ensurePort(owner, record.port);
  const { port, link } = source;

  // Only the first baseline marks uplinks, so that a later one keeps the user's correction.
  if (record.isUplink && changes.some(isFirstBaselineValue))
    draft.ports.update(port, { isUplink: true });
  for (const field of PORT_FIELDS.filter(isChanged)) {
    const fields: Partial<Port> = { [field]: values[field] };
    draft.ports.update(port, fields);
  }
  if (isChanged('assetTag')) draft.devices.update(owner.device, { assetTag: values.assetTag });
  if (link && (isChanged('destinationDevice') || isChanged('destinationPort')))
    applyDestination(draft, link, values);
  if (link && CABLING_FIELDS.some(isChanged)) applyCabling(draft, link, values, isChanged);

  const destination = draft.findPort(values.destinationDevice, values.destinationPort)?.port;
  if (destination && isChanged('destinationVlan'))
    draft.ports.update(destination, { vlan: values.destinationVlan });
  if (destination && isChanged('destinationSpeed'))
    draft.ports.update(destination, { speed: values.destinationSpeed });
  return source;
}

/** The writes on a device's ports that the device and port commands share. */

import { insertRows, updateRows } from '@/lib/database/bulkWrites';
import { belongsToProject, isInList } from '@/lib/database/predicates';
import { AppError } from '@/lib/errors';
import { formatPortReference } from '@/lib/format/recordLabels';
import { findPortReference } from '@/lib/queries/portReferences';
import { diffValues } from '@/lib/rules/auditValues';
import type { PlannedPort } from '@/lib/rules/devices/portPlan';
import { buildMapping, buildPort } from '@/lib/rules/newRecords';
import { createPortKeys } from '@/lib/rules/portLabels';
import type { AuditRecord } from '@/types/audit';
import type { Device, Port } from '@/types/entities';

import type { CommandScope } from './context';

export function createDeviceRecord({ id, name }: Device): AuditRecord {
  return { entity: 'device', id, label: name };
}

export function createPortRecord(device: Device, port: Pick<Port, 'id' | 'label'>): AuditRecord {
  return { entity: 'port', id: port.id, label: formatPortReference(device.name, port.label) };
}

/** Gives each port of a current switch its one mapping. */
export async function insertUnmappedMappings(
  { transaction, project, createId }: CommandScope,
  ports: readonly Port[],
): Promise<void> {
  const mappings = ports.map((port) =>
    buildMapping({ id: createId(), projectId: project.id, sourcePortId: port.id }),
  );
  await insertRows(transaction, 'mappings', mappings);
}

/** Inserts the planned ports that do not exist yet, and returns them. */
export async function insertPlannedPorts(
  scope: CommandScope,
  device: Device,
  plannedPorts: readonly PlannedPort[],
): Promise<Port[]> {
  const lastIndex = plannedPorts.reduce(
    (max, port) => Math.max(max, port.existingPort?.index ?? 0),
    0,
  );
  const ports = plannedPorts
    .filter((port) => !port.existingPort)
    .map(({ label, isUplink, isPlaceholder }, offset) =>
      buildPort({
        id: scope.createId(),
        projectId: device.projectId,
        deviceId: device.id,
        index: lastIndex + offset + 1,
        label,
        isUplink,
        isPlaceholder,
      }),
    );
  await insertRows(scope.transaction, 'ports', ports);
  if (device.role === 'current') await insertUnmappedMappings(scope, ports);
  return ports;
}

/** Updates the existing ports that the plan changes, and returns their audit records. */
export async function updatePlannedPorts(
  { transaction }: CommandScope,
  device: Device,
  plannedPorts: readonly PlannedPort[],
): Promise<AuditRecord[]> {
  const updates = plannedPorts.flatMap(({ existingPort, ...fields }) => {
    const changes = existingPort && diffValues(existingPort, fields);
    if (!changes) return [];
    return { row: { id: existingPort.id, ...fields, ...createPortKeys(fields.label) }, changes };
  });
  await updateRows(
    transaction,
    'ports',
    device.projectId,
    updates.map(({ row }) => row),
  );
  return updates.map(({ row, changes }) => ({ ...createPortRecord(device, row), ...changes }));
}

/** Deletes ports with their unmapped mappings. Throws `in_use` if a record depends on one. */
export async function deleteUnreferencedPorts(
  { transaction, project }: CommandScope,
  ports: readonly Port[],
): Promise<void> {
  if (ports.length === 0) return;
  const portIds = ports.map((port) => port.id);
  const reference = await findPortReference(transaction, project.id, portIds);
  if (reference) throw new AppError('in_use', `Ports in use cannot be removed: ${reference}.`);
  await transaction
    .deleteFrom('ports')
    .where(belongsToProject('ports', project.id))
    .where(isInList('id', portIds))
    .execute();
}

import { insertRows, updateRows } from '@/lib/database/bulkWrites';
import { belongsToProject, isInList } from '@/lib/database/predicates';
import { ValidationError } from '@/lib/errors';
import { formatCount } from '@/lib/format/numbers';
import { getDeviceWithPorts, type DeviceWithPorts } from '@/lib/queries/devices';
import { findPortReference } from '@/lib/queries/portReferences';
import { diffValues } from '@/lib/rules/auditValues';
import { parseMemberUPositions } from '@/lib/rules/deviceLocation';
import { deviceInputSchema, type DeviceInput } from '@/lib/rules/devices/deviceInput';
import { planDevice, type DevicePlan } from '@/lib/rules/devices/devicePlan';
import { parseInput } from '@/lib/rules/inputSchemas';
import { buildDevice, createDeviceKeys } from '@/lib/rules/newRecords';
import type { Device } from '@/types/entities';

import type { CommandScope, ProjectContext } from './context';
import {
  createDeviceRecord,
  createPortRecord,
  deleteUnreferencedPorts,
  insertPlannedPorts,
  insertUnmappedMappings,
  updatePlannedPorts,
} from './devicePorts';
import { runProjectCommand } from './runProjectCommand';

/** Replaces the JSON of member positions with text that History can show. */
function getAuditValues(columns: DevicePlan['columns']): DevicePlan['columns'] {
  const positions = Object.entries(parseMemberUPositions(columns.memberUPositions));
  const text = positions
    .map(([number, uPosition]) => `member ${number} at U${uPosition}`)
    .join(', ');
  return { ...columns, memberUPositions: positions.length > 1 ? text : null };
}

async function requireUniqueName({ transaction }: CommandScope, device: Device): Promise<void> {
  const duplicate = await transaction
    .selectFrom('devices')
    .select('name')
    .where('projectId', '=', device.projectId)
    .where('nameKey', '=', device.nameKey)
    .where('id', '<>', device.id)
    .executeTakeFirst();
  if (!duplicate) return;
  throw new ValidationError(
    'name',
    `This project already has a device named ${duplicate.name}.`,
    'duplicate',
  );
}

/** Refuses a new type or role for a referenced device; otherwise adds or deletes its mappings. */
async function applyRoleChange(
  scope: CommandScope,
  { device, ports }: DeviceWithPorts,
  { type, role }: Device,
): Promise<void> {
  if (type === device.type && role === device.role) return;
  const portIds = ports.map((port) => port.id);
  const reference = await findPortReference(scope.transaction, device.projectId, portIds);
  if (reference) {
    const fieldName = type === device.type ? 'role' : 'type';
    throw new ValidationError(
      fieldName,
      `The ${fieldName} cannot change while ${reference}.`,
      'in_use',
    );
  }
  await scope.transaction
    .deleteFrom('mappings')
    .where(belongsToProject('mappings', device.projectId))
    .where(isInList('sourcePortId', portIds))
    .execute();
  if (role === 'current') await insertUnmappedMappings(scope, ports);
}

export function createDevice(
  context: ProjectContext,
  input: DeviceInput,
): Promise<DeviceWithPorts> {
  return runProjectCommand(context, async (scope) => {
    const plan = planDevice(parseInput(deviceInputSchema, input), []);
    const device = buildDevice({
      id: scope.createId(),
      projectId: scope.project.id,
      ...plan.columns,
    });
    await requireUniqueName(scope, device);
    await insertRows(scope.transaction, 'devices', [device]);
    const ports = await insertPlannedPorts(scope, device, plan.ports);
    return {
      result: { device, ports },
      audit: {
        entity: 'device',
        entityId: device.id,
        action: 'create',
        summary: `Added ${device.name} with ${formatCount(ports.length, 'port')}`,
        records: [createDeviceRecord(device)],
        after: getAuditValues(plan.columns),
      },
    };
  });
}

export function updateDevice(
  context: ProjectContext,
  { deviceId, ...input }: DeviceInput & { deviceId: string },
): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    const stored = await getDeviceWithPorts(scope.transaction, scope.project.id, deviceId);
    const plan = planDevice(parseInput(deviceInputSchema, input), stored.ports);
    const columns = { ...plan.columns, ...createDeviceKeys(plan.columns.name) };
    const device = { ...stored.device, ...columns };
    await requireUniqueName(scope, device);
    await applyRoleChange(scope, stored, device);

    await deleteUnreferencedPorts(scope, plan.removedPorts);
    const updatedRecords = await updatePlannedPorts(scope, device, plan.ports);
    const addedPorts = await insertPlannedPorts(scope, device, plan.ports);
    const portRecords = [...plan.removedPorts, ...addedPorts]
      .map((port) => createPortRecord(device, port))
      .concat(updatedRecords);

    const changes = diffValues(getAuditValues(stored.device), getAuditValues(plan.columns));
    if (!changes && portRecords.length === 0) return { result: undefined, audit: null };
    await updateRows(scope.transaction, 'devices', device.projectId, [
      { id: deviceId, ...columns },
    ]);
    return {
      result: undefined,
      audit: {
        entity: 'device',
        entityId: deviceId,
        action: 'update',
        summary: `Edited ${device.name}`,
        records: [createDeviceRecord(device), ...portRecords],
        ...changes,
      },
    };
  });
}

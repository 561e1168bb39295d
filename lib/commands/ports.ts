import { updateRows } from '@/lib/database/bulkWrites';
import { belongsToProject } from '@/lib/database/predicates';
import { ValidationError } from '@/lib/errors';
import { formatCount } from '@/lib/format/numbers';
import { getSelectedPorts, type DeviceWithPorts, type PortSelection } from '@/lib/queries/devices';
import { diffValues } from '@/lib/rules/auditValues';
import { portChangesSchema, type PortChanges } from '@/lib/rules/devices/portInput';
import { parseInput } from '@/lib/rules/inputSchemas';
import { createPortKeys } from '@/lib/rules/portLabels';
import type { AuditChange, AuditRecord } from '@/types/audit';
import type { Device, Port } from '@/types/entities';

import type { CommandScope, ProjectContext } from './context';
import { createDeviceRecord, createPortRecord, deleteUnreferencedPorts } from './devicePorts';
import { runProjectCommand } from './runProjectCommand';

const SUMMARY_VERBS = { update: 'Edited', delete: 'Removed' } as const;

/** Lists the device as well, so that the entry appears in its history. */
function describePortChange(
  action: keyof typeof SUMMARY_VERBS,
  device: Device,
  portRecords: readonly AuditRecord[],
): AuditChange | null {
  if (portRecords.length === 0) return null;
  const singleRecord = portRecords.length === 1 ? portRecords[0] : undefined;
  const subject =
    singleRecord?.label ?? `${formatCount(portRecords.length, 'port')} of ${device.name}`;
  return {
    entity: 'port',
    entityId: singleRecord?.id ?? device.projectId,
    action,
    summary: `${SUMMARY_VERBS[action]} ${subject}`,
    records: [...portRecords, createDeviceRecord(device)],
  };
}

/** Returns the columns that change with a port's label. Throws if another port has that label. */
async function getRenameColumns(
  { transaction }: CommandScope,
  { device, ports }: DeviceWithPorts,
  label: string,
): Promise<Partial<Port>> {
  if (ports.length !== 1) throw new ValidationError('label', 'Rename one port at a time.');
  const keys = createPortKeys(label);
  const namedPort = await transaction
    .selectFrom('ports')
    .select(['id', 'label'])
    .where(belongsToProject('ports', device.projectId))
    .where('deviceId', '=', device.id)
    .where('labelKey', '=', keys.labelKey)
    .executeTakeFirst();
  if (namedPort && namedPort.id !== ports[0]?.id) {
    throw new ValidationError(
      'label',
      `${device.name} already has port ${namedPort.label}.`,
      'duplicate',
    );
  }
  return { ...keys, isPlaceholder: false };
}

/** Sets the fields of `changes` on each selected port. */
export function updatePorts(
  context: ProjectContext,
  input: PortSelection & { changes: PortChanges },
): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    const fields = parseInput(portChangesSchema, input.changes);
    const selection = await getSelectedPorts(scope.transaction, scope.project.id, input);
    const { device, ports } = selection;
    const renameColumns = fields.label
      ? await getRenameColumns(scope, selection, fields.label)
      : {};

    const records = ports.flatMap((port) => {
      const changes = diffValues(port, { ...port, ...fields });
      return changes ? { ...createPortRecord(device, port), ...changes } : [];
    });
    const rows = records.map(({ id }) => ({ ...fields, ...renameColumns, id }));
    await updateRows(scope.transaction, 'ports', device.projectId, rows);
    return { result: undefined, audit: describePortChange('update', device, records) };
  });
}

export function removePorts(context: ProjectContext, selection: PortSelection): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    const { device, ports } = await getSelectedPorts(
      scope.transaction,
      scope.project.id,
      selection,
    );
    await deleteUnreferencedPorts(scope, ports);
    await updateRows(scope.transaction, 'devices', device.projectId, [
      { id: device.id, portCount: device.portCount - ports.length },
    ]);
    const records = ports.map((port) => createPortRecord(device, port));
    return { result: undefined, audit: describePortChange('delete', device, records) };
  });
}

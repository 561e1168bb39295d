import { belongsToProject } from '@/lib/database/predicates';
import { AppError } from '@/lib/errors';
import { formatCount } from '@/lib/format/numbers';
import { formatMappingEnds } from '@/lib/format/recordLabels';
import { getDeviceDependents } from '@/lib/queries/deviceDependents';
import { getDeletionObstacle } from '@/lib/rules/devices/deviceDeletion';
import type { AuditRecord } from '@/types/audit';
import type { MappingRow } from '@/types/mappingRow';

import type { ProjectContext } from './context';
import { createDeviceRecord } from './devicePorts';
import { clearDestinations } from './mappings/bulkEdits';
import { runProjectCommand } from './runProjectCommand';

function createMappingRecord(mapping: MappingRow, deletedDeviceId: string): AuditRecord {
  const record = { entity: 'mapping', id: mapping.id, label: formatMappingEnds(mapping) } as const;
  if (mapping.destDeviceId !== deletedDeviceId) return record;
  return { ...record, before: { state: mapping.state }, after: { state: 'unmapped' } };
}

/** Unmaps the sources that lead to the device. Its ports and its own mappings go by cascade. */
export function deleteDevice(context: ProjectContext, deviceId: string): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    const { transaction, project } = scope;
    const dependents = await getDeviceDependents(transaction, project.id, deviceId);
    const obstacle = getDeletionObstacle(dependents);
    if (obstacle) throw new AppError('in_use', obstacle);

    const { device, mappings } = dependents;
    const incomingMappings = mappings.filter((mapping) => mapping.destDeviceId === deviceId);
    await clearDestinations(scope, incomingMappings);
    await transaction
      .deleteFrom('devices')
      .where(belongsToProject('devices', project.id))
      .where('id', '=', deviceId)
      .execute();

    const { name, type, role, model, assetTag } = device;
    return {
      result: undefined,
      audit: {
        entity: 'device',
        entityId: deviceId,
        action: 'delete',
        summary: `Deleted ${name} with ${formatCount(device.portCount, 'port')}`,
        records: [
          createDeviceRecord(device),
          ...mappings.map((mapping) => createMappingRecord(mapping, deviceId)),
        ],
        before: { name, type, role, model, assetTag },
      },
    };
  });
}

import { belongsToProject, isInList } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import type { CableHopRow, PortUsage } from '@/types/cablePath';
import type { ChecklistStep, Device } from '@/types/entities';
import type { MappingRow } from '@/types/mappingRow';
import type { PickedPort } from '@/types/portReference';

import { listCableHops, listPortUsages } from './cablePaths';
import { getMappingRow } from './mappingRows';
import { findOccupiedPort } from './occupiedPort';
import { findSuggestedTargetId } from './suggestedSwitches';

export interface MappingDetail {
  mapping: MappingRow;
  hops: CableHopRow[];
  /** The devices of the source, the destination and the hops. */
  devices: Device[];
  steps: Pick<ChecklistStep, 'id' | 'order' | 'title'>[];
  /** The other paths that use a panel port of this one. */
  sharedPanelPorts: PortUsage[];
  /** The destination's switch, or for an unmapped port the most likely one. */
  targetDeviceId: string | null;
  /** See `findOccupiedPort`. */
  occupiedPort: PickedPort | null;
}

export async function getMappingDetail(
  database: Database,
  projectId: string,
  mappingId: string,
): Promise<MappingDetail> {
  const mapping = await getMappingRow(database, projectId, mappingId);
  const hops = await listCableHops(database, projectId, [mappingId]);
  const occupiedPort = await findOccupiedPort(database, projectId, mapping);

  const deviceIds = [
    mapping.sourceDeviceId,
    mapping.destDeviceId,
    occupiedPort?.deviceId ?? null,
    ...hops.map((hop) => hop.deviceId),
  ].filter((id) => id !== null);
  const devices = await database
    .selectFrom('devices')
    .selectAll()
    .where(belongsToProject('devices', projectId))
    .where(isInList('id', deviceIds))
    .execute();

  const steps = await database
    .selectFrom('stepMappings')
    .innerJoin('checklistSteps as step', 'step.id', 'stepMappings.stepId')
    .select(['step.id', 'step.order', 'step.title'])
    .where(belongsToProject('stepMappings', projectId))
    .where('stepMappings.mappingId', '=', mappingId)
    .orderBy('step.order')
    .execute();

  const panelPortIds = hops.flatMap(({ deviceType, portId }) =>
    deviceType === 'patch_panel' && portId !== null ? [portId] : [],
  );
  const usages = await listPortUsages(database, projectId, panelPortIds);
  const sharedPanelPorts = usages.filter((usage) => usage.mappingId !== mappingId);
  const targetDeviceId =
    mapping.destDeviceId ??
    (await findSuggestedTargetId(database, projectId, mapping.sourceDeviceId));
  return { mapping, hops, devices, steps, sharedPanelPorts, targetDeviceId, occupiedPort };
}

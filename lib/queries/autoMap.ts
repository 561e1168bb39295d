import { belongsToProject, isInList } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import { ValidationError } from '@/lib/errors';
import { formatMappingSource } from '@/lib/format/recordLabels';
import type { AutoMapSources } from '@/lib/rules/autoMap/autoMapOptions';
import { NOT_A_TARGET_MESSAGE } from '@/lib/rules/mappingEdits';
import type { AutoMapPorts, AutoMapSource, AutoMapTarget } from '@/types/autoMap';

import { getDevice } from './devices';
import {
  IS_SOURCE_PORT_IN_USE,
  listMappingRowsByIds,
  MAPPING_END_COLUMNS,
  queryMappings,
  queryMappingsInOrder,
} from './mappingRows';
import { findSuggestedSourceId, findSuggestedTargetId } from './suggestedSwitches';

function listSourcePorts(
  database: Database,
  projectId: string,
  sources: AutoMapSources,
): Promise<AutoMapSource[]> {
  const deviceIds =
    sources.scope === 'selection'
      ? queryMappings(database, projectId)
          .select('sourcePort.deviceId')
          .where(isInList('mappings.id', sources.mappingIds))
      : [sources.deviceId];
  return queryMappingsInOrder(database, projectId)
    .select([
      'mappings.id as mappingId',
      'mappings.state',
      'mappings.isExcluded',
      'sourceDevice.name as deviceName',
      'sourcePort.label',
      'sourcePort.labelKey',
      'sourcePort.isUplink',
      'sourcePort.description',
      IS_SOURCE_PORT_IN_USE.as('isInUse'),
    ])
    .where('sourceDevice.id', 'in', deviceIds)
    .execute();
}

async function listTargetPorts(
  database: Database,
  projectId: string,
  deviceId: string,
): Promise<AutoMapTarget[]> {
  const ports = await database
    .selectFrom('ports')
    .select(['id', 'label', 'labelKey', 'isUplink', 'isFaulty'])
    .where('deviceId', '=', deviceId)
    .where(belongsToProject('ports', projectId))
    .orderBy('sortKey')
    .execute();
  const mappings = await queryMappings(database, projectId)
    .select(['mappings.destPortId', ...MAPPING_END_COLUMNS])
    .where('destPort.deviceId', '=', deviceId)
    .execute();
  const sourceLabelByPortId = new Map(
    mappings.map((mapping) => [mapping.destPortId, formatMappingSource(mapping)]),
  );
  return ports.map(({ id, label, labelKey, isUplink, isFaulty }) => {
    const mappedFrom = sourceLabelByPortId.get(id) ?? null;
    return { id, label, labelKey, isUplink, isFaulty, mappedFrom };
  });
}

export async function getAutoMapPorts(
  database: Database,
  projectId: string,
  sources: AutoMapSources,
  targetDeviceId: string,
): Promise<AutoMapPorts> {
  const targetDevice = await getDevice(database, projectId, targetDeviceId);
  if (targetDevice.role !== 'target') {
    throw new ValidationError('targetDeviceId', NOT_A_TARGET_MESSAGE);
  }
  return {
    sourcePorts: await listSourcePorts(database, projectId, sources),
    targetDeviceName: targetDevice.name,
    targetPorts: await listTargetPorts(database, projectId, targetDeviceId),
  };
}

export interface AutoMapRequest {
  /** The selected mappings. Without them, Auto-map works on one current switch. */
  mappingIds?: string[];
  sourceDeviceId?: string;
  targetDeviceId?: string;
}

export interface AutoMapSetup extends AutoMapPorts {
  sourceDeviceId: string;
  sourceDeviceNames: string[];
  targetDeviceId: string;
}

export interface MissingSwitch {
  missingRole: 'current' | 'target';
}

async function findSourceDeviceId(
  database: Database,
  projectId: string,
  { mappingIds = [], sourceDeviceId }: AutoMapRequest,
): Promise<string | null> {
  const [firstMapping] = await listMappingRowsByIds(database, projectId, mappingIds.slice(0, 1));
  return (
    firstMapping?.sourceDeviceId ?? sourceDeviceId ?? findSuggestedSourceId(database, projectId)
  );
}

/** Loads the ports to plan on, suggesting each switch that `request` leaves open. */
export async function getAutoMapSetup(
  database: Database,
  projectId: string,
  request: AutoMapRequest,
): Promise<AutoMapSetup | MissingSwitch> {
  const sourceDeviceId = await findSourceDeviceId(database, projectId, request);
  if (sourceDeviceId === null) return { missingRole: 'current' };
  const targetDeviceId =
    request.targetDeviceId ?? (await findSuggestedTargetId(database, projectId, sourceDeviceId));
  if (targetDeviceId === null) return { missingRole: 'target' };

  const { mappingIds } = request;
  const sources: AutoMapSources = mappingIds
    ? { scope: 'selection', mappingIds }
    : { scope: 'all', deviceId: sourceDeviceId };
  const ports = await getAutoMapPorts(database, projectId, sources, targetDeviceId);
  const sourceDeviceNames = [...new Set(ports.sourcePorts.map((port) => port.deviceName))];
  return { ...ports, sourceDeviceId, sourceDeviceNames, targetDeviceId };
}

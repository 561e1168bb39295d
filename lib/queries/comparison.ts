import type { Database } from '@/lib/database/schema';
import { compareSwitches } from '@/lib/rules/comparison';
import { listRackOverlaps, type RackOverlap } from '@/lib/rules/rackGeometry';
import type { ComparedMapping, Comparison, FaultyPort } from '@/types/comparison';
import type { Device } from '@/types/entities';

import { listCableHops } from './cablePaths';
import { getComparisonSides } from './comparisonSides';
import { IS_SOURCE_PORT_IN_USE, MAPPING_END_COLUMNS, queryMappingsInOrder } from './mappingRows';

function listPlacedDevices(database: Database, projectId: string): Promise<Device[]> {
  return database
    .selectFrom('devices')
    .selectAll()
    .where('projectId', '=', projectId)
    .where('uPosition', 'is not', null)
    .orderBy('sortKey')
    .execute();
}

function listComparedMappings(database: Database, projectId: string): Promise<ComparedMapping[]> {
  return queryMappingsInOrder(database, projectId)
    .select([
      ...MAPPING_END_COLUMNS,
      'mappings.id',
      'mappings.sourcePortId',
      'mappings.destPortId',
      'mappings.isExcluded',
      'sourcePort.vlan',
      'sourcePort.speed',
      IS_SOURCE_PORT_IN_USE.as('isInUse'),
      'destPort.vlan as destVlan',
      'destPort.speed as destSpeed',
    ])
    .execute();
}

function listFaultyTargetPorts(database: Database, projectId: string): Promise<FaultyPort[]> {
  return database
    .selectFrom('devices')
    .innerJoin('ports', 'ports.deviceId', 'devices.id')
    .select(['ports.id', 'ports.deviceId'])
    .where('devices.projectId', '=', projectId)
    .where('devices.role', '=', 'target')
    .where('ports.isFaulty', '=', true)
    .execute();
}

async function listProjectRackOverlaps(
  database: Database,
  projectId: string,
): Promise<RackOverlap[]> {
  const devices = await listPlacedDevices(database, projectId);
  // The port labels of a switch name its stack members, each of which has a position.
  const placedSwitchPorts = await database
    .selectFrom('devices')
    .innerJoin('ports', 'ports.deviceId', 'devices.id')
    .select(['ports.deviceId', 'ports.label', 'ports.isUplink'])
    .where('devices.projectId', '=', projectId)
    .where('devices.type', '=', 'switch')
    .where('devices.uPosition', 'is not', null)
    .execute();
  return listRackOverlaps(devices, placedSwitchPorts);
}

export async function getComparison(database: Database, projectId: string): Promise<Comparison> {
  return compareSwitches({
    ...(await getComparisonSides(database, projectId)),
    mappings: await listComparedMappings(database, projectId),
    faultyPorts: await listFaultyTargetPorts(database, projectId),
    hops: await listCableHops(database, projectId),
    rackOverlaps: await listProjectRackOverlaps(database, projectId),
  });
}

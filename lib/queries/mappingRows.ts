/** The join of a mapping with its ports and devices, on which all mapping queries build. */

import { sql, type Nullable, type SelectQueryBuilder } from 'kysely';

import { belongsToProject, isInList } from '@/lib/database/predicates';
import type { Database, Tables } from '@/lib/database/schema';
import { requireRecord } from '@/lib/errors';
import type { Device, Port } from '@/types/entities';
import type { MappingRow } from '@/types/mappingRow';

interface JoinedTables {
  sourcePort: Port;
  sourceDevice: Device;
  destPort: Nullable<Port>;
  destDevice: Nullable<Device>;
}

export type MappingQuery<Selection = object> = SelectQueryBuilder<
  Tables & JoinedTables,
  'mappings' | keyof JoinedTables,
  Selection
>;

/** A port is in use if its link was up, or it has a path, a description or a VLAN other than 1. */
export const IS_SOURCE_PORT_IN_USE = sql<boolean>`(
  sourcePort.linkState IS 'up'
  OR sourcePort.description IS NOT NULL
  OR coalesce(sourcePort.vlan, '1') <> '1'
  OR EXISTS (SELECT 1 FROM cableHops WHERE cableHops.mappingId = mappings.id)
)`;

/** The name of the endpoint in the mapping's cable path. CROSS JOIN fixes the join order. */
export const ENDPOINT_NAME = sql<string | null>`(
  SELECT hopDevice.name FROM cableHops AS hop
  CROSS JOIN ports AS hopPort ON hopPort.id = hop.portId
  CROSS JOIN devices AS hopDevice ON hopDevice.id = hopPort.deviceId
  WHERE hop.mappingId = mappings.id AND hopDevice.type = 'endpoint'
  ORDER BY hop.seq
)`;

/** Selects `MappingEnds`. */
export const MAPPING_END_COLUMNS = [
  'sourceDevice.name as sourceDeviceName',
  'sourcePort.label as sourcePortLabel',
  'destDevice.name as destDeviceName',
  'destPort.label as destPortLabel',
] as const;

/** Selects `MappingRow`. */
export const MAPPING_ROW_COLUMNS = [
  ...MAPPING_END_COLUMNS,
  'mappings.id',
  'mappings.sourcePortId',
  'mappings.destPortId',
  'mappings.state',
  'mappings.isExcluded',
  'mappings.movedAt',
  'mappings.verifiedAt',
  'mappings.note',
  'mappings.verdict',
  'sourcePort.deviceId as sourceDeviceId',
  'sourcePort.vlan',
  'sourcePort.speed',
  'sourcePort.description',
  'sourcePort.linkState',
  'sourcePort.macAddresses',
  'sourcePort.isUplink',
  IS_SOURCE_PORT_IN_USE.as('isInUse'),
  'destPort.deviceId as destDeviceId',
  'destPort.vlan as destVlan',
  'destPort.speed as destSpeed',
] as const;

/**
 * For a lookup by mapping id, port or device; add that condition. The result is
 * unordered; see `orderBySourcePort`.
 */
export function queryMappings(database: Database, projectId: string): MappingQuery {
  return database
    .selectFrom('mappings')
    .innerJoin('ports as sourcePort', 'sourcePort.id', 'mappings.sourcePortId')
    .innerJoin('devices as sourceDevice', 'sourceDevice.id', 'sourcePort.deviceId')
    .leftJoin('ports as destPort', 'destPort.id', 'mappings.destPortId')
    .leftJoin('devices as destDevice', 'destDevice.id', 'destPort.deviceId')
    .where(belongsToProject('mappings', projectId));
}

export function orderBySourcePort<Selection>(
  query: MappingQuery<Selection>,
): MappingQuery<Selection> {
  return query
    .orderBy('sourceDevice.sortKey')
    .orderBy('sourceDevice.id')
    .orderBy('sourcePort.sortKey');
}

/**
 * Walks the current switches and their ports in natural order. CROSS JOIN fixes the join order,
 * so the indexes supply the ordering and a LIMIT stops the scan early.
 */
export function queryMappingsInOrder(database: Database, projectId: string): MappingQuery {
  const query: MappingQuery = database
    .selectFrom('devices as sourceDevice')
    .crossJoin('ports as sourcePort')
    .crossJoin('mappings')
    .leftJoin('ports as destPort', 'destPort.id', 'mappings.destPortId')
    .leftJoin('devices as destDevice', 'destDevice.id', 'destPort.deviceId')
    .where('sourceDevice.projectId', '=', projectId)
    .where('sourceDevice.role', '=', 'current')
    .whereRef('sourcePort.deviceId', '=', 'sourceDevice.id')
    .whereRef('mappings.sourcePortId', '=', 'sourcePort.id');
  return orderBySourcePort(query);
}

/** Lists every mapping of the project in natural order. Screens page instead. */
export function listMappingRows(database: Database, projectId: string): Promise<MappingRow[]> {
  return queryMappingsInOrder(database, projectId).select(MAPPING_ROW_COLUMNS).execute();
}

/** Lists the given mappings in natural order. Ids of other projects are ignored. */
export function listMappingRowsByIds(
  database: Database,
  projectId: string,
  mappingIds: readonly string[],
): Promise<MappingRow[]> {
  return orderBySourcePort(queryMappings(database, projectId))
    .select(MAPPING_ROW_COLUMNS)
    .where(isInList('mappings.id', mappingIds))
    .execute();
}

export async function getMappingRow(
  database: Database,
  projectId: string,
  mappingId: string,
): Promise<MappingRow> {
  const [row] = await listMappingRowsByIds(database, projectId, [mappingId]);
  return requireRecord(row, 'mapping');
}

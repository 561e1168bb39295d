import { belongsToProject } from '@/lib/database/predicates';
import type { Database } from '@/lib/database/schema';
import { groupBy } from '@/lib/rules/groupBy';
import { sumMappingCounts, type MappingCounts } from '@/lib/rules/progress';
import type { Mapping } from '@/types/entities';
import type { PlannedMapping, VerificationPlan } from '@/types/verification';

import { ENDPOINT_NAME, MAPPING_END_COLUMNS, queryMappingsInOrder } from './mappingRows';

async function listPlannedMappings(
  database: Database,
  projectId: string,
): Promise<PlannedMapping[]> {
  const rows = await queryMappingsInOrder(database, projectId)
    .select(({ fn }) => [
      ...MAPPING_END_COLUMNS,
      'mappings.id',
      'mappings.destPortId',
      'mappings.state',
      'mappings.verdict',
      'mappings.verdictEvidence',
      'sourcePort.labelKey as sourcePortKey',
      'sourcePort.linkState as baselineLinkState',
      'sourcePort.macAddresses',
      'destPort.deviceId as destDeviceId',
      'destPort.labelKey as destPortKey',
      fn.coalesce(ENDPOINT_NAME, 'sourcePort.description').as('endpointName'),
      fn.coalesce('destPort.vlan', 'sourcePort.baselineVlan', 'sourcePort.vlan').as('expectedVlan'),
      fn.coalesce('sourcePort.baselineSpeed', 'sourcePort.speed').as('baselineSpeed'),
    ])
    .execute();
  return rows.map(({ macAddresses, ...mapping }) => ({
    ...mapping,
    baselineMacAddresses: macAddresses?.split(' ') ?? [],
  }));
}

export async function getVerificationPlan(
  database: Database,
  projectId: string,
): Promise<VerificationPlan> {
  const switchQuery = database
    .selectFrom('devices')
    .where('devices.projectId', '=', projectId)
    .where('devices.type', '=', 'switch');
  return {
    switches: await switchQuery.select(['id', 'name', 'role']).orderBy('sortKey').execute(),
    targetUplinks: await switchQuery
      .innerJoin('ports', 'ports.deviceId', 'devices.id')
      .select(['ports.deviceId', 'ports.labelKey'])
      .where('devices.role', '=', 'target')
      .where('ports.isUplink', '=', true)
      .execute(),
    mappings: await listPlannedMappings(database, projectId),
  };
}

export interface TargetSwitchProgress {
  id: string;
  name: string;
  counts: MappingCounts;
}

/** Lists the target switches that have a destination port, in natural order. */
export async function listTargetSwitchProgress(
  database: Database,
  projectId: string,
): Promise<TargetSwitchProgress[]> {
  const groups = await database
    .selectFrom('mappings')
    .innerJoin('ports', 'ports.id', 'mappings.destPortId')
    .innerJoin('devices', 'devices.id', 'ports.deviceId')
    .select(['devices.id', 'devices.name', 'mappings.state', 'mappings.isExcluded'])
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('mappings.projectId', '=', projectId)
    .groupBy(['devices.id', 'mappings.state'])
    .orderBy('devices.sortKey')
    .execute();
  return Array.from(
    groupBy(groups, (group) => group.id),
    ([id, switchGroups]) => ({
      id,
      name: switchGroups[0].name,
      counts: sumMappingCounts(switchGroups),
    }),
  );
}

/** Returns null for a mapping that no longer exists. */
export async function findStoredVerdict(
  database: Database,
  projectId: string,
  mappingId: string,
): Promise<Pick<Mapping, 'state' | 'verdict' | 'verdictEvidence' | 'verdictAt'> | null> {
  const row = await database
    .selectFrom('mappings')
    .select(['state', 'verdict', 'verdictEvidence', 'verdictAt'])
    .where(belongsToProject('mappings', projectId))
    .where('id', '=', mappingId)
    .executeTakeFirst();
  return row ?? null;
}

export function getCheckPrerequisites(
  database: Database,
  projectId: string,
): Promise<{ hasDestinations: boolean; hasBaselineMacs: boolean }> {
  const mappingQuery = queryMappingsInOrder(database, projectId).select('mappings.id');
  return database
    .selectNoFrom((builder) => [
      builder
        .exists(mappingQuery.where('mappings.destPortId', 'is not', null))
        .$castTo<boolean>()
        .as('hasDestinations'),
      builder
        .exists(mappingQuery.where('sourcePort.macAddresses', 'is not', null))
        .$castTo<boolean>()
        .as('hasBaselineMacs'),
    ])
    .executeTakeFirstOrThrow();
}

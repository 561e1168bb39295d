import { sql } from 'kysely';

import type { Database } from '@/lib/database/schema';
import { AppError, requireRecord, ValidationError } from '@/lib/errors';
import { createPickedPort, getSourcePort } from '@/lib/rules/cablePathEdits';
import { groupBy } from '@/lib/rules/groupBy';
import { NOT_A_SOURCE_MESSAGE } from '@/lib/rules/mappingEdits';
import { listPortRun } from '@/lib/rules/portRuns';
import type { RangeFields, RangePorts } from '@/lib/rules/rangeConnection';
import type { Device } from '@/types/entities';
import type { PickedPort } from '@/types/portReference';
import type { PortStatus } from '@/types/portStatus';

import { listCableHops, listPortUsages } from './cablePaths';
import { getDevice } from './devices';
import { hasHopWhere } from './mappingFilter';
import { MAPPING_ROW_COLUMNS, queryMappingsInOrder } from './mappingRows';
import { listPickedPorts } from './pickedPorts';
import { listPortStatuses } from './portStatuses';

async function getPortRun(
  database: Database,
  projectId: string,
  firstPortId: string,
): Promise<{ device: Device; ports: PortStatus[] }> {
  const [firstPort] = await listPickedPorts(database, projectId, [firstPortId]);
  const device = await getDevice(database, projectId, requireRecord(firstPort, 'port').deviceId);
  const ports = await listPortStatuses(database, projectId, [device.id]);
  return { device, ports: listPortRun(ports, firstPortId) };
}

export async function getRangePorts(
  database: Database,
  projectId: string,
  {
    firstPanelPortId,
    firstSourcePortId,
  }: Pick<RangeFields, 'firstPanelPortId' | 'firstSourcePortId'>,
): Promise<RangePorts> {
  const panelRun = await getPortRun(database, projectId, firstPanelPortId);
  if (panelRun.device.type !== 'patch_panel') {
    throw new ValidationError('firstPanelPortId', 'Choose a port on a patch panel.');
  }
  const sourceRun = await getPortRun(database, projectId, firstSourcePortId);
  if (sourceRun.device.role !== 'current')
    throw new ValidationError('firstSourcePortId', NOT_A_SOURCE_MESSAGE);

  const sources = sourceRun.ports.map((port) => ({
    mappingId: requireRecord(port.mappingId ?? undefined, 'mapping'),
    port: createPickedPort(sourceRun.device, port),
  }));
  const mappingIds = sources.map((source) => source.mappingId);
  const panelPortIds = panelRun.ports.map((port) => port.id);
  const hopsByMappingId = groupBy(
    await listCableHops(database, projectId, mappingIds),
    (hop) => hop.mappingId,
  );
  const usagesByPortId = groupBy(
    await listPortUsages(database, projectId, panelPortIds),
    (usage) => usage.portId,
  );
  return {
    panelPorts: panelRun.ports.map((port) => ({
      port: createPickedPort(panelRun.device, port),
      usages: usagesByPortId.get(port.id) ?? [],
    })),
    sources: sources.map((source) => ({
      ...source,
      hops: hopsByMappingId.get(source.mappingId) ?? [],
    })),
  };
}

/** Returns the first port of a device that no path uses, or else its first port. */
export async function getFirstFreePort(
  database: Database,
  projectId: string,
  device: Device,
): Promise<PickedPort> {
  const ports = await listPortStatuses(database, projectId, [device.id]);
  const port = ports.find(({ mappingId }) => mappingId === null) ?? ports[0];
  if (!port) throw new AppError('not_found', `${device.name} has no ports. Edit it to add some.`);
  return createPickedPort(device, port);
}

/** Returns the first access port of a current switch whose path has no panel. */
async function findFirstUnpatchedSource(
  database: Database,
  projectId: string,
): Promise<PickedPort | null> {
  const mapping = await queryMappingsInOrder(database, projectId)
    .select(MAPPING_ROW_COLUMNS)
    .where('sourcePort.isUplink', '=', false)
    .where((builder) => builder.not(hasHopWhere(sql`hopDevice.type = 'patch_panel'`)))
    .limit(1)
    .executeTakeFirst();
  return mapping ? getSourcePort(mapping) : null;
}

export interface RangeDefaults {
  panelPort: PickedPort | null;
  sourcePort: PickedPort | null;
}

/** Suggests where a range starts: where the recorded cabling ends. */
export async function getRangeDefaults(
  database: Database,
  projectId: string,
  panelId: string | null,
): Promise<RangeDefaults> {
  const panel = panelId === null ? null : await getDevice(database, projectId, panelId);
  return {
    panelPort: panel && (await getFirstFreePort(database, projectId, panel)),
    sourcePort: await findFirstUnpatchedSource(database, projectId),
  };
}

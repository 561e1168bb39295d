import type { Database } from '@/lib/database/schema';
import { requireRecord, ValidationError } from '@/lib/errors';
import { createPickedPort } from '@/lib/rules/cablePathEdits';
import { groupBy } from '@/lib/rules/groupBy';
import { NOT_A_SOURCE_MESSAGE } from '@/lib/rules/mappingEdits';
import { listPortRun } from '@/lib/rules/portRuns';
import type { RangeFields, RangePorts } from '@/lib/rules/rangeConnection';
import type { Device } from '@/types/entities';
import type { PortStatus } from '@/types/portStatus';

import { listCableHops, listPortUsages } from './cablePaths';
import { getDevice } from './devices';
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
  if (sourceRun.device.role !== 'current') {
    throw new ValidationError('firstSourcePortId', NOT_A_SOURCE_MESSAGE);
  }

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

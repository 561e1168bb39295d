/** Generates a regular project of any size, for benchmarks and for trying screens at scale. */

import type { CommandScope, ProjectContext, StoreContext } from '@/lib/commands/context';
import { createProject, startCutover } from '@/lib/commands/projects';
import { runProjectCommand } from '@/lib/commands/runProjectCommand';
import { insertRows } from '@/lib/database/bulkWrites';
import { formatCount } from '@/lib/format/numbers';
import { buildDevice, buildMapping, buildPort } from '@/lib/rules/newRecords';
import type { CableHop, Device, Mapping, Port } from '@/types/entities';

const PORTS_PER_SWITCH = 48;
const SWITCH_PAIRS_PER_RACK = 10;
const WINDOW_DURATION_MS = 3 * 60 * 60 * 1000;

export interface GeneratedProjectOptions {
  mappingCount: number;
  name?: string;
  /** Defaults to true. When false, the target ports exist but every source port is unmapped. */
  isMapped?: boolean;
  isInCutover?: boolean;
  /** Adds an endpoint and a panel port to each mapping. */
  hasCablePaths?: boolean;
  /** Notes for the first mappings. */
  notes?: string[];
}

interface ProjectRows {
  devices: Device[];
  ports: Port[];
  mappings: Mapping[];
  cableHops: CableHop[];
}

function generateRows(scope: CommandScope, options: GeneratedProjectOptions): ProjectRows {
  const { mappingCount, isMapped = true, hasCablePaths = false, notes = [] } = options;
  const rows: ProjectRows = { devices: [], ports: [], mappings: [], cableHops: [] };

  function createKeys(): { id: string; projectId: string } {
    return { id: scope.createId(), projectId: scope.project.id };
  }

  function addDevice(fields: Pick<Device, 'type' | 'role' | 'name'> & Partial<Device>): Device {
    const device = buildDevice({ ...createKeys(), ...fields });
    rows.devices.push(device);
    return device;
  }

  function addPort(device: Device, labelPrefix: string, fields: Partial<Port> = {}): Port {
    device.portCount += 1;
    const index = device.portCount;
    const label = `${labelPrefix}${index}`;
    const port = buildPort({ ...createKeys(), deviceId: device.id, label, index, ...fields });
    rows.ports.push(port);
    return port;
  }

  function addCable(
    cableNumber: number,
    current: Device,
    target: Device,
    panel: Device | null,
  ): void {
    const description = `Desk ${cableNumber}`;
    const settings = { vlan: String(110 + (cableNumber % 4) * 10), speed: '1000' };
    const sourcePort = addPort(current, 'Gi1/0/', { ...settings, description, linkState: 'up' });
    const destPort = addPort(target, 'Gi1/0/', settings);
    const mapping = buildMapping({
      ...createKeys(),
      sourcePortId: sourcePort.id,
      destPortId: isMapped ? destPort.id : null,
      note: notes[cableNumber - 1] ?? null,
    });
    rows.mappings.push(mapping);
    if (!panel) return;

    const endpoint = addDevice({ type: 'endpoint', role: 'none', name: description });
    const hops = [
      { seq: 1, portId: addPort(endpoint, '').id, cableLabel: `H-${cableNumber}` },
      { seq: 2, portId: addPort(panel, '').id, cableLabel: `P-${cableNumber}` },
      { seq: 3, portId: sourcePort.id, cableLabel: null },
    ];
    rows.cableHops.push(...hops.map((hop) => ({ ...createKeys(), mappingId: mapping.id, ...hop })));
  }

  for (let pairIndex = 0; pairIndex * PORTS_PER_SWITCH < mappingCount; pairIndex += 1) {
    const suffix = pairIndex + 1;
    const rack = `Rack ${Math.floor(pairIndex / SWITCH_PAIRS_PER_RACK) + 1}`;
    const uPosition = 42 - (pairIndex % SWITCH_PAIRS_PER_RACK) * 4;
    const current = addDevice({
      type: 'switch',
      role: 'current',
      name: `old-${suffix}`,
      rack,
      uPosition,
    });
    const target = addDevice({
      type: 'switch',
      role: 'target',
      name: `new-${suffix}`,
      rack,
      uPosition: uPosition - 2,
    });
    const panel = hasCablePaths
      ? addDevice({
          type: 'patch_panel',
          role: 'none',
          name: `PP-${suffix}`,
          rack,
          uPosition: uPosition - 1,
        })
      : null;
    while (current.portCount < PORTS_PER_SWITCH && rows.mappings.length < mappingCount) {
      addCable(rows.mappings.length + 1, current, target, panel);
    }
  }
  return rows;
}

export async function generateProject(
  storeContext: StoreContext,
  options: GeneratedProjectOptions,
): Promise<ProjectContext> {
  const now = storeContext.clock.getNow();
  const project = await createProject(storeContext, {
    name: options.name ?? 'Campus refresh',
    site: 'Main campus',
    windowStart: now.toISOString(),
    windowEnd: new Date(now.getTime() + WINDOW_DURATION_MS).toISOString(),
    operatorName: 'Night shift',
  });
  const context = { ...storeContext, projectId: project.id, operator: project.operatorName };

  await runProjectCommand(context, async (scope) => {
    const rows = generateRows(scope, options);
    await insertRows(scope.transaction, 'devices', rows.devices);
    await insertRows(scope.transaction, 'ports', rows.ports);
    await insertRows(scope.transaction, 'mappings', rows.mappings);
    await insertRows(scope.transaction, 'cableHops', rows.cableHops);
    const summary = `Generated ${formatCount(rows.mappings.length, 'mapping')}`;
    return {
      result: undefined,
      audit: { entity: 'project', entityId: project.id, action: 'import', summary, records: [] },
    };
  });
  if (options.isInCutover) await startCutover(context);
  return context;
}

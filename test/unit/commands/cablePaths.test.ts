import { setCableLabel } from '@/lib/commands/cablePaths';
import { connectRange } from '@/lib/commands/mappings/connectRange';
import { listCableHops } from '@/lib/queries/cablePaths';
import { formatCablePath } from '@/lib/rules/cablePathSummary';
import { insertDevice, insertHops, insertPlan } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';

let context;
let mappings;
let panel;

beforeEach(async () => {
  context = await createTestProject();
  ({ mappings } = await insertPlan(context, ['mapped', 'mapped', 'unmapped']));
  panel = await insertDevice(context, {
    type: 'patch_panel',
    name: 'PP-A',
    ports: ['1', '2', '3', '4'],
  });
});

async function readPath(mappingIndex) {
  return formatCablePath(
    await listCableHops(context.database, context.projectId, [mappings[mappingIndex].id]),
  );
}

async function insertEndpointPath(cableLabel) {
  const endpoint = await insertDevice(context, { type: 'endpoint', name: 'Desk 1' });
  await insertHops(context, mappings[0].id, [
    { portId: endpoint.ports[0].id, cableLabel },
    { portId: mappings[0].sourcePortId },
  ]);
}

describe('setCableLabel', () => {
  it('creates the source hop of a mapping without a path', async () => {
    await setCableLabel(context, { mappingId: mappings[0].id, cableLabel: 'P-1' });

    expect(await readPath(0)).toBe('old-1 Gi1/0/1 → cable P-1');
  });

  it('labels the cable that reaches the source port', async () => {
    await insertEndpointPath(null);

    await setCableLabel(context, { mappingId: mappings[0].id, cableLabel: 'P-1' });

    expect(await readPath(0)).toBe('Desk 1 → cable P-1 → old-1 Gi1/0/1');
  });
});

describe('connectRange', () => {
  function connectPorts(fields = {}) {
    return connectRange(context, {
      firstPanelPortId: panel.ports[0].id,
      firstSourcePortId: mappings[0].sourcePortId,
      portCount: 2,
      ...fields,
    });
  }

  it('pairs the two runs from their first ports', async () => {
    await connectPorts({ firstSourcePortId: mappings[1].sourcePortId });

    expect([await readPath(0), await readPath(1), await readPath(2)]).toEqual([
      null,
      'old-1 Gi1/0/2 → PP-A 1',
      'old-1 Gi1/0/3 → PP-A 2',
    ]);
  });

  it('numbers the cables from the first label', async () => {
    await connectPorts({ firstCableLabel: 'P-0099' });

    expect(await readPath(1)).toBe('old-1 Gi1/0/2 → cable P-0100 → PP-A 2');
  });

  it('keeps a recorded endpoint and its cable label', async () => {
    await insertEndpointPath('C-7');

    await connectPorts({ firstCableLabel: 'P-1' });

    expect(await readPath(0)).toBe('Desk 1 → PP-A 1 → cable C-7 → old-1 Gi1/0/1');
  });

  it('skips a switch port that already has a panel', async () => {
    await connectPorts({ firstPanelPortId: panel.ports[3].id, portCount: 1 });

    await connectPorts();

    expect(await readPath(0)).toBe('old-1 Gi1/0/1 → PP-A 4');
  });

  it('skips a panel port that is in another path', async () => {
    await connectPorts({ firstSourcePortId: mappings[2].sourcePortId, portCount: 1 });

    await connectPorts();

    expect(await readPath(0)).toBeNull();
  });

  it.each([
    [{ portCount: 4 }, 'old-1 has only 3 ports from port Gi1/0/1 on.'],
    [{ portCount: 'two' }, 'Use a whole number from 1 to 5,000.'],
    [{ portCount: '' }, 'Enter the number of ports.'],
    [{ firstCableLabel: 'blue' }, 'End the label with a number, such as P-0101.'],
  ])('rejects %j', async (fields, message) => {
    await expect(connectPorts(fields)).rejects.toThrow(message);
  });
});

import { suggestNextRange } from '@/lib/queries/rangeSuggestion';
import { insertDevice, insertHops, insertPlan } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';

let context;
let mappings;

beforeEach(async () => {
  context = await createTestProject();
  ({ mappings } = await insertPlan(context, ['mapped', 'mapped']));
});

function insertPanel(name, ports = ['1', '2', '3']) {
  return insertDevice(context, { type: 'patch_panel', name, ports });
}

function insertPatchCable(panel, index) {
  return insertHops(context, mappings[index].id, [
    { portId: mappings[index].sourcePortId },
    { portId: panel.ports[index].id },
  ]);
}

function readSuggestion(panelId = null) {
  return suggestNextRange(context.database, context.projectId, panelId);
}

it('suggests no panel port in a project without panels', async () => {
  expect(await readSuggestion()).toMatchObject({ panelPort: null, portCount: 0 });
});

it('continues after the recorded cabling of the only panel', async () => {
  await insertPatchCable(await insertPanel('PP-A'), 0);

  expect(await readSuggestion()).toMatchObject({
    panelPort: { deviceName: 'PP-A', portLabel: '2' },
    sourcePort: { portLabel: 'Gi1/0/2' },
  });
});

it('prefers a panel without cabling', async () => {
  await insertPatchCable(await insertPanel('PP-A'), 0);
  await insertPanel('PP-B');

  expect((await readSuggestion()).panelPort.deviceName).toBe('PP-B');
});

it('uses the given panel', async () => {
  await insertPanel('PP-A');
  const panel = await insertPanel('PP-B');

  expect((await readSuggestion(panel.id)).panelPort.deviceName).toBe('PP-B');
});

it('suggests the first switch port when all are patched', async () => {
  const panel = await insertPanel('PP-A');
  await insertPatchCable(panel, 0);
  await insertPatchCable(panel, 1);

  expect((await readSuggestion()).sourcePort.portLabel).toBe('Gi1/0/1');
});

it.each([
  ['panel', ['1'], 1],
  ['switch', ['1', '2', '3'], 2],
])(
  'takes the port count from the %s when it has fewer ports',
  async (_device, ports, expectedCount) => {
    await insertPanel('PP-A', ports);

    expect((await readSuggestion()).portCount).toBe(expectedCount);
  },
);

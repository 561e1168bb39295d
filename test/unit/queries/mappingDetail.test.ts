import { getMappingDetail } from '@/lib/queries/mappingDetail';
import { createTraceDiagram } from '@/lib/rules/traceDiagram';
import { insertDevice, insertHops, insertPlan } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';

async function arrangeCable(state = 'mapped') {
  const context = await createTestProject();
  const { mappings } = await insertPlan(context, [state, 'mapped']);
  const panel = await insertDevice(context, { type: 'patch_panel', name: 'PP-A' });
  const endpoint = await insertDevice(context, { type: 'endpoint', name: 'Desk 1' });
  return {
    context,
    mappings,
    sourceHop: { portId: mappings[0].sourcePortId },
    panelHop: { portId: panel.ports[0].id },
    endpointHop: { portId: endpoint.ports[0].id },
  };
}

async function readNodes(context, mapping) {
  return createTraceDiagram(await getMappingDetail(context.database, context.projectId, mapping.id))
    .nodes;
}

it('draws a path recorded from the source with the endpoint first', async () => {
  const { context, mappings, sourceHop, panelHop, endpointHop } = await arrangeCable();
  await insertHops(context, mappings[0].id, [sourceHop, panelHop, endpointHop]);

  const nodes = await readNodes(context, mappings[0]);

  expect(nodes.map((node) => node.title)).toEqual([
    'Desk 1',
    'PP-A · 1',
    'old-1 · Gi1/0/1',
    'new-1 · Te1/0/1',
  ]);
});

it.each([
  ['mapped', 'old-1 · Gi1/0/1'],
  ['moved', 'new-1 · Te1/0/1'],
  ['failed', 'new-1 · Te1/0/1'],
  ['rolled_back', 'old-1 · Gi1/0/1'],
])('shows the cable of a %s mapping in %s', async (state, expectedTitle) => {
  const { context, mappings } = await arrangeCable(state);

  const nodes = await readNodes(context, mappings[0]);

  expect(nodes.filter((node) => node.holdsCable)).toMatchObject([{ title: expectedTitle }]);
});

it('draws a gap before a source that the path does not reach', async () => {
  const { context, mappings, panelHop, endpointHop } = await arrangeCable();
  await insertHops(context, mappings[0].id, [endpointHop, panelHop]);

  const nodes = await readNodes(context, mappings[0]);

  expect(nodes[1]).toMatchObject({ title: 'PP-A · 1', link: { kind: 'gap' } });
});

it('warns about a panel port that is in two paths', async () => {
  const { context, mappings, sourceHop, panelHop, endpointHop } = await arrangeCable();
  await insertHops(context, mappings[0].id, [endpointHop, panelHop, sourceHop]);
  await insertHops(context, mappings[1].id, [{ portId: mappings[1].sourcePortId }, panelHop]);

  const nodes = await readNodes(context, mappings[0]);

  expect(nodes[1].warningMessage).toBe('Also in the path of old-1 Gi1/0/2.');
});

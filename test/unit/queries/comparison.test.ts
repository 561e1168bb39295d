import { getComparison } from '@/lib/queries/comparison';
import { listMappingRows } from '@/lib/queries/mappingRows';
import { listDuplicateDestinations } from '@/lib/rules/comparison/capacityFindings';
import { insertDevice, insertHops, insertPlan, updateRecord } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';

let context;

beforeEach(async () => {
  context = await createTestProject();
});

function compareProject() {
  return getComparison(context.database, context.projectId);
}

async function listMessages(kind) {
  const { findings } = await compareProject();
  return findings.filter((finding) => finding.kind === kind).map((finding) => finding.message);
}

async function insertMappingWithSettings(sourceFields, destinationFields) {
  const {
    mappings: [mapping],
  } = await insertPlan(context, ['mapped']);
  await updateRecord(context, 'ports', mapping.sourcePortId, sourceFields);
  await updateRecord(context, 'ports', mapping.destPortId, destinationFields);
  return mapping;
}

it('has no findings for a fully mapped plan', async () => {
  await insertPlan(context, ['mapped', 'verified']);

  expect((await compareProject()).findings).toEqual([]);
});

it('counts the mapped, excluded and unmapped source ports', async () => {
  const { mappings } = await insertPlan(context, ['mapped', 'rolled_back', 'unmapped', 'unmapped']);
  await updateRecord(context, 'mappings', mappings[3].id, { isExcluded: true });

  const { current } = await compareProject();

  expect(current.totals).toMatchObject({
    portCount: 4,
    mappedCount: 2,
    excludedCount: 1,
    unmappedCount: 1,
  });
});

it('lists a current switch that has no ports', async () => {
  await insertDevice(context, { ports: [] });

  const { current } = await compareProject();

  expect(current.switches).toMatchObject([{ counts: { portCount: 0, unmappedCount: 0 } }]);
});

it('counts a faulty destination as used only', async () => {
  await insertMappingWithSettings({ vlan: null }, { isFaulty: true });

  const { target } = await compareProject();

  expect(target.totals).toMatchObject({ usedCount: 1, faultyCount: 0 });
});

it('removes a faulty port from the free capacity', async () => {
  const { target } = await insertPlan(context, ['mapped']);
  await updateRecord(context, 'ports', target.ports[2].id, { isFaulty: true });

  const comparison = await compareProject();

  expect(comparison.target.totals).toEqual({
    portCount: 3,
    usedCount: 1,
    faultyCount: 1,
    freeCount: 1,
  });
});

it.each([
  [{ linkState: 'up' }, 'unmapped_in_use'],
  [{ description: 'Desk 3-01' }, 'unmapped_in_use'],
  [{ vlan: '110', linkState: 'down' }, 'unmapped_in_use'],
  [{ vlan: '1', linkState: 'down' }, 'unmapped_spare'],
])('reports an unmapped port with %j as %s', async (portFields, kind) => {
  const { current } = await insertPlan(context, ['unmapped']);
  await updateRecord(context, 'ports', current.ports[0].id, portFields);

  expect((await compareProject()).findings).toMatchObject([{ kind }]);
});

it('reports how many target ports are missing', async () => {
  await insertDevice(context, {
    ports: ['1', '2', '3'].map((label) => ({ label, linkState: 'up' })),
  });
  await insertDevice(context, { name: 'new-1', role: 'target', ports: ['1'] });

  expect(await listMessages('capacity_shortfall')).toEqual([
    'The target switches are 2 ports short: 3 to map, 1 free',
  ]);
});

it('links a VLAN mismatch to its mapping', async () => {
  const mapping = await insertMappingWithSettings({ vlan: '110' }, { vlan: '120' });

  expect((await compareProject()).findings).toMatchObject([
    {
      severity: 'warning',
      message: 'old-1 Gi1/0/1 is VLAN 110, but new-1 Te1/0/1 is VLAN 120',
      link: { screen: 'MappingDetail', params: { mappingId: mapping.id } },
    },
  ]);
});

it.each([
  ['1000', '1000', 'match'],
  ['1000', 'auto', 'match'],
  ['1000', '100', 'mismatch'],
  ['1000', null, 'not_recorded'],
])('counts speeds %s and %s as %s', async (sourceSpeed, destinationSpeed, expectedResult) => {
  await insertMappingWithSettings({ speed: sourceSpeed }, { speed: destinationSpeed });

  expect((await compareProject()).speedCounts[expectedResult]).toBe(1);
});

it('reports a destination that is marked faulty', async () => {
  await insertMappingWithSettings({ vlan: '110' }, { isFaulty: true });

  expect(await listMessages('faulty_destination')).toEqual([
    'old-1 Gi1/0/1 is mapped to new-1 Te1/0/1, which is marked faulty',
  ]);
});

it('reports a broken cable path', async () => {
  const {
    mappings: [mapping],
  } = await insertPlan(context, ['mapped']);
  await insertHops(context, mapping.id, [{ portId: null }, { portId: mapping.sourcePortId }]);

  expect(await listMessages('broken_path')).toEqual(['The cable path of old-1 Gi1/0/1 is broken']);
});

it('reports a panel port that is in two paths', async () => {
  const { mappings } = await insertPlan(context, ['mapped', 'mapped']);
  const panel = await insertDevice(context, { name: 'PP-A', type: 'patch_panel' });
  for (const { id, sourcePortId } of mappings) {
    await insertHops(context, id, [{ portId: sourcePortId }, { portId: panel.ports[0].id }]);
  }

  expect(await listMessages('shared_panel_port')).toEqual([
    'PP-A port 1 is in the paths of both old-1 Gi1/0/1 and old-1 Gi1/0/2',
  ]);
});

it('reports devices that overlap in a rack', async () => {
  await insertDevice(context, { rack: 'Rack A', uPosition: 40 });
  await insertDevice(context, { name: 'PP-A', type: 'patch_panel', rack: 'Rack A', uPosition: 40 });

  expect(await listMessages('rack_overlap')).toEqual(['old-1 and PP-A overlap in Rack A at U40']);
});

// The schema forbids this state, so the rule is called directly.
it('reports a destination that two mappings use', async () => {
  await insertPlan(context, ['mapped']);
  const [row] = await listMappingRows(context.database, context.projectId);

  const findings = listDuplicateDestinations([row, { ...row, sourcePortLabel: 'Gi1/0/2' }]);

  expect(findings).toMatchObject([
    { message: 'new-1 Te1/0/1 is the destination of both old-1 Gi1/0/1 and old-1 Gi1/0/2' },
  ]);
});

import { getDeviceStateCounts, listPortMapRows } from '@/lib/queries/portMap';
import { EMPTY_MAPPING_FILTER } from '@/lib/rules/mappingSearch';
import { insertDevice, insertHops, updateRecord } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';

let context;
let deviceByName;

beforeAll(async () => {
  context = await createTestProject();
  const current = await insertDevice(context, {
    ports: [
      { label: 'Gi1/0/10', description: 'Büro 50%' },
      { label: 'GigabitEthernet1/0/2', macAddresses: '02:21:40:9a:8a:78 aa:bb:cc:dd:ee:ff' },
      'Gi1/0/3',
      'Gi1/0/4',
    ],
  });
  const target = await insertDevice(context, { name: 'new-1', role: 'target', ports: ['Te1/1/7'] });
  const panel = await insertDevice(context, { name: 'PP-A', type: 'patch_panel' });
  const endpoint = await insertDevice(context, { name: 'Lobby camera', type: 'endpoint' });
  await updateRecord(context, 'mappings', current.mappings[1].id, {
    state: 'mapped',
    destPortId: target.ports[0].id,
  });
  await updateRecord(context, 'mappings', current.mappings[3].id, { isExcluded: true });
  await insertHops(context, current.mappings[2].id, [
    { portId: endpoint.ports[0].id },
    { portId: panel.ports[0].id, cableLabel: 'P-0105' },
    { portId: current.ports[2].id },
  ]);
  deviceByName = { 'new-1': target, 'PP-A': panel };
  await insertDevice(await createTestProject({ name: 'Other' }, context), { ports: ['Gi1/0/2'] });
});

function listRows(filter, page = { offset: 0, limit: 100 }) {
  return listPortMapRows(
    context.database,
    context.projectId,
    { ...EMPTY_MAPPING_FILTER, ...filter },
    page,
  );
}

async function listLabels(filter, page?) {
  return (await listRows(filter, page)).map((row) => row.sourcePortLabel);
}

it('pages the ports of one project in natural order', async () => {
  expect(await listLabels({}, { offset: 2, limit: 10 })).toEqual(['Gi1/0/4', 'Gi1/0/10']);
});

it('counts the ports that a switch has to move, whatever the filter', async () => {
  const [row] = await listRows({ state: 'excluded' });

  expect(row.group).toMatchObject({ deviceName: 'old-1', movingCount: 3, mappedCount: 1 });
});

it('summarizes the cable path of a row', async () => {
  const [row] = await listRows({ searchText: 'Gi1/0/3' });

  expect(row).toMatchObject({
    endpointName: 'Lobby camera',
    panelName: 'PP-A',
    panelPortLabel: '1',
    cableLabel: 'P-0105',
  });
});

it.each([
  'Gi1/0/2',
  'gi 1/0/2',
  'Gig1/0/02',
  'g1/0/2',
  'GigabitEthernet 1/0/2',
  'TenGigabitEthernet1/1/7',
])('finds a port spelled %s', async (searchText) => {
  expect(await listLabels({ searchText })).toEqual(['GigabitEthernet1/0/2']);
});

it.each([
  '02:21:40:9a:8a:78',
  '0221.409a.8a78',
  '02-21-40-9A-8A-78',
  '022140-9a8a78',
  '0221409A8A78',
  '02 21 40 9a 8a 78',
  'eeff',
])('finds a MAC address written as %s', async (searchText) => {
  expect(await listLabels({ searchText })).toEqual(['GigabitEthernet1/0/2']);
});

it.each([
  ['description', 'BÜRO', 'Gi1/0/10'],
  ['literal percent sign', '%', 'Gi1/0/10'],
  ['cable label', 'p-0105', 'Gi1/0/3'],
  ['endpoint', 'camera lobby', 'Gi1/0/3'],
  ['panel', 'pp-a', 'Gi1/0/3'],
  ['panel port as a row shows it', 'PP-A #1', 'Gi1/0/3'],
  ['panel port as a message names it', 'PP-A port 1', 'Gi1/0/3'],
])('finds a port by its %s', async (_field, searchText, expectedLabel) => {
  expect(await listLabels({ searchText })).toEqual([expectedLabel]);
});

it.each([
  ['mapped', ['GigabitEthernet1/0/2']],
  ['excluded', ['Gi1/0/4']],
  ['undecided', ['Gi1/0/3', 'Gi1/0/10']],
])('filters by the state %s', async (state, expectedLabels) => {
  expect(await listLabels({ state })).toEqual(expectedLabels);
});

it.each([
  ['new-1', 'GigabitEthernet1/0/2'],
  ['PP-A', 'Gi1/0/3'],
])('filters by the device %s', async (deviceName, expectedLabel) => {
  expect(await listLabels({ deviceId: deviceByName[deviceName].id })).toEqual([expectedLabel]);
});

it.each([
  ['new-1', { total: 1, mapped: 1, undecided: 0 }],
  ['PP-A', { total: 1, unmapped: 1, undecided: 1 }],
])('counts only the mappings of the device %s', async (deviceName, expectedCounts) => {
  const { id } = deviceByName[deviceName];

  expect(await getDeviceStateCounts(context.database, context.projectId, id)).toMatchObject(
    expectedCounts,
  );
});

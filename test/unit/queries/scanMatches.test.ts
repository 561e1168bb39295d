import { listScanMatches } from '@/lib/queries/scanMatches';
import { createDeviceCode, createMappingCode } from '@/lib/rules/labelCodes';
import { insertDevice, insertHops, insertPlan, updateRecord } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';

let context;

async function listMatchedIds(code) {
  const matches = await listScanMatches(context.database, context.projectId, code);
  return matches.map((match) => match.recordId);
}

beforeEach(async () => {
  context = await createTestProject();
});

it.each([
  ['SW-0042', 'SW-0042'],
  ['SW-0042', ' sw-0042\n'],
  ['BÜRO-7', 'büro-7'],
  ['İDF-1', 'İDF-1'],
  ['0012345678905', '012345678905'],
  ['012345678905', '0012345678905'],
])('matches the asset tag %j with the code %j', async (assetTag, code) => {
  const device = await insertDevice(context, { assetTag });

  expect(await listMatchedIds(code)).toEqual([device.id]);
});

it.each(['SW-004', 'SW-00421', 'SW_0042', 'SW-004%', "' OR 1=1 --", ' '])(
  'does not match the asset tag SW-0042 with %j',
  async (code) => {
    await insertDevice(context, { assetTag: 'SW-0042' });

    expect(await listMatchedIds(code)).toEqual([]);
  },
);

it('lists a mapping once when two of its cables have the label', async () => {
  const { mappings } = await insertPlan(context, ['mapped', 'mapped']);
  const hop = { portId: mappings[1].sourcePortId, cableLabel: 'P-0162' };
  await insertHops(context, mappings[1].id, [hop, hop]);

  expect(await listMatchedIds('p-0162')).toEqual([mappings[1].id]);
});

it.each(['Gi1/0/2', 'GigabitEthernet1/0/2', 'te1/0/2'])(
  'resolves the port %s to the mapping that uses it',
  async (code) => {
    const { mappings } = await insertPlan(context, ['mapped', 'mapped']);

    expect(await listMatchedIds(code)).toEqual([mappings[1].id]);
  },
);

it('resolves a panel port to the mapping whose path includes it', async () => {
  const { mappings } = await insertPlan(context, ['mapped']);
  const panel = await insertDevice(context, { name: 'PP-A', type: 'patch_panel', ports: ['A06'] });
  await insertHops(context, mappings[0].id, [{ portId: panel.ports[0].id }]);

  expect(await listMatchedIds('A06')).toEqual([mappings[0].id]);
});

it('names both ends of a mapping whose ports have the same label', async () => {
  const current = await insertDevice(context, { ports: ['Gi1/0/7'] });
  const target = await insertDevice(context, { name: 'new-1', role: 'target', ports: ['Gi1/0/7'] });
  await updateRecord(context, 'mappings', current.mappings[0].id, {
    state: 'mapped',
    destPortId: target.ports[0].id,
  });

  const matches = await listScanMatches(context.database, context.projectId, 'Gi1/0/7');

  expect(matches).toMatchObject([{ label: 'old-1 Gi1/0/7\nnew-1 Gi1/0/7' }]);
});

it('resolves an unused port to its device', async () => {
  const { target } = await insertPlan(context, ['mapped']);

  expect(await listMatchedIds('Te1/0/3')).toEqual([target.id]);
});

it('does not match port 42 with the numeric tag 0042', async () => {
  await insertDevice(context, { ports: ['42'] });

  expect(await listMatchedIds('0042')).toEqual([]);
});

it('resolves a printed cable label', async () => {
  const { mappings } = await insertPlan(context, ['mapped']);

  expect(await listMatchedIds(createMappingCode(mappings[0].id))).toEqual([mappings[0].id]);
});

it('resolves a printed device label', async () => {
  const device = await insertDevice(context);

  expect(await listMatchedIds(createDeviceCode(device.id))).toEqual([device.id]);
});

it.each([
  ['an asset tag', () => 'SW-0042'],
  ['a cable label', () => 'P-0162'],
  ['a port label', () => 'Gi1/0/1'],
  ['a printed device label', (device) => createDeviceCode(device.id)],
  ['a printed cable label', (device) => createMappingCode(device.mappings[0].id)],
])('ignores %s of another project', async (_description, getCode) => {
  const otherContext = await createTestProject({}, context);
  const device = await insertDevice(otherContext, { assetTag: 'SW-0042', ports: ['Gi1/0/1'] });
  await insertHops(otherContext, device.mappings[0].id, [
    { portId: device.ports[0].id, cableLabel: 'P-0162' },
  ]);

  expect(await listMatchedIds(getCode(device))).toEqual([]);
});

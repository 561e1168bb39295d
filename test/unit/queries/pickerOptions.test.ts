import { DEVICE_KINDS } from '@/constants/deviceKinds';
import { listDeviceOptions } from '@/lib/queries/pickerOptions';
import { insertDevice } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';

let context;

beforeAll(async () => {
  context = await createTestProject();
  await insertDevice(context, { name: 'AP', type: 'endpoint' });
  await insertDevice(context, { name: 'AP panel', type: 'patch_panel' });
  await insertDevice(context, { name: 'core', role: 'none', assetTag: 'SW-0042' });
  await insertDevice(context, { name: 'new-1', role: 'target', model: 'C9300-48P' });
  await insertDevice(context, { name: 'old-1' });
  await insertDevice(await createTestProject({ name: 'Other' }, context), { name: 'old-2' });
});

async function listNames(filter) {
  const page = { offset: 0, limit: 100 };
  const devices = await listDeviceOptions(context.database, context.projectId, filter, page);
  return devices.map((device) => device.name);
}

it('lists current, target and other switches, then panels, then endpoints', async () => {
  expect(await listNames({ searchText: '' })).toEqual(['old-1', 'new-1', 'core', 'AP panel', 'AP']);
});

it('lists only the devices of the given kind', async () => {
  expect(await listNames({ searchText: '', deviceKind: DEVICE_KINDS.targetSwitch })).toEqual([
    'new-1',
  ]);
});

it('lists an exact name before other matches', async () => {
  expect(await listNames({ searchText: 'ap' })).toEqual(['AP', 'AP panel']);
});

it.each([
  ['model', '9300', 'new-1'],
  ['asset tag', 'sw-0042', 'core'],
])('finds a device by its %s', async (_field, searchText, expectedName) => {
  expect(await listNames({ searchText })).toEqual([expectedName]);
});

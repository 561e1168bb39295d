import { DEVICE_KINDS } from '@/constants/deviceKinds';
import { listDeviceOptions } from '@/lib/queries/pickerOptions';
import { insertDevice } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';

let context;

beforeAll(async () => {
  context = await createTestProject();
  await insertDevice(context, { name: 'Lobby', type: 'endpoint' });
  await insertDevice(context, { name: 'AP lobby', type: 'endpoint', assetTag: 'AP-0042' });
  await insertDevice(context, { name: 'Lobby panel', type: 'patch_panel' });
});

async function listEndpointNames(searchText) {
  const filter = { deviceKind: DEVICE_KINDS.endpoint, searchText };
  const page = { offset: 0, limit: 100 };
  const devices = await listDeviceOptions(context.database, context.projectId, filter, page);
  return devices.map((device) => device.name);
}

it('lists only the devices of the given kind', async () => {
  expect(await listEndpointNames('')).toEqual(['AP lobby', 'Lobby']);
});

it('lists an exact name before other matches', async () => {
  expect(await listEndpointNames('lobby')).toEqual(['Lobby', 'AP lobby']);
});

it('finds a device by its asset tag', async () => {
  expect(await listEndpointNames('ap-0042')).toEqual(['AP lobby']);
});

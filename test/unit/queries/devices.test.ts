import { listDevicePage } from '@/lib/queries/deviceList';
import { listPortStatuses } from '@/lib/queries/portStatuses';
import { insertDevice, insertHops, insertPlan } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';

const PAGE = { offset: 0, limit: 10 };

let context;
beforeEach(async () => {
  context = await createTestProject();
});

describe('listDevicePage', () => {
  beforeEach(async () => {
    await insertDevice(context, { name: 'AP-1', type: 'endpoint' });
    await insertDevice(context, { name: 'PP-A', type: 'patch_panel', uPosition: 42 });
    await insertDevice(context, { name: 'core', role: 'none' });
    await insertDevice(context, {
      name: 'new',
      role: 'target',
      model: 'C9300',
      assetTag: 'SW-0042',
    });
    await insertDevice(context, { name: 'sw10', uPosition: 40 });
    await insertDevice(context, { name: 'sw2' });
  });

  it.each([
    [{}, ['sw2', 'sw10', 'new', 'core', 'PP-A', 'AP-1']],
    [{ searchText: '0042 c93' }, ['new']],
    [{ kind: { type: 'patch_panel', role: 'none' } }, ['PP-A']],
    [{ isUnplaced: true, hiddenRole: 'target' }, ['sw2', 'core', 'AP-1']],
  ])('lists the devices for %j by group, then naturally', async (filter, expectedNames) => {
    const devices = await listDevicePage(context.database, context.projectId, filter, PAGE);

    expect(devices.map((device) => device.name)).toEqual(expectedNames);
  });

  it('names the source port whose cable path reaches an endpoint', async () => {
    const { mappings } = await insertPlan(context, ['mapped']);
    const endpoint = await insertDevice(context, { name: 'AP-2', type: 'endpoint' });
    await insertHops(context, mappings[0].id, [{ portId: endpoint.ports[0].id }]);
    const filter = { searchText: 'AP-' };

    const devices = await listDevicePage(context.database, context.projectId, filter, PAGE);

    expect(devices.map((device) => device.connectedPort)).toEqual([null, 'old-1 Gi1/0/1']);
  });
});

describe('listPortStatuses', () => {
  it.each(['current', 'target', 'panel'])(
    'gives a %s port the state of its cable',
    async (deviceKey) => {
      const { current, target, mappings } = await insertPlan(context, ['moved', 'unmapped']);
      const panel = await insertDevice(context, {
        name: 'PP-A',
        type: 'patch_panel',
        ports: ['1', '2'],
      });
      await insertHops(context, mappings[0].id, [{ portId: panel.ports[0].id }]);
      const device = { current, target, panel }[deviceKey];

      const ports = await listPortStatuses(context.database, context.projectId, [device.id]);

      expect(ports.slice(0, 2)).toMatchObject([
        { state: 'moved', mappingId: mappings[0].id },
        { state: 'unmapped' },
      ]);
    },
  );

  it('ignores a device of another project', async () => {
    const otherDevice = await insertDevice(await createTestProject({}, context));

    expect(await listPortStatuses(context.database, context.projectId, [otherDevice.id])).toEqual(
      [],
    );
  });
});

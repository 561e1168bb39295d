import { formatDeviceLocation } from '@/lib/rules/deviceLocation';
import { listRackRows } from '@/lib/rules/devices/rackRows';
import { buildDevice } from '@/lib/rules/newRecords';
import { listRackElevations, listRackOverlaps } from '@/lib/rules/rackGeometry';
import { createLayoutPorts } from '@/test/factories/ports';

const STACK_PORTS = createLayoutPorts('Gi[1-2]/0/1').map((port) => ({
  ...port,
  deviceId: 'stack',
}));

function createRackDevice(name, fields = {}) {
  const defaults = {
    projectId: 'p',
    type: 'switch',
    role: 'current',
    rack: 'Rack A',
    uPosition: 35,
  };
  return buildDevice({ id: name, name, ...defaults, ...fields });
}

describe('listRackElevations', () => {
  it('groups racks ignoring case, in natural order', () => {
    const devices = ['R10', 'R2', 'r2'].map((rack) => createRackDevice(rack, { rack }));

    expect(listRackElevations(devices, []).map((rack) => rack.name)).toEqual(['R2', 'R10']);
  });

  it('omits a device without a position', () => {
    expect(listRackElevations([createRackDevice('a', { uPosition: null })], [])).toEqual([]);
  });

  it('extends the rack for a device above U42', () => {
    const [rack] = listRackElevations([createRackDevice('a', { uPosition: 47, uHeight: 2 })], []);

    expect(rack.uCount).toBe(48);
  });

  it.each([
    ['consecutively from the top', null, { 1: 36, 2: 35 }],
    ['at their own positions', '{"1":35,"2":41}', { 1: 35, 2: 41 }],
  ])('mounts stack members %s', (_, memberUPositions, expectedPositions) => {
    const device = createRackDevice('stack', { uHeight: 2, memberUPositions });

    const [{ placements }] = listRackElevations([device], STACK_PORTS);

    const positions = placements.map(({ member, uPosition }) => [member.number, uPosition]);
    expect(Object.fromEntries(positions)).toEqual(expectedPositions);
  });

  it('gives devices that share a U a lane each', () => {
    const devices = [
      createRackDevice('a'),
      createRackDevice('b'),
      createRackDevice('c', { uPosition: 34 }),
    ];

    const [{ placements }] = listRackElevations(devices, []);

    expect(placements).toMatchObject([
      { laneIndex: 0, laneCount: 2 },
      { laneIndex: 1, laneCount: 2 },
      { laneIndex: 0, laneCount: 1 },
    ]);
  });
});

describe('listRackOverlaps', () => {
  it('allows a current and a target switch to share a U', () => {
    const devices = [createRackDevice('old'), createRackDevice('new', { role: 'target' })];

    expect(listRackOverlaps(devices, [])).toEqual([]);
  });

  it.each([
    ['another current switch', {}],
    ['the upper U of a panel', { type: 'patch_panel', role: 'none', uPosition: 34, uHeight: 2 }],
  ])('reports a switch that overlaps %s', (_, fields) => {
    const devices = [createRackDevice('a'), createRackDevice('b', fields)];

    expect(listRackOverlaps(devices, [])).toEqual([{ rackName: 'Rack A', uPosition: 35, devices }]);
  });
});

describe('listRackRows', () => {
  it('collapses only the middle of a long free run', () => {
    const [rack] = listRackElevations([createRackDevice('a')], []);

    const collapsedRows = listRackRows(rack).filter((row) => row.uCount > 1);

    expect(collapsedRows).toEqual([{ topU: 32, uCount: 30, isFree: true }]);
  });
});

describe('formatDeviceLocation', () => {
  it.each([
    [{}, undefined, 'Rack A, U35'],
    [{ uHeight: 2 }, 'Gi1/0/5', 'Rack A, U36'],
    [{ uHeight: 2 }, 'ge-1/0/5', 'Rack A, U35'],
    [{ memberUPositions: '{"1":35,"2":41}' }, 'Gi2/0/5', 'Rack A, U41'],
    [{ memberUPositions: '{"1":41,"2":35}' }, undefined, 'Rack A, U41, U35'],
    [{ uPosition: null }, 'Gi1/0/5', 'Rack A'],
    [{ rack: null, uPosition: null }, undefined, null],
  ])('formats %j with port %s as %s', (fields, portLabel, expectedText) => {
    expect(formatDeviceLocation(createRackDevice('a', fields), portLabel)).toBe(expectedText);
  });
});

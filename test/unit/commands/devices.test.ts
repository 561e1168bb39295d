import { createDevice, updateDevice } from '@/lib/commands/devices';
import { formatDeviceLocation } from '@/lib/rules/deviceLocation';
import { insertDevice, insertHops, insertPlan } from '@/test/factories/records';
import { createTestProject, readLastAuditEntry, readRows } from '@/test/factories/store';

const SWITCH = { type: 'switch', role: 'current', name: 'old-1' };
const STACK = { ...SWITCH, portSource: 'model', model: 'C9300-48P', memberCount: 2 };

let context;
beforeEach(async () => {
  context = await createTestProject();
});

function editDevice({ id, type, role, name }, fields) {
  return updateDevice(context, {
    deviceId: id,
    type,
    role,
    name,
    portSource: 'existing',
    ...fields,
  });
}

describe('createDevice', () => {
  it('takes the ports, uplinks and height of a stack from its model', async () => {
    const { device, ports } = await createDevice(context, STACK);

    expect(device).toMatchObject({ portCount: 112, uHeight: 2 });
    expect(ports.filter((port) => port.isUplink)).toHaveLength(16);
  });

  it('creates placeholders from a port count', async () => {
    await createDevice(context, { ...SWITCH, portCount: 2 });

    expect(await readRows(context, 'ports')).toMatchObject([
      { label: '1', isPlaceholder: true },
      { label: '2', isPlaceholder: true },
    ]);
  });

  it('gives an endpoint one port by default', async () => {
    const { ports } = await createDevice(context, { type: 'endpoint', name: 'AP-1' });

    expect(ports).toHaveLength(1);
  });

  it.each([
    ['current', 3],
    ['target', 0],
  ])('gives a %s switch with 3 ports %i mappings', async (role, expectedCount) => {
    await createDevice(context, { ...SWITCH, role, portCount: 3 });

    expect(await readRows(context, 'mappings')).toHaveLength(expectedCount);
  });

  it('rejects a name that differs from another only in case', async () => {
    await insertDevice(context, { name: 'OLD-1' });

    await expect(createDevice(context, STACK)).rejects.toMatchObject({
      fieldName: 'name',
      errorCode: 'duplicate',
    });
  });

  it.each([
    ['its own position', { ...STACK, memberUPositions: [35, 41] }, 'Gi2/0/1', 'U41'],
    ['2U members', { ...STACK, uPosition: 10, uHeight: 4 }, 'Gi1/0/1', 'U12'],
    [
      'a gap in member numbers',
      { ...SWITCH, portSource: 'pattern', portPattern: 'Gi[1,3]/0/1', uPosition: 10 },
      'Gi3/0/1',
      'U10',
    ],
  ])('locates a member with %s', async (_, input, portLabel, expectedLocation) => {
    const { device } = await createDevice(context, input);

    expect(formatDeviceLocation(device, portLabel)).toBe(expectedLocation);
  });
});

describe('updateDevice', () => {
  it('records the changed fields', async () => {
    const device = await insertDevice(context);

    await editDevice(device, { rack: 'Rack A' });

    const { payload } = await readLastAuditEntry(context);
    expect([payload.before, payload.values]).toEqual([{ rack: null }, { rack: 'Rack A' }]);
  });

  it('writes no audit entry when nothing changed', async () => {
    const device = await insertDevice(context);

    await editDevice(device, {});

    expect(await readRows(context, 'auditEntries')).toHaveLength(1);
  });

  it('renames placeholders to the ports of a pattern', async () => {
    const { device, ports } = await createDevice(context, { ...SWITCH, portCount: 2 });

    await editDevice(device, { portSource: 'pattern', portPattern: 'ge-0/0/[0-1]' });

    expect(await readRows(context, 'ports')).toMatchObject([
      { id: ports[0].id, label: 'ge-0/0/0', isPlaceholder: false },
      { id: ports[1].id, label: 'ge-0/0/1', isPlaceholder: false },
    ]);
  });

  it('keeps the spelling and values of a port that the model also names', async () => {
    const port = { label: 'GigabitEthernet1/0/5', vlan: '110' };
    const device = await insertDevice(context, { ports: [port] });

    await editDevice(device, STACK);

    const ports = await readRows(context, 'ports');
    expect(ports.filter(({ labelKey }) => labelKey === 'gi1/0/5')).toMatchObject([port]);
  });

  it.each([
    ['target', 'current', 3],
    ['current', 'current', 3],
    ['current', 'target', 0],
  ])(
    'leaves a %s switch that becomes %s with 3 ports %i mappings',
    async (role, nextRole, expectedCount) => {
      const device = await insertDevice(context, { role, ports: ['1', '2'] });

      await editDevice(device, { role: nextRole, portSource: 'count', portCount: 3 });

      expect(await readRows(context, 'mappings')).toHaveLength(expectedCount);
    },
  );

  it('removes the last ports when the count is lowered', async () => {
    const { target } = await insertPlan(context, ['mapped']);

    await editDevice(target, { portSource: 'count', portCount: 1 });

    const ports = await readRows(context, 'ports');
    expect(ports.map((port) => port.label)).toEqual(['Gi1/0/1', 'Te1/0/1']);
  });

  it.each([
    ['remove a mapped port', { portSource: 'count', portCount: 0 }],
    ['change the role of a mapped switch', { role: 'current' }],
  ])('refuses to %s and names the mapping', async (_, fields) => {
    const { target } = await insertPlan(context, ['mapped']);

    await expect(editDevice(target, fields)).rejects.toThrow(
      'old-1 Gi1/0/1 is mapped to new-1 Te1/0/1',
    );
  });

  it('refuses to change the type of a panel in a cable path', async () => {
    const { mappings } = await insertPlan(context, ['unmapped']);
    const panel = await insertDevice(context, { name: 'PP-A', type: 'patch_panel' });
    await insertHops(context, mappings[0].id, [{ portId: panel.ports[0].id }]);

    await expect(editDevice(panel, { type: 'endpoint' })).rejects.toThrow(
      'The type cannot change while port 1 is in the cable path of old-1 Gi1/0/1.',
    );
  });

  it('does not find a device of another project', async () => {
    const otherDevice = await insertDevice(await createTestProject({}, context));

    await expect(editDevice(otherDevice, {})).rejects.toMatchObject({ errorCode: 'not_found' });
  });
});

import { removePorts, updatePorts } from '@/lib/commands/ports';
import { insertDevice, insertPhoto } from '@/test/factories/records';
import { createTestProject, readLastAuditEntry, readRows } from '@/test/factories/store';

let context;
let device;
beforeEach(async () => {
  context = await createTestProject();
  device = await insertDevice(context, {
    ports: [
      { label: '1', vlan: '10', description: 'Desk 1', isPlaceholder: true },
      { label: 'Gi1/0/2', vlan: '20' },
      { label: 'Gi1/0/3', vlan: '30' },
    ],
  });
});

function selectFirstPorts(portCount) {
  return { deviceId: device.id, portIds: device.ports.slice(0, portCount).map((port) => port.id) };
}

describe('updatePorts', () => {
  it('sets a normalized value on the selected ports only', async () => {
    await updatePorts(context, { ...selectFirstPorts(2), changes: { speed: '1G' } });

    const ports = await readRows(context, 'ports');
    expect(ports.map((port) => port.speed)).toEqual(['1000', '1000', null]);
  });

  it('keeps the fields that are not in the changes', async () => {
    await updatePorts(context, { ...selectFirstPorts(2), changes: { isUplink: true } });

    const [port] = await readRows(context, 'ports');
    expect(port).toEqual({ ...device.ports[0], isUplink: true });
  });

  it('records a selection as one audit entry', async () => {
    await updatePorts(context, { ...selectFirstPorts(3), changes: { vlan: '30' } });

    expect(await readLastAuditEntry(context)).toMatchObject({
      seq: 2,
      payload: { summary: 'Edited 2 ports of old-1' },
    });
  });

  it('turns a renamed placeholder into a named port', async () => {
    await updatePorts(context, { ...selectFirstPorts(1), changes: { label: 'Gi1/0/1' } });

    const [port] = await readRows(context, 'ports');
    expect(port).toMatchObject({ labelKey: 'gi1/0/1', isPlaceholder: false });
  });

  it.each([
    [{ label: 'GigabitEthernet1/0/2' }, 'old-1 already has port Gi1/0/2.'],
    [{ vlan: '5000' }, 'VLAN 5000 is out of range. Use 1 to 4094.'],
  ])('rejects %j', async (changes, expectedMessage) => {
    await expect(updatePorts(context, { ...selectFirstPorts(1), changes })).rejects.toThrow(
      expectedMessage,
    );
  });
});

describe('removePorts', () => {
  it('lowers the port count of the device', async () => {
    await removePorts(context, selectFirstPorts(2));

    expect(await readRows(context, 'devices')).toMatchObject([{ portCount: 1 }]);
  });

  it('refuses a port whose mapping has a photo', async () => {
    await insertPhoto(context, { ownerType: 'mapping', ownerId: device.mappings[1].id });

    await expect(removePorts(context, selectFirstPorts(2))).rejects.toThrow('old-1 Gi1/0/2 has');
  });
});

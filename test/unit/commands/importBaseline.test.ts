import { describePlannedRow } from '@/lib/format/importText';
import { importLines } from '@/test/factories/imports';
import { insertDevice, insertPlan } from '@/test/factories/records';
import { createTestProject, readRows } from '@/test/factories/store';

const FULL_DESCRIPTION = 'Reception desk by the door';
const TRUNCATED_DESCRIPTION = FULL_DESCRIPTION.slice(0, 17);
const MAC_TABLE = [
  'old-1#show mac address-table',
  'Vlan    Mac Address       Type        Ports',
  '  10    0011.2233.4455    DYNAMIC     GigabitEthernet1/0/1',
];

function createStatusTable({
  hostname = 'old-1',
  name = 'Desk',
  status = 'connected',
  vlan = '10',
} = {}) {
  return [
    `${hostname}#show interfaces status`,
    'Port      Name               Status       Vlan       Duplex  Speed Type',
    `Gi1/0/1   ${name.padEnd(19)}${status.padEnd(13)}${vlan.padEnd(11)}a-full a-1000 10/100/1000BaseTX`,
    'Gi1/0/2                      notconnect   1            auto   auto 10/100/1000BaseTX',
    'Gi1/0/49                     notconnect   1            auto   auto Not Present',
  ];
}

let context;

beforeEach(async () => {
  context = await createTestProject();
});

async function readFirstPort() {
  return (await readRows(context, 'ports'))[0];
}

it('creates the switch that the prompt names', async () => {
  await importLines(context, createStatusTable({ hostname: 'idf-2' }));

  expect(await readRows(context, 'devices')).toMatchObject([
    { name: 'idf-2', role: 'current', portCount: 3 },
  ]);
});

it('stores the status and the MAC addresses of a port', async () => {
  await importLines(context, [...createStatusTable(), ...MAC_TABLE]);

  expect(await readFirstPort()).toMatchObject({
    linkState: 'up',
    vlan: '10',
    baselineVlan: '10',
    speed: '1000',
    baselineSpeed: '1000',
    description: 'Desk',
    macAddresses: '00:11:22:33:44:55',
  });
});

it('marks transceiver slots as uplinks', async () => {
  await importLines(context, createStatusTable());

  expect((await readRows(context, 'ports')).map((port) => port.isUplink)).toEqual([
    false,
    false,
    true,
  ]);
});

it('marks uplinks whose link state came from a port list', async () => {
  await importLines(context, ['Port,Status', 'Gi1/0/49,down']);

  await importLines(context, createStatusTable());

  expect((await readFirstPort()).isUplink).toBe(true);
});

it('keeps an uplink mark that the user cleared after the first baseline', async () => {
  await insertDevice(context, {
    ports: [{ label: 'Gi1/0/49', linkState: 'up', baselineSpeed: '1000' }],
  });

  await importLines(context, createStatusTable());

  expect((await readFirstPort()).isUplink).toBe(false);
});

it('lists what a newer baseline changes', async () => {
  await importLines(context, createStatusTable());

  const report = await importLines(
    context,
    createStatusTable({ status: 'notconnect', vlan: '20' }),
  );

  expect(describePlannedRow(report.rows[0])).toBe('Link state Up → Down · VLAN 10 → 20');
});

it('keeps the earlier MAC addresses of a port that shows none', async () => {
  await importLines(context, MAC_TABLE);

  await importLines(context, [...createStatusTable(), ...MAC_TABLE.slice(0, 2)]);

  expect((await readFirstPort()).macAddresses).toBe('00:11:22:33:44:55');
});

it('keeps the status when only a MAC table is imported', async () => {
  await importLines(context, createStatusTable());

  await importLines(context, MAC_TABLE);

  expect(await readFirstPort()).toMatchObject({ linkState: 'up', baselineVlan: '10' });
});

it('never replaces a description with its truncated form', async () => {
  await insertDevice(context, { ports: [{ label: 'Gi1/0/1', description: FULL_DESCRIPTION }] });

  await importLines(context, createStatusTable({ name: TRUNCATED_DESCRIPTION }));

  expect((await readFirstPort()).description).toBe(FULL_DESCRIPTION);
});

it('recognizes a truncated description whose runs of spaces were collapsed', async () => {
  const description = FULL_DESCRIPTION.replace(' ', '  ');
  await insertDevice(context, { ports: [{ label: 'Gi1/0/1', description }] });

  await importLines(context, createStatusTable({ name: description.slice(0, 18) }));

  expect((await readFirstPort()).description).toBe(description);
});

it('lets a port list complete a truncated description', async () => {
  await importLines(context, createStatusTable({ name: TRUNCATED_DESCRIPTION }));

  await importLines(context, ['Port,Description', `Gi1/0/1,${FULL_DESCRIPTION}`]);

  expect((await readFirstPort()).description).toBe(FULL_DESCRIPTION);
});

it('leaves a moved port as it is', async () => {
  await insertPlan(context, ['moved']);

  await importLines(context, createStatusTable({ status: 'notconnect' }));

  expect((await readFirstPort()).linkState).toBeNull();
});

it('refuses the output of a target switch', async () => {
  await insertPlan(context, ['mapped']);

  await expect(importLines(context, createStatusTable({ hostname: 'new-1' }))).rejects.toThrow(
    'new-1 is a target switch',
  );
});

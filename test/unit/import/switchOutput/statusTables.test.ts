import { parseSwitchOutput } from '@/lib/import/switchOutput/parseSwitchOutput';
import { CISCO_STATUS_HEADER, createCiscoLog } from '@/test/factories/switchOutput';

function parseTable(header, ...rows) {
  return parseSwitchOutput([header, ...rows].join('\n'));
}

describe('Cisco and Arista interface status', () => {
  const parsePort = (row) => parseTable(CISCO_STATUS_HEADER, row).ports[0];

  it('reads every column of a row', () => {
    expect(
      parsePort('Gi1/0/5  Desk 3-01  connected  110  a-full a-1000 10/100/1000BaseTX'),
    ).toEqual({
      label: 'Gi1/0/5',
      lineNumber: 2,
      linkState: 'up',
      vlan: '110',
      isTrunk: false,
      nativeVlan: null,
      speed: '1000',
      description: 'Desk 3-01',
      isUplink: false,
    });
  });

  it.each([
    ['connected', 'up'],
    ['connected: TDR', 'up'],
    ['monitoring', 'up'],
    ['notconnect', 'down'],
    ['notconnec', 'down'],
    ['notconnect: TD', 'down'],
    ['suspended', 'down'],
    ['xcvrAbsen', 'down'],
    ['disabled', 'disabled'],
    ['err-disabled', 'disabled'],
  ])('reads the status %s as %s', (status, linkState) => {
    expect(parsePort(`Eth1/1  --  ${status}  1  auto  auto  --`).linkState).toBe(linkState);
  });

  it.each([
    'connected to core',
    'was connected 20',
    'set to auto 100',
    'Core: disabled',
    'Room #4',
  ])('keeps the description "%s" out of the other columns', (description) => {
    expect(parsePort(`Gi1/0/1 ${description} notconnect 30 auto auto unknown`)).toMatchObject({
      description,
      linkState: 'down',
      vlan: '30',
    });
  });

  it.each([
    ['trunk', 'trunk'],
    ['routed', 'routed'],
    ['120,121', '120-121'],
    ['in Po49', null],
    ['pvlan prom', null],
    ['unassigned', null],
  ])('reads the VLAN column "%s" as %s', (vlanText, vlan) => {
    expect(parsePort(`Et49 core connected ${vlanText} full 10G 10GBASE-SR`).vlan).toBe(vlan);
  });

  it('does not take the NX-OS type 10g for the speed', () => {
    expect(parsePort('Eth1/3  --  notconnec  20  auto  auto  10g')).toMatchObject({
      vlan: '20',
      speed: 'auto',
    });
  });

  it('lists logical interfaces apart from the ports', () => {
    const output = parseTable(
      CISCO_STATUS_HEADER,
      'Po1  core  connected  trunk  a-full a-1000',
      'Ap1/0/1  connected  1  a-full a-1000 App-hosting port',
      'Tunnel4  --  down  admin down',
    );

    expect(output).toMatchObject({
      ports: [],
      logicalInterfaces: [{ label: 'Po1' }, { label: 'Ap1/0/1' }, { label: 'Tunnel4' }],
    });
  });

  it.each(['1000BaseSX SFP', 'Not Present', '10/100/1000BaseTX SFP', 'unknown'])(
    'marks a port of type %s on a copper switch as an uplink',
    (type) => {
      const { ports } = parseSwitchOutput(createCiscoLog([{}, {}, { type }]));

      expect(ports.map((port) => port.isUplink)).toEqual([false, false, true]);
    },
  );

  it('marks no uplinks on a fiber switch', () => {
    const { ports } = parseSwitchOutput(
      createCiscoLog([{ type: '10Gbase-SR' }, { type: '10Gbase-SR' }, {}]),
    );

    expect(ports.some((port) => port.isUplink)).toBe(false);
  });
});

describe('AOS-CX interface brief', () => {
  const header = 'Port  Native  Mode  Type  Enabled Status  Reason  Speed  Description';

  it.each([
    [
      '1/1/1 110 access 1GbT yes up 1000 Desk 12',
      { linkState: 'up', vlan: '110', speed: '1000', description: 'Desk 12' },
    ],
    [
      '1/1/2 110 access 1GbT yes down Waiting for link -- --',
      { linkState: 'down', speed: null, description: null },
    ],
    ['1/1/3 1 access 1GbT no down Administratively down --', { linkState: 'disabled' }],
    ['1/1/4 30 trunk 1GbT yes up 1000 --', { vlan: 'trunk', nativeVlan: '30' }],
    ['1/1/5 -- routed 10G-LR yes up 10000 --', { vlan: 'routed' }],
  ])('reads "%s"', (row, expected) => {
    expect(parseTable(header, row).ports).toMatchObject([expected]);
  });
});

describe('ProCurve interfaces', () => {
  const statusHeader = 'Port  Name  Status  Config-mode  Speed  Type  Tagged Untagged';
  const briefHeader = 'Port  Type  | Alert  Enabled Status Mode  Mode Ctrl';

  it.each([
    [
      'A7 Up stairs Down Auto 100FDx 100/1000T No 140',
      { description: 'Up stairs', linkState: 'down', vlan: '140' },
    ],
    ['2 Up Auto 1000FDx 100/1000T 210 110', { vlan: '110', isTrunk: true, speed: '1000' }],
    [
      'A24-Trk1 Up Auto 10GigFD 10GbE-GEN multi No',
      { label: 'A24', vlan: 'trunk', speed: '10000' },
    ],
    ['1/51-... Down No 1', { label: '1/51', speed: null }],
  ])('reads the status row "%s"', (row, expected) => {
    expect(parseTable(statusHeader, row).ports).toMatchObject([expected]);
  });

  it.each([
    ['B7* 10GbE-T | No Yes Up 2500FDx* MDI off 0', { label: 'B7', linkState: 'up', speed: '2500' }],
    ['5 10/100TX | No No Down 10FDx MDI off', { linkState: 'disabled' }],
    ['51 | No Yes Down off', { linkState: 'down', speed: null }],
  ])('reads the brief row "%s"', (row, expected) => {
    expect(parseTable(briefHeader, row).ports).toMatchObject([expected]);
  });

  it('combines the columns of both tables', () => {
    const { ports } = parseTable(
      statusHeader,
      '3 Kiosk Down Auto 1000FDx 100/1000T No 20',
      briefHeader,
      '3 100/1000T | No No Down 1000FDx MDI off',
    );

    expect(ports).toMatchObject([{ description: 'Kiosk', vlan: '20', linkState: 'disabled' }]);
  });
});

describe('Junos interfaces terse', () => {
  const header = 'Interface  Admin Link Proto  Local  Remote';

  it.each([
    ['up up', 'up'],
    ['up down', 'down'],
    ['down down', 'disabled'],
  ])('reads "%s" as %s', (columns, linkState) => {
    expect(parseTable(header, `ge-0/0/1 ${columns}`).ports).toMatchObject([{ linkState }]);
  });

  it('counts a unit and its addresses as part of the physical port', () => {
    const output = parseTable(
      header,
      'ge-0/0/1    up  up',
      'ge-0/0/1.0  up  up  inet   192.0.2.1/24',
      '                           192.0.2.2/24',
      '                    inet6  2001:db8::1/64',
    );

    expect(output).toMatchObject({
      ports: [{ label: 'ge-0/0/1' }],
      logicalInterfaces: [],
      unreadLines: [],
    });
  });

  it.each(['pfe-0/0/0', 'vcp-255/1/0', 'bme0', 'irb', 'ae0'])(
    'does not take %s for a port',
    (label) => {
      expect(parseTable(header, `${label} up up`).ports).toEqual([]);
    },
  );
});

import { assignColumn } from '@/lib/import/csv/columnMapping';
import { readLines } from '@/test/factories/imports';

const MOVE = { device: 'a', port: 'Gi0/1', destinationDevice: 'b', destinationPort: 'Gi1/0/1' };

describe('exports of other tools', () => {
  it.each([
    [
      'NetBox interfaces',
      ['ID,Name,Device,Label,Type,Description', '71,Gi0/1,a,,1000BASE-T (1GE),Desk'],
      { port: 'Gi0/1', speed: '1000', description: 'Desk' },
    ],
    [
      'NetBox cables',
      [
        'side_a_device,side_a_name,side_b_device,side_b_type,side_b_name,type,status',
        'a,ge-0/0/1,PP-A,dcim.frontport,01,cat6,planned',
      ],
      { port: 'ge-0/0/1', patchPanel: 'PP-A', panelPort: '01' },
    ],
    [
      'the Meraki API',
      ['serial,portId,name,tags,type,vlan,voiceVlan', 'a,1,Desk,floor3,access,10,20'],
      { port: '1', description: 'Desk', vlan: '10', voiceVlan: '20' },
    ],
    [
      'the Meraki dashboard',
      ['Switch / Port,Name,Type,VLAN', 'a / 49 - uplink,Desk,access,"10, voice 20"'],
      { port: '49', description: 'Desk', vlan: '10', voiceVlan: '20' },
    ],
    [
      'LibreNMS',
      [
        'Device ID,Hostname,Port,ifIndex,Status,Admin Status,Speed,Type,Description',
        '4,a,Gi0/1,10101,down,up,1 GB,Ethernet,Desk',
      ],
      { port: 'Gi0/1', linkState: 'down', speed: '1000', description: 'Desk' },
    ],
    [
      'an SNMP table',
      ['sysName,port_id,ifDescr,ifAlias,ifSpeed,ifOperStatus', 'a,17,Gi0/1,Desk,100000000,up'],
      { port: 'Gi0/1', description: 'Desk', speed: '100', linkState: 'up' },
    ],
    [
      'UniFi',
      ['device,port_idx,name,link_speed_mbps', 'a,1,Port 1,1000'],
      { port: '1', description: 'Port 1', speed: '1000' },
    ],
    [
      'Aruba',
      ['hostname,interface,access-vlan,interface-mode,trunk-vlan-ranges', 'a,1/1/1,,TRUNK,10-20'],
      { port: '1/1/1', vlan: 'trunk', allowedVlans: '10-20' },
    ],
    [
      'SolarWinds',
      ['Node Name,Caption,Status', 'a,GigabitEthernet0/1 - Gi0/1 · Desk,Up'],
      { port: 'GigabitEthernet0/1', description: 'Desk', linkState: 'up' },
    ],
    [
      'a parsed status table',
      [
        'HOSTNAME,PORT,NAME,STATUS,VLAN,DUPLEX,SPEED,TYPE',
        'a,Gi0/1,Desk,connected,10,a-full,a-100,1000BaseTX',
      ],
      { port: 'Gi0/1', description: 'Desk', linkState: 'up', vlan: '10', speed: '100' },
    ],
    [
      'a link list',
      ['StartDevice,StartPort,EndDevice,EndPort', 'a,Ethernet0,server,p4p1'],
      { port: 'Ethernet0', endpoint: 'server', endpointPort: 'p4p1' },
    ],
    [
      'a patch schedule',
      ['Device,Interface,Switch,Switch Port', 'PC-1,eth0,a,5'],
      { port: '5', endpoint: 'PC-1', endpointPort: 'eth0' },
    ],
    [
      'a server list',
      ['Hostname,Interface,Switch,Port', 'db-1,eth0,a,11'],
      { port: '11', endpoint: 'db-1', endpointPort: 'eth0' },
    ],
    [
      'CDP neighbors',
      ['Hostname,Device ID,Local Intrfce,Port ID', 'a,AP-1,Gig 1/0/1,Gig 0'],
      { port: 'Gig 1/0/1', endpoint: 'AP-1', endpointPort: 'Gig 0' },
    ],
    [
      'a numbered panel port',
      ['Panel,Port No,Switch,Interface', 'PP-A,7,a,5'],
      { port: '5', patchPanel: 'PP-A', panelPort: '7' },
    ],
    [
      'wordy headers',
      ['Name of switch,Port,Mgmt VLAN,VLANs on port', 'a,1,99,10'],
      { port: '1', vlan: '10' },
    ],
    [
      'two Port columns',
      ['Patch Panel,Port,Switch,Port', 'PP-A,7,a,5'],
      { port: '5', patchPanel: 'PP-A', panelPort: '7' },
    ],
  ])('reads %s', (_name, lines, expected) => {
    expect(readLines(lines)).toEqual([{ device: 'a', ...expected }]);
  });
});

describe('cut sheets', () => {
  it.each([
    ['old and new', ['Old switch,Old port,New switch,New port']],
    ['qualifiers in parentheses', ['Switch (current),Port (current),Switch (new),Port (new)']],
    ['plain Port headers', ['Source device,Port,Target device,Port']],
    ['merged cells above the header', ['Current switch,,New switch,', 'Switch,Port,Switch,Port']],
    ['names under merged cells', ['Old switch,,New switch,', 'Name,Port,Name,Port']],
    ['a repeated Switch header', ['Switch,Port,Switch,Port']],
    ['existing and proposed', ['Existing switch,Existing port,Proposed switch,Proposed port']],
    ['before and after', ['Switch before,Port before,Switch after,Port after']],
    ['no header', []],
    ['a title and no header', ['Floor 3 moves,,,']],
  ])('finds both ends with %s', (_name, headerLines) => {
    expect(readLines([...headerLines, 'a,Gi0/1,b,Gi1/0/1'])).toEqual([MOVE]);
  });

  it.each([
    ['Old,New', 'a Gi0/1,b Gi1/0/1'],
    ['Source port,Destination port', 'a:Gi0/1,b:Gi1/0/1'],
    ['Old switch / port,New switch / port', 'a / Gi0/1,b / Gi1/0/1'],
  ])('splits the switch from the port under %s', (header, line) => {
    expect(readLines([header, line])).toEqual([MOVE]);
  });

  it('reads Not moving in a column of switches with ports', () => {
    const rows = readLines(['Old,New', 'a Gi0/1,b Gi1/0/1', 'a Gi0/2,Not moving']);

    expect(rows[1]).toEqual({ device: 'a', port: 'Gi0/2', destinationPort: 'Not moving' });
  });

  it('gives a repeated VLAN header to the destination', () => {
    const [row] = readLines(['Switch,Port,VLAN,New switch,Port,VLAN', 'a,Gi0/1,10,b,Gi1/0/1,110']);

    expect(row).toEqual({ ...MOVE, vlan: '10', destinationVlan: '110' });
  });

  it('joins a member column to bare port numbers', () => {
    const rows = readLines([
      'Switch,Member,Port,New switch,New member,New port',
      'a,1,5,b,1,7',
      'a,2,6,b,3,8',
    ]);

    expect(rows[1]).toMatchObject({ port: '2/6', destinationPort: '3/8' });
  });

  it('uses the chosen switches when the file has only ports', () => {
    const choices = { deviceName: 'a', destinationDeviceName: 'b' };

    expect(readLines(['Old port,New port', 'Gi0/1,Gi1/0/1'], choices)).toEqual([MOVE]);
  });
});

describe('a Device column after the port', () => {
  it('is the endpoint when each port has its own device', () => {
    const [row] = readLines(['Port,Device', '1,PC-1', '2,Printer', '3,AP-1', '4,PC-2']);

    expect(row).toEqual({ device: 'old-1', port: '1', endpoint: 'PC-1' });
  });

  it.each([
    ['its names repeat', ['1,a', '2,a', '3,b', '4,b']],
    ['the ports repeat', ['1,a', '1,b', '1,c', '2,d']],
  ])('is the switch when %s', (_name, lines) => {
    expect(readLines(['Port,Device', ...lines])[0]).toEqual({ device: 'a', port: '1' });
  });
});

describe('a file without a header', () => {
  it.each([
    [['a,1,b,5', 'a,2,b,6'], { port: '1', destinationDevice: 'b', destinationPort: '5' }],
    [
      ['a,1,b,1/1/5', 'a,2,b,1/1/6'],
      { port: '1', destinationDevice: 'b', destinationPort: '1/1/5' },
    ],
    [['a,1,10,Server', 'a,2,20,Desk'], { port: '1', vlan: '10', description: 'Server' }],
    [['a,10,Gi0/1', 'a,10,Gi0/2'], { port: 'Gi0/1', vlan: '10' }],
    [['a,Gi0/1,1000,10', 'a,Gi0/2,100,20'], { port: 'Gi0/1', speed: '1000', vlan: '10' }],
    [
      ['a,Gi0/1,10.0.0.1,access,50,Desk,up'],
      { port: 'Gi0/1', vlan: '50', description: 'Desk', linkState: 'up' },
    ],
  ])('reads %j by its values', (lines, expected) => {
    expect(readLines(lines)[0]).toEqual({ device: 'a', ...expected });
  });
});

describe('bare speeds', () => {
  it.each([
    ['Speed', '40000', '100000', '40000'],
    ['Speed', '1000000', '100000', '1000'],
    ['Speed', '10000000', '1000000000', '10'],
    ['Speed', '1', '10', '1000'],
    ['Speed (Kbps)', '100000', '10000', '100'],
  ])('reads a %s column of %s and %s', (header, first, second, expected) => {
    expect(readLines([`Port,${header}`, `1,${first}`, `2,${second}`])[0].speed).toBe(expected);
  });

  it('uses the unit that the user chose', () => {
    expect(readLines(['Port,Speed', '1,100000'], { speedUnits: { speed: 'kbps' } })[0].speed).toBe(
      '100',
    );
  });
});

describe('the tag column', () => {
  const ASSET_TAG_LINES = ['Switch,Port,Tag', 'a,1,T-1', 'a,2,T-1', 'b,1,T-2'];

  it('is the asset tag when it is the same on all rows of each device', () => {
    expect(readLines(ASSET_TAG_LINES)[0].assetTag).toBe('T-1');
  });

  it('is the asset tag when the devices share a column with their ports', () => {
    const lines = ['Switch / Port,Tag', 'a / 1,T-1', 'a / 2,T-1', 'b / 1,T-2'];

    expect(readLines(lines)[0].assetTag).toBe('T-1');
  });

  it('is the asset tag when only a logical interface lacks it', () => {
    expect(readLines([...ASSET_TAG_LINES, 'b,Vlan1,'])[0].assetTag).toBe('T-1');
  });

  it('is the cable label when it differs between the rows of a device', () => {
    expect(readLines([...ASSET_TAG_LINES, 'b,2,T-3'])[0].cableLabel).toBe('T-1');
  });

  it('has the meaning that the user chose', () => {
    expect(readLines(ASSET_TAG_LINES, { tagMeaning: 'cableLabel' })[0].cableLabel).toBe('T-1');
  });
});

it('keeps one field per column when a column is reassigned', () => {
  expect(assignColumn({ port: 0, vlan: 1 }, 1, 'port')).toStrictEqual({ port: 1 });
});

import { parseSwitchOutput } from '@/lib/import/switchOutput/parseSwitchOutput';
import { CISCO_MAC_HEADER } from '@/test/factories/switchOutput';

describe('MAC address tables', () => {
  it.each([
    ['IOS', CISCO_MAC_HEADER, '10 02AA.bb00.0001 DYNAMIC Gi1/0/5', 'Gi1/0/5'],
    ['IOS with port security', CISCO_MAC_HEADER, '10 02aa.bb00.0001 STATIC Gi1/0/5', 'Gi1/0/5'],
    [
      'Catalyst 2900XL',
      'Destination Address  Address Type  VLAN  Destination Port',
      '02aa.bb00.0001 Dynamic 1 FastEthernet0/1',
      'FastEthernet0/1',
    ],
    [
      'Catalyst 4500',
      'vlan mac address type protocols port',
      '10 02aa.bb00.0001 dynamic ip,ipx GigabitEthernet1/15',
      'GigabitEthernet1/15',
    ],
    [
      'NX-OS',
      'VLAN MAC Address Type age Secure NTFY Ports',
      '* 10 02aa.bb00.0001 dynamic 120 F F Eth1/7',
      'Eth1/7',
    ],
    [
      'EOS',
      'Vlan Mac Address Type Ports Moves Last Move',
      '10 02aa.bb00.0001 DYNAMIC Et32 1 0:08:16 ago',
      'Et32',
    ],
    [
      'AOS-CX',
      'MAC Address VLAN Type Port',
      '02:aa:bb:00:00:01 10 port-access-security 1/1/30',
      '1/1/30',
    ],
    ['AOS-S', 'MAC Address Port VLAN', '02aabb-000001 25 10', '25'],
    ['ProCurve', 'MAC Address Located on Port', '02aabb-000001 2/A1', '2/A1'],
    [
      'Junos',
      'Vlan MAC MAC Age Logical',
      'vlan10 02:aa:bb:00:00:01 D - xe-0/0/51:0.0 0 0',
      'xe-0/0/51:0',
    ],
    [
      'older Junos',
      'VLAN MAC address Type Age Interfaces',
      'v10 02:aa:bb:00:00:01 Learn 1:05 ge-0/0/4.0',
      'ge-0/0/4',
    ],
  ])('reads a row of %s', (_platform, header, row, portLabel) => {
    expect(parseSwitchOutput(`${header}\n${row}`).macEntries).toEqual([
      { portLabel, macAddress: '02:aa:bb:00:00:01' },
    ]);
  });

  it.each([
    'All 0100.0ccc.cccc STATIC CPU',
    '10 0100.5e00.00fb DYNAMIC Gi1/0/5',
    '10 02aa.bb00.0001 STATIC Vl10',
    '10 02aa.bb00.0001 DYNAMIC Po1',
    'G 10 02aa.bb00.0001 static - F F sup-eth1(R)',
    '+ 10 02aa.bb00.0001 dynamic 0 F F vPC Peer-Link',
  ])('skips "%s", which is no endpoint on a physical port', (row) => {
    expect(parseSwitchOutput(`${CISCO_MAC_HEADER}\n${row}`)).toMatchObject({
      macEntries: [],
      unreadLines: [],
    });
  });

  it.each([
    ['a log message', '22:01:02: %SW_MATM-4-MACFLAP_NOTIF: Host 02aa.bb00.0001 on port Gi1/0/2'],
    ['an ARP entry', 'Internet 10.0.0.1 5 02aa.bb00.0001 ARPA GigabitEthernet0/0'],
    ['a DHCP binding', '02:AA:BB:00:00:01 10.0.0.5 1000 dhcp-snooping 10 GigabitEthernet1/0/9'],
    ['a Junos flood entry', 'v10 * Flood - All-members'],
  ])('ignores %s below the table', (_name, line) => {
    expect(parseSwitchOutput(`${CISCO_MAC_HEADER}\n${line}`)).toMatchObject({
      macEntries: [],
      unreadLines: [],
    });
  });

  it('lists an address once when a port has it in two VLANs', () => {
    const rows = [10, 20].map((vlan) => `${vlan} 02aa.bb00.0001 DYNAMIC Gi1/0/5`);

    expect(parseSwitchOutput([CISCO_MAC_HEADER, ...rows].join('\n')).macEntries).toHaveLength(1);
  });

  it.each([
    'Protocol Address Age (min) Hardware Addr Type Interface',
    'IP Address MAC Address Type Port',
    'Vlan Mac Address Type Ports Remaining Age',
  ])('does not take "%s" for the header of a MAC table', (header) => {
    expect(parseSwitchOutput(header)).toBeNull();
  });
});

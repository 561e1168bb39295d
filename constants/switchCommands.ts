export interface SwitchPlatform {
  name: string;
  /** Turns paging off, then prints the interface status and the MAC table. */
  commands: readonly string[];
}

export const SWITCH_PLATFORMS: readonly [SwitchPlatform, ...SwitchPlatform[]] = [
  {
    name: 'Cisco IOS',
    commands: ['terminal length 0', 'show interfaces status', 'show mac address-table'],
  },
  {
    name: 'Cisco NX-OS',
    commands: ['terminal length 0', 'show interface status', 'show mac address-table'],
  },
  {
    name: 'Arista EOS',
    commands: ['terminal length 0', 'show interfaces status', 'show mac address-table'],
  },
  { name: 'Aruba CX', commands: ['no page', 'show interface brief', 'show mac-address-table'] },
  {
    name: 'ProCurve, AOS-S',
    // Only `status` has the VLAN, and only `brief` exists on older models.
    commands: ['no page', 'show interfaces status', 'show interfaces brief', 'show mac-address'],
  },
  {
    name: 'Junos',
    commands: ['set cli screen-length 0', 'show interfaces terse', 'show ethernet-switching table'],
  },
];

import type { LinkState } from '@/types/entities';
import type { CsvField, PortValues, SpeedUnit } from '@/types/portImport';
import type { IconName } from '@/types/ui';

export const NOT_MOVING = 'Not moving';

/** The name of each field on screen, which is also its header in an export. */
export const FIELD_LABELS: Record<CsvField | keyof PortValues, string> = {
  device: 'Device',
  port: 'Port',
  deviceAndPort: 'Device and port',
  member: 'Member or slot',
  vlan: 'VLAN',
  voiceVlan: 'Voice VLAN',
  allowedVlans: 'Allowed VLANs',
  mode: 'Port mode',
  speed: 'Speed',
  description: 'Description',
  linkState: 'Link state',
  baselineVlan: 'Baseline VLAN',
  baselineSpeed: 'Baseline speed',
  macAddresses: 'MAC addresses',
  destinationDevice: 'Destination device',
  destinationPort: 'Destination port',
  destinationDeviceAndPort: 'Destination device and port',
  destinationMember: 'Destination member or slot',
  destinationVlan: 'Destination VLAN',
  destinationSpeed: 'Destination speed',
  patchPanel: 'Patch panel',
  panelPort: 'Panel port',
  endpoint: 'Endpoint',
  endpointPort: 'Endpoint port',
  endpointType: 'Endpoint type',
  tag: 'Tag',
  cableLabel: 'Cable label',
  assetTag: 'Asset tag',
};

export const CSV_FIELD_OPTIONS: Record<CsvField, { icon: IconName; description: string }> = {
  device: { icon: 'dns-outline', description: 'The current switch' },
  port: { icon: 'ethernet', description: 'The port that holds the cable now' },
  vlan: { icon: 'lan', description: 'A number, a list, trunk or routed' },
  speed: { icon: 'speedometer', description: '1000, 1G or auto' },
  description: { icon: 'text', description: 'What the port is for' },
  destinationDevice: { icon: 'dns', description: 'The target switch' },
  destinationPort: { icon: 'arrow-right', description: 'The port that the cable moves to' },
  tag: { icon: 'tag-outline', description: 'A cable label or an asset tag' },
  patchPanel: { icon: 'ray-start-vertex-end', description: 'The panel nearest the switch' },
  panelPort: { icon: 'numeric', description: 'The port on that panel' },
  endpoint: { icon: 'monitor', description: 'The device at the far end of the cable' },
  endpointPort: { icon: 'expansion-card', description: 'The port on that device' },
  endpointType: {
    icon: 'shape-outline',
    description: 'A front or rear port makes the far end a panel',
  },
  linkState: { icon: 'lan-connect', description: 'Up, down or disabled' },
  mode: { icon: 'call-split', description: 'Access or trunk, used where the VLAN is blank' },
  voiceVlan: { icon: 'phone-outline', description: 'The VLAN for phones' },
  allowedVlans: { icon: 'format-list-numbered', description: 'The tagged VLANs of a trunk' },
  destinationVlan: { icon: 'lan', description: 'The VLAN planned for the target port' },
  destinationSpeed: { icon: 'speedometer', description: 'The speed planned for the target port' },
  deviceAndPort: { icon: 'call-merge', description: 'Both in one cell, as in idf-1 / 5' },
  destinationDeviceAndPort: {
    icon: 'call-merge',
    description: 'Both in one cell, as in new-1 Gi1/0/5',
  },
  member: { icon: 'layers-outline', description: 'Makes port 5 of member 2 into 2/5' },
  destinationMember: { icon: 'layers-outline', description: 'The same on the target switch' },
};

export const SPEED_UNIT_OPTIONS: readonly { value: SpeedUnit; label: string }[] = [
  { value: 'gbps', label: 'Gb/s' },
  { value: 'mbps', label: 'Mb/s' },
  { value: 'kbps', label: 'kb/s' },
  { value: 'bps', label: 'bit/s' },
];

/** Case-folded cells that stand for no value. */
export const BLANK_MARKERS: ReadonlySet<string> = new Set([
  '',
  ...'- -- --- – — ? n/a na nan none null tba tbc tbd unassigned unknown'.split(' '),
]);

/** Case-folded destinations that mean Not moving. */
export const NOT_MOVING_MARKERS: ReadonlySet<string> = new Set([
  'ignore',
  'skip',
  'not moving',
  'do not move',
]);

/** Spellings without case, spaces or punctuation. */
export const LINK_STATE_SPELLINGS: Record<LinkState, RegExp> = {
  up: /^(?:up|upup|linkup|connected|online|monitoring)$/,
  down: /^(?:down|downdown|updown|linkdown|lowerlayerdown|nolink|notconnec(?:t|ted)?|disconnected|offline|suspended|notpresent|(?:sfp|xcvr)absent?)$/,
  disabled: /^(?:disabled|errdisabled?|shut|shutdown|admindown|administrativelydown(?:down)?)$/,
};

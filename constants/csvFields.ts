import type { LinkState } from '@/types/entities';
import type { CsvField, PortValues, SpeedUnit } from '@/types/portImport';

export const NOT_MOVING = 'Not moving';

/** The name of each field on screen, which is also its header in an export. */
export const FIELD_LABELS: Record<CsvField | keyof PortValues, string> = {
  device: 'Device',
  port: 'Port',
  deviceAndPort: 'Device and port',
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

export const SPEED_UNIT_LABELS: Record<SpeedUnit, string> = {
  gbps: 'Gb/s',
  mbps: 'Mb/s',
  kbps: 'kb/s',
  bps: 'bit/s',
};

/** Case-folded cells that stand for no value. */
export const BLANK_MARKERS: ReadonlySet<string> = new Set([
  '',
  ...'- -- --- – — ? n/a na nan none null tba tbc tbd unknown'.split(' '),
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
  up: /^(?:up|upup|linkup|connected|online)$/,
  down: /^(?:down|downdown|updown|linkdown|lowerlayerdown|nolink|notconnec(?:t|ted)?|disconnected|offline|notpresent|(?:sfp|xcvr)absent?)$/,
  disabled: /^(?:disabled|errdisabled?|shut|shutdown|admindown|administrativelydown(?:down)?)$/,
};

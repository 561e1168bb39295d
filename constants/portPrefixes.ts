interface PortPrefix {
  /** The prefix in a normalized label. */
  key: string;
  /** Case-folded spellings that vendors print and engineers type. */
  spellings: readonly string[];
}

/** Ordered by speed, which is the order of mixed port types on one faceplate. */
export const PORT_PREFIXES: readonly PortPrefix[] = [
  { key: '', spellings: ['port', 'port-', 'port_', 'port#'] },
  { key: 'eth', spellings: ['et', 'ethe', 'ether', 'ethernet'] },
  { key: 'fa', spellings: ['fe', 'fas', 'fast', 'faste', 'fasteth', 'fastethernet'] },
  {
    key: 'gi',
    spellings: [
      'ge',
      'gig',
      'gige',
      'giga',
      'gigeth',
      'gigabit',
      'gigethernet',
      'gigabiteth',
      'gigabitethernet',
    ],
  },
  { key: 'tw', spellings: ['two', 'twogig', 'twogige', 'twogigabitethernet'] },
  { key: 'fi', spellings: ['fiv', 'five', 'fivegig', 'fivegige', 'fivegigabitethernet'] },
  {
    key: 'te',
    spellings: [
      'ten',
      'teng',
      'tengi',
      'tengig',
      'tengige',
      'tengigabit',
      'tengigabitethernet',
      'ten-gigabitethernet',
      'xge',
      'xgigabitethernet',
    ],
  },
  { key: 'twe', spellings: ['twentyfivegig', 'twentyfivegige', 'twentyfivegigabitethernet'] },
  { key: 'fo', spellings: ['for', 'fortygig', 'fortygige', 'fortygigabitethernet'] },
  { key: 'fif', spellings: ['fiftygig', 'fiftygige', 'fiftygigabitethernet'] },
  { key: 'hu', spellings: ['hun', 'hundredgig', 'hundredgige', 'hundredgigabitethernet'] },
  { key: 'fou', spellings: ['fourhundredgig', 'fourhundredgige'] },
  // Junos. The hyphen keeps `ge-0/0/0` apart from `Gi0/0/0`.
  { key: 'fe-', spellings: [] },
  { key: 'ge-', spellings: [] },
  { key: 'mge-', spellings: [] },
  { key: 'xe-', spellings: [] },
  { key: 'et-', spellings: [] },
];

/** Abbreviations that apply only before a slash: `g0/1` is Cisco, but `G1` is port 1 of module G. */
export const SINGLE_LETTER_PORT_PREFIXES: ReadonlyMap<string, string> = new Map([
  ['e', 'eth'],
  ['f', 'fa'],
  ['g', 'gi'],
]);

/** Interfaces without a socket, spelled case-folded and without separators. */
export const LOGICAL_INTERFACE_PREFIXES: ReadonlySet<string> = new Set([
  'ae',
  'bagg',
  'bdi',
  'bme',
  'bond',
  'bridgeaggregation',
  'bundleether',
  'bvi',
  'dsc',
  'esi',
  'ethtrunk',
  'gre',
  'ipip',
  'irb',
  'jsrv',
  'lag',
  'lo',
  'loop',
  'loopback',
  'lsi',
  'mtun',
  'nu',
  'null',
  'nve',
  'pfe',
  'pfh',
  'pimd',
  'pime',
  'po',
  'portchannel',
  'reth',
  'stackport',
  'trk',
  'tu',
  'tunnel',
  've',
  'vl',
  'vlan',
  'vlanif',
  'vlaninterface',
  'vme',
  'vtep',
  'vx',
  'vxlan',
]);

/** Physical ports whose names have no number. */
export const UNNUMBERED_PORT_NAMES: ReadonlySet<string> = new Set([
  'aux',
  'console',
  'eth',
  'ethernet',
  'lan',
  'management',
  'mgmt',
  'oob',
  'oobm',
  'uplink',
  'wan',
]);

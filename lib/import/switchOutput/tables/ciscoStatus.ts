/** `show interfaces status` on Cisco IOS, IOS-XE and NX-OS, and on Arista EOS. */

import type { LinkState } from '@/types/entities';

import {
  parseDescriptionColumn,
  parseMediaColumn,
  parseSpeedColumn,
  parseVlanColumn,
} from './cells';
import type { TableParser, TableRow } from './tableParser';

// The name can contain any word, so the columns are located from the last duplex and speed.
// The lookbehind keeps NX-OS's `auto auto 10g`, whose type is `10g`, from shifting by one column.
const ROW =
  /^(\S+) (.+)(?<! auto| full| half) (?:(?:a-)?(?:full|half|auto)|unconf) ((?:a-)?(?:[\d.]+[mg]?|auto)|unconf)(?: (.*))?$/i;
/** A cable test appends `: TDR` to the status. Two VLAN values have a space in them. */
const STATUS_AND_VLAN = /(?:^| )([\w-]+)(?::(?: T\w*)?)? (in \S+|pvlan \S+|\S+)$/;

const LINK_STATE_PATTERNS: readonly [LinkState, RegExp][] = [
  ['up', /^(?:connected|up|monitor(?:ing?)?)$/i],
  ['disabled', /^(?:disabled|err-?dis\w*)$/i],
  ['down', /^(?:not-?con\w*|notpres\w*|down|inactive|susp\w*|faulty)$/i],
  ['down', /^(?:init|hot-?stand\w*|dormant|testing|unknown)$/i],
  // NX-OS prints the reason, truncated, in camel case: `xcvrAbsen`, `noOperMem`, `linkFlapE`.
  ['down', /^[a-z]+[A-Z][A-Za-z]*$/],
];

function parseRow(line: string): TableRow | null {
  const [, label, nameToVlan = '', speedText = '', typeText = ''] = ROW.exec(line) ?? [];
  const [statusAndVlan = '', status = '', vlanText = ''] = STATUS_AND_VLAN.exec(nameToVlan) ?? [];
  const [linkState] = LINK_STATE_PATTERNS.find(([, pattern]) => pattern.test(status)) ?? [];
  if (!label || !linkState) return null;

  const vlan = parseVlanColumn(vlanText);
  return {
    kind: 'port',
    port: {
      label,
      linkState,
      vlan,
      isTrunk: vlan === 'trunk',
      speed: parseSpeedColumn(speedText),
      description: parseDescriptionColumn(nameToVlan.slice(0, -statusAndVlan.length)),
      media: /^(?:xcvr|sfp)/.test(status) ? 'transceiver' : parseMediaColumn(typeText),
    },
  };
}

export const ciscoStatusParser: TableParser = {
  content: 'status',
  headerPattern: /^port (?:name )?status vlan duplex speed\b/i,
  parseRow,
};

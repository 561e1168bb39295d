/** `show interfaces terse` on Juniper Junos. It has no VLAN, speed or description. */

import { parseLinkStateColumns } from './cells';
import type { PortMedia, TableParser, TableRow } from './tableParser';

const ROW = /^(\S+) (up|down) (up|down)\b/;
const UNIT_SUFFIX = /\.\d+$/;
/** A further protocol of the unit on the line above. */
const CONTINUATION_LINE = /^inet6\b/;
const NETWORK_PORT = /^(?:fe|ge|mge|xe|xle|fte|et)-\d/;
const MANAGEMENT_PORT = /^(?:me|em|fxp|re\d:mgmt-)\d+$/;
/** Built-in copper ports are on PIC 0; uplink modules are on the others. */
const COPPER_PORT = /^(?:fe|ge|mge)-\d+\/0\//;

function getMedia(label: string): PortMedia | null {
  if (MANAGEMENT_PORT.test(label)) return null;
  return COPPER_PORT.test(label) ? 'copper' : 'transceiver';
}

function parseRow(line: string): TableRow | null {
  const [, label, admin = '', link = ''] = ROW.exec(line) ?? [];
  if (!label) return CONTINUATION_LINE.test(line) ? { kind: 'ignored' } : null;
  // A unit belongs to its interface, which has a line of its own.
  if (UNIT_SUFFIX.test(label)) return { kind: 'ignored' };
  if (!NETWORK_PORT.test(label) && !MANAGEMENT_PORT.test(label)) {
    return { kind: 'logical_interface', label };
  }
  const linkState = parseLinkStateColumns(admin, link);
  return { kind: 'port', port: { label, linkState, media: getMedia(label) } };
}

export const junosTerseParser: TableParser = {
  content: 'status',
  headerPattern: /^interface admin link proto\b/i,
  parseRow,
};

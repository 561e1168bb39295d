/** The MAC address tables. In all of them the port follows the address. */

import { isLogicalInterface } from '@/lib/rules/portLabels';

import type { TableParser, TableRow } from './tableParser';

/** `0011.2233.4455`, `00:11:22:33:44:55` or `001122-334455`, and the columns after it. */
const ADDRESS_AND_REST =
  /(?:^| )((?:[\da-f]{4}\.){2}[\da-f]{4}|(?:[\da-f]{2}[:-]){5}[\da-f]{2}|[\da-f]{6}-[\da-f]{6}) (.*)$/i;
/** `Gi1/0/5`, `Et7`, `1/1/30` or `xe-0/0/51:0.0`, captured without the Junos unit. */
const NAMED_PORT = /(?:^| )((?:[a-z][a-z-]*|\d+\/)\d[\d/:]*)(?:\.\d+)?(?: |$)/i;
/** `25`, `A2`, `1/23` or `Trk1`, directly after the address. */
const PROCURVE_PORT = /^(?:\| )?((?:\d+\/)?[a-z]*\d+)\b/i;
/** Marks a row without a port: the switch's own address, a filter, a peer link or a tunnel. */
const INTERNAL_ENTRY =
  /\b(?:static|system|self|cpu|router|switch|drop|peer-link|vtep|esi|nve\d+|vxlan\d+)\b/i;

/** Lines below a MAC table that are no evidence of where an address is now. */
const IGNORED_LINE_PATTERNS = [
  // A log message, such as `%SW_MATM-4-MACFLAP_NOTIF:`
  /%[\w-]+-\d-\w+:/,
  // An ARP entry or a DHCP binding, recognized by its IP address
  /(?:^| )(?:\d{1,3}\.){3}\d{1,3}(?: |$)/,
];
const JUNOS_FLOOD_ENTRY = / \* Flood /;

function formatMacAddress(addressText: string): string {
  const digits = addressText.replace(/[.:-]/g, '').toLowerCase();
  return digits.replace(/..(?!$)/g, '$&:');
}

/** The lowest bit of the first octet marks multicast and broadcast addresses. */
function isGroupAddress(addressText: string): boolean {
  return parseInt(addressText.slice(0, 2), 16) % 2 === 1;
}

function parseMacRow(line: string, portPattern: RegExp): TableRow | null {
  const [, addressText, rest = ''] = ADDRESS_AND_REST.exec(line) ?? [];
  if (!addressText) return JUNOS_FLOOD_ENTRY.test(line) ? { kind: 'ignored' } : null;
  if (IGNORED_LINE_PATTERNS.some((pattern) => pattern.test(line))) return { kind: 'ignored' };
  if (isGroupAddress(addressText)) return { kind: 'ignored' };

  const [, portLabel] = portPattern.exec(rest) ?? [];
  if (!portLabel) return INTERNAL_ENTRY.test(rest) ? { kind: 'ignored' } : null;
  if (isLogicalInterface(portLabel)) return { kind: 'ignored' };
  return { kind: 'mac_entry', macEntry: { portLabel, macAddress: formatMacAddress(addressText) } };
}

/** Cisco, Arista, AOS-CX and Junos, whose port names stand out among the other columns. */
export const namedPortMacParser: TableParser = {
  content: 'mac_addresses',
  // `Remaining Age` belongs to `show port-security address`, which lists configured addresses.
  headerPattern:
    /^(?:vlan(?:\/bd)? mac address type|destination address address type|mac address vlan type|vlan mac mac)\b(?!.*remaining)/i,
  parseRow: (line) => parseMacRow(line, NAMED_PORT),
};

/** ProCurve and AOS-S, where a port can be a bare number like the VLAN beside it. */
export const procurveMacParser: TableParser = {
  content: 'mac_addresses',
  headerPattern: /^mac address (?:\| )?(?:located on )?port\b/i,
  parseRow: (line) => parseMacRow(line, PROCURVE_PORT),
};

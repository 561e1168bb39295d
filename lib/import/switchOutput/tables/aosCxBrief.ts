/** `show interface brief` on Aruba AOS-CX. */

import {
  parseDescriptionColumn,
  parseLinkStateColumns,
  parseMediaColumn,
  parseSpeedColumn,
  parseVlanColumn,
} from './cells';
import type { TableParser, TableRow } from './tableParser';

/** Port, Native VLAN, Mode, Type, Enabled, Status and the remaining columns. */
const ROW = /^(\S+) (\d+|--) (\S+) (.+?) (yes|no) (up|down|blocked)\b(.*)$/i;
/** Reason is empty or several words, and older releases have no Description. */
const REASON_TO_DESCRIPTION = /^(.*?) (\d+G?|--|auto)(?: (.*))?$/;

function parseRow(line: string): TableRow | null {
  const [, label, vlanText = '', mode = '', typeText = '', enabled = '', status = '', rest = ''] =
    ROW.exec(line) ?? [];
  const [, reason = '', speedText, description = ''] = REASON_TO_DESCRIPTION.exec(rest) ?? [];
  if (!label || !speedText) return null;

  const isTrunk = mode === 'trunk';
  return {
    kind: 'port',
    port: {
      label,
      linkState: parseLinkStateColumns(enabled, status),
      vlan: parseVlanColumn(mode) ?? parseVlanColumn(vlanText),
      isTrunk,
      nativeVlan: isTrunk ? parseVlanColumn(vlanText) : null,
      speed: parseSpeedColumn(speedText),
      description: parseDescriptionColumn(description),
      media: /xcvr/i.test(reason) ? 'transceiver' : parseMediaColumn(typeText),
    },
  };
}

export const aosCxBriefParser: TableParser = {
  content: 'status',
  headerPattern: /^port native (?:vlan )?mode type enabled status\b/i,
  parseRow,
};

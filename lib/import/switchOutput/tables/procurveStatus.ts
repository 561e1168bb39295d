/** `show interfaces status` and `show interfaces brief` on HP ProCurve and Aruba AOS-S. */

import {
  parseDescriptionColumn,
  parseLinkStateColumns,
  parseMediaColumn,
  parseSpeedColumn,
  parseVlanColumn,
} from './cells';
import type { PortMedia, TableParser, TableRow } from './tableParser';

/** Port, Name, Status, up to three of Config-mode, Speed and Type, then Tagged and Untagged. */
const STATUS_ROW = /^(\S+) (?:(.*) )?(Up|Down) ((?:\S+ ){0,3})(No|multi|\d+)\*? (No|multi|\d+)\*?$/;
/** Port, Type, Intrusion Alert, Enabled, Status and Mode. An asterisk marks a RADIUS override. */
const BRIEF_ROW = /^(\S+) (?:([^|]+?) )?(?:\| )?(?:Yes|No) (Yes|No) (Up|Down)\b ?([^ *]*)/;

/** Removes the aggregate (`A24-Trk1`, truncated to `1/51-...`) and the footnote mark (`A8*`). */
function parsePortColumn(cellText: string): string {
  return cellText.replace(/[-*].*|\.{3}$/, '');
}

/** An empty transceiver slot has no type. */
function parseTypeColumn(cellText: string): PortMedia {
  return parseMediaColumn(cellText) ?? 'transceiver';
}

function parseStatusRow(line: string): TableRow | null {
  const [, portText, name = '', status, modeToType = '', tagged, untagged = ''] =
    STATUS_ROW.exec(line) ?? [];
  if (!portText) return null;

  const [, speedText = '', typeText = ''] = modeToType.split(' ');
  const isTrunk = tagged !== 'No';
  const untaggedVlan = parseVlanColumn(untagged);
  return {
    kind: 'port',
    port: {
      label: parsePortColumn(portText),
      linkState: status === 'Up' ? 'up' : 'down',
      // A desk port tags its voice VLAN, so tagging alone does not make the VLAN `trunk`.
      vlan: untaggedVlan ?? (isTrunk ? 'trunk' : null),
      isTrunk,
      nativeVlan: isTrunk ? untaggedVlan : null,
      speed: parseSpeedColumn(speedText.replace('*', '')),
      description: parseDescriptionColumn(name),
      media: parseTypeColumn(typeText),
    },
  };
}

function parseBriefRow(line: string): TableRow | null {
  const [, portText, typeText = '', enabled = '', status = '', speedText = ''] =
    BRIEF_ROW.exec(line) ?? [];
  if (!portText) return null;
  return {
    kind: 'port',
    port: {
      label: parsePortColumn(portText),
      linkState: parseLinkStateColumns(enabled, status),
      speed: parseSpeedColumn(speedText),
      media: parseTypeColumn(typeText),
    },
  };
}

export const procurveStatusParser: TableParser = {
  content: 'status',
  headerPattern: /^port name status config-mode speed\b/i,
  parseRow: parseStatusRow,
};

export const procurveBriefParser: TableParser = {
  content: 'status',
  headerPattern: /^port type (?:\| )?alert enabled status mode\b/i,
  parseRow: parseBriefRow,
};

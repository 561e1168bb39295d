/** Normalizes the cells that status tables share. A word that is no value, like `unconf`, is null. */

import { isRecognizedSpeed, normalizeSpeed } from '@/lib/rules/speeds';
import { parseVlanCell } from '@/lib/rules/vlans';
import type { LinkState } from '@/types/entities';

import type { PortMedia } from './tableParser';

const TRANSCEIVER_TYPE = /sfp|gbic|glc/i;
/** `10/100/1000BaseTX`, `10GBASE-T`, `100/1000T`, `1GbT`, `10GbE-T`, `5G-SmartRate` */
const COPPER_TYPE = /(?:base-?|b|gbe-|\d)tx?\b|^100?\/100|smartrate|rj-?45/i;

export function parseVlanColumn(cellText: string): string | null {
  const result = parseVlanCell(cellText);
  return result.status === 'valid' ? result.vlan : null;
}

export function parseSpeedColumn(cellText: string): string | null {
  const speed = normalizeSpeed(cellText);
  return isRecognizedSpeed(speed) ? speed : null;
}

export function parseDescriptionColumn(cellText: string): string | null {
  return cellText === '' || cellText === '--' ? null : cellText;
}

/** Any type that is not copper is an optic, a direct-attach cable or an empty slot. */
export function parseMediaColumn(cellText: string): PortMedia | null {
  if (cellText === '' || cellText === '--') return null;
  return COPPER_TYPE.test(cellText) && !TRANSCEIVER_TYPE.test(cellText) ? 'copper' : 'transceiver';
}

/** Combines an administrative column (`yes`, `no`, `up`, `down`) with an operational one. */
export function parseLinkStateColumns(enabledText: string, statusText: string): LinkState {
  if (/^(?:no|down)$/i.test(enabledText)) return 'disabled';
  return /^up$/i.test(statusText) ? 'up' : 'down';
}

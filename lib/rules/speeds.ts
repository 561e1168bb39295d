import { BLANK_MARKERS } from '@/constants/csvFields';
import type { SpeedUnit } from '@/types/portImport';

import { foldWidth } from './text';
import type { ValueComparison } from './valueComparison';

const BITS_PER_UNIT: Record<SpeedUnit, number> = { gbps: 1e9, mbps: 1e6, kbps: 1e3, bps: 1 };
const UNIT_BY_LETTER: Record<string, SpeedUnit> = { g: 'gbps', m: 'mbps', k: 'kbps', b: 'bps' };
/** `auto`, `auto-negotiate`, or with a duplex setting: `auto/full` */
const AUTO_SPEED = /^auto(?:-?neg(?:otiat(?:e|ion))?|[-/,]?(?:auto|full|half))?$/;
/** `1,000` or `2.500`, but not the decimals `1.544` and `2.500 Gbps` */
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:[,.']\d00){1,4}(?![\deg])/;
/** Spreadsheets write large numbers as `1E+09`. */
const BARE_NUMBER = /^\d{1,15}(?:\.\d+)?(?:e\+?[01]?\d)?$/;
/** `a-1000`, `1G`, `2.5 Gb/s`, `1000FDx`, `100-full`, `10gbase-x-sfpp` */
const NUMBER_WITH_QUALIFIERS =
  /^(?:a[-/]|(?:auto|full|half)[-/]?)?(\d{1,12}(?:\.\d+)?)(?:([kmg])(?:b(?:its?)?(?:ps|\/s|s|e)?|ig(?:e|abit)?|e)?|(b)(?:ps|it\/s))?(?:base.*|[-/,]?(?:a-)?(?:f(?:dx?|ull)?|h(?:dx?|alf)?)(?:-?duplex)?)?$/;
/** UniFi's names of link speeds */
const SPEED_BY_NAME = new Map([
  ['fe', '100'],
  ['gbe', '1000'],
]);
/** NetBox's `SFP+ (10GE)` and Meraki's `Auto negotiate (1 Gbps)` */
const PARENTHESIZED_SPEED = /^[a-z][^(]*\((\d[^()]*)\)$/;

function convertToMbps(amount: string, unit: SpeedUnit): string | null {
  const bitsPerSecond = Math.round(Number(amount) * BITS_PER_UNIT[unit]);
  return bitsPerSecond === 0 ? null : String(bitsPerSecond / BITS_PER_UNIT.mbps);
}

/** Returns the speed in Mb/s as digits, `auto`, null when blank, or the text when unrecognized. */
export function normalizeSpeed(cellText: string, bareUnit: SpeedUnit = 'mbps'): string | null {
  const text = foldWidth(cellText)
    .toLowerCase()
    .replace(/ \(auto\)|\s+|^speed[-_]/g, '')
    .replace(PARENTHESIZED_SPEED, '$1')
    .replace(GROUPED_INTEGER, (digits) => digits.replace(/\D/g, ''))
    .replace(/^(\d),(?=\d)/, '$1.');
  if (BLANK_MARKERS.has(text)) return null;
  if (AUTO_SPEED.test(text)) return 'auto';
  if (BARE_NUMBER.test(text)) return convertToMbps(text, bareUnit);

  const match = NUMBER_WITH_QUALIFIERS.exec(text);
  if (!match) return SPEED_BY_NAME.get(text) ?? cellText.trim();
  const [, amount = '', multiplier, bitLetter = 'm'] = match;
  return convertToMbps(amount, UNIT_BY_LETTER[multiplier ?? bitLetter] ?? 'mbps');
}

/** Returns the Mb/s of a normalized speed, or null for `auto`, text or no speed. */
export function getSpeedMbps(speed: string | null): number | null {
  return speed !== null && /^\d+(?:\.\d+)?$/.test(speed) ? Number(speed) : null;
}

/** Returns false for a normalized speed that is blank or was kept as text. */
export function isRecognizedSpeed(speed: string | null): boolean {
  return speed === 'auto' || getSpeedMbps(speed) !== null;
}

/** Compares normalized speeds. `auto` matches any speed. */
export function compareSpeeds(left: string | null, right: string | null): ValueComparison {
  if (left === null || right === null) return 'not_recorded';
  if (left === 'auto' || right === 'auto') return 'match';
  return left.toLowerCase() === right.toLowerCase() ? 'match' : 'mismatch';
}

/** Formats a normalized speed: "100M", "2.5G", "Auto". */
export function formatSpeed(speed: string): string {
  const speedMbps = getSpeedMbps(speed);
  if (speedMbps === null) return speed === 'auto' ? 'Auto' : speed;
  return speedMbps >= 1000 ? `${speedMbps / 1000}G` : `${speedMbps}M`;
}

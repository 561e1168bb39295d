import type { ValueComparison } from './valueComparison';

/** The unit of a speed that is written as a bare number. */
export type SpeedUnit = 'mbps' | 'kbps' | 'bps';

const UNITS_PER_MBPS: Record<SpeedUnit, number> = { mbps: 1, kbps: 1e3, bps: 1e6 };
const MBPS_PER_MULTIPLIER: Record<string, number> = { k: 1e-3, m: 1, g: 1e3 };
const BLANK_CELLS = new Set(['', '-', '--', 'n/a', 'none', 'tbd', '0']);
const AUTO_SPEED = /^auto(?:-?neg(?:otiat(?:e|ion))?)?$/;
const BARE_NUMBER = /^\d+$/;
/** `a-1000`, `1G`, `2.5 Gb/s`, `1000FDx`, `100-full`, `10gbase-x-sfpp` */
const NUMBER_WITH_QUALIFIERS =
  /^(?:a-)?(\d+(?:\.\d+)?)(?:([kmg])(?:b(?:it)?(?:ps|\/s|s|e)?|ig(?:e|abit)?|e)?)?(?:base.*|[-/,]?(?:fdx?|hdx?|full|half)(?:-?duplex)?)?$/;

/** Returns the speed in Mb/s as digits, `auto`, null when blank, or the text when unrecognized. */
export function normalizeSpeed(cellText: string, bareUnit: SpeedUnit = 'mbps'): string | null {
  const text = cellText.toLowerCase().replace(/\s+/g, '');
  if (BLANK_CELLS.has(text)) return null;
  if (AUTO_SPEED.test(text)) return 'auto';
  if (BARE_NUMBER.test(text)) return String(Number(text) / UNITS_PER_MBPS[bareUnit]);

  const match = NUMBER_WITH_QUALIFIERS.exec(text);
  if (!match) return cellText.trim();
  const [, amount, multiplier = 'm'] = match;
  return String(Number(amount) * (MBPS_PER_MULTIPLIER[multiplier] ?? 1));
}

/** Returns the Mb/s of a normalized speed, or null for `auto`, text or no speed. */
export function getSpeedMbps(speed: string | null): number | null {
  return speed !== null && /^\d+(?:\.\d+)?$/.test(speed) ? Number(speed) : null;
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

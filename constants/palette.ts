/** Every color in the app. Each tone has a contrast of at least 5:1 on `page` and on `card`. */

/** A foreground color, by meaning. */
export type Tone =
  | 'text'
  | 'secondaryText'
  | 'accent'
  | 'neutral'
  | 'info'
  | 'warning'
  | 'success'
  | 'danger'
  | 'reverted';

export interface Palette extends Record<Tone, string> {
  colorScheme: 'light' | 'dark';
  page: string;
  card: string;
  /** The always-dark surface of status panels, faceplates and racks. */
  inverse: string;
  /** The background of an icon tile. */
  tile: string;
  separator: string;
  outline: string;
  /** Text on a surface filled with a tone. */
  onAccent: string;
  scrim: string;
  shadow: string;
}

export const LIGHT_PALETTE: Palette = {
  colorScheme: 'light',
  page: '#F2EFE6',
  card: '#FAF8F2',
  inverse: '#0F120C',
  tile: '#E8E3D8',
  separator: '#D5CDBD',
  outline: '#857D6B',
  text: '#1F2418',
  secondaryText: '#5C5748',
  accent: '#4A5D23',
  onAccent: '#FAF8F2',
  neutral: '#62665F',
  info: '#1C5FAE',
  warning: '#8F5400',
  success: '#0E7444',
  danger: '#B0342A',
  reverted: '#6F43B4',
  scrim: '#0F120C8C',
  shadow: '#0F120C40',
};

export const DARK_PALETTE: Palette = {
  colorScheme: 'dark',
  page: '#141810',
  card: '#1E231A',
  inverse: '#0F120C',
  tile: '#2C3225',
  separator: '#3A4230',
  outline: '#6B7660',
  text: '#E8E6DF',
  secondaryText: '#A8A494',
  accent: '#8FA84E',
  onAccent: '#0F120C',
  neutral: '#9AA096',
  info: '#62A8F2',
  warning: '#E8A43C',
  success: '#3FCB85',
  danger: '#F2776A',
  reverted: '#B794F4',
  scrim: '#000000A6',
  shadow: '#00000080',
};

/** The opacity of a tone behind a badge, a notice or a selected row. */
export const TINT_OPACITY = 0.08;

/** Returns a `#RRGGBB` color with an `opacity` from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** The colors of printed documents. Each tone stays dark on white paper in grayscale. */

import { DARK_PALETTE, LIGHT_PALETTE, type Tone } from './palette';

export const PRINT_TONES: Record<Tone, string> = {
  text: LIGHT_PALETTE.text,
  secondaryText: LIGHT_PALETTE.secondaryText,
  accent: LIGHT_PALETTE.accent,
  neutral: LIGHT_PALETTE.neutral,
  info: LIGHT_PALETTE.info,
  warning: LIGHT_PALETTE.warning,
  success: LIGHT_PALETTE.success,
  danger: LIGHT_PALETTE.danger,
  reverted: LIGHT_PALETTE.reverted,
};

export const PRINT_PALETTE = {
  ...PRINT_TONES,
  paper: '#FFFFFF',
  /** The background of panels and highlighted rows. */
  panel: '#F5F3EC',
  separator: '#D9D4C7',
  outline: LIGHT_PALETTE.outline,
  logoHighlight: DARK_PALETTE.warning,
  qrModule: '#000000',
} as const;

import { Platform, type TextStyle } from 'react-native';

export const MONOSPACE_FONT_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });
export const INPUT_FONT_SIZE = 16;
export const MAX_FONT_SCALE = 1.6;

export const TEXT_VARIANTS = {
  title: { fontSize: 22, lineHeight: 27, fontWeight: '600', letterSpacing: -0.2 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  label: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  button: {
    fontSize: 14,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
  figureSmall: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  figure: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.4 },
  figureLarge: { fontSize: 44, lineHeight: 52, fontWeight: '700', letterSpacing: -0.8 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

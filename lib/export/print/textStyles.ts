import type { Tone } from '@/constants/palette';

/** Sizes are in px. */
export interface PrintTextStyle {
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  isBold?: boolean;
  isMonospace?: boolean;
  isUppercase?: boolean;
  tone?: Tone;
}

const STYLES = {
  overline: { fontSize: 11, lineHeight: 26, letterSpacing: 1, isBold: true, isUppercase: true },
  title: { fontSize: 34, lineHeight: 42, isBold: true },
  subtitle: { fontSize: 16, lineHeight: 24, tone: 'secondaryText' },
  figure: { fontSize: 28, lineHeight: 36, isBold: true },
  heading: { fontSize: 19, lineHeight: 26, isBold: true },
  subheading: { fontSize: 12.5, lineHeight: 18, isBold: true },
  paragraph: { fontSize: 11, lineHeight: 16, tone: 'secondaryText' },
  // The styles of table cells share one line height, so a row can split between any two lines.
  body: { fontSize: 10.5, lineHeight: 14 },
  strong: { fontSize: 10.5, lineHeight: 14, isBold: true },
  secondary: { fontSize: 9.5, lineHeight: 14, tone: 'secondaryText' },
  code: { fontSize: 10, lineHeight: 14, isMonospace: true },
  codeStrong: { fontSize: 10, lineHeight: 14, isMonospace: true, isBold: true },
  label: {
    fontSize: 8,
    lineHeight: 14,
    letterSpacing: 0.5,
    isBold: true,
    isUppercase: true,
    tone: 'secondaryText',
  },
} satisfies Record<string, PrintTextStyle>;

export type PrintStyleName = keyof typeof STYLES;

/** The source of both the style sheet and the text measurement. */
export const PRINT_TEXT_STYLES: Record<PrintStyleName, PrintTextStyle> = STYLES;

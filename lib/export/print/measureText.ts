/**
 * An upper bound on the printed width of text. The print engine cannot be asked, and its fonts
 * differ by platform, so each width is that of the widest likely font (usually DejaVu Sans).
 */

import type { PrintTextStyle } from './textStyles';

const BOLD_WIDTH_FACTOR = 1.18;
const MONOSPACE_WIDTH_EM = 0.61;
const MAX_ASCII_CHARACTER = '~';
/** Symbols, emoji and the scripts that are not listed below. */
const DEFAULT_WIDTH_EM = 1.5;

/** The first pattern that matches a character gives its width in em. */
const WIDTH_CLASSES: readonly (readonly [RegExp, number])[] = [
  [/[ ',./:;\\|Iijl·]/, 0.34],
  [/[!()\-[\]frt]/, 0.42],
  [/["*?_`JLcsz]/, 0.56],
  [/[#+<=>^~Mw]/, 0.88],
  [/[%@Wmæœжмфшщыюљњω]/, 1.03],
  [/[&CDGHNOQRU]/, 0.79],
  [/[A-Z]/, 0.7],
  [/[ -~]/, 0.64],
  // Lowercase Latin-1, Greek and Cyrillic; Hebrew.
  [/[ß-öø-ÿά-ύа-џ\u0590-\u05FF]/, 0.74],
  // Arabic: the wide letters seen to dad, then the rest.
  [/[\u0633-\u0636]/, 1.28],
  [/[\u0600-\u0699]/, 0.95],
  // The rest of Latin-1 and Latin Extended-A; Thai.
  [/[\u00A0-\u017F\u0E00-\u0E7F]/, 1.08],
  // CJK, kana, Hangul and fullwidth forms.
  [/[\u2E80-\u9FFF\uAC00-\uD7AF\uFF00-\uFFEF]/, 1.08],
  // Tamil, Malayalam and Myanmar.
  [/[\u0B80-\u0BFF]|[\u0D00-\u0D7F]|[\u1000-\u109F]/, 2.4],
  // Multi-em dashes, Arabic word ligatures and cuneiform.
  [/[\u2E3A\u2E3B\uFDF0-\uFDFC\u{12000}-\u{1254F}]/u, 4.7],
  [/\uFDFD/, 11],
];

const widthEmByCharacter = new Map<string, number>();

function getCharacterWidthEm(character: string): number {
  let widthEm = widthEmByCharacter.get(character);
  if (widthEm === undefined) {
    widthEm = WIDTH_CLASSES.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH_EM;
    widthEmByCharacter.set(character, widthEm);
  }
  return widthEm;
}

/** Returns the most px that `text` takes on one line. */
export function measureText(text: string, style: PrintTextStyle): number {
  const { fontSize, isMonospace, letterSpacing = 0 } = style;
  const weightFactor = style.isBold ? BOLD_WIDTH_FACTOR : 1;
  let width = 0;
  for (const character of text) {
    const widthEm =
      isMonospace && character <= MAX_ASCII_CHARACTER
        ? MONOSPACE_WIDTH_EM
        : getCharacterWidthEm(character) * weightFactor;
    width += Math.max(widthEm, isMonospace ? MONOSPACE_WIDTH_EM : 0) * fontSize + letterSpacing;
  }
  return width;
}

import { measureText } from './measureText';
import type { PrintTextStyle } from './textStyles';

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

/** Ever finer ways to cut text that is wider than a line. Each pattern matches all of its input. */
const FRAGMENT_PATTERNS = [
  // A word with the space after it.
  /\S+\s*|\s+/g,
  // A part of a host name, path or list, with the separator after it.
  /[^-_.,/]+[-_.,/]?|[-_.,/]/g,
  // A flag, or a character with its combining marks, skin tone and joined emoji.
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D[^]){0,4}/gu,
];

function splitIntoFragments(
  text: string,
  fitsOnLine: (text: string) => boolean,
  patternIndex = 0,
): string[] {
  const pattern = FRAGMENT_PATTERNS[patternIndex];
  if (!pattern || fitsOnLine(text.trimEnd())) return [text];
  return (text.match(pattern) ?? []).flatMap((fragment) =>
    splitIntoFragments(fragment, fitsOnLine, patternIndex + 1),
  );
}

function wrapParagraph(paragraph: string, style: PrintTextStyle, maxWidth: number): string[] {
  const fragments = splitIntoFragments(paragraph, (text) => measureText(text, style) <= maxWidth);
  if (fragments.length === 1) return [paragraph.trimEnd()];

  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const fragment of fragments) {
    if (line !== '' && lineWidth + measureText(fragment.trimEnd(), style) > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += fragment;
    lineWidth += measureText(fragment, style);
  }
  lines.push(line.trimEnd());
  return lines;
}

/** Breaks `text` into lines of at most `maxWidth` px. Only spaces at line ends are dropped. */
export function wrapText(text: string, style: PrintTextStyle, maxWidth: number): string[] {
  return text
    .replaceAll('\t', ' ')
    .split(LINE_BREAK)
    .flatMap((paragraph) => wrapParagraph(paragraph, style, maxWidth));
}

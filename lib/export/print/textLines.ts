/** The way from users' text to HTML: wrapped in code, so that its height is known, then escaped. */

import type { Tone } from '@/constants/palette';

import { PRINT_TEXT_STYLES, type PrintStyleName } from './textStyles';
import { wrapText } from './wrapText';

export interface StyledText {
  text: string;
  styleName: PrintStyleName;
  tone?: Tone;
}

/** Paragraphs from top to bottom. Null entries are skipped. */
export type TextContent = readonly (StyledText | null)[];

/** Returns null for missing text. */
export function styleText(
  styleName: PrintStyleName,
  text: string | null | undefined | false,
  tone?: Tone,
): StyledText | null {
  return text ? { text, styleName, tone } : null;
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns one entry per printed line. */
export function wrapContent(content: TextContent, maxWidth: number): StyledText[] {
  return content.flatMap((paragraph) => {
    if (paragraph === null) return [];
    const { styleName, tone } = paragraph;
    const style = PRINT_TEXT_STYLES[styleName];
    const casedText = style.isUppercase ? paragraph.text.toUpperCase() : paragraph.text;
    return wrapText(casedText, style, maxWidth).map((text) => ({ text, styleName, tone }));
  });
}

export function sumLineHeights(lines: readonly StyledText[]): number {
  return lines.reduce((sum, line) => sum + PRINT_TEXT_STYLES[line.styleName].lineHeight, 0);
}

function getClassName(line: StyledText | undefined): string | undefined {
  return line?.tone ? `${line.styleName} ${line.tone}` : line?.styleName;
}

/** Consecutive lines of one style share an element, and so one writing direction. */
export function renderLines(lines: readonly StyledText[]): string {
  return lines
    .map((line, index) => {
      const className = getClassName(line);
      const isFirst = className !== getClassName(lines[index - 1]);
      const isLast = className !== getClassName(lines[index + 1]);
      const startTag = isFirst ? `<p class="${className}" dir="auto">` : '';
      return `${startTag}${escapeHtml(line.text)}\n${isLast ? '</p>' : ''}`;
    })
    .join('');
}

/** Cuts columns of lines into horizontal slices of at most `lineCount` lines each. */
export function sliceColumns(
  columns: readonly (readonly StyledText[])[],
  lineCount: number,
): StyledText[][][] {
  const maxLineCount = Math.max(...columns.map((lines) => lines.length));
  return Array.from({ length: Math.ceil(maxLineCount / lineCount) }, (_, sliceIndex) =>
    columns.map((lines) => lines.slice(sliceIndex * lineCount, (sliceIndex + 1) * lineCount)),
  );
}

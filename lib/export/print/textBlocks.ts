import { PRINT_WIDTH } from '@/constants/paper';

import { createBlock, type Block } from './paginate';
import { renderLines, styleText, sumLineHeights, wrapContent, type TextContent } from './textLines';

const PADDING_BOTTOM = 8;

/** For text no longer than a few names. Text of any length goes in a table, which can split it. */
export function layOutText(content: TextContent): Block {
  const lines = wrapContent(content, PRINT_WIDTH);
  return createBlock('textBlock', sumLineHeights(lines) + PADDING_BOTTOM, renderLines(lines));
}

export function layOutParagraph(text: string): Block {
  return layOutText([styleText('paragraph', text)]);
}

/** A paragraph that stays on the page of the table or drawing that it introduces. */
export function layOutIntroduction(text: string): Block {
  return { ...layOutParagraph(text), keepsWithNext: true };
}

export function layOutSubheading(title: string, description?: string | null): Block {
  const block = layOutText([styleText('subheading', title), styleText('secondary', description)]);
  return { ...block, marginTop: 18, keepsWithNext: true };
}

/** `title` is the app's own text and fits on one line. */
export function layOutSectionHeading(title: string, sectionNumber?: number): Block {
  const content = [
    styleText('heading', sectionNumber?.toString(), 'accent'),
    styleText('heading', title),
  ];
  const html = `<h2>${renderLines(wrapContent(content, PRINT_WIDTH))}</h2>`;
  const block = createBlock('sectionHeading', 42, html);
  return { ...block, marginTop: 36, keepsWithNext: true, sectionTitle: title };
}

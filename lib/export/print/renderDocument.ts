import { PAPER_FORMATS } from '@/constants/paper';
import type { PaperSize } from '@/lib/rules/preferences';

import { paginateBlocks, type Block, type PrintPage } from './paginate';
import { renderStyleSheet } from './styleSheet';
import {
  escapeHtml,
  renderLines,
  styleText,
  sumLineHeights,
  wrapContent,
  type StyledText,
} from './textLines';

const HEADER_HEIGHT = 84;
/** The footer's height without its text. Most of it is spare room under the last block. */
const FOOTER_PADDING = 30;
const MARGIN_TEXT_WIDTH = 440;

export interface ContentsEntry {
  title: string;
  pageNumber: number;
}

export interface PrintDocument {
  /** Printed at the top of every page. */
  headerText: string;
  /** CSS for the classes that only this document uses. */
  styleRules?: string;
  blocks: Iterable<Block>;
  /**
   * Lays out what precedes `blocks`; each part starts a page. The heights must not depend on the
   * page numbers in `contents`.
   */
  layOutFrontMatter?: (contents: readonly ContentsEntry[]) => Iterable<Block>[];
}

export interface RenderOptions {
  projectName: string;
  appVersion: string;
  paperSize: PaperSize;
  /** Awaited after each page, so that the caller can show progress or throw to stop. */
  onPageLaidOut?: (pageCount: number) => Promise<void>;
}

export interface RenderedDocument {
  html: string;
  pageCount: number;
}

function paginateFrontMatter(
  { layOutFrontMatter }: PrintDocument,
  bodyPages: readonly PrintPage[],
  pageHeight: number,
): PrintPage[] {
  function paginateWithOffset(pageOffset: number): PrintPage[] {
    const contents = bodyPages.flatMap((page, index) =>
      page.sectionTitles.map((title) => ({ title, pageNumber: pageOffset + index + 1 })),
    );
    const parts = layOutFrontMatter?.(contents) ?? [];
    return parts.flatMap((blocks) => Array.from(paginateBlocks(blocks, pageHeight)));
  }

  // The first pass only counts the pages that precede the body.
  return paginateWithOffset(paginateWithOffset(0).length);
}

function wrapMarginText(text: string | undefined): StyledText[] {
  return wrapContent([styleText('secondary', text)], MARGIN_TEXT_WIDTH);
}

function renderMarginText(text: string | undefined): string {
  return renderLines(wrapMarginText(text));
}

/** Returns, for each page, "Port map, continued" if it opens in the middle of that section. */
function listContinuationLabels(pages: readonly PrintPage[]): (string | undefined)[] {
  let sectionTitle: string | undefined;
  return pages.map(({ isContinuation, sectionTitles }) => {
    const label = isContinuation && sectionTitle ? `${sectionTitle}, continued` : undefined;
    sectionTitle = sectionTitles.at(-1) ?? sectionTitle;
    return label;
  });
}

/** Paginates in code and writes the page numbers as text: WebKit prints no CSS page counters. */
export async function renderDocument(
  document: PrintDocument,
  { projectName, appVersion, paperSize, onPageLaidOut }: RenderOptions,
): Promise<RenderedDocument> {
  const footerHeight = FOOTER_PADDING + sumLineHeights(wrapMarginText(projectName));
  const mainHeight = PAPER_FORMATS[paperSize].heightPx - HEADER_HEIGHT - footerHeight;

  const bodyPages: PrintPage[] = [];
  for (const page of paginateBlocks(document.blocks, mainHeight)) {
    bodyPages.push(page);
    await onPageLaidOut?.(bodyPages.length);
  }
  const pages = paginateFrontMatter(document, bodyPages, mainHeight).concat(bodyPages);

  const headerHtml = renderMarginText(document.headerText);
  const projectNameHtml = renderMarginText(projectName);
  const continuationLabels = listContinuationLabels(pages);
  const pageElements = pages.map((page, index) => {
    const pageLabel = `Patchover ${appVersion} · Page ${index + 1} of ${pages.length}`;
    return `<section class="page">
<header style="height:${HEADER_HEIGHT}px">${headerHtml}${renderMarginText(continuationLabels[index])}</header>
<main style="height:${mainHeight}px">${page.html}</main>
<footer style="height:${footerHeight}px">${projectNameHtml}${renderMarginText(pageLabel)}</footer>
</section>`;
  });

  const html = `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${escapeHtml(projectName)}</title>
<style>${renderStyleSheet(paperSize)}${document.styleRules ?? ''}</style>
</head>
<body>${pageElements.join('')}</body>
</html>`;
  return { html, pageCount: pages.length };
}

/** A full-width piece of a page that is never split. Heights are in px. */
export interface Block {
  html: string;
  height: number;
  /** Space above the block, dropped at the top of a page. */
  marginTop?: number;
  /** Moves to the next page together with the block that follows it. */
  keepsWithNext?: boolean;
  /** Printed above the block when it is the first on a page: its table's header. */
  repeatedHeader?: Block;
  /** Set on the heading that starts a section. */
  sectionTitle?: string;
}

export interface PrintPage {
  html: string;
  /** The titles of the sections that start on this page. */
  sectionTitles: string[];
  /** False when the page opens with a section heading. */
  isContinuation: boolean;
}

/** Wraps `innerHtml` in an element that takes `height` px. */
export function createBlock(className: string, height: number, innerHtml: string): Block {
  const html = `<div class="${className}" style="min-height:${height}px">${innerHtml}</div>`;
  return { html, height };
}

/** Allows no page break within the first `minHeight` px of `blocks`. */
export function* keepStartTogether(blocks: Iterable<Block>, minHeight: number): Generator<Block> {
  let previousBlock: Block | undefined;
  let height = 0;
  for (const block of blocks) {
    if (previousBlock) {
      yield height < minHeight ? { ...previousBlock, keepsWithNext: true } : previousBlock;
    }
    previousBlock = block;
    height += block.height;
  }
  if (previousBlock) yield previousBlock;
}

type BlockGroup = [Block, ...Block[]];

/** Yields the runs of blocks that must share a page. */
function* groupKeptBlocks(blocks: Iterable<Block>): Generator<BlockGroup> {
  let group: BlockGroup | null = null;
  for (const block of blocks) {
    if (group) group.push(block);
    else group = [block];
    if (block.keepsWithNext) continue;
    yield group;
    group = null;
  }
  if (group) yield group;
}

function sumBlockHeights(blocks: readonly Block[]): number {
  return blocks.reduce((sum, block) => sum + (block.marginTop ?? 0) + block.height, 0);
}

function moveToPageTop([first, ...rest]: BlockGroup): Block[] {
  const blocks = [{ ...first, marginTop: 0 }, ...rest];
  return first.repeatedHeader ? [first.repeatedHeader, ...blocks] : blocks;
}

function renderBlock({ html, marginTop }: Block): string {
  return marginTop ? `<div style="height:${marginTop}px"></div>${html}` : html;
}

function createPage(blocks: readonly Block[]): PrintPage {
  return {
    html: blocks.map(renderBlock).join(''),
    sectionTitles: blocks.flatMap((block) => block.sectionTitle ?? []),
    isContinuation: blocks[0]?.sectionTitle === undefined,
  };
}

/** Fills pages in order, holding one page of blocks at a time. Throws rather than clip a block. */
export function* paginateBlocks(blocks: Iterable<Block>, pageHeight: number): Generator<PrintPage> {
  let pageBlocks: Block[] = [];
  let usedHeight = 0;
  for (const group of groupKeptBlocks(blocks)) {
    if (pageBlocks.length > 0 && usedHeight + sumBlockHeights(group) > pageHeight) {
      yield createPage(pageBlocks);
      pageBlocks = [];
      usedHeight = 0;
    }
    const addedBlocks = pageBlocks.length === 0 ? moveToPageTop(group) : group;
    pageBlocks.push(...addedBlocks);
    usedHeight += sumBlockHeights(addedBlocks);
    if (usedHeight > pageHeight) {
      throw new RangeError(`A block group of ${usedHeight} px exceeds pageHeight ${pageHeight}`);
    }
  }
  if (pageBlocks.length > 0) yield createPage(pageBlocks);
}

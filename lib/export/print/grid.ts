import { createBlock, type Block } from './paginate';

/** Cuts `items` into the rows of a grid. The last row can be shorter. */
export function splitIntoGridRows<Item>(items: readonly Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** Joins a few blocks, whose classes give their widths, into one row. */
export function layOutSideBySide(blocks: readonly Block[]): Block {
  const height = Math.max(...blocks.map((block) => block.height));
  return createBlock('columns', height, blocks.map((block) => block.html).join(''));
}

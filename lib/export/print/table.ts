import { PRINT_WIDTH } from '@/constants/paper';

import { createBlock, keepStartTogether, type Block } from './paginate';
import {
  renderLines,
  sliceColumns,
  styleText,
  sumLineHeights,
  wrapContent,
  type StyledText,
  type TextContent,
} from './textLines';

export const CELL_PADDING = 5;
/** Above and below a row's text. The top padding includes the 1 px separator. */
export const ROW_PADDING = 5;
/** A taller row becomes several blocks, so it can continue on the next page. */
const MAX_LINES_PER_BLOCK = 6;
/** A header and five one-line rows. */
const MIN_START_HEIGHT = 144;

export interface TableColumn {
  title?: string;
  /** In px. The one column without a width takes what the others leave. */
  width?: number;
  /** `numeric` aligns right; `tickBox` draws a box around the cell's one character. */
  kind?: 'numeric' | 'tickBox';
}

export interface TableRow {
  cells: readonly TextContent[];
  /** Long text under the cells, from the second column to the right margin. */
  details?: TextContent;
  isHighlighted?: boolean;
}

type SizedColumn = TableColumn & { width: number };

interface RowSlice {
  html: string;
  textHeight: number;
}

function sizeColumns(columns: readonly TableColumn[]): SizedColumn[] {
  const freeWidth = columns.reduce((rest, column) => rest - (column.width ?? 0), PRINT_WIDTH);
  return columns.map((column) => ({ ...column, width: column.width ?? freeWidth }));
}

function renderCell({ kind, width }: SizedColumn, lines: readonly StyledText[] = []): string {
  const classAttribute = kind ? ` class="${kind}"` : '';
  return `<div${classAttribute} style="width:${width}px">${renderLines(lines)}</div>`;
}

function sliceCells(columns: readonly SizedColumn[], cells: readonly TextContent[]): RowSlice[] {
  const cellLines = columns.map(({ width }, index) =>
    wrapContent(cells[index] ?? [], width - 2 * CELL_PADDING),
  );
  return sliceColumns(cellLines, MAX_LINES_PER_BLOCK).map((slice) => ({
    html: columns.map((column, index) => renderCell(column, slice[index])).join(''),
    textHeight: Math.max(...slice.map(sumLineHeights)),
  }));
}

function layOutRow(columns: readonly SizedColumn[], row: TableRow, className: string): Block[] {
  const cellSlices = sliceCells(columns, row.cells);
  const detailSlices = row.details?.some(Boolean)
    ? sliceCells(sizeColumns([{ width: columns[0]?.width }, {}]), [[], row.details])
    : [];
  return cellSlices.concat(detailSlices).map(({ html, textHeight }, index, slices) => {
    const isFirst = index === 0;
    const isLast = index === slices.length - 1;
    const height = textHeight + (isFirst ? ROW_PADDING : 0) + (isLast ? ROW_PADDING : 0);
    const block = createBlock(isFirst ? `${className} first` : className, height, html);
    return { ...block, keepsWithNext: isFirst && !isLast };
  });
}

function layOutHeader(columns: readonly SizedColumn[]): Block | undefined {
  const cells = columns.map(({ title }) => [styleText('label', title)]);
  return layOutRow(columns, { cells }, 'row tableHeader')[0];
}

function* layOutRows<Item>(
  columns: readonly SizedColumn[],
  items: readonly Item[],
  createRow: (item: Item) => TableRow,
): Generator<Block> {
  const repeatedHeader = layOutHeader(columns);
  if (repeatedHeader) yield repeatedHeader;
  for (const [index, item] of items.entries()) {
    const row = createRow(item);
    const blocks = layOutRow(columns, row, row.isHighlighted ? 'row highlighted' : 'row');
    // The last row, often a total, must not be alone on a page.
    const keepsWithLastRow = index === items.length - 2 && blocks.length === 1;
    for (const block of blocks) {
      yield { ...block, keepsWithNext: block.keepsWithNext || keepsWithLastRow, repeatedHeader };
    }
  }
}

/** Lays out one row per item. If the columns have titles, they repeat on every page. */
export function layOutTable<Item>(
  columns: readonly TableColumn[],
  items: readonly Item[],
  createRow: (item: Item) => TableRow,
): Iterable<Block> {
  if (items.length === 0) return [];
  return keepStartTogether(layOutRows(sizeColumns(columns), items, createRow), MIN_START_HEIGHT);
}

export type Fact = readonly [label: string, ...value: TextContent];

/** Lays out labels beside their values. A fact without a value is left out. */
export function layOutFacts(facts: readonly Fact[]): Iterable<Block> {
  const statedFacts = facts.filter(([, ...value]) => value.some(Boolean));
  return layOutTable([{ width: 140 }, {}], statedFacts, ([label, ...value]) => ({
    cells: [[styleText('label', label)], value],
  }));
}

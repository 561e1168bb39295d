/** Port states as a fill and a drawn symbol, so that they differ in grayscale and need no font. */

import { MAPPING_STATE_APPEARANCE } from '@/constants/appearance';
import { PRINT_WIDTH } from '@/constants/paper';
import { PRINT_PALETTE } from '@/constants/printPalette';
import { SOCKET_SIZE } from '@/lib/rules/faceplateGeometry';
import type { MappingState } from '@/types/entities';

import { createBlock, type Block } from '../print/paginate';
import { renderLines, styleText, wrapContent } from '../print/textLines';

const LEGEND_MARK_SIZE = 14;
const LEGEND_HEIGHT = 24;

export const LEGEND_STYLE_RULES = `
.legend p { margin: 0 16px 0 5px; }`;

interface StateMark {
  /** An SVG path relative to the center of the cell. */
  symbolPath: string;
  fillOpacity: number;
}

const STATE_MARKS: Record<MappingState, StateMark> = {
  unmapped: { symbolPath: '', fillOpacity: 0 },
  mapped: { symbolPath: 'm-6 0h11m-4-4l4 4-4 4', fillOpacity: 0.06 },
  moved: { symbolPath: 'm-6-2h11l-4-3m5 7h-11l4 3', fillOpacity: 0.16 },
  verified: { symbolPath: 'm-6 0l4 4 8-8', fillOpacity: 0.22 },
  failed: { symbolPath: 'm-5-5l10 10m0-10l-10 10', fillOpacity: 1 },
  rolled_back: { symbolPath: 'm-2-6l-4 4 4 4m-4-4h8a4 4 0 0 1 0 8h-2', fillOpacity: 1 },
};

/** In the units of a faceplate. */
export interface MarkCell {
  outlinePath: string;
  centerX: number;
  centerY: number;
}

const LEGEND_CELL: MarkCell = {
  outlinePath: `M1 1H${SOCKET_SIZE - 1}V${SOCKET_SIZE - 1}H1z`,
  centerX: SOCKET_SIZE / 2,
  centerY: SOCKET_SIZE / 2,
};

export function getStateColor(state: MappingState): string {
  return PRINT_PALETTE[MAPPING_STATE_APPEARANCE[state].tone];
}

/** Draws all `cells` as two SVG paths, which keeps a report of thousands of ports small. */
export function renderStateMarks(state: MappingState, cells: readonly MarkCell[]): string {
  const { symbolPath, fillOpacity } = STATE_MARKS[state];
  const color = getStateColor(state);
  const symbolColor = fillOpacity === 1 ? PRINT_PALETTE.paper : color;
  const outlines = cells.map((cell) => cell.outlinePath);
  const symbols = cells.map(({ centerX, centerY }) => `M${centerX} ${centerY}${symbolPath}`);
  return (
    `<path d="${outlines.join('')}" fill="${color}" fill-opacity="${fillOpacity}" stroke="${color}" stroke-width="0.8"/>` +
    `<path d="${symbols.join('')}" fill="none" stroke="${symbolColor}" stroke-width="1.8" stroke-linejoin="round"/>`
  );
}

/** `entries` are the app's own short labels, which fit on one line together. */
export function layOutStateLegend(
  entries: readonly { state: MappingState; label: string }[],
): Block {
  const items = entries.map(({ state, label }) => {
    const mark = `<svg width="${LEGEND_MARK_SIZE}" height="${LEGEND_MARK_SIZE}" viewBox="0 0 ${SOCKET_SIZE} ${SOCKET_SIZE}">${renderStateMarks(state, [LEGEND_CELL])}</svg>`;
    return mark + renderLines(wrapContent([styleText('secondary', label)], PRINT_WIDTH));
  });
  return createBlock('columns legend', LEGEND_HEIGHT, items.join(''));
}

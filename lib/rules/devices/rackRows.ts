import { formatCount } from '@/lib/format/numbers';

import { getOccupiedUPositions, type RackElevation, type RackOverlap } from '../rackGeometry';

/** The free slots that stay visible at each end of a collapsed run. */
const CONTEXT_U_COUNT = 2;
const MIN_COLLAPSED_U_COUNT = 4;

/** One line of an elevation: a single U, or a long run of free U collapsed into one. */
export interface RackRow {
  topU: number;
  uCount: number;
  isFree: boolean;
}

/** Lists the rows from the top down. Collapsing keeps a device at U3 on screen with one at U42. */
export function listRackRows(rack: RackElevation<unknown>): RackRow[] {
  const occupiedUPositions = getOccupiedUPositions(rack.placements);

  function countFreeU(firstU: number, step: 1 | -1): number {
    let u = firstU;
    while (u >= 1 && u <= rack.uCount && !occupiedUPositions.has(u)) u += step;
    return Math.abs(u - firstU);
  }

  const rows: RackRow[] = [];
  let topU = rack.uCount;
  while (topU >= 1) {
    const collapsibleCount = countFreeU(topU, -1) - CONTEXT_U_COUNT;
    const isCollapsed =
      countFreeU(topU + 1, 1) === CONTEXT_U_COUNT && collapsibleCount >= MIN_COLLAPSED_U_COUNT;
    const uCount = isCollapsed ? collapsibleCount : 1;
    rows.push({ topU, uCount, isFree: !occupiedUPositions.has(topU) });
    topU -= uCount;
  }
  return rows;
}

/** "PP-A and PP-B overlap at U40. 2 more overlaps are outlined." */
export function describeRackOverlaps([first, ...others]: readonly RackOverlap[]): string {
  if (!first) return '';
  const [upper, lower] = first.devices;
  const message = `${upper.name} and ${lower.name} overlap at U${first.uPosition}.`;
  if (others.length === 0) return message;
  return `${message} ${formatCount(others.length, 'more overlap is', 'more overlaps are')} outlined.`;
}

import { PRINT_WIDTH } from '@/constants/paper';
import { PRINT_PALETTE } from '@/constants/printPalette';
import { layOutSideBySide, splitIntoGridRows } from '@/lib/export/print/grid';
import { measureText } from '@/lib/export/print/measureText';
import { createBlock, type Block } from '@/lib/export/print/paginate';
import { layOutSubheading } from '@/lib/export/print/textBlocks';
import {
  escapeHtml,
  renderLines,
  styleText,
  sumLineHeights,
  wrapContent,
} from '@/lib/export/print/textLines';
import { PRINT_TEXT_STYLES } from '@/lib/export/print/textStyles';
import { wrapText } from '@/lib/export/print/wrapText';
import { getSocketPath, listFaceplateSections, SOCKET_SIZE } from '@/lib/rules/faceplateGeometry';
import {
  getOccupiedUPositions,
  getTopU,
  listRackElevations,
  type RackElevation,
  type RackPlacement,
} from '@/lib/rules/rackGeometry';
import type { Device, DeviceRole } from '@/types/entities';
import type { PortStatus } from '@/types/portStatus';

const COLUMN_COUNT = 2;
const GAP = 24;
const RACK_WIDTH = (PRINT_WIDTH - GAP) / COLUMN_COUNT;
const U_LABEL_WIDTH = 20;
const BAY_WIDTH = RACK_WIDTH - U_LABEL_WIDTH - 1;
const U_HEIGHT = 18;
/** A taller rack is scaled down, so that it fits a page under its headings. */
const MAX_RACK_HEIGHT = 620;
const DEVICE_PADDING = 6;
const SOCKETS_WIDTH = 160;
const SOCKETS_HEIGHT = 11;

const COLORS_BY_ROLE: Record<DeviceRole, { fill: string; text: string }> = {
  current: { fill: PRINT_PALETTE.separator, text: PRINT_PALETTE.text },
  target: { fill: PRINT_PALETTE.accent, text: PRINT_PALETTE.paper },
  none: { fill: PRINT_PALETTE.paper, text: PRINT_PALETTE.text },
};

export const RACK_STYLE_RULES = `
.rack { width: ${RACK_WIDTH}px; }
.rack + .rack { margin-left: ${GAP}px; }`;

type Placement = RackPlacement<PortStatus>;

/** A U has room for one line. The equipment table has the full name beside the same position. */
function abbreviateName(name: string, maxWidth: number): string {
  const style = PRINT_TEXT_STYLES.code;
  if (measureText(name, style) <= maxWidth) return name;
  return `${wrapText(name, style, maxWidth - measureText('…', style))[0]}…`;
}

function renderSockets({ device, member }: Placement, x: number): string {
  const colors = COLORS_BY_ROLE[device.role];
  const section = member && listFaceplateSections(member, device.type)[0];
  if (!section || device.type === 'endpoint') return '';
  const viewHeight = Math.max(section.height, 2 * SOCKET_SIZE);
  const viewBox = `0 ${(section.height - viewHeight) / 2} ${section.width} ${viewHeight}`;
  return `<svg x="${x}" y="${(U_HEIGHT - SOCKETS_HEIGHT) / 2}" width="${SOCKETS_WIDTH}" height="${SOCKETS_HEIGHT}" viewBox="${viewBox}" preserveAspectRatio="xMinYMid">
<path d="${section.sockets.map(getSocketPath).join('')}" fill="${colors.text}" fill-opacity="0.6" stroke="${colors.fill}" stroke-width="3"/></svg>`;
}

function renderPlacement(placement: Placement, topU: number): string {
  const { device, member, isStackMember } = placement;
  const colors = COLORS_BY_ROLE[device.role];
  const width = BAY_WIDTH / placement.laneCount;
  const x = U_LABEL_WIDTH + placement.laneIndex * width;
  const y = (topU - getTopU(placement)) * U_HEIGHT;
  const name = isStackMember && member ? `${device.name} #${member.number}` : device.name;
  const socketsX = width - DEVICE_PADDING - SOCKETS_WIDTH;
  const hasRoomForSockets = measureText(name, PRINT_TEXT_STYLES.code) < socketsX - DEVICE_PADDING;
  return `<g transform="translate(${x} ${y})">
<rect width="${width}" height="${placement.uHeight * U_HEIGHT}" fill="${colors.fill}" stroke="${PRINT_PALETTE.outline}"/>
<text class="code" x="${DEVICE_PADDING}" y="${U_HEIGHT / 2}" dy="0.35em" fill="${colors.text}">${escapeHtml(abbreviateName(name, width - 2 * DEVICE_PADDING))}</text>
${hasRoomForSockets ? renderSockets(placement, socketsX) : ''}</g>`;
}

function renderEmptyU(uPosition: number, y: number): string {
  return `<text y="${y + U_HEIGHT / 2}" dy="0.35em" font-size="8.5" fill="${PRINT_PALETTE.secondaryText}">${uPosition}</text>
<rect x="${U_LABEL_WIDTH}" y="${y}" width="${BAY_WIDTH}" height="${U_HEIGHT}" fill="${PRINT_PALETTE.panel}" stroke="${PRINT_PALETTE.separator}"/>`;
}

/** Draws the occupied part of a rack, with one U of margin at each end. */
function layOutRack({ name, uCount, usedUCount, placements }: RackElevation<PortStatus>): Block {
  const occupiedUPositions = getOccupiedUPositions(placements);
  const topU = Math.min(Math.max(...occupiedUPositions) + 1, uCount);
  const bottomU = Math.max(Math.min(...occupiedUPositions) - 1, 1);
  const slots = Array.from({ length: topU - bottomU + 1 }, (_, index) =>
    renderEmptyU(topU - index, index * U_HEIGHT),
  );
  const devices = placements.map((placement) => renderPlacement(placement, topU));
  const fullHeight = slots.length * U_HEIGHT + 2 * DEVICE_PADDING;
  const lines = wrapContent(
    [styleText('strong', name), styleText('secondary', `${usedUCount}U used`)],
    RACK_WIDTH,
  );
  const height = Math.min(fullHeight, MAX_RACK_HEIGHT - sumLineHeights(lines));
  const drawing = `<svg width="${RACK_WIDTH}" height="${height}" viewBox="0 ${-DEVICE_PADDING} ${RACK_WIDTH} ${fullHeight}" preserveAspectRatio="xMinYMin">${slots.join('')}${devices.join('')}</svg>`;
  return createBlock('rack', sumLineHeights(lines) + height, renderLines(lines) + drawing);
}

export function* layOutRackElevations(
  devices: readonly Device[],
  ports: readonly PortStatus[],
): Generator<Block> {
  const racks = listRackElevations(devices, ports);
  if (racks.length === 0) return;
  yield layOutSubheading(
    'Rack elevations',
    'Target switches are dark; current switches are shaded.',
  );
  for (const row of splitIntoGridRows(racks, COLUMN_COUNT)) {
    yield layOutSideBySide(row.map(layOutRack));
  }
}

import { MAPPING_STATE_LABELS } from '@/constants/labels';
import { PRINT_WIDTH } from '@/constants/paper';
import { PRINT_PALETTE } from '@/constants/printPalette';
import { createBlock, keepStartTogether, type Block } from '@/lib/export/print/paginate';
import { layOutSubheading } from '@/lib/export/print/textBlocks';
import {
  escapeHtml,
  renderLines,
  styleText,
  sumLineHeights,
  wrapContent,
} from '@/lib/export/print/textLines';
import { formatDeviceKind } from '@/lib/format/deviceSummary';
import { joinSummary } from '@/lib/format/recordLabels';
import { formatDeviceLocation } from '@/lib/rules/deviceLocation';
import {
  getSocketPath,
  getSocketText,
  listFaceplateSections,
  SOCKET_SIZE,
  type FaceplateSection,
  type FaceplateSocket,
} from '@/lib/rules/faceplateGeometry';
import { groupBy } from '@/lib/rules/groupBy';
import { groupPortsByMember } from '@/lib/rules/portLayout';
import { MAPPING_STATES, type Device } from '@/types/entities';
import type { PortStatus } from '@/types/portStatus';

import { layOutStateLegend, renderStateMarks, type MarkCell } from '../stateMarks';

/** Three faceplates share the page of the legend. */
const MIN_START_HEIGHT = 200;
const CHASSIS_HEIGHT = 76;
const CAPTION_MARGIN = 3;
/** The remaining sizes are in the units of a faceplate. */
const SIDE_PADDING = 14;
/** The band above and below the sockets that holds the port numbers. */
const NUMBER_BAND_HEIGHT = 18;
const NUMBER_FONT_SIZE = 9.5;
const DIGIT_HEIGHT = 7;
const NUMBER_GAP = 4;
/** Moves a symbol away from the socket's latch. */
const SYMBOL_OFFSET = 2;

function createMarkCell(socket: FaceplateSocket<PortStatus>): MarkCell {
  return {
    outlinePath: getSocketPath(socket),
    centerX: socket.x + SOCKET_SIZE / 2,
    centerY: socket.y + SOCKET_SIZE / 2 + (socket.isTopRow ? SYMBOL_OFFSET : -SYMBOL_OFFSET),
  };
}

function renderPortNumber(socket: FaceplateSocket<PortStatus>): string {
  const { text, x } = getSocketText(socket);
  const y = socket.isTopRow
    ? socket.y - NUMBER_GAP
    : socket.y + SOCKET_SIZE + NUMBER_GAP + DIGIT_HEIGHT;
  return `<text x="${x}" y="${y}">${escapeHtml(text)}</text>`;
}

function renderFaceplate({ sockets, width, height }: FaceplateSection<PortStatus>): string {
  const socketsByState = groupBy(sockets, (socket) => socket.port?.state ?? 'unmapped');
  const marks = Array.from(socketsByState, ([state, group]) =>
    renderStateMarks(state, group.map(createMarkCell)),
  );
  const paddedHeight = Math.max(height, 2 * SOCKET_SIZE) + 2 * NUMBER_BAND_HEIGHT;
  const viewBox = `${-SIDE_PADDING} ${-NUMBER_BAND_HEIGHT} ${width + 2 * SIDE_PADDING} ${paddedHeight}`;
  return `<svg width="${PRINT_WIDTH}" height="${CHASSIS_HEIGHT}" style="margin-top:${CAPTION_MARGIN}px">
<rect x="0.5" y="0.5" width="${PRINT_WIDTH - 1}" height="${CHASSIS_HEIGHT - 1}" rx="2" fill="none" stroke="${PRINT_PALETTE.outline}"/>
<svg viewBox="${viewBox}" preserveAspectRatio="xMinYMid" font-size="${NUMBER_FONT_SIZE}" text-anchor="middle" fill="${PRINT_PALETTE.secondaryText}">
${marks.join('')}${sockets.map(renderPortNumber).join('')}
</svg></svg>`;
}

function* layOutSwitch(device: Device, ports: readonly PortStatus[]): Generator<Block> {
  const members = groupPortsByMember(ports);
  for (const member of members) {
    for (const section of listFaceplateSections(member, device.type)) {
      const caption = joinSummary([
        device.name,
        members.length > 1 && `Member ${member.number}`,
        formatDeviceKind(device),
        formatDeviceLocation(device, section.ports[0]?.label),
      ]);
      const lines = wrapContent([styleText('paragraph', caption, 'text')], PRINT_WIDTH);
      const height = sumLineHeights(lines) + CAPTION_MARGIN + CHASSIS_HEIGHT;
      const block = createBlock('faceplate', height, renderLines(lines) + renderFaceplate(section));
      yield { ...block, marginTop: 12 };
    }
  }
}

export function* layOutFaceplates(
  switches: readonly Device[],
  ports: readonly PortStatus[],
): Generator<Block> {
  const portsByDeviceId = groupBy(ports, (port) => port.deviceId);
  if (!switches.some((device) => portsByDeviceId.has(device.id))) return;
  const legendEntries = MAPPING_STATES.map((state) => ({
    state,
    label: MAPPING_STATE_LABELS[state],
  }));
  yield layOutSubheading('Switch faceplates');
  yield { ...layOutStateLegend(legendEntries), keepsWithNext: true };
  const faceplates = switches.flatMap((device) => [
    ...layOutSwitch(device, portsByDeviceId.get(device.id) ?? []),
  ]);
  yield* keepStartTogether(faceplates, MIN_START_HEIGHT);
}

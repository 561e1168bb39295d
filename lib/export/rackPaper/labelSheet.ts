/** Labels have cut lines: the print scale differs by platform, so die-cut stock would not align. */

import { PRINT_WIDTH } from '@/constants/paper';
import { PRINT_PALETTE } from '@/constants/printPalette';
import { formatDeviceKind } from '@/lib/format/deviceSummary';
import {
  formatMappingDestination,
  formatMappingSource,
  joinSummary,
} from '@/lib/format/recordLabels';
import { formatDeviceLocation } from '@/lib/rules/deviceLocation';
import { createDeviceCode, createMappingCode } from '@/lib/rules/labelCodes';
import { DEVICE_TYPES, type Device } from '@/types/entities';
import type { MappingRow } from '@/types/mappingRow';

import { renderQrCode } from './qrCode';
import { formatPanelPort, type WithCablePath } from '../print/cableText';
import { splitIntoGridRows } from '../print/grid';
import { createBlock, type Block } from '../print/paginate';
import type { PrintDocument } from '../print/renderDocument';
import {
  renderLines,
  sliceColumns,
  styleText,
  sumLineHeights,
  wrapContent,
  type TextContent,
} from '../print/textLines';

const COLUMN_COUNT = 2;
const LABEL_WIDTH = PRINT_WIDTH / COLUMN_COUNT;
/** Includes the 1 px cut line. */
const LABEL_PADDING = 4;
const QR_CODE_SIZE = 80;
const TEXT_WIDTH = LABEL_WIDTH - QR_CODE_SIZE - 3 * LABEL_PADDING;
/** Text that is longer still continues on a second label, so a row always fits a page. */
const MAX_LINES_PER_LABEL = 32;

const STYLE_RULES = `
.cutLabel {
  display: flex;
  align-items: center;
  width: ${LABEL_WIDTH}px;
  padding: ${LABEL_PADDING - 1}px;
  border: 1px solid ${PRINT_PALETTE.separator};
}
.cutLabel svg { margin-right: ${LABEL_PADDING}px; }`;

interface PrintedLabel {
  code: string;
  content: TextContent;
}

function layOutLabelRow(labels: readonly PrintedLabel[]): Block[] {
  const columns = labels.map(({ content }) => wrapContent(content, TEXT_WIDTH));
  return sliceColumns(columns, MAX_LINES_PER_LABEL).map((slice) => {
    const cells = labels.map(({ code }, index) => {
      const textHtml = renderLines(slice[index] ?? []);
      return `<div class="cutLabel">${renderQrCode(code, QR_CODE_SIZE)}<div>${textHtml}</div></div>`;
    });
    const contentHeight = Math.max(QR_CODE_SIZE, ...slice.map(sumLineHeights));
    return createBlock('columns', contentHeight + 2 * LABEL_PADDING, cells.join(''));
  });
}

function* layOutLabels(labels: readonly PrintedLabel[]): Generator<Block> {
  for (const row of splitIntoGridRows(labels, COLUMN_COUNT)) yield* layOutLabelRow(row);
}

function createLabelSheet(title: string, labels: readonly PrintedLabel[]): PrintDocument {
  return {
    headerText: joinSummary([title, 'Cut along the lines', 'Scan a code in Patchover to open it']),
    styleRules: STYLE_RULES,
    blocks: layOutLabels(labels),
  };
}

function createCableLabel(cable: WithCablePath<MappingRow>): PrintedLabel {
  const names = [cable.cableLabel, cable.endpointName ?? cable.description, formatPanelPort(cable)];
  const [title, ...otherNames] = names.filter(Boolean);
  return {
    code: createMappingCode(cable.id),
    content: [
      styleText('subheading', title),
      styleText('body', joinSummary(otherNames)),
      styleText('code', `From ${formatMappingSource(cable)}`),
      styleText('codeStrong', `To   ${formatMappingDestination(cable)}`),
    ],
  };
}

function createDeviceLabel(device: Device): PrintedLabel {
  return {
    code: createDeviceCode(device.id),
    content: [
      styleText('subheading', device.name),
      styleText('body', joinSummary([formatDeviceKind(device), device.model])),
      styleText('body', formatDeviceLocation(device)),
      styleText('code', device.assetTag),
    ],
  };
}

/** Every one of `cables` has a destination. */
export function createCableLabelSheet(cables: readonly WithCablePath<MappingRow>[]): PrintDocument {
  return createLabelSheet('Cable labels', cables.map(createCableLabel));
}

/** Switches come first, then panels, then endpoints. */
export function createDeviceLabelSheet(devices: readonly Device[]): PrintDocument {
  const sortedDevices = DEVICE_TYPES.flatMap((type) =>
    devices.filter((device) => device.type === type),
  );
  return createLabelSheet('Device labels', sortedDevices.map(createDeviceLabel));
}

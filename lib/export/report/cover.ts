import { MAPPING_STATE_LABELS } from '@/constants/labels';
import { LOGO } from '@/constants/logo';
import { PRINT_WIDTH } from '@/constants/paper';
import { PRINT_PALETTE } from '@/constants/printPalette';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { calculateProgressPercent, type MappingCounts } from '@/lib/rules/progress';
import type { Project } from '@/types/entities';

import { describeReportStatus, styleChainStatus, type ReportOverview } from './overview';
import { getStateColor, layOutStateLegend } from './stateMarks';
import { createBlock, type Block } from '../print/paginate';
import { formatPrintedTime } from '../print/printedTime';
import { layOutFacts } from '../print/table';
import { layOutSubheading } from '../print/textBlocks';
import {
  renderLines,
  styleText,
  sumLineHeights,
  wrapContent,
  type StyledText,
} from '../print/textLines';

const TITLE_PADDING = 32;
const TITLE_PANEL_MIN_HEIGHT = 310;
const MAX_TITLE_HEIGHT = 220;
const TITLE_STYLES = [
  { nameStyle: 'title', siteStyle: 'subtitle' },
  { nameStyle: 'heading', siteStyle: 'paragraph' },
  { nameStyle: 'subheading', siteStyle: 'paragraph' },
] as const;
const LOGO_SIZE = 44;
const STATUS_PADDING = 16;
const STATUS_STRIPE_WIDTH = 6;
const STATUS_TEXT_WIDTH = PRINT_WIDTH - 2 * STATUS_PADDING - STATUS_STRIPE_WIDTH;
const MAX_REASON_LINE_COUNT = 4;
const STATE_BAR_HEIGHT = 10;
const BAR_STATES = ['verified', 'moved', 'failed', 'rolled_back', 'mapped'] as const;

export const COVER_STYLE_RULES = `
.titlePanel {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  padding: ${TITLE_PADDING}px;
  background: ${PRINT_PALETTE.accent};
}
.titlePanel p { color: ${PRINT_PALETTE.paper}; }
.statusPanel > div {
  padding: ${STATUS_PADDING}px;
  border-left: ${STATUS_STRIPE_WIDTH}px solid;
  background: ${PRINT_PALETTE.panel};
}
.stateBar > div { height: ${STATE_BAR_HEIGHT}px; min-width: 3px; }
.stateBar > div + div { margin-left: 2px; }`;

const LOGO_SVG = `<svg width="${LOGO_SIZE}" height="${LOGO_SIZE}" viewBox="18 18 64 64">
<path d="${LOGO.cablePath}" fill="none" stroke="${PRINT_PALETTE.paper}" stroke-width="${LOGO.cableWidth}"/>
<path d="${LOGO.sourcePortPath}" fill="${PRINT_PALETTE.paper}"/>
<path d="${LOGO.destinationPortPath}" fill="${PRINT_PALETTE.logoHighlight}"/>
</svg>`;

/** Returns the title in the largest styles that keep it compact, else in the smallest. */
function wrapTitle({ name, site }: Project): StyledText[] {
  let lines: StyledText[] = [];
  for (const { nameStyle, siteStyle } of TITLE_STYLES) {
    const content = [
      styleText('overline', 'Switch migration report'),
      styleText(nameStyle, name),
      styleText(siteStyle, site),
    ];
    lines = wrapContent(content, PRINT_WIDTH - 2 * TITLE_PADDING);
    if (sumLineHeights(lines) <= MAX_TITLE_HEIGHT) break;
  }
  return lines;
}

function layOutTitlePanel(project: Project): Block {
  const lines = wrapTitle(project);
  const contentHeight = LOGO_SIZE + sumLineHeights(lines) + 3 * TITLE_PADDING;
  const html = `${LOGO_SVG}<div>${renderLines(lines)}</div>`;
  return createBlock('titlePanel', Math.max(TITLE_PANEL_MIN_HEIGHT, contentHeight), html);
}

/** A reason that is too long for the cover is replaced by a reference to its full text. */
function styleOverrideReason({ overrideReason }: Project): StyledText | null {
  const reason = styleText('paragraph', overrideReason && `Reason: ${overrideReason}`);
  return wrapContent([reason], STATUS_TEXT_WIDTH).length <= MAX_REASON_LINE_COUNT
    ? reason
    : styleText('paragraph', 'The reason is given under “Status of this report”.');
}

function layOutStatusPanel(project: Project): Block {
  const { title, detail, tone } = describeReportStatus(project);
  const lines = wrapContent(
    [
      styleText('heading', title, tone),
      styleText('paragraph', detail, 'text'),
      styleOverrideReason(project),
    ],
    STATUS_TEXT_WIDTH,
  );
  const html = `<div class="${tone}">${renderLines(lines)}</div>`;
  return createBlock('statusPanel', sumLineHeights(lines) + 2 * STATUS_PADDING, html);
}

function layOutFigures(overview: ReportOverview): Block {
  const { mappingCounts, issueCounts, review } = overview;
  const figures = [
    {
      label: 'Verified',
      value: `${calculateProgressPercent(mappingCounts)}%`,
      caption: `${formatNumber(mappingCounts.verified)} of ${formatCount(mappingCounts.withDestination, 'cable')}`,
    },
    {
      label: 'Blockers',
      value: formatNumber(review.blockerCount),
      caption: formatCount(review.warnings.length, 'warning'),
    },
    {
      label: 'Open issues',
      value: formatNumber(issueCounts.open),
      caption: `${formatNumber(issueCounts.openCritical)} critical, ${formatNumber(issueCounts.resolved)} resolved`,
    },
    {
      label: 'Rollbacks',
      value: formatNumber(overview.rollbackCount),
      caption: `${formatNumber(mappingCounts.rolled_back)} outstanding`,
    },
  ];
  const width = PRINT_WIDTH / figures.length;
  const columns = figures.map(({ label, value, caption }) =>
    wrapContent(
      [styleText('label', label), styleText('figure', value), styleText('secondary', caption)],
      width,
    ),
  );
  const cells = columns.map((lines) => `<div style="width:${width}px">${renderLines(lines)}</div>`);
  return createBlock('columns', Math.max(...columns.map(sumLineHeights)), cells.join(''));
}

function* layOutStateBar(counts: MappingCounts): Generator<Block> {
  const states = BAR_STATES.filter((state) => counts[state] > 0);
  if (states.length === 0) return;
  const segments = states.map((state) => {
    const opacity = state === 'mapped' ? 0.25 : 1;
    return `<div style="flex:${counts[state]};background:${getStateColor(state)};opacity:${opacity}"></div>`;
  });
  const legendEntries = states.map((state) => {
    const noun = state === 'mapped' ? 'to move' : MAPPING_STATE_LABELS[state].toLowerCase();
    return { state, label: `${formatNumber(counts[state])} ${noun}` };
  });
  yield {
    ...createBlock('columns stateBar', STATE_BAR_HEIGHT, segments.join('')),
    marginTop: 16,
    keepsWithNext: true,
  };
  yield { ...layOutStateLegend(legendEntries), marginTop: 10 };
}

function layOutProjectFacts({ project, createdAt, review }: ReportOverview): Iterable<Block> {
  const { windowStart, windowEnd, cutoverStartedAt } = project;
  return layOutFacts([
    ['Window start', styleText('body', windowStart && formatPrintedTime(windowStart))],
    ['Window end', styleText('body', windowEnd && formatPrintedTime(windowEnd))],
    ['Cutover started', styleText('body', cutoverStartedAt && formatPrintedTime(cutoverStartedAt))],
    ['Operator', styleText('body', project.operatorName)],
    ['Audit log', styleChainStatus(review.chainStatus)],
    ['Report created', styleText('body', formatPrintedTime(createdAt))],
  ]);
}

/** The outcome at a glance. */
export function* layOutCover(overview: ReportOverview): Generator<Block> {
  yield layOutTitlePanel(overview.project);
  yield { ...layOutStatusPanel(overview.project), marginTop: 24 };
  yield { ...layOutFigures(overview), marginTop: 28 };
  yield* layOutStateBar(overview.mappingCounts);
  yield layOutSubheading('Project');
  yield* layOutProjectFacts(overview);
}

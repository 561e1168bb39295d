import { PAPER_FORMATS, PRINT_WIDTH } from '@/constants/paper';
import { PRINT_PALETTE, PRINT_TONES } from '@/constants/printPalette';
import type { PaperSize } from '@/lib/rules/preferences';

import { CELL_PADDING, ROW_PADDING } from './table';
import { PRINT_TEXT_STYLES, type PrintTextStyle } from './textStyles';

const SANS_SERIF_FONTS = 'Helvetica, Roboto, Arial, sans-serif';
const MONOSPACE_FONTS = 'Menlo, "DejaVu Sans Mono", monospace';

function renderTextRule(className: string, style: PrintTextStyle): string {
  const fonts = style.isMonospace ? MONOSPACE_FONTS : SANS_SERIF_FONTS;
  return `.${className} {
  font: ${style.isBold ? 700 : 400} ${style.fontSize}px/${style.lineHeight}px ${fonts};
  font-variant-ligatures: none;
  letter-spacing: ${style.letterSpacing ?? 0}px;
  color: ${PRINT_TONES[style.tone ?? 'text']};
}`;
}

/**
 * Nothing hides overflow, and blocks have a minimum height rather than a fixed one: a glyph wider
 * than its estimate wraps into the space above the footer and is not lost.
 */
export function renderStyleSheet(paperSize: PaperSize): string {
  const paper = PAPER_FORMATS[paperSize];
  const { accent, outline, panel, separator, text } = PRINT_PALETTE;
  const textRules = Object.entries(PRINT_TEXT_STYLES).map(([name, style]) =>
    renderTextRule(name, style),
  );
  const toneRules = Object.entries(PRINT_TONES).map(
    ([tone, color]) => `.${tone} { color: ${color}; }`,
  );
  return `
@page { size: ${paper.widthPt}pt ${paper.heightPt}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; }
html {
  background: ${PRINT_PALETTE.paper};
  font-family: ${SANS_SERIF_FONTS};
  text-rendering: geometricPrecision;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
p { text-align: left; white-space: pre-wrap; overflow-wrap: break-word; }
svg, img { display: block; flex: none; }
${textRules.join('\n')}
${toneRules.join('\n')}

.page {
  width: ${paper.widthPx}px;
  height: ${paper.heightPx}px;
  margin: 0 auto;
  padding: 0 ${(paper.widthPx - PRINT_WIDTH) / 2}px;
}
.page + .page { page-break-before: always; break-before: page; }
header, footer { display: flex; justify-content: space-between; align-items: flex-end; }
header { padding-bottom: 18px; }
footer { padding-bottom: 8px; }

h2 { display: flex; padding-bottom: 4px; border-bottom: 2px solid ${accent}; }
h2 p { margin-right: 12px; }

.row, .columns { display: flex; }
.row > div { flex: none; padding: 0 ${CELL_PADDING}px; }
.row.first { padding-top: ${ROW_PADDING - 1}px; border-top: 1px solid ${separator}; }
.sectionHeading + .row.first { border-top-color: transparent; }
.row.tableHeader { border-top-color: ${panel}; }
.tableHeader, .highlighted { background: ${panel}; }
.tableHeader + .row { border-top-color: ${outline}; }
.numeric p { text-align: right; }
.row:not(.tableHeader) > .tickBox p { width: 14px; text-align: center; outline: 1px solid ${text}; }`;
}

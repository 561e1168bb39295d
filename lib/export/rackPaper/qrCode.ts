import { encode } from 'uqr';

import { PRINT_PALETTE } from '@/constants/printPalette';

const QUIET_ZONE_MODULE_COUNT = 4;
/** Any mask is valid. Scoring all eight would multiply the time for thousands of labels. */
const MASK_PATTERN = 2;

/** Returns one rectangle per run of dark modules. */
function traceDarkRuns(modules: readonly boolean[], y: number): string {
  let path = '';
  let runStart = modules.indexOf(true);
  while (runStart >= 0) {
    // The quiet zone ends every run.
    const runEnd = modules.indexOf(false, runStart);
    path += `M${runStart} ${y}H${runEnd}v1H${runStart}z`;
    runStart = modules.indexOf(true, runEnd);
  }
  return path;
}

/** Returns an SVG of `size` px, quiet zone included. */
export function renderQrCode(code: string, size: number): string {
  const symbol = encode(code, {
    ecc: 'M',
    border: QUIET_ZONE_MODULE_COUNT,
    maskPattern: MASK_PATTERN,
  });
  const path = `<path fill="${PRINT_PALETTE.qrModule}" d="${symbol.data.map(traceDarkRuns).join('')}"/>`;
  return `<svg width="${size}" height="${size}" viewBox="0 0 ${symbol.size} ${symbol.size}">${path}</svg>`;
}

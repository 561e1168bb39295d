/** Renders the app's icons from constants/logo.ts. */

import { writeFile } from 'node:fs/promises';

import { chromium, type Page } from '@playwright/test';

import { LOGO } from '@/constants/logo';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/constants/palette';

import { getChromiumLaunchOptions } from './chromium';

interface IconStyle {
  sizePx: number;
  /** The size of the logo's square relative to the image. */
  logoScale: number;
  /** In the logo's units. */
  cornerRadius: number;
  backgroundColor: string;
  markColor: string;
  destinationPortColor: string;
}

/** Opaque and square, as the stores require; the system rounds the corners. */
const STORE_ICON: IconStyle = {
  sizePx: 1024,
  logoScale: 0.92,
  cornerRadius: 0,
  backgroundColor: LIGHT_PALETTE.accent,
  markColor: LIGHT_PALETTE.page,
  destinationPortColor: DARK_PALETTE.warning,
};
/** Fits the circle that every Android launcher mask leaves visible: 66 of 108 dp. */
const ADAPTIVE_LAYER: IconStyle = { ...STORE_ICON, logoScale: 0.6, backgroundColor: 'none' };
const ROUNDED_TILE: IconStyle = { ...STORE_ICON, logoScale: 1, cornerRadius: 16 };
const WHITE_MARK = { markColor: 'white', destinationPortColor: 'white' };
const FAVICON: IconStyle = { ...ROUNDED_TILE, sizePx: 64 };

const STYLE_BY_FILE_NAME: Record<string, IconStyle> = {
  'icon.png': STORE_ICON,
  'icon-dark.png': { ...STORE_ICON, backgroundColor: 'none', markColor: DARK_PALETTE.accent },
  'icon-tinted.png': { ...STORE_ICON, ...WHITE_MARK, backgroundColor: 'black' },
  'adaptive-foreground.png': ADAPTIVE_LAYER,
  'adaptive-monochrome.png': { ...ADAPTIVE_LAYER, ...WHITE_MARK },
  'splash.png': { ...ROUNDED_TILE, sizePx: 512 },
};

function buildIconSvg(style: IconStyle): string {
  const offset = (LOGO.size * (1 - style.logoScale)) / 2;
  return `<svg viewBox="0 0 ${LOGO.size} ${LOGO.size}" style="position: fixed; inset: 0">
    <rect width="100%" height="100%" rx="${style.cornerRadius}" fill="${style.backgroundColor}" />
    <g transform="translate(${offset} ${offset}) scale(${style.logoScale})">
      <path d="${LOGO.cablePath}" fill="none" stroke="${style.markColor}"
        stroke-width="${LOGO.cableWidth}" />
      <path d="${LOGO.sourcePortPath}" fill="${style.markColor}" />
      <path d="${LOGO.destinationPortPath}" fill="${style.destinationPortColor}" />
    </g>
  </svg>`;
}

async function renderPng(page: Page, style: IconStyle): Promise<Buffer> {
  await page.setViewportSize({ width: style.sizePx, height: style.sizePx });
  await page.setContent(buildIconSvg(style));
  return page.screenshot({ omitBackground: true });
}

/** Wraps one PNG in an ICO container: a 6-byte header and a 16-byte directory entry. */
function encodeIco(png: Buffer, sizePx: number): Buffer {
  const header = Buffer.alloc(22);
  header.writeUInt16LE(1, 2); // resource type: icon
  header.writeUInt16LE(1, 4); // image count
  header.writeUInt8(sizePx, 6); // width
  header.writeUInt8(sizePx, 7); // height
  header.writeUInt16LE(1, 10); // color planes
  header.writeUInt16LE(32, 12); // bits per pixel
  header.writeUInt32LE(png.length, 14); // image size
  header.writeUInt32LE(header.length, 18); // image offset
  return Buffer.concat([header, png]);
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const [fileName, style] of Object.entries(STYLE_BY_FILE_NAME)) {
      await writeFile(`assets/icons/${fileName}`, await renderPng(page, style));
    }
    const faviconPng = await renderPng(page, FAVICON);
    await writeFile('dev/public/favicon.ico', encodeIco(faviconPng, FAVICON.sizePx));
  } finally {
    await browser.close();
  }
}

void renderIcons();

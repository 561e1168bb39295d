import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { extractText } from 'unpdf';

/** 192 dpi, which is coarser than any office printer. */
const PRINT_SCALE_FACTOR = 2;

/** Loads a document's HTML as the printer sees it, and runs `inspect` on it. */
async function inspectDocument(page: Page, html, inspect) {
  const documentPage = await page
    .context()
    .browser()!
    .newPage({ deviceScaleFactor: PRINT_SCALE_FACTOR });
  await documentPage.emulateMedia({ media: 'print' });
  await documentPage.setContent(String(html), { timeout: 120_000 });
  const result = await inspect(documentPage);
  await documentPage.close();
  return result;
}

/** Prints `html`, a string or a buffer, to a real PDF and returns the text of each page. */
export async function printPdfPages(page: Page, html): Promise<string[]> {
  const pdfBytes = await inspectDocument(page, html, (documentPage) =>
    documentPage.pdf({ preferCSSPageSize: true }),
  );
  const { text } = await extractText(new Uint8Array(pdfBytes));
  return text;
}

/** Returns the text of each block that is taller than paginated for, or leaves its page's body. */
export function listOverflowingBlocks(page: Page, html): Promise<string[]> {
  return inspectDocument(page, html, (documentPage) =>
    documentPage.evaluate(() =>
      Array.from(document.querySelectorAll<HTMLElement>('main > div'))
        .filter(
          (block) =>
            block.offsetHeight > parseFloat(block.style.minHeight) ||
            block.scrollWidth > block.clientWidth ||
            block.getBoundingClientRect().bottom >
              block.parentElement!.getBoundingClientRect().bottom,
        )
        .map((block) => block.innerText),
    ),
  );
}

/** Decodes the QR code from an image of the label that contains `labelText`. */
export function decodeLabelCode(page: Page, html, labelText): Promise<string | undefined> {
  return inspectDocument(page, html, async (documentPage) => {
    const png = await documentPage.locator('.cutLabel', { hasText: labelText }).screenshot();
    const { pixels, width, height } = await documentPage.evaluate(async (pngBytes) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(pngBytes)]));
      const { width, height } = image;
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      return { pixels: context.getImageData(0, 0, width, height).data, width, height };
    }, Array.from(png));
    return jsQR(pixels, width, height)?.data;
  });
}

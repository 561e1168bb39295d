import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

/** Loads a document's HTML in a second tab as the printer sees it, and runs `inspect` on it. */
export async function inspectDocument(page: Page, html, inspect) {
  const documentPage = await page.context().newPage();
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

import { expect, type Page } from '@playwright/test';

import { openSection, pickFile, pressButton } from './actions';

const IMPORT_BUTTON_NAME = /^Import [\d,]+ (row|port)s?$/;

/** From the Import screen, imports a file with the default choices and waits for the summary. */
export async function importFile(page: Page, file) {
  await pickFile(page, 'Choose file', file);
  await pressButton(page, 'Check rows');
  await pressButton(page, IMPORT_BUTTON_NAME);
  await expect(page.getByRole('heading', { name: /^Imported / })).toBeVisible();
}

export function createCsvFile(name, lines) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

/** Opens the Import screen of a project that has no devices yet. */
export async function openImport(page: Page) {
  await openSection(page, 'Comparison');
  await pressButton(page, 'Import');
}

/** A cut sheet of the maximum row count, with 50 ports on each switch. */
export function createLargeCutSheet() {
  const rows = Array.from({ length: 5000 }, (_, index) => {
    const switchNumber = Math.floor(index / 50) + 1;
    const port = `Gi1/0/${(index % 50) + 1}`;
    return `old-${switchNumber},${port},110,new-${switchNumber},${port}`;
  });
  return createCsvFile('campus.csv', ['Switch,Port,VLAN,New switch,New port', ...rows]);
}

/** From the preview, starts the import and stalls the database as soon as its progress appears. */
export async function startStalledImport(page: Page) {
  await page.evaluate(() => {
    const observer = new MutationObserver(() => {
      if (!document.querySelector('[aria-label^="Importing"]')) return;
      observer.disconnect();
      window.patchoverDev.setDatabaseCondition('stalled');
    });
    observer.observe(document.body, { subtree: true, childList: true });
  });
  await pressButton(page, IMPORT_BUTTON_NAME);
  await expect(page.getByRole('progressbar', { name: 'Importing' })).toBeVisible();
}

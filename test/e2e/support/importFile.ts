import { expect, type Page } from '@playwright/test';

import { openSection, pickFile, pressButton } from './actions';

/** From the Import screen, imports a file with the default choices and waits for the summary. */
export async function importFile(page: Page, file) {
  await pickFile(page, 'Choose file', file);
  await pressButton(page, 'Check rows');
  await pressButton(page, /^Import [\d,]+ (row|port)s?$/);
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

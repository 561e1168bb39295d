import type { Page } from '@playwright/test';

import { fillField, pickFile, pressButton } from './actions';

/** A drawing of a patch panel, larger than the stored photo size. */
const PHOTO_FILE = {
  name: 'panel.svg',
  mimeType: 'image/svg+xml',
  buffer: Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="3200" height="2400" viewBox="0 0 80 60">
      <rect width="80" height="60" fill="slategray" />
      <path d="M0 20h80" stroke="black" stroke-width="16" />
      <path d="M6 20h70" stroke="silver" stroke-width="7" stroke-dasharray="8 4" />
      <path d="M22 20q0 30-14 40M34 20q0 30-16 40M58 20q0 30 12 40" fill="none" stroke="gold" stroke-width="3" />
    </svg>`),
};

export async function addPhoto(page: Page, file = PHOTO_FILE) {
  await pressButton(page, 'Add photo');
  await pickFile(page, 'Choose from library', file);
}

/** Opens the issue form from the current screen and fills it in, without saving. */
export async function startIssue(page: Page, title, severityLabel = 'Medium') {
  await pressButton(page, 'Add issue');
  await fillField(page, 'Title', title);
  await page.getByRole('radio', { name: severityLabel }).click();
}

/** Emits `code` from the simulated camera that is on screen. */
export async function emitCode(page: Page, code) {
  await fillField(page, 'Simulated code', code);
  await pressButton(page, 'Emit code');
}

export async function scanCode(page: Page, code) {
  await pressButton(page, 'Scan');
  await emitCode(page, code);
}

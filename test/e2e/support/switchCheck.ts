import { expect, type Page } from '@playwright/test';

import { createCiscoLog } from '@/test/factories/switchOutput';

import {
  createProject,
  fillField,
  getButton,
  isPhone,
  pressButton,
  pressGuardedButton,
} from './actions';
import { chooseHeaderAction, startCutover } from './cutover';
import { createCsvFile, importFile, openImport } from './importFile';

export async function openSwitchCheck(page: Page) {
  if (isPhone(page)) await chooseHeaderAction(page, 'Check from switch output');
  else await getButton(page, 'Check from switch output').first().click();
}

export async function enterSwitchOutput(page: Page, text) {
  await fillField(page, 'Or enter the output', text);
  await pressButton(page, 'Use this text');
}

/** Waits for each cable to leave the screen, so that every tap marks exactly one. */
export async function markEachCableMoved(page: Page, cableCount) {
  for (let index = 0; index < cableCount; index += 1) {
    const sourceLabel = await page.getByLabel(/^Unplug from /).getAttribute('aria-label');
    await pressGuardedButton(page, 'Mark moved');
    await expect(page.getByLabel(sourceLabel, { exact: true })).toBeHidden();
  }
}

/**
 * Creates a project in cutover in which endpoint n, with baseline address n, moves from Gi1/0/n of
 * `old-1` to the same port of `new-1`. Marks the first `movedCount` cables moved.
 */
export async function createBaselinedCutover(page: Page, endpointNames, movedCount) {
  const baselinePorts = endpointNames.map((_name, index) => ({ macs: [index + 1] }));
  const cutSheetRows = endpointNames.map(
    (name, index) => `old-1,Gi1/0/${index + 1},${name},new-1,Gi1/0/${index + 1}`,
  );
  await createProject(page);
  await openImport(page);
  await importFile(page, {
    name: 'before.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(createCiscoLog(baselinePorts, { hostname: 'old-1' })),
  });
  await pressButton(page, 'Import another');
  await importFile(
    page,
    createCsvFile('plan.csv', [
      'Old switch,Old port,Description,New switch,New port',
      ...cutSheetRows,
    ]),
  );
  await pressButton(page, 'Back');
  await startCutover(page, { isFirstWrite: false });
  await markEachCableMoved(page, movedCount);
}

/** `countsByLabel` is, for example, `{ Passed: 2, Faults: 1 }`. */
export async function expectFigures(page: Page, countsByLabel) {
  for (const [label, count] of Object.entries(countsByLabel)) {
    await expect(page.getByLabel(`${label}: ${count}`, { exact: true })).toBeVisible();
  }
}

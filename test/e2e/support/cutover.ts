import { expect, type Page } from '@playwright/test';

import {
  confirmOperator,
  getButton,
  isPhone,
  openSection,
  pressButton,
  pressGuardedButton,
} from './actions';

export async function pressDialogButton(page: Page, name) {
  await pressButton(page.getByRole('dialog'), name);
}

/** Pass `isFirstWrite: false` if the operator is already confirmed in this launch. */
export async function startCutover(page: Page, { isFirstWrite = true } = {}) {
  await openSection(page, 'Cutover');
  await pressButton(page, 'Start cutover');
  await pressDialogButton(page, 'Start cutover');
  if (isFirstWrite) await confirmOperator(page);
  await expect(getButton(page, 'Mark moved')).toBeVisible();
}

/** Generates one step per 12 ports as the first write of a launch. */
export async function generateSteps(page: Page) {
  await openSection(page, 'Checklist');
  await pressButton(page, 'Generate from port map');
  await page.getByRole('button', { name: /^Add \d+ steps$/ }).click();
  await confirmOperator(page);
  await expect(getStepRows(page).first()).toBeVisible();
}

export function getStepRows(page: Page) {
  return page.getByRole('button', { name: /^Step \d+:/ });
}

/** A tablet shows all three panes at once. */
export async function showPane(page: Page, paneName: 'Move' | 'Verify' | 'Steps') {
  if (isPhone(page)) await page.getByRole('radio', { name: paneName }).click();
}

/** `source` is a device name and a port label: "old-1 Gi1/0/1". */
export async function expectCable(page: Page, source) {
  const label = new RegExp(`^Unplug from ${source}( ·|$)`);
  await expect(page.getByLabel(label).filter({ visible: true })).toBeVisible();
}

export async function markCablesMoved(page: Page, cableCount) {
  for (let index = 0; index < cableCount; index += 1) {
    await pressGuardedButton(page, 'Mark moved');
  }
}

export async function chooseCableAction(page: Page, label) {
  await pressButton(page, 'Cable actions');
  await pressDialogButton(page, label);
}

export async function chooseHeaderAction(page: Page, label) {
  await pressButton(page, 'More actions');
  await pressDialogButton(page, label);
}

/** Starts "Use another port" and picks port 7 of the target switch `spare-1`. */
export async function chooseSparePort(page: Page) {
  if (isPhone(page)) await chooseCableAction(page, 'Use another port');
  else await pressButton(page, 'Other port');
  await pressDialogButton(page, /^Device: /);
  await page.getByRole('dialog').getByRole('button', { name: 'spare-1' }).click();
  await pressDialogButton(page, '7, Unmapped');
}

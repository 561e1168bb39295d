import { expect, type Page } from '@playwright/test';

import { fillField, getVisibleText, pressButton } from './actions';

export async function chooseOption(page: Page, name) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function chooseModel(page: Page, modelName) {
  await pressButton(page, 'Choose a model');
  await pressButton(page, modelName);
}

/** From Devices or Racks: presses each of `options`, fills `fields` by label, and saves. */
export async function addDevice(page: Page, options, fields) {
  await pressButton(page, 'Add device');
  for (const option of options) await chooseOption(page, option);
  for (const [label, text] of Object.entries(fields)) await fillField(page, label, text);
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, `Added ${fields.Name}`)).toBeVisible();
}

/** Opens a device from the list. Beside a detail pane, its row has a separate button for that. */
export async function openDevice(page: Page, name) {
  await page
    .getByRole('button', { name: new RegExp(`^(${name}, |Open ${name}$)`) })
    .last()
    .click();
}

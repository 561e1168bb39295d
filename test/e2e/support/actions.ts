import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

export function isPhone(page: Page) {
  return page.viewportSize()!.width < 600;
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens lower in the stack stay in the DOM, so text is matched only where it is visible. */
export function getVisibleText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export async function pressButton(scope, name) {
  await getButton(scope, name).click();
}

/** react-native-web accepts presses only after a passive effect that follows enabling the button. */
export async function pressGuardedButton(page: Page, name) {
  await expect(getButton(page, name)).toBeEnabled();
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  await pressButton(page, name);
}

export async function fillField(scope, label, text) {
  await scope.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Answers the prompt that precedes the first write of a launch. */
export async function confirmOperator(page: Page) {
  await pressButton(page.getByRole('dialog', { name: 'Who is working?' }), 'Continue');
}

/** Opens a drawer section, or "All projects", by its label. On a phone, start from a section. */
export async function openSection(page: Page, label) {
  if (isPhone(page)) await pressButton(page, 'Open menu');
  await page.getByRole('navigation').getByRole('link', { name: label, exact: true }).click();
}

export async function openProject(page: Page, name) {
  await page.getByRole('button', { name: `${name}, ` }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Creates a project through the form, which also confirms the operator. */
export async function createProject(page: Page, name = 'Floor 3 access refresh') {
  await pressButton(page, 'Create project');
  await fillField(page, 'Project name', name);
  await fillField(page, 'Operator', 'Night shift');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function loadSampleProjects(page: Page) {
  await page.evaluate(() => window.patchoverDev.loadSampleProjects());
}

export function setDatabaseCondition(page: Page, condition) {
  return page.evaluate((value) => window.patchoverDev.setDatabaseCondition(value), condition);
}

/** Generates a project (see `GeneratedProjectOptions`) and opens its Home. */
export async function openGeneratedProject(page: Page, options) {
  await page.evaluate(
    (projectOptions) => window.patchoverDev.generateProject(projectOptions),
    options,
  );
  await openProject(page, options.name ?? 'Campus refresh');
}

/** Presses a button that opens a picker. `file` is a path or `{ name, mimeType, buffer }`. */
export async function pickFile(page: Page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Downloads the file in the share sheet stand-in and closes the sheet. A PDF is its HTML. */
export async function takeSharedFile(page: Page) {
  const shareSheet = page.getByRole('complementary', { name: 'Share sheet' });
  const link = shareSheet.getByRole('link');
  await expect(link).toBeVisible({ timeout: 90_000 });
  const fileName = (await link.innerText()).replace('Download ', '');
  const download = page.waitForEvent('download');
  await link.click();
  const bytes = await readFile(await (await download).path());
  await pressButton(shareSheet, 'Close share sheet');
  return { fileName, bytes };
}

import {
  createProject,
  fillField,
  getButton,
  getVisibleText,
  openSection,
  pressButton,
} from './support/actions';
import { doubleTapButton } from './support/doubleTap';
import { expect, test } from './support/fixtures';

async function setDateTime(page, label, value) {
  await pressButton(page, `${label}: Not set`);
  await page.getByLabel(`${label} picker`).fill(value);
  await pressButton(page, 'Set');
}

test('offers the sample projects on a fresh install @tablet-only', async ({ page }) => {
  await pressButton(page, 'Load sample projects');

  await expect(getButton(page, 'Clinic closet swap, Signed off, 100% verified')).toBeVisible({
    timeout: 90_000,
  });
  await expect(getButton(page, 'Load sample projects')).toBeHidden();
});

test('keeps the chosen theme after a reload @tablet-only', async ({ page }) => {
  await pressButton(page, 'Preferences');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await pressButton(page, 'Back');
  // This write completes after the preference's, which runs in the background.
  await createProject(page);

  await page.reload();

  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(20, 24, 16)');
});

test('opens the help topic of a screen', async ({ page }) => {
  await createProject(page);
  await openSection(page, 'Comparison');

  await pressButton(page, 'Help for this screen');

  await expect(page.getByRole('heading', { name: 'What it checks' })).toBeVisible();
});

test('continues from a help topic to the next', async ({ page }) => {
  await createProject(page);
  await openSection(page, 'History');
  await pressButton(page, 'Help for this screen');

  await getButton(page, 'Sign-off, Close the job').last().click();

  await expect(page.getByRole('heading', { name: 'After signing' })).toBeVisible();
});

test('keeps a menu open after a double tap on its button', async ({ page }) => {
  await createProject(page, 'Annex');
  await openSection(page, 'All projects');

  await doubleTapButton(page, 'Actions for Annex');

  await expect(page.getByRole('dialog', { name: 'Annex' })).toBeVisible();
});

test('rejects a window that ends before it starts @tablet-only', async ({ page }) => {
  await createProject(page);
  await pressButton(page, 'Edit project');
  await setDateTime(page, 'Window start', '2027-01-16T22:00');
  await setDateTime(page, 'Window end', '2027-01-16T21:00');

  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'The window must end after it starts.')).toBeVisible();
});

test('shows edited details on Home @tablet-only', async ({ page }) => {
  await createProject(page);
  await pressButton(page, 'Edit project');
  await fillField(page, 'Site', 'IDF-3B');
  await setDateTime(page, 'Window start', '2027-01-16T22:00');

  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'IDF-3B · Sat 16 Jan, 22:00')).toBeVisible();
});

test('keeps a form’s text when the device rotates', async ({ page }) => {
  await createProject(page);
  await pressButton(page, 'Add the target switch');
  await fillField(page, 'Name', 'idf3-new');
  const { width, height } = page.viewportSize()!;

  await page.setViewportSize({ width: height, height: width });

  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('idf3-new');
});

test('asks before the drawer closes an edited form @tablet-only', async ({ page }) => {
  await createProject(page);
  await pressButton(page, 'Add the target switch');
  await fillField(page, 'Name', 'idf3-new');

  await openSection(page, 'History');

  await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();
});

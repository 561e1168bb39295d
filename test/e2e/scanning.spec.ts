import {
  fillField,
  getButton,
  getVisibleText,
  openGeneratedProject,
  pressButton,
} from './support/actions';
import { emitCode, scanCode } from './support/fieldActions';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await openGeneratedProject(page, { mappingCount: 4, hasCablePaths: true });
});

test('fills the asset tag field by scanning', async ({ page }) => {
  await scanCode(page, 'SW-0001');
  await pressButton(page, 'Create a device');

  await pressButton(page, 'Scan asset tag');
  await emitCode(page, 'SW-0042');

  await expect(page.getByRole('textbox', { name: 'Asset tag' })).toHaveValue('SW-0042');
});

test.describe('without camera permission @tablet-only', () => {
  test.beforeEach(async ({ page }) => {
    await page.evaluate(() => window.patchoverDev.setCameraPermission('denied'));
    await pressButton(page, 'Scan');
  });

  test('opens a cable by its typed label', async ({ page }) => {
    await fillField(page, 'Type the code', 'P-3');
    await pressButton(page, 'Find');

    await expect(getVisibleText(page, 'Desk 3').first()).toBeVisible();
  });

  test('starts the camera on return from Settings', async ({ page }) => {
    await pressButton(page, 'Open Settings');
    await pressButton(page, 'Allow camera');

    await expect(getButton(page, 'Turn torch on')).toBeVisible();
  });
});

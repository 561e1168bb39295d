import {
  confirmOperator,
  getButton,
  getVisibleText,
  openGeneratedProject,
  openSection,
  pressButton,
} from './support/actions';
import { addPhoto, scanCode, startIssue } from './support/fieldActions';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await openGeneratedProject(page, { mappingCount: 12, hasCablePaths: true, isInCutover: true });
});

test('records an issue with a photo', async ({ page }) => {
  await openSection(page, 'Issues');
  await startIssue(page, 'Bent latch', 'High');

  await addPhoto(page);
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await pressButton(page, 'Save');
  await confirmOperator(page);
  await pressButton(page, 'Bent latch, High, Open');

  await expect(getButton(page, 'Photo 1 of 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
});

test('opens a scanned cable ready to mark', async ({ page }) => {
  await openSection(page, 'Cutover');

  await scanCode(page, 'p-7');

  await expect(getVisibleText(page, 'Desk 7').first()).toBeVisible();
  await expect(getButton(page, 'Mark moved')).toBeEnabled();
});

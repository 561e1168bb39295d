import { captureScreen } from './captureScreen';
import {
  confirmOperator,
  fillField,
  getButton,
  openGeneratedProject,
  openProject,
  openSection,
  pressButton,
} from '../e2e/support/actions';
import { addPhoto, startIssue } from '../e2e/support/fieldActions';
import { expect, test } from '../e2e/support/fixtures';

const TITLE = 'Door controller has no link after the move';
const LONG_TITLE =
  'Patch lead is too short to reach the new switch without crossing the front of the fibre tray';

test.beforeEach(async ({ page }) => {
  await openGeneratedProject(page, { mappingCount: 24, hasCablePaths: true, isInCutover: true });
  await openSection(page, 'Issues');
});

test('issues', async ({ page }) => {
  await captureScreen(page, 'issues-empty');
  await startIssue(page, '', 'Critical');
  await pressButton(page, 'Save');
  await captureScreen(page, 'issue-editor-invalid');
  await fillField(page, 'Title', TITLE);
  await fillField(page, 'Description', 'No light on either end. Tried a new patch lead.');
  await page.getByRole('button', { name: 'Linked item:' }).click();
  await captureScreen(page, 'issue-link');
  await page.getByRole('button', { name: 'old-1 Gi1/0/3,' }).click();
  await addPhoto(page);
  await addPhoto(page);
  await captureScreen(page, 'issue-editor');
  await pressButton(page, 'Save');
  await confirmOperator(page);

  for (const [title, severityLabel] of [
    [LONG_TITLE, 'Medium'],
    ['Uplink optic runs hot', 'High'],
    ['Panel label is faded', 'Low'],
  ]) {
    await startIssue(page, title, severityLabel);
    await pressButton(page, 'Save');
  }
  await expect(page.getByRole('radio', { name: 'All 4' })).toBeVisible();
  await expect(page.getByText('Issue added')).toBeHidden();
  await captureScreen(page, 'issues');
  await page.getByRole('searchbox').fill('printer');
  await captureScreen(page, 'issues-no-results');
  await pressButton(page, 'Clear filters');

  await pressButton(page, `${TITLE}, Critical, Open`);
  await captureScreen(page, 'issue');
  await pressButton(page, 'Photo 1 of 2');
  await captureScreen(page, 'photo-viewer');
  await pressButton(page, 'Delete photo');
  await captureScreen(page, 'photo-delete');
  await pressButton(page, 'Close');
  await pressButton(page, 'Resolve');
  await captureScreen(page, 'issue-resolved');
});

test('photo failures', async ({ page }) => {
  await page.evaluate(() => {
    window.patchoverDev.setCameraPermission('denied');
    window.patchoverDev.setFileWritesFailing(true);
  });
  await startIssue(page, TITLE);
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take photo');
  await captureScreen(page, 'photo-denied');
  await pressButton(page, 'Cancel');
  await addPhoto(page);
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await pressButton(page, 'Save');
  await confirmOperator(page);
  await captureScreen(page, 'photo-low-storage');
});

test('read-only issues', async ({ page }) => {
  await startIssue(page, TITLE);
  await pressButton(page, 'Save');
  await confirmOperator(page);
  await expect(page.getByRole('radio', { name: 'All 1' })).toBeVisible();
  await openSection(page, 'All projects');
  await pressButton(page, 'Actions for Campus refresh');
  await pressButton(page, 'Archive');
  await page.getByRole('radio', { name: 'Archived 1' }).click();
  await openProject(page, 'Campus refresh');
  await openSection(page, 'Issues');
  await captureScreen(page, 'issues-read-only');
});

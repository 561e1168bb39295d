import { captureScreen } from './captureScreen';
import {
  confirmOperator,
  createProject,
  fillField,
  getVisibleText,
  loadSampleProjects,
  openProject,
  openSection,
  pickFile,
  pressButton,
} from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';

const PROJECT_NAME = 'Floor 3 access refresh';
const PROJECT_FILE_PATH = 'test/fixtures/formats/project-v1.patchover';

test('history', async ({ page }) => {
  await loadSampleProjects(page);
  await openProject(page, PROJECT_NAME);
  await openSection(page, 'History');
  await getVisibleText(page, 'History intact').waitFor();
  await captureScreen(page, 'history');
  const searchField = page.getByRole('searchbox', { name: 'Search history' });
  await searchField.fill('nothing like this');
  await captureScreen(page, 'history-no-results');
  await searchField.fill('link');
  await captureScreen(page, 'history-search');
  await page.evaluate(() => window.patchoverDev.alterAuditEntry(2));
  await getVisibleText(page, 'Integrity broken at #2').waitFor();
  await captureScreen(page, 'history-broken');
  await pressButton(page, 'Show entry 2');
  await captureScreen(page, 'history-entry');
});

test('sign-off with blockers', async ({ page }) => {
  await loadSampleProjects(page);
  await openProject(page, PROJECT_NAME);
  await openSection(page, 'Sign-off');
  await page.getByRole('heading', { name: 'Warnings' }).waitFor();
  await captureScreen(page, 'sign-off-blocked');
  await fillField(page, 'Signer name', 'Site manager');
  await fillField(page, 'Override reason', 'The remaining desks move in next Saturday’s window.');
  await pressButton(page, 'Sign');
  await confirmOperator(page);
  await captureScreen(page, 'sign-off-signed');
  await pressButton(page, 'Reopen project');
  await captureScreen(page, 'sign-off-reopen');
});

test('sign-off of a new project', async ({ page }) => {
  await createProject(page);
  await openSection(page, 'Sign-off');
  await pressButton(page, 'Sign');
  await captureScreen(page, 'sign-off-invalid');
  await fillField(page, 'Signer name', 'Site manager');
  await pressButton(page, 'Sign');
  await pressButton(page, 'Reopen project');
  await fillField(page, 'Reason', 'Signed before the work began');
  await pressButton(page, 'Reopen');
  await getVisibleText(page, 'Earlier signatures').waitFor();
  await captureScreen(page, 'sign-off-reopened');
});

test('project file', async ({ page }) => {
  await pickFile(page, 'Open project file', 'test/fixtures/reference-job/cut-sheet.csv');
  await captureScreen(page, 'project-file-invalid');
  await pressButton(page, 'Close');
  await pickFile(page, 'Open project file', PROJECT_FILE_PATH);
  await openSection(page, 'All projects');
  await pickFile(page, 'Open project file', PROJECT_FILE_PATH);
  await captureScreen(page, 'project-file-up-to-date');
});

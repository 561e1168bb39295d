import { captureScreen } from './captureScreen';
import {
  createProject,
  loadSampleProjects,
  openProject,
  openSection,
  pressButton,
} from '../e2e/support/actions';
import { expect, test } from '../e2e/support/fixtures';

test('reports of an empty project', async ({ page }) => {
  await createProject(page);
  await openSection(page, 'Reports');
  await captureScreen(page, 'reports-empty');
  await page.evaluate(() => window.patchoverDev.setFileWritesFailing(true));
  await pressButton(page, 'Create PDF');
  await expect(page.getByText('The PDF could not be created')).toBeVisible();
  await captureScreen(page, 'reports-failed');
});

test('reports of the sample projects', async ({ page }) => {
  await loadSampleProjects(page);
  await openProject(page, 'Floor 3 access refresh');
  await openSection(page, 'Reports');
  await captureScreen(page, 'reports');
  await page.getByRole('button', { name: 'Cut sheet' }).click();
  await expect(page.getByText('Cut sheet ready')).toBeVisible();
  await captureScreen(page, 'reports-ready');
  await openSection(page, 'All projects');
  await openProject(page, 'Clinic closet swap');
  await openSection(page, 'Reports');
  await captureScreen(page, 'reports-signed');
});

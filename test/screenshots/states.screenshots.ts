import { SECTIONS } from '@/constants/sections';

import { captureScreen, saveScreenshots } from './captureScreen';
import {
  confirmOperator,
  getVisibleText,
  loadSampleProjects,
  openGeneratedProject,
  openProject,
  openSection,
  pressButton,
  setDatabaseCondition,
} from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';

/** Reversed, so that Home, where a project opens, is mounted again at the end. */
const SECTION_LABELS = Object.values(SECTIONS)
  .map(({ label }) => label)
  .reverse();

function getFileName(sectionLabel, stateName) {
  return `${sectionLabel.toLowerCase().replace(' ', '-')}-${stateName}`;
}

test('sections while loading', async ({ page }) => {
  await openGeneratedProject(page, { mappingCount: 24, isInCutover: true });
  await setDatabaseCondition(page, 'stalled');
  for (const label of ['Devices', 'Port map', 'Checklist', 'Cutover', 'History', 'Sign-off']) {
    await openSection(page, label);
    await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
    await saveScreenshots(page, getFileName(label, 'loading'));
  }
});

test('sections after a failed query', async ({ page }) => {
  await openGeneratedProject(page, { mappingCount: 24, isInCutover: true });
  await setDatabaseCondition(page, 'failing');
  for (const label of SECTION_LABELS) {
    await openSection(page, label);
    await captureScreen(page, getFileName(label, 'error'));
  }
});

test('a database that does not open', async ({ page }) => {
  await openGeneratedProject(page, { mappingCount: 1 });
  await setDatabaseCondition(page, 'failing');
  await page.evaluate(() => window.patchoverDev.relaunchApp());
  await getVisibleText(page, 'Your projects could not be opened').waitFor();
  await captureScreen(page, 'startup-error');
});

test('an archived project', async ({ page }) => {
  const projectName = 'Warehouse top of rack';
  await loadSampleProjects(page);
  await pressButton(page, `Actions for ${projectName}`);
  await pressButton(page, 'Archive');
  await confirmOperator(page);
  await page.getByRole('radio', { name: 'Archived 1' }).click();
  await captureScreen(page, 'projects-archived');
  await openProject(page, projectName);
  await captureScreen(page, 'home-archived');
  for (const label of ['Comparison', 'Cutover', 'History', 'Sign-off']) {
    await openSection(page, label);
    await captureScreen(page, getFileName(label, 'archived'));
  }
});

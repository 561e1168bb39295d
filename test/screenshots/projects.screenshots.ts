import { captureScreen } from './captureScreen';
import {
  createProject,
  fillField,
  getButton,
  isPhone,
  loadSampleProjects,
  openProject,
  openSection,
  pressButton,
} from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';

test('new project', async ({ page }) => {
  await captureScreen(page, 'projects-empty');
  await pressButton(page, 'Create project');
  await pressButton(page, 'Save');
  await captureScreen(page, 'project-editor-invalid');
  await fillField(page, 'Project name', 'Floor 3 access refresh');
  await fillField(page, 'Operator', 'Night shift');
  await pressButton(page, 'Save');
  await captureScreen(page, 'home-empty');
  await openSection(page, 'Comparison');
  await captureScreen(page, 'comparison-empty');
  await pressButton(page, 'Help for this screen');
  await captureScreen(page, 'help-topic');
});

test('preferences and help', async ({ page }) => {
  for (const label of ['Preferences', 'Help']) {
    if (isPhone(page)) await pressButton(page, 'More actions');
    await pressButton(page, label);
    await captureScreen(page, label.toLowerCase());
    await pressButton(page, 'Back');
  }
});

test('sample projects', async ({ page }) => {
  await loadSampleProjects(page);
  await captureScreen(page, 'projects');
  await pressButton(page, 'Actions for Floor 3 access refresh');
  await captureScreen(page, 'projects-menu');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'projects-delete');
  await pressButton(page, 'Cancel');
  await openProject(page, 'Floor 3 access refresh');
  await captureScreen(page, 'home-cutover');
  await openSection(page, 'All projects');
  await openProject(page, 'Clinic closet swap');
  await captureScreen(page, 'home-signed');
  await openSection(page, 'Comparison');
  await captureScreen(page, 'comparison-clean');
  await openSection(page, 'All projects');
  await openProject(page, 'Warehouse top of rack');
  await captureScreen(page, 'home-planning');
  await openSection(page, 'Comparison');
  await captureScreen(page, 'comparison');
  if (isPhone(page)) {
    await pressButton(page, 'Open menu');
    await captureScreen(page, 'drawer');
  }
});

test('long names', async ({ page }) => {
  const name =
    'Northern regional distribution center, mezzanine and loading dock access layer refresh';
  await pressButton(page, 'Create project');
  await fillField(page, 'Project name', name);
  await fillField(
    page,
    'Site',
    'Building 14, second floor, telecommunications room behind the canteen',
  );
  await fillField(page, 'Operator', 'Contracted night shift, team of Alexandria Montgomery');
  await pressButton(page, 'Window start: Not set');
  await pressButton(page, 'Set');
  await captureScreen(page, 'project-editor');
  await pressButton(page, 'Save');
  await captureScreen(page, 'home-long-names');
  await openSection(page, 'History');
  await captureScreen(page, 'history-long-names');
  await openSection(page, 'All projects');
  await loadSampleProjects(page);
  await captureScreen(page, 'projects-long-names');
  await page.getByRole('radio', { name: 'Archived 0' }).click();
  await captureScreen(page, 'projects-none-archived');
});

test('planning guide without a file', async ({ page }) => {
  await createProject(page);
  await pressButton(page, 'Bring in the current switch');
  await pressButton(page, /^No file\? Add the switch by hand/);
  await fillField(page, 'Name', 'idf3-old');
  await pressButton(page, 'Save');
  await getButton(page, 'Bring in the current switch, done').waitFor();
  await captureScreen(page, 'home-current-switch-added');
  await openSection(page, 'Port map');
  await captureScreen(page, 'port-map-numbered-ports');
});

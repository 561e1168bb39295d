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

import { captureScreen } from './captureScreen';
import {
  confirmOperator,
  createProject,
  fillField,
  getButton,
  loadSampleProjects,
  openGeneratedProject,
  openProject,
  openSection,
  pressButton,
} from '../e2e/support/actions';
import {
  chooseHeaderAction,
  chooseSparePort,
  generateSteps,
  markCablesMoved,
  pressDialogButton,
  showPane,
  startCutover,
} from '../e2e/support/cutover';
import { addDevice } from '../e2e/support/devices';
import { test } from '../e2e/support/fixtures';
import { createCsvFile, importFile, openImport } from '../e2e/support/importFile';

test('checklist', async ({ page }) => {
  await openGeneratedProject(page, { mappingCount: 48, hasCablePaths: true });
  await openSection(page, 'Checklist');
  await captureScreen(page, 'checklist-empty');
  await pressButton(page, 'Add standard checklist');
  await confirmOperator(page);
  await pressButton(page, 'Generate steps');
  await captureScreen(page, 'checklist-generate');
  await pressButton(page, 'Add 4 steps');
  await captureScreen(page, 'checklist');
  await pressButton(page, 'Add steps');
  await pressDialogButton(page, 'Generate from port map');
  await captureScreen(page, 'checklist-generate-empty');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /^Step 6:/ }).click();
  await captureScreen(page, 'step-detail');
  await pressButton(page, 'Choose cables');
  await captureScreen(page, 'step-cables');
  await page.getByRole('searchbox').fill('printer');
  await captureScreen(page, 'step-cables-no-results');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit step');
  await fillField(page, 'Title', '');
  await pressButton(page, 'Save');
  await captureScreen(page, 'step-editor-invalid');
});

test('cutover with a checklist', async ({ page }) => {
  await openGeneratedProject(page, { mappingCount: 78, hasCablePaths: true });
  await generateSteps(page);
  await openSection(page, 'Cutover');
  await captureScreen(page, 'cutover-not-started');
  await startCutover(page, { isFirstWrite: false });
  await markCablesMoved(page, 13);
  await captureScreen(page, 'cutover-step-due');
  await pressButton(page, 'Done');
  await showPane(page, 'Verify');
  await pressButton(page, 'Pass old-1 Gi1/0/1');
  await pressButton(page, 'Pass old-1 Gi1/0/2');
  await pressButton(page, 'Fail old-1 Gi1/0/3');
  await captureScreen(page, 'cutover-verify');
  await showPane(page, 'Move');
  await markCablesMoved(page, 2);
  await captureScreen(page, 'cutover');
  await pressButton(page, 'Previous cable');
  await captureScreen(page, 'cutover-moved-cable');
  await showPane(page, 'Steps');
  await captureScreen(page, 'cutover-steps');
  await pressButton(page, 'All steps');
  await page.getByRole('button', { name: /^Step 1:/ }).click();
  await captureScreen(page, 'step-flagged');
});

test('cutover without a checklist', async ({ page }) => {
  await openGeneratedProject(page, { mappingCount: 5 });
  await startCutover(page);
  await captureScreen(page, 'cutover-no-checklist');
  await markCablesMoved(page, 5);
  await captureScreen(page, 'cutover-all-moved');
  await pressButton(page, 'Verify by hand');
  await captureScreen(page, 'verification-queue');
  await pressButton(page, 'Pass all');
  await pressDialogButton(page, 'Pass 5 cables');
  await captureScreen(page, 'verification-queue-empty');
  await pressButton(page, 'Back');
  await captureScreen(page, 'cutover-all-verified');
});

test('backing out', async ({ page }) => {
  await openGeneratedProject(page, { mappingCount: 48, hasCablePaths: true });
  await startCutover(page);
  for (const elapsedMinutes of [160, 163, 166, 169, 172, 175]) {
    await page.clock.setSystemTime(Date.now() + elapsedMinutes * 60_000);
    await markCablesMoved(page, 1);
  }
  await page.getByText('Backing out takes about').waitFor();
  await captureScreen(page, 'cutover-time-warning');
  await pressButton(page, 'Back out');
  await pressButton(page, 'Moved back');
  await pressDialogButton(page, 'Roll back');
  await captureScreen(page, 'rollback-reason-invalid');
  await pressDialogButton(page, 'Out of time');
  await pressDialogButton(page, 'Roll back');
  await pressButton(page, 'Moved back');
  await captureScreen(page, 'back-out');
  await pressButton(page, 'Roll back all');
  await pressDialogButton(page, 'Roll back');
  await captureScreen(page, 'back-out-empty');
  await pressButton(page, 'Back');
  await captureScreen(page, 'cutover-backed-out');
  await chooseHeaderAction(page, 'Rollbacks');
  await captureScreen(page, 'rollbacks');
  await page.getByRole('radio', { name: 'Corrections' }).click();
  await captureScreen(page, 'rollbacks-empty');
});

const LONG_NAME_LINES = [
  'Old switch,Old port,Description,New switch,New port',
  ...[11, 12, 13].map(
    (number) =>
      `harbor-campus-idf3b-access-old,GigabitEthernet2/0/${number},Door controller by the east stairs and lifts,harbor-campus-idf3b-access-new,TwoGigabitEthernet1/0/${number + 20}`,
  ),
];

test('cutover with long names and a change of port', async ({ page }) => {
  await createProject(page);
  await openImport(page);
  await importFile(page, createCsvFile('plan.csv', LONG_NAME_LINES));
  await pressButton(page, 'Back');
  await openSection(page, 'Devices');
  await addDevice(page, ['Target'], { Name: 'spare-1', 'Port count': '8' });
  await openSection(page, 'Checklist');
  await pressButton(page, 'Add standard checklist');
  await startCutover(page, { isFirstWrite: false });
  await markCablesMoved(page, 2);
  await captureScreen(page, 'cutover-long-names');
  await showPane(page, 'Steps');
  await pressButton(page, 'Skip step');
  await captureScreen(page, 'step-skip-reason');
  await pressDialogButton(page, 'Cancel');
  await showPane(page, 'Move');
  await pressButton(page, 'Previous cable');
  await pressButton(page, 'Fail');
  await getButton(page, 'Retest').waitFor();
  await pressButton(page, 'Cable actions');
  await captureScreen(page, 'cutover-cable-actions');
  await pressDialogButton(page, 'Cancel');
  await chooseSparePort(page);
  await captureScreen(page, 'cutover-other-port');
  await pressDialogButton(page, 'Mark it faulty');
  await captureScreen(page, 'cutover-port-changed');
  await chooseHeaderAction(page, 'Back out');
  await captureScreen(page, 'back-out-port-changed');
  await pressButton(page, 'Back');
  await chooseHeaderAction(page, 'Rollbacks');
  await page.getByRole('radio', { name: 'Corrections' }).click();
  await captureScreen(page, 'rollbacks-corrections');
});

test('cutover of an empty project', async ({ page }) => {
  await createProject(page);
  await openSection(page, 'Cutover');
  await captureScreen(page, 'cutover-empty');
});

test('cutover of the sample projects', async ({ page }) => {
  await loadSampleProjects(page);
  await openProject(page, 'Floor 3 access refresh');
  await openSection(page, 'Cutover');
  await captureScreen(page, 'cutover-sample');
  await showPane(page, 'Verify');
  await pressButton(page, 'Show all');
  await page.getByRole('radio', { name: 'Failed' }).click();
  await captureScreen(page, 'verification-queue-failed');
  await pressButton(page, 'Back');
  await pressButton(page, / · Failed · /);
  await captureScreen(page, 'cutover-failed-cable');
  await openSection(page, 'Checklist');
  await captureScreen(page, 'checklist-in-cutover');
  await openSection(page, 'All projects');
  await openProject(page, 'Clinic closet swap');
  await openSection(page, 'Cutover');
  await captureScreen(page, 'cutover-signed-off');
  await openSection(page, 'Checklist');
  await captureScreen(page, 'checklist-read-only');
});

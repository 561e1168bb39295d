/** A stack of 68 cables, from two files and a model preset to a signature. */

import {
  createProject,
  fillField,
  getButton,
  getVisibleText,
  isPhone,
  pickFile,
  pressButton,
  pressGuardedButton,
} from './support/actions';
import { pressDialogButton, startCutover } from './support/cutover';
import { chooseModel } from './support/devices';
import { expect, test } from './support/fixtures';
import { importFile } from './support/importFile';
import { expectFigures, markEachCableMoved, openSwitchCheck } from './support/switchCheck';
import { createTapCounter } from './support/tapCounter';

const FIXTURE_DIRECTORY = 'test/fixtures/reference-job';
const CABLE_COUNT = 68;
const STEP_COUNT = 9;
const MAX_PLANNING_TAP_COUNT = 60;
const MAX_CUTOVER_TAP_COUNT = 130;

async function planMigration(page) {
  await test.step('create the project', () => createProject(page));

  await test.step('import the baseline and the patch schedule', async () => {
    await pressButton(page, 'Bring in the current switch');
    await importFile(page, `${FIXTURE_DIRECTORY}/before.txt`);
    await pressButton(page, 'Import another');
    await importFile(page, `${FIXTURE_DIRECTORY}/patch-schedule.csv`);
    await pressButton(page, 'Back');
  });

  await test.step('add the target stack from its model', async () => {
    await pressButton(page, 'Add the target switch');
    await fillField(page, 'Name', 'idf3-new');
    await chooseModel(page, 'C9300-48P');
    await pressButton(page, 'Increase stack members');
    await pressButton(page, 'Save');
  });

  await test.step('auto-map the ports in use', async () => {
    await pressButton(page, 'Map the ports');
    await pressButton(page, `Map ${CABLE_COUNT} ports`);
  });

  await test.step('generate the checklist', async () => {
    await pressButton(page, 'Build the checklist');
    await pressButton(page, 'Generate from port map');
    await pressButton(page, `Add ${STEP_COUNT} steps`);
    await expect(getButton(page, 'Add steps')).toBeVisible();
  });
}

async function completeStep(page, stepNumber) {
  const stepProgress = isPhone(page)
    ? page.getByText(`Step ${stepNumber} of ${STEP_COUNT}`)
    : page.getByLabel(`Steps done: ${stepNumber - 1} of ${STEP_COUNT}`);
  await expect(stepProgress.filter({ visible: true })).toBeVisible();
  await pressGuardedButton(page, 'Done');
}

async function runCutover(page) {
  await test.step('start the cutover', () => startCutover(page, { isFirstWrite: false }));

  await test.step('mark each cable moved', () => markEachCableMoved(page, CABLE_COUNT));

  await test.step('finish the steps', async () => {
    for (let stepNumber = 1; stepNumber <= STEP_COUNT; stepNumber += 1) {
      await completeStep(page, stepNumber);
    }
  });

  await test.step('find the faults in the target’s output', async () => {
    await openSwitchCheck(page);
    await pickFile(page, 'Choose file', `${FIXTURE_DIRECTORY}/after.txt`);
    await expectFigures(page, { Passed: 57, Undecided: 5, Faults: 6 });
    await pressGuardedButton(page, 'Apply verdicts');
    await expect(getVisibleText(page, 'Fix 6 faults, then check again.')).toBeVisible();
  });

  await test.step('check the corrected output', async () => {
    await pressButton(page, 'Check again');
    await pickFile(page, 'Choose file', `${FIXTURE_DIRECTORY}/after-corrected.txt`);
    await expectFigures(page, { Passed: 64, Undecided: 4, Faults: 0 });
    await pressGuardedButton(page, 'Apply verdicts');
  });

  await test.step('pass the uplinks and the idle desks', async () => {
    await pressGuardedButton(page, 'Pass undecided');
    await pressDialogButton(page, 'Pass 4 cables');
    await pressGuardedButton(page, 'Done');
  });

  await test.step('sign without an override', async () => {
    await pressButton(page, 'Review and sign off');
    await fillField(page, 'Signer name', 'Site manager');
    await pressButton(page, 'Sign');
    await expect(getButton(page, 'Reopen project')).toBeVisible();
  });
}

test('plans, moves and signs off the reference job within its tap limits', async ({ page }) => {
  test.slow();
  const countTaps = await createTapCounter(page);

  const planningTapCount = await countTaps(() => planMigration(page));
  const cutoverTapCount = await countTaps(() => runCutover(page));

  console.info(`Taps: ${planningTapCount} to plan, ${cutoverTapCount} from cutover to signature`);
  expect(planningTapCount).toBeLessThanOrEqual(MAX_PLANNING_TAP_COUNT);
  expect(cutoverTapCount).toBeLessThanOrEqual(MAX_CUTOVER_TAP_COUNT);
});

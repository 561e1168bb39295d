import {
  confirmOperator,
  fillField,
  getButton,
  getVisibleText,
  openGeneratedProject,
  openSection,
  pressButton,
  pressGuardedButton,
} from './support/actions';
import {
  chooseCableAction,
  chooseHeaderAction,
  chooseSparePort,
  expectCable,
  generateSteps,
  getStepRows,
  markCablesMoved,
  pressDialogButton,
  showPane,
  startCutover,
} from './support/cutover';
import { addDevice } from './support/devices';
import { doubleTapButton, doubleTapReplacedButton } from './support/doubleTap';
import { dragStep } from './support/dragStep';
import { addPhoto, scanCode, startIssue } from './support/fieldActions';
import { expect, test } from './support/fixtures';

const SMALL_TABLET_SIZES = [
  [1194, 720],
  [960, 600],
  [600, 960],
  [841, 701],
];

test.describe('checklist', () => {
  test.beforeEach(async ({ page }) => {
    await openGeneratedProject(page, { mappingCount: 30 });
    await generateSteps(page);
  });

  test('generates one step per block of 12 ports', async ({ page }) => {
    await expect(getStepRows(page)).toContainText([
      'Move old-1 Gi1/0/1 to 12',
      'Move old-1 Gi1/0/13 to 24',
      'Move old-1 Gi1/0/25 to 30',
    ]);
  });

  test('stores the order of a dragged step', async ({ page }) => {
    await dragStep(page, 0, 2);

    await expect(
      page.getByRole('button', { name: 'Step 3: Move old-1 Gi1/0/1 to 12' }),
    ).toBeVisible();
  });

  test('moves a step down from its menu', async ({ page }) => {
    await pressButton(page, 'Actions for step 1');

    await pressDialogButton(page, 'Move down');

    await expect(
      page.getByRole('button', { name: 'Step 2: Move old-1 Gi1/0/1 to 12' }),
    ).toBeVisible();
  });

  test('links the cables that match a search to a new step', async ({ page }) => {
    await pressButton(page, 'Add steps');
    await pressDialogButton(page, 'Write a step');
    await fillField(page, 'Title', 'Test the phones');
    await pressButton(page, 'Save');
    await page.getByRole('button', { name: 'Step 4: Test the phones' }).click();
    await pressButton(page, 'Choose cables');
    await page.getByRole('searchbox').fill('110');

    await pressButton(page, 'Select all');
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(7);
    await pressButton(page, 'Save');

    await expect(getVisibleText(page, /^7 cables$/).first()).toBeVisible();
  });

  test('marks a whole step as moved', async ({ page }) => {
    await startCutover(page, { isFirstWrite: false });
    await showPane(page, 'Steps');
    await getStepRows(page).first().click();

    await pressButton(page, 'Mark all');
    await pressDialogButton(page, 'Mark moved');

    await pressButton(page, 'Back');
    await showPane(page, 'Move');
    await expectCable(page, 'old-1 Gi1/0/13');
  });

  test('completes only one step on a double tap @tablet-only', async ({ page }) => {
    await pressButton(page, 'Add steps');
    await pressDialogButton(page, 'Add standard checklist');
    await startCutover(page, { isFirstWrite: false });
    await openSection(page, 'Checklist');

    await doubleTapButton(page, 'Done');

    // The checklist shows one step done before a second write ends. History is read after it.
    await openSection(page, 'History');
    await expect(getVisibleText(page, /^Completed the step/).first()).toContainText(
      'Announce the change',
    );
  });

  test('has no drag handles once the cutover has started', async ({ page }) => {
    await startCutover(page, { isFirstWrite: false });

    await openSection(page, 'Checklist');

    await expect(getVisibleText(page, '0 of 3 done · order locked')).toBeVisible();
    await expect(page.getByTestId('drag-handle')).toHaveCount(0);
  });
});

test.describe('cutover', () => {
  test.beforeEach(async ({ page }) => {
    await openGeneratedProject(page, { mappingCount: 6 });
    await startCutover(page);
  });

  test('marks only one cable on a double tap', async ({ page }) => {
    await doubleTapButton(page, 'Mark moved');

    await expect(getButton(page, 'Mark moved')).toBeEnabled();
    await expectCable(page, 'old-1 Gi1/0/2');
  });

  test('does not undo the last cable on a double tap', async ({ page }) => {
    await markCablesMoved(page, 5);

    await doubleTapReplacedButton(page, 'Mark moved', 'Undo');

    await getVisibleText(page, 'All cables are moved').waitFor();
    await getButton(page, 'Undo').click({ trial: true });
    await expect(page.getByRole('img', { name: '6 moved' })).toBeVisible();
  });

  for (const [width, height] of SMALL_TABLET_SIZES) {
    test(`shows both faceplates at ${width}x${height} @tablet-only`, async ({ page }) => {
      await page.setViewportSize({ width, height });

      await expect(page.getByRole('img', { name: 'Front of new-1' })).toBeInViewport({ ratio: 1 });
    });
  }

  test('returns to the cable of a mis-tap on Undo', async ({ page }) => {
    await markCablesMoved(page, 1);
    await expectCable(page, 'old-1 Gi1/0/2');

    await pressButton(page, 'Undo');

    await expectCable(page, 'old-1 Gi1/0/1');
    await expect(page.getByRole('img', { name: '6 to move' })).toBeVisible();
  });

  test('verifies a failed link that passes on retest', async ({ page }) => {
    await markCablesMoved(page, 1);
    await showPane(page, 'Verify');
    await pressButton(page, 'Fail old-1 Gi1/0/1');

    await pressGuardedButton(page, 'Retest old-1 Gi1/0/1');
    await pressGuardedButton(page, 'Pass old-1 Gi1/0/1');

    await expect(page.getByRole('img', { name: '1 verified, 5 to move' })).toBeVisible();
  });

  test('sends a cable to another port when its target port is faulty', async ({ page }) => {
    await openSection(page, 'Devices');
    await addDevice(page, ['Target'], { Name: 'spare-1', 'Port count': '8' });
    await openSection(page, 'Cutover');

    await chooseSparePort(page);
    await pressDialogButton(page, 'Mark it faulty');

    await expect(page.getByLabel('Plug into spare-1 port 7')).toBeVisible();
  });

  test('lists a rollback with its reason', async ({ page }) => {
    await markCablesMoved(page, 1);
    await showPane(page, 'Verify');
    await page.getByRole('button', { name: 'old-1 Gi1/0/1 → new-1 Gi1/0/1' }).click();
    await expect(getButton(page, 'Pass')).toBeVisible();

    await chooseCableAction(page, 'Roll back');
    await fillField(page, 'Reason', 'Door controller stays offline');
    await pressDialogButton(page, 'Roll back');

    await chooseHeaderAction(page, 'Rollbacks');
    await expect(getVisibleText(page, 'Door controller stays offline')).toBeVisible();
  });

  test('backs out in reverse order and asks for the reason once', async ({ page }) => {
    await markCablesMoved(page, 3);
    await chooseHeaderAction(page, 'Back out');
    await expectCable(page, 'new-1 Gi1/0/3');

    await pressGuardedButton(page, 'Moved back');
    await pressDialogButton(page, 'Out of time');
    await pressDialogButton(page, 'Roll back');
    await expectCable(page, 'new-1 Gi1/0/2');
    await pressGuardedButton(page, 'Moved back');

    await expectCable(page, 'new-1 Gi1/0/1');
  });

  test('reopens at the same cable after the app is killed', async ({ page }) => {
    await pressButton(page, 'Next cable');
    await expectCable(page, 'old-1 Gi1/0/2');
    await markCablesMoved(page, 2);
    await expect(getButton(page, 'Mark moved')).toBeEnabled();

    await page.reload();

    await expectCable(page, 'old-1 Gi1/0/4');
  });
});

test.describe('field records', () => {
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
});

import { createCiscoLog } from '@/test/factories/switchOutput';

import {
  getButton,
  getVisibleText,
  openSection,
  pressButton,
  pressGuardedButton,
} from './support/actions';
import { pressDialogButton, showPane } from './support/cutover';
import { expect, test } from './support/fixtures';
import {
  createBaselinedCutover,
  enterSwitchOutput,
  expectFigures,
  openSwitchCheck,
} from './support/switchCheck';

const CORRECT_PORTS = [{ macs: [1] }, { macs: [2] }];
const MISWIRED_PORTS = [{ macs: [1] }, { status: 'notconnect' }, { macs: [2] }];
const REMEDY = 'Printer is on Gi1/0/3. Move it to Gi1/0/2.';

async function applyOutput(page, ports) {
  await enterSwitchOutput(page, createCiscoLog(ports));
  await pressGuardedButton(page, 'Apply verdicts');
  await expect(getButton(page, 'Apply verdicts')).toBeHidden();
}

test.beforeEach(async ({ page }) => {
  await createBaselinedCutover(page, ['Desk', 'Printer'], 2);
  await openSwitchCheck(page);
});

test('shows the evidence of an applied verdict on the mapping', async ({ page }) => {
  await applyOutput(page, MISWIRED_PORTS);

  await pressButton(page, /^Printer, /);
  await pressButton(page, 'Open cable');

  await expect(page.getByRole('heading', { name: /^Switch check · / })).toBeVisible();
  await expect(getVisibleText(page, REMEDY)).toBeVisible();
});

test('shows the evidence of an applied verdict in History @tablet-only', async ({ page }) => {
  await applyOutput(page, MISWIRED_PORTS);

  await openSection(page, 'History');

  await expect(getVisibleText(page, REMEDY)).toBeVisible();
});

test('shows the remedy beside the failed cable in Cutover', async ({ page }) => {
  await applyOutput(page, MISWIRED_PORTS);
  await pressButton(page, 'Back');
  await showPane(page, 'Verify');

  await pressButton(page, /^old-1 Gi1\/0\/2 → /);

  await expect(getVisibleText(page, REMEDY)).toBeVisible();
});

test('passes a device that was not seen only once its group is selected', async ({ page }) => {
  await applyOutput(page, [{ macs: [1] }, {}]);
  await pressGuardedButton(page, 'Pass undecided');

  await page.getByRole('checkbox', { name: 'Link up, device not seen' }).click();
  await pressDialogButton(page, 'Pass 1 cable');

  await expect(getVisibleText(page, 'Every cable in this check is verified.')).toBeVisible();
});

test('checks a target that inherited the old hostname @tablet-only', async ({ page }) => {
  await enterSwitchOutput(page, createCiscoLog(CORRECT_PORTS, { hostname: 'old-1' }));

  await pressButton(page, 'Choose switch');
  await pressDialogButton(page, 'new-1');

  await expectFigures(page, { Passed: 2 });
});

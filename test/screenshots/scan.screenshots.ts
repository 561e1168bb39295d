import { captureScreen } from './captureScreen';
import { fillField, openGeneratedProject, pressButton } from '../e2e/support/actions';
import { emitCode } from '../e2e/support/fieldActions';
import { test } from '../e2e/support/fixtures';

test('scan', async ({ page }) => {
  await openGeneratedProject(page, { mappingCount: 144 });
  await pressButton(page, 'Scan');
  await captureScreen(page, 'scan');
  await emitCode(page, 'Gi1/0/7');
  await captureScreen(page, 'scan-chooser');
  await page.evaluate(() => window.patchoverDev.setCameraPermission('denied'));
  await pressButton(page, 'Scan again');
  await fillField(page, 'Type the code', 'SW-0099');
  await captureScreen(page, 'scan-denied');
  await pressButton(page, 'Find');
  await captureScreen(page, 'scan-no-match');
  await pressButton(page, 'Label a cable');
  await captureScreen(page, 'scan-label-cable');
  await pressButton(page, 'Cancel');
  await page.evaluate(() => window.patchoverDev.setCameraPermission('granted'));
  await pressButton(page, 'Create a device');
  await pressButton(page, 'Scan asset tag');
  await captureScreen(page, 'scan-field');
});

import { createProject, openGeneratedProject, openSection, pressButton } from './support/actions';
import { markCablesMoved, startCutover } from './support/cutover';
import { openDevice } from './support/devices';
import { expect, test } from './support/fixtures';
import { createCsvFile, importFile, openImport } from './support/importFile';
import { openPortMap } from './support/portMap';

async function expectUntruncated(locator) {
  await expect
    .poll(() => locator.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth))
    .toBe(0);
}

test.describe('an 8-inch tablet in portrait @tablet-only', () => {
  test.use({ viewport: { width: 600, height: 960 } });

  test('shows the whole name of a device', async ({ page }) => {
    await openGeneratedProject(page, { mappingCount: 4 });
    await openSection(page, 'Devices');

    await openDevice(page, 'new-1');

    await expectUntruncated(page.getByRole('heading', { name: 'new-1' }));
  });

  test('shows the whole title of an import’s summary', async ({ page }) => {
    await createProject(page);
    await openImport(page);

    await importFile(page, createCsvFile('ports.csv', ['Switch,Port', 'a,1']));

    await expectUntruncated(page.getByRole('heading', { name: 'Imported 1 row' }));
  });

  test('shows the whole name of an Auto-map method', async ({ page }) => {
    await openPortMap(page, { mappingCount: 4, isMapped: false });

    await pressButton(page, 'Auto-map');

    await expectUntruncated(page.getByText('Same position'));
  });
});

test.describe('an 8-inch tablet in landscape @tablet-only', () => {
  test.use({ viewport: { width: 960, height: 600 } });

  test('draws all 48 ports after a return to the Move tab', async ({ page }) => {
    await openGeneratedProject(page, { mappingCount: 48 });
    await startCutover(page);
    await markCablesMoved(page, 1);
    await page.getByRole('radio', { name: 'Verify 1' }).click();
    await page.getByRole('button', { name: 'Pass old-1 Gi1/0/1' }).waitFor();

    await page.getByRole('radio', { name: 'Move' }).click();

    await expect(page.getByRole('img', { name: 'Front of new-1' })).toContainText('48');
  });
});

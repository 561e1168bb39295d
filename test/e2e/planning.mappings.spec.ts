import {
  confirmOperator,
  fillField,
  getButton,
  getVisibleText,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createDeviceInPicker,
  getMappingRow,
  openConnectRange,
  openMappingEditor,
  openPicker,
  openPortMap,
  searchPorts,
  startSelecting,
} from './support/portMap';

const FIRST_MAPPING = 'old-1 Gi1/0/1 to new-1 Gi1/0/1';

test('connects panel ports 1 to 24 to a run of switch ports', async ({ page }) => {
  await openPortMap(page, { mappingCount: 48 });
  await openConnectRange(page);
  await openPicker(page, 'Patch panel');
  await createDeviceInPicker(page, 'PP-A', 'New 24-port');
  await confirmOperator(page);
  await page.getByLabel('PP-A 1 to old-1 Gi1/0/1').waitFor();

  await pressButton(page, 'Connect');

  await expect(page.getByText('Connected 24 ports', { exact: true })).toBeVisible();
  await getMappingRow(page, 'old-1 Gi1/0/3 to new-1 Gi1/0/3').click();
  await expect(page.getByRole('link', { name: 'PP-A · 3 · Patch panel' })).toBeVisible();
});

test('auto-maps the ports in use to the same positions', async ({ page }) => {
  await openPortMap(page, { mappingCount: 48, isMapped: false });
  await pressButton(page, 'Auto-map');

  await pressButton(page, 'Map 48 ports');
  await confirmOperator(page);

  await expect(getMappingRow(page, 'old-1 Gi1/0/5 to new-1 Gi1/0/5')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Mapped 48', exact: true })).toBeVisible();
});

test('blocks auto-map when there are more sources than free ports', async ({ page }) => {
  await openPortMap(page, { mappingCount: 60, isMapped: false });
  await pressButton(page, 'Auto-map');

  await openPicker(page, 'To');
  await page.getByRole('button', { name: 'new-2,' }).click();

  await expect(page.getByText('36 of 48 ports cannot be mapped to new-2.')).toBeVisible();
  await expect(getButton(page, 'Map 12 ports')).toBeDisabled();
});

test('swaps the destinations of two mapped ports', async ({ page }) => {
  await openPortMap(page, { mappingCount: 4 });
  await openMappingEditor(page, FIRST_MAPPING);
  await openPicker(page, 'Destination');
  await pressButton(page, 'Gi1/0/2, Mapped');
  await pressButton(page, 'Save');
  await confirmOperator(page);

  await pressButton(
    page.getByRole('dialog', { name: 'Port already mapped from old-1 Gi1/0/2' }),
    'Swap',
  );

  await expect(page.getByRole('link', { name: 'new-1 · Gi1/0/2 · Target switch' })).toBeVisible();
});

test('flags a broken path with its reason', async ({ page }) => {
  await openPortMap(page, { mappingCount: 4, hasCablePaths: true });
  await openMappingEditor(page, FIRST_MAPPING);
  await pressButton(page, 'Remove old-1 Gi1/0/1');

  await pressButton(page, 'Save');
  await confirmOperator(page);

  await expect(
    page.getByRole('link', { name: 'The path stops at PP-1 1 and never reaches the source port.' }),
  ).toBeVisible();
  await expect(getVisibleText(page, /^Broken$/)).toBeVisible();
});

test('records a path to an endpoint that is created in place', async ({ page }) => {
  await openPortMap(page, { mappingCount: 4 });
  await openMappingEditor(page, FIRST_MAPPING);
  await pressButton(page, 'Add endpoint');
  await createDeviceInPicker(page, 'Lobby AP', 'New endpoint');
  await confirmOperator(page);
  await fillField(page, 'Cable to old-1 Gi1/0/1', 'P-0101');

  await pressButton(page, 'Save');

  await expect(page.getByRole('link', { name: 'Lobby AP · Endpoint' })).toBeVisible();
  await expect(getVisibleText(page, /^Cable P-0101$/)).toBeVisible();
});

test('marks all ports that match a search as Not moving', async ({ page }) => {
  await openPortMap(page, { mappingCount: 48, isMapped: false });
  await searchPorts(page, '120');
  await startSelecting(page);
  await pressButton(page, 'Select all');

  await pressButton(page, 'Not moving');
  await confirmOperator(page);

  await expect(page.getByRole('radio', { name: 'Not moving 12' })).toBeVisible();
});

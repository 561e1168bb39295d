import {
  confirmOperator,
  createProject,
  fillField,
  getButton,
  getVisibleText,
  isPhone,
  openGeneratedProject,
  openSection,
  pressButton,
} from './support/actions';
import { addDevice, chooseModel, chooseOption, openDevice } from './support/devices';
import { expect, test } from './support/fixtures';

test.describe('a new device', () => {
  test.beforeEach(async ({ page }) => {
    await createProject(page);
    await openSection(page, 'Devices');
  });

  test('takes the ports of a stack from its model', async ({ page }) => {
    await pressButton(page, 'Add device');
    await chooseOption(page, 'Target');
    await fillField(page, 'Name', 'idf3-new');
    await chooseModel(page, 'C9300-48P');
    await pressButton(page, 'Increase stack members');
    await pressButton(page, 'Save');

    await expect(getButton(page, 'idf3-new, C9300-48P · 112 ports')).toBeVisible();
  });

  test('keeps a malformed pattern beside its message @tablet-only', async ({ page }) => {
    await pressButton(page, 'Add device');
    await fillField(page, 'Name', 'idf3-old');
    await chooseOption(page, 'Pattern');
    await fillField(page, 'Port pattern', 'Gi1/0/[48-1]');
    await pressButton(page, 'Save');

    await expect(page.getByRole('alert')).toContainText('[48-1] is backwards');
    await expect(page.getByRole('textbox', { name: 'Port pattern' })).toHaveValue('Gi1/0/[48-1]');
  });

  test('is listed under the racks until it has a position @tablet-only', async ({ page }) => {
    await addDevice(page, ['Patch panel'], { Name: 'PP-A' });

    await openSection(page, 'Racks');

    await expect(page.getByRole('heading', { name: 'Not placed' })).toBeVisible();
    await expect(getButton(page, 'PP-A, 24 ports')).toBeVisible();
  });
});

test.describe('a mapped device', () => {
  test.beforeEach(async ({ page }) => {
    await openGeneratedProject(page, { mappingCount: 4 });
    await openSection(page, 'Devices');
    await openDevice(page, 'new-1');
  });

  test('edits several ports at once', async ({ page }) => {
    if (isPhone(page)) await pressButton(page, 'More actions');
    await pressButton(page, 'Edit ports');
    await pressButton(page, 'Gi1/0/3, Mapped');
    await pressButton(page, 'Gi1/0/4, Mapped');
    await pressButton(page, 'Edit selected ports');
    await page.getByRole('checkbox', { name: 'Uplink' }).click();
    await pressButton(page, 'Save');
    await confirmOperator(page);

    await expect(page.getByRole('button', { name: 'Mapped, uplink' })).toHaveCount(2);
  });

  test('is deleted after a confirmation that counts its mappings @tablet-only', async ({
    page,
  }) => {
    await pressButton(page, 'More actions');
    await pressButton(page, 'Delete device');
    await expect(page.getByRole('dialog')).toContainText('4 source ports will be unmapped');
    await pressButton(page, 'Delete');
    await confirmOperator(page);

    await expect(page.getByRole('radio', { name: 'All 1' })).toBeVisible();
  });
});

test.describe('Racks', () => {
  test.beforeEach(async ({ page }) => {
    await openGeneratedProject(page, { mappingCount: 4 });
    await openSection(page, 'Racks');
  });

  test('opens a mapping from the port grid of a device', async ({ page }) => {
    await pressButton(page, 'new-1, Target switch, U40');
    await pressButton(page, 'Gi1/0/3, Mapped');

    await expect(getVisibleText(page, 'Desk 3').first()).toBeVisible();
  });

  test('hides current switches when Target is chosen', async ({ page }) => {
    await chooseOption(page, 'Target');

    await expect(getButton(page, 'new-1, Target switch, U40')).toBeVisible();
    await expect(getButton(page, 'old-1, Current switch, U42')).toBeHidden();
  });
});

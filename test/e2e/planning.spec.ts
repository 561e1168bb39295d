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
import { doubleTapReplacedButton } from './support/doubleTap';
import { expect, test } from './support/fixtures';
import { createCsvFile, importFile, openImport } from './support/importFile';
import {
  createDeviceInPicker,
  getMappingRow,
  openConnectRange,
  openMappingEditor,
  openPicker,
  openPortMap,
  searchPorts,
  startSelecting,
  tapSocket,
} from './support/portMap';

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

  test('starts as a target once a current switch exists @tablet-only', async ({ page }) => {
    await addDevice(page, [], { Name: 'idf3-old' });
    await page.getByRole('radio', { name: 'Current 1' }).waitFor();

    await pressButton(page, 'Add device');

    await expect(page.getByRole('radio', { name: 'Target' })).toBeChecked();
  });

  test('shows the ports of the stack member that is tapped in its rack', async ({ page }) => {
    const fields = { Name: 'stack', 'Port pattern': 'Gi[1-3]/0/[1-48]', 'U position': '40' };
    await addDevice(page, ['Pattern'], fields);
    await openSection(page, 'Racks');

    await pressButton(page, 'stack, member 3, U40');

    await expect(getButton(page, 'Gi3/0/1, Unmapped')).toBeInViewport();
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

  test('opens the mapping of a tapped faceplate socket', async ({ page }) => {
    await getButton(page, 'Edit device').waitFor();

    await tapSocket(page, 'new-1', 3);

    await expect(page.getByRole('heading', { name: 'Desk 3' })).toBeVisible();
  });

  test('skips no port after a double tap on Save, next port', async ({ page }) => {
    await pressButton(page, 'Gi1/0/1, Mapped');
    await pressButton(page, 'Edit target port');
    await pressButton(page, 'Save, next port');
    await confirmOperator(page);
    await getVisibleText(page, 'Edit port Gi1/0/2').waitFor();

    const { isNextButtonPressed } = await doubleTapReplacedButton(page, 'Save, next port');

    expect(isNextButtonPressed).toBe(false);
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

const FIRST_MAPPING = 'old-1 Gi1/0/1 to new-1 Gi1/0/1';

test('connects panel ports 1 to 24 to a run of switch ports', async ({ page }) => {
  await openPortMap(page, { mappingCount: 48 });
  await openConnectRange(page);
  await openPicker(page, 'Patch panel');
  await createDeviceInPicker(page, 'PP-A', 'New 24-port');
  await confirmOperator(page);
  await page.getByLabel('PP-A port 1 to old-1 Gi1/0/1').waitFor();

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
    page.getByRole('link', {
      name: 'The path stops at PP-1 port 1 and never reaches the source port.',
    }),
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

test('lists a VLAN mismatch in Comparison and opens its mapping', async ({ page }) => {
  await createProject(page);
  await openImport(page);
  const cutSheet = createCsvFile('cut-sheet.csv', [
    'Device,Port,VLAN,Description,Destination device,Destination port,Destination VLAN',
    'old-1,Gi1/0/1,110,Reception,new-1,Gi1/0/1,120',
  ]);
  await importFile(page, cutSheet);
  await pressButton(page, 'Open port map');
  await openSection(page, 'Comparison');

  await pressButton(page, /old-1 Gi1\/0\/1 is VLAN 110, but new-1 Gi1\/0\/1 is VLAN 120/);

  await expect(page.getByRole('heading', { name: 'Reception' })).toBeVisible();
});

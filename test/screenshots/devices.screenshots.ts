import { captureScreen } from './captureScreen';
import {
  createProject,
  fillField,
  isPhone,
  loadSampleProjects,
  openGeneratedProject,
  openProject,
  openSection,
  pressButton,
} from '../e2e/support/actions';
import { addDevice, chooseModel, chooseOption, openDevice } from '../e2e/support/devices';
import { test } from '../e2e/support/fixtures';

test('one device', async ({ page }) => {
  await createProject(page);
  await openSection(page, 'Racks');
  await captureScreen(page, 'racks-empty');
  await openSection(page, 'Devices');
  await captureScreen(page, 'devices-empty');

  await pressButton(page, 'Add device');
  await fillField(page, 'U position', '99');
  await pressButton(page, 'Save');
  await captureScreen(page, 'device-editor-invalid');
  await fillField(page, 'U position', '38');
  await fillField(page, 'Rack', 'Rack A');
  await fillField(page, 'Name', 'idf3-new');
  await chooseOption(page, 'Target');
  await chooseModel(page, 'C9300-48P');
  await pressButton(page, 'Increase stack members');
  await page.getByRole('radio', { name: 'Together' }).click();
  await captureScreen(page, 'device-editor');
  await pressButton(page, 'Save');
  await captureScreen(page, 'devices-one');
  await openSection(page, 'Racks');
  await captureScreen(page, 'racks-one');
});

test('devices entered by hand', async ({ page }) => {
  await createProject(page);
  await openSection(page, 'Devices');
  await addDevice(page, [], { Name: 'idf3-old', 'Port count': '24' });
  await openSection(page, 'Comparison');
  await captureScreen(page, 'comparison-no-target');
  await openSection(page, 'Racks');
  await addDevice(page, [], { Name: 'idf3-new' });
  await addDevice(page, ['Patch panel'], { Name: 'PP-A' });
  await pressButton(page, 'Add device');
  await chooseOption(page, 'Endpoint');
  await fillField(page, 'Name', 'AP-3-12');
  await pressButton(page, 'Save, add another');
  await captureScreen(page, 'device-editor-next');
  await pressButton(page, 'Back');
  await captureScreen(page, 'racks-unplaced');
  await pressButton(page, 'Place PP-A');
  await captureScreen(page, 'device-editor-location');
  await pressButton(page, 'Back');

  await openSection(page, 'Devices');
  await openDevice(page, 'idf3-new');
  await pressButton(page, '1, Unmapped');
  await fillField(page, 'VLAN', '5000');
  await pressButton(page, 'Save, next port');
  await captureScreen(page, 'port-editor-invalid');
  await fillField(page, 'VLAN', '110');
  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: 'idf3-new' }).waitFor();
  await pressButton(page, 'Back');

  await openDevice(page, 'AP-3-12');
  await captureScreen(page, 'endpoint-unconnected');
  await pressButton(page, 'Connect to a switch port');
  await pressButton(page, /^idf3-old port 3\b/);
  await captureScreen(page, 'endpoint-path-editor');
  await pressButton(page, 'Save');
  await captureScreen(page, 'endpoint');
  await pressButton(page, 'Back');
  await chooseOption(page, 'Endpoints 1');
  await captureScreen(page, 'devices-endpoints');
});

test('200 devices', async ({ page }) => {
  await openGeneratedProject(page, { mappingCount: 4800 });
  await openSection(page, 'Racks');
  await page.getByRole('button', { name: 'old-1, ' }).waitFor();
  await captureScreen(page, 'racks-200');
  await openSection(page, 'Devices');
  await page.getByRole('button', { name: 'old-1, 48 ports' }).waitFor();
  await captureScreen(page, 'devices-200');
  await page.getByRole('searchbox').fill('firewall');
  await captureScreen(page, 'devices-no-results');
  await pressButton(page, 'Clear filters');

  await openDevice(page, 'old-2');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete device');
  await captureScreen(page, 'device-delete');
  await pressButton(page, 'Cancel');
  if (isPhone(page)) await pressButton(page, 'More actions');
  await pressButton(page, 'Edit ports');
  await pressButton(page, 'Gi1/0/2, Mapped');
  await pressButton(page, 'Gi1/0/3, Mapped');
  await captureScreen(page, 'device-port-selection');
  await pressButton(page, 'Edit selected ports');
  await captureScreen(page, 'port-editor');
});

test('irregular devices', async ({ page }) => {
  const location = { Rack: 'Rack A', 'U position': '40' };
  await createProject(page);
  await openSection(page, 'Racks');
  await addDevice(page, ['Pattern'], {
    Name: 'sparse',
    'Port pattern': 'Fa0/[5,6,10], Gi0/2',
    ...location,
  });
  await addDevice(page, ['Target'], {
    Name: 'building-7-floor-3-access-switch-01',
    Model: 'EX3400-48P',
    ...location,
  });
  await addDevice(page, ['Patch panel'], {
    Name: 'PP-A',
    Model: '48-port panel',
    ...location,
    'U position': '37',
  });
  await addDevice(page, ['Neither'], {
    Name: 'chassis',
    'Port count': '5000',
    ...location,
    'U position': '37',
  });
  await captureScreen(page, 'racks-overlap');
  await openSection(page, 'Devices');
  await openDevice(page, 'sparse');
  await captureScreen(page, 'device-sparse');
  await pressButton(page, 'Back');
  await openDevice(page, 'chassis');
  await captureScreen(page, 'device-5000-ports');
});

async function openSampleRacks(page, projectName) {
  await loadSampleProjects(page);
  await openProject(page, projectName);
  await openSection(page, 'Racks');
}

test('the second member of a stack', async ({ page }) => {
  await openSampleRacks(page, 'Floor 3 access refresh');
  await pressButton(page, 'idf3-old, member 2, U35');
  await captureScreen(page, 'racks-member');
});

for (const [projectName, suffix] of [
  ['Floor 3 access refresh', 'cutover'],
  ['Clinic closet swap', 'read-only'],
]) {
  test(`devices of ${projectName}`, async ({ page }) => {
    await openSampleRacks(page, projectName);
    await page.getByRole('button', { name: 'Patch panel, U' }).first().waitFor();
    await captureScreen(page, `racks-${suffix}`);
    await openSection(page, 'Devices');
    await captureScreen(page, `devices-${suffix}`);
    await page
      .getByRole('button', { name: /\d+ ports/ })
      .first()
      .click();
    const hasPane = test.info().project.name === 'tablet';
    if (hasPane) await pressButton(page, 'Open device');
    await captureScreen(page, `device-${suffix}`);
    if (hasPane) return;
    await chooseOption(page, 'Details and photos');
    await captureScreen(page, `device-details-${suffix}`);
  });
}

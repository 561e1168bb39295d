import { captureScreen } from './captureScreen';
import {
  confirmOperator,
  createProject,
  fillField,
  isPhone,
  loadSampleProjects,
  openProject,
  openSection,
  pressButton,
} from '../e2e/support/actions';
import { addDevice } from '../e2e/support/devices';
import { test } from '../e2e/support/fixtures';
import { createCsvFile, importFile, openImport } from '../e2e/support/importFile';
import {
  createDeviceInPicker,
  openConnectRange,
  openMappingEditor,
  openPicker,
  openPortMap,
  searchPorts,
  startSelecting,
} from '../e2e/support/portMap';

const LONG_NAMES_FILE = createCsvFile('cut-sheet.csv', [
  'Device,Port,VLAN,Description,Destination device,Destination port,Patch panel,Panel port,Tag',
  ...[1, 2, 3].map((number) =>
    [
      'harbor-campus-building-4-idf3-access-old',
      `TenGigabitEthernet1/0/${number}`,
      '110',
      `Ceiling access point above the east stairwell landing ${number}`,
      'harbor-campus-building-4-idf3-access-new',
      `TwentyFiveGigE1/0/${number}`,
      'Floor 3 east horizontal panel',
      number,
      `HC-B4-F3-PATCH-00${number}`,
    ].join(),
  ),
]);

async function openSamplePortMap(page, projectName) {
  await loadSampleProjects(page);
  await openProject(page, projectName);
  await openSection(page, 'Port map');
  await getMappedRows(page).first().waitFor();
}

function getMappedRows(page, role = 'button') {
  return page.getByRole(role, { name: / to .*, (Mapped|Moved|Verified)/ });
}

test('empty port map', async ({ page }) => {
  await createProject(page);
  await openSection(page, 'Port map');
  await captureScreen(page, 'port-map-empty');
});

test('port map of 200 devices', async ({ page }) => {
  await openPortMap(page, { mappingCount: 4800 });
  await captureScreen(page, 'port-map-200-devices');
  await pressButton(page, 'All devices');
  await captureScreen(page, 'port-map-device-filter');
  await page.getByRole('searchbox', { name: 'Search devices' }).fill('firewall');
  await captureScreen(page, 'port-map-device-filter-no-results');
  await page.getByRole('searchbox', { name: 'Search devices' }).fill('old-73');
  await page.getByRole('button', { name: 'old-73,' }).click();
  await captureScreen(page, 'port-map-one-device');
});

test('port map with long names', async ({ page }) => {
  await createProject(page);
  await openImport(page);
  await importFile(page, LONG_NAMES_FILE);
  await pressButton(page, 'Open port map');
  await pressButton(page, 'All devices');
  await page.getByRole('button', { name: 'access-old,' }).click();
  await captureScreen(page, 'port-map-long-names');
  await getMappedRows(page).first().click();
  await captureScreen(page, 'mapping-detail-long-names');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'mapping-editor-long-names');
});

test('port map in cutover', async ({ page }) => {
  await openSamplePortMap(page, 'Floor 3 access refresh');
  await captureScreen(page, 'port-map');
  await startSelecting(page);
  await getMappedRows(page, 'checkbox').nth(0).click();
  await getMappedRows(page, 'checkbox').nth(1).click();
  await captureScreen(page, 'port-map-selection');
  await pressButton(page, 'Stop selecting');
  await searchPorts(page, 'no such port');
  await page.getByText('No matches').waitFor();
  await captureScreen(page, 'port-map-no-results');
  await pressButton(page, 'Close search');
  await getMappedRows(page).nth(1).click();
  await captureScreen(page, 'mapping-detail');
});

test('signed-off mapping', async ({ page }) => {
  await openSamplePortMap(page, 'Clinic closet swap');
  await captureScreen(page, 'port-map-read-only');
  await getMappedRows(page).first().click();
  await pressButton(page, 'Edit');
  await captureScreen(page, 'mapping-editor-read-only');
});

test('mapping editor', async ({ page }) => {
  await openPortMap(page, {
    mappingCount: 96,
    hasCablePaths: true,
    notes: ['Takes about 3 minutes to boot after the move.'],
  });
  await openMappingEditor(page, 'old-1 Gi1/0/1 to new-1 Gi1/0/1');
  await captureScreen(page, 'mapping-editor');
  await pressButton(page, 'Remove old-1 Gi1/0/1');
  await openPicker(page, 'Destination');
  await captureScreen(page, 'mapping-editor-port-grid');
  await pressButton(page, 'Gi1/0/2, Mapped');
  await pressButton(page, 'Save');
  await confirmOperator(page);
  await captureScreen(page, 'mapping-editor-swap');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'mapping-editor-invalid');
  await pressButton(page, 'Save');
  await pressButton(page, 'Swap');
  await page.getByText('Not connected').waitFor();
  await captureScreen(page, 'mapping-detail-broken');
});

test('auto-map', async ({ page }) => {
  await openPortMap(page, { mappingCount: 92, isMapped: false });
  await captureScreen(page, 'port-map-unmapped');
  await pressButton(page, 'Auto-map');
  await captureScreen(page, 'auto-map');
  await page.getByRole('radio', { name: 'Fill in order' }).click();
  await openPicker(page, 'To');
  await page.getByRole('button', { name: 'new-2,' }).click();
  if (isPhone(page)) await page.getByRole('radio', { name: 'Preview' }).click();
  await captureScreen(page, 'auto-map-shortfall');
});

test('auto-map without a target switch', async ({ page }) => {
  await createProject(page);
  await openSection(page, 'Devices');
  await addDevice(page, [], { Name: 'idf3-old' });
  await openSection(page, 'Port map');
  await pressButton(page, 'Auto-map');
  await captureScreen(page, 'auto-map-no-target');
});

test('bulk actions with nothing to do', async ({ page }) => {
  await openPortMap(page, { mappingCount: 12, hasCablePaths: true });
  await openConnectRange(page);
  await captureScreen(page, 'connect-range-skipped');
  await pressButton(page, 'Back');
  if (isPhone(page)) await pressButton(page, 'More actions');
  await pressButton(page, 'Auto-map');
  await captureScreen(page, 'auto-map-empty');
});

test('connect a range', async ({ page }) => {
  await openPortMap(page, { mappingCount: 48 });
  await openConnectRange(page);
  await openPicker(page, 'Patch panel');
  await captureScreen(page, 'connect-range-new-panel');
  await createDeviceInPicker(page, 'PP-A', 'New 24-port');
  await confirmOperator(page);
  await fillField(page, 'First cable label', 'P-0101');
  await captureScreen(page, 'connect-range');
  await fillField(page, 'Number of ports', '30');
  await pressButton(page, 'Connect');
  await captureScreen(page, 'connect-range-invalid');
});

import {
  createProject,
  fillField,
  getButton,
  getVisibleText,
  openSection,
  pickFile,
  pressButton,
  setDatabaseCondition,
  takeSharedFile,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createCsvFile,
  createLargeCutSheet,
  importFile,
  openImport,
  startStalledImport,
} from './support/importFile';

const CUT_SHEET = 'test/fixtures/reference-job/cut-sheet.csv';
const BASELINE = 'test/fixtures/reference-job/before.txt';

async function enterLines(page, lines) {
  await fillField(page, 'Or enter the text', lines.join('\n'));
  await pressButton(page, 'Use this text');
}

test.beforeEach(async ({ page }) => {
  await createProject(page);
  await openImport(page);
});

test('imports a cut sheet in three steps', async ({ page }) => {
  await pickFile(page, 'Choose file', CUT_SHEET);
  await expect(getButton(page, 'New port: Destination port')).toBeVisible();
  await pressButton(page, 'Check rows');
  await pressButton(page, 'Import 68 rows');

  await expect(page.getByRole('heading', { name: 'Imported 68 rows' })).toBeVisible();
});

test('imports the output of a switch as its baseline @tablet-only', async ({ page }) => {
  await importFile(page, BASELINE);

  await expect(getVisibleText(page, '104 new switch ports')).toBeVisible();
});

test('asks for the switch when no column names it @tablet-only', async ({ page }) => {
  await enterLines(page, ['Port\tVLAN', '1\t10']);

  await pressButton(page, 'Check rows');

  await expect(getVisibleText(page, 'Enter the name of the switch.').first()).toBeVisible();
});

test('ends a shortened header row with an ellipsis @tablet-only', async ({ page }) => {
  await enterLines(page, [`Switch,Port,${'Notes '.repeat(20)}`, 'a,1,none']);

  await expect(getButton(page, /^Header row: .*…$/)).toBeVisible();
});

test('keeps the typed text when going back through the steps', async ({ page }) => {
  await enterLines(page, ['Switch,Port', 'a,1']);
  await pressButton(page, 'Check rows');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await expect(page.getByRole('textbox')).toHaveValue('Switch,Port\na,1');
});

test('accepts the rows of a VLAN name once it has a number', async ({ page }) => {
  await enterLines(page, ['Switch,Port,VLAN', 'a,1,Voice', 'a,2,voice']);
  await pressButton(page, 'Check rows');

  await pressButton(page, /^VLAN “Voice”/);
  await fillField(page, 'VLAN number', '20');
  await pressButton(page, 'Set number');

  await expect(getButton(page, 'Import 2 rows')).toBeEnabled();
});

test('offers to overwrite a differing value @tablet-only', async ({ page }) => {
  await importFile(page, createCsvFile('ports.csv', ['Switch,Port,VLAN', 'a,1,10']));
  await pressButton(page, 'Import another');
  await enterLines(page, ['Switch,Port,VLAN', 'a,1,20']);
  await pressButton(page, 'Check rows');

  await page.getByRole('checkbox', { name: 'Overwrite differing values' }).click();

  await expect(getVisibleText(page, 'VLAN 10 → 20')).toBeVisible();
});

test.describe('an import of 5,000 rows @tablet-only', () => {
  test.beforeEach(async ({ page }) => {
    await pickFile(page, 'Choose file', createLargeCutSheet());
    await pressButton(page, 'Check rows');
    await startStalledImport(page);
  });

  test('shows its stages', async ({ page }) => {
    const progressBar = page.getByRole('progressbar', { name: 'Importing 5,000 rows' });

    await expect(progressBar).toContainText('Saving devices and ports');
  });

  test('returns to the preview when it is canceled', async ({ page }) => {
    await pressButton(page, 'Cancel import');
    await setDatabaseCondition(page, 'working');

    await expect(getButton(page, 'Import 5,000 rows')).toBeEnabled();
  });
});

test('says how to save a workbook as CSV @tablet-only', async ({ page }) => {
  const buffer = Buffer.from('504b030414000600', 'hex');

  await pickFile(page, 'Choose file', { name: 'ports.xlsx', mimeType: 'application/zip', buffer });

  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');
});

test('exports the rejected rows with their messages @tablet-only', async ({ page }) => {
  await importFile(page, createCsvFile('ports.csv', ['Switch,Port,VLAN', 'a,1,10', 'a,2,5000']));

  await pressButton(page, 'Export rejected rows as CSV');

  const { bytes } = await takeSharedFile(page);
  expect(bytes.toString()).toContain('Line 3: VLAN 5000 is out of range. Use 1 to 4094.,a,2,5000');
});

test('exports the port map through the share sheet', async ({ page }) => {
  await importFile(page, CUT_SHEET);
  await pressButton(page, 'Open port map');
  await openSection(page, 'Reports');

  await pressButton(page, 'Export port map as CSV');

  const { fileName, bytes } = await takeSharedFile(page);
  expect(fileName).toMatch(/^Floor 3 access refresh - Port map - [\d-]+\.csv$/);
  expect(bytes.toString()).toContain('Mapped,idf3-old,GigabitEthernet1/0/5,idf3-new,Gi1/0/5');
});

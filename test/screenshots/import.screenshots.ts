import { captureScreen, saveScreenshots } from './captureScreen';
import { createProject, fillField, getButton, pickFile, pressButton } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import {
  createCsvFile,
  createLargeCutSheet,
  importFile,
  openImport,
  startStalledImport,
} from '../e2e/support/importFile';

const FIXTURE_DIRECTORY = 'test/fixtures/reference-job';
const PORT_LIST = createCsvFile('floor3-ports.csv', [
  'Floor 3 ports',
  'Port,VLAN,Speed,Room,Tag,New switch,New port',
  ...Array.from(
    { length: 4 },
    (_, index) =>
      `Gi3/0/${index + 1},110,1000,3.0${index},P-03${index},idf3-new,Gi3/0/${index + 1}`,
  ),
  'Gi1/0/5,120,1000,3.05,P-0105,idf3-new,Gi1/0/5',
  'Gi1/0/6,5000,1000,3.06,P-0106,idf3-new,Gi1/0/6',
  'Gi1/0/7,Voice,1000,3.07,P-0107,idf3-new,Gi1/0/7',
  'Gi1/0/8,110,1000,3.08,P-0108,idf3-new,Gi1/0/8',
  'Vlan110,,,,,,',
]);

test.beforeEach(async ({ page }) => {
  await createProject(page);
  await openImport(page);
});

test('baseline, then a port list with errors', async ({ page }) => {
  await captureScreen(page, 'import-file');
  await pickFile(page, 'Choose file', `${FIXTURE_DIRECTORY}/before.txt`);
  await captureScreen(page, 'import-baseline');
  await pressButton(page, 'Check rows');
  await captureScreen(page, 'import-baseline-rows');
  await pressButton(page, 'Import 104 ports');
  await pressButton(page, 'Import another');

  await pickFile(page, 'Choose file', PORT_LIST);
  await fillField(page, 'Current switch', 'idf3-old');
  await captureScreen(page, 'import-columns');
  await pressButton(page, 'VLAN: VLAN');
  await captureScreen(page, 'import-field-menu');
  await pressButton(page, 'VLAN');
  await pressButton(page, 'Check rows');
  await captureScreen(page, 'import-rows');
  if (test.info().project.name !== 'tablet') {
    await pressButton(page, /^What will change/);
    await captureScreen(page, 'import-effects');
    await pressButton(page, 'Close');
  }
  await pressButton(page, /^Import \d+ rows/);
  await page.getByRole('heading', { name: /^Imported / }).waitFor();
  await captureScreen(page, 'import-summary-rejected');
});

test('5,000 rows', async ({ page }) => {
  await pickFile(page, 'Choose file', createLargeCutSheet());
  await pressButton(page, 'Check rows');
  await getButton(page, 'Import 5,000 rows').waitFor();
  await captureScreen(page, 'import-5000-rows');
  await startStalledImport(page);
  await saveScreenshots(page, 'import-progress');
});

test('a cut sheet, then files that cannot be imported', async ({ page }) => {
  await importFile(page, `${FIXTURE_DIRECTORY}/cut-sheet.csv`);
  await captureScreen(page, 'import-summary');
  await pressButton(page, 'Import another');

  await pickFile(page, 'Choose file', createCsvFile('ports.xlsx', ['PK\x03\x04\x14\0']));
  await captureScreen(page, 'import-file-refused');
  await pickFile(page, 'Choose file', `${FIXTURE_DIRECTORY}/after.txt`);
  await pressButton(page, 'Check rows');
  await captureScreen(page, 'import-wrong-switch');
  await pressButton(page, 'Go back');
  await fillField(page, 'Current switch', '');
  await pressButton(page, 'Check rows');
  await captureScreen(page, 'import-baseline-invalid');
});

import {
  createProject,
  loadSampleProjects,
  openGeneratedProject,
  openProject,
  openSection,
  pressButton,
  takeSharedFile,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { decodeLabelCode, listOverflowingBlocks, printPdfPages } from './support/pdf';

const NOTE_LENGTH = 10_000;
const TEXT_SAMPLES = [
  'Reseat the cable and check the light. ',
  'WWW MMM WOW MAMMOTH ',
  'W',
  'Переключить кабель в шкафу щита. ',
  'Έλεγχος καλωδίου. ',
  '配線盤のケーブルを確認してください。',
  'افحص الكابل في لوحة التوصيل ',
  'केबल की जाँच करें ',
  '👩🏽‍🔧🔌🇳🇿',
  'One line\n\n',
];

/** Repeats one of `TEXT_SAMPLES` up to the length limit, and ends in `lastWord`. */
function createLongNote(lastWord, index) {
  const sample = TEXT_SAMPLES[index % TEXT_SAMPLES.length];
  const bodyLength = NOTE_LENGTH - lastWord.length - 1;
  const body = sample.repeat(Math.floor(bodyLength / sample.length)).padEnd(bodyLength, '.');
  return `${body} ${lastWord}`;
}

/** Creates a PDF from the Reports screen and returns the HTML that went to the printer. */
async function createDocumentHtml(page, buttonName = 'Create PDF') {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('button', { name: 'Share', exact: true }).click({ timeout: 90_000 });
  return (await takeSharedFile(page)).bytes.toString();
}

function expectPageNumbers(pages) {
  expect(pages.map((text) => text.match(/Page \d+ of \d+/g))).toEqual(
    pages.map((_, index) => [`Page ${index + 1} of ${pages.length}`]),
  );
}

async function openSampleReports(page) {
  await loadSampleProjects(page);
  await openProject(page, 'Floor 3 access refresh');
  await openSection(page, 'Reports');
}

test('previews the report', async ({ page }) => {
  await createProject(page);
  await openSection(page, 'Reports');

  await pressButton(page, 'Create PDF');
  await pressButton(page, 'Preview');

  const preview = page.getByTitle('PDF preview').contentFrame();
  await expect(preview.getByText(/Page 1 of \d+/)).toBeVisible();
});

test('offers Retry after a failure', async ({ page }) => {
  await createProject(page);
  await openSection(page, 'Reports');
  await page.evaluate(() => window.patchoverDev.setFileWritesFailing(true));
  await pressButton(page, 'Create PDF');
  await expect(page.getByText('Not enough space')).toBeVisible();
  await page.evaluate(() => window.patchoverDev.setFileWritesFailing(false));

  await pressButton(page, 'Retry');

  await expect(page.getByText('Report ready')).toBeVisible();
});

test.describe('printed in Chromium', { tag: '@tablet-only' }, () => {
  test.slow();

  for (const paperName of ['A4', 'Letter']) {
    test(`numbers every page of the sample report on ${paperName}`, async ({ page }) => {
      await openSampleReports(page);
      await page.getByRole('radio', { name: paperName }).click();

      const pages = await printPdfPages(page, await createDocumentHtml(page));

      expectPageNumbers(pages);
    });
  }

  test('names a section that was left out', async ({ page }) => {
    await createProject(page);
    await openSection(page, 'Reports');
    await page.getByRole('checkbox', { name: 'Photos' }).click();

    const pages = await printPdfPages(page, await createDocumentHtml(page));

    expect(pages[1]).toContain('OMITTED SECTIONS Photos');
  });

  test('loses no text of 5,000 mappings with long notes in many scripts', async ({ page }) => {
    const lastWords = Array.from({ length: 20 }, (_, index) => `заметка${index}конец`);
    await openGeneratedProject(page, { mappingCount: 5000, notes: lastWords.map(createLongNote) });
    await openSection(page, 'Reports');

    const pages = await printPdfPages(page, await createDocumentHtml(page));

    const text = pages.join('\n');
    expectPageNumbers(pages);
    expect(new Set(text.match(/old-(\d+ Gi1\/0\/\d+) new-\1\b/g)).size).toBe(5000);
    expect(lastWords.filter((word) => !text.includes(word))).toEqual([]);
  });

  for (const buttonName of ['Create PDF', 'Cut sheet', 'Cable labels', 'Device labels']) {
    test(`keeps every block within its page for ${buttonName}`, async ({ page }) => {
      await openGeneratedProject(page, {
        name: 'W'.repeat(200),
        mappingCount: 100,
        hasCablePaths: true,
        notes: TEXT_SAMPLES.map((_, index) => createLongNote('end', index)),
      });
      await openSection(page, 'Reports');

      const html = await createDocumentHtml(page, buttonName);

      expect(await listOverflowingBlocks(page, html)).toEqual([]);
    });
  }

  for (const { buttonName, labelText } of [
    { buttonName: 'Cable labels', labelText: 'Gi1/0/7' },
    { buttonName: 'Device labels', labelText: 'new-1' },
  ]) {
    test(`opens ${labelText} from the QR code on its label`, async ({ page }) => {
      await openGeneratedProject(page, { mappingCount: 8 });
      await openSection(page, 'Reports');
      const html = await createDocumentHtml(page, buttonName);

      await pressButton(page, 'Scan');
      await page.getByLabel('Simulated code').fill(await decodeLabelCode(page, html, labelText));
      await pressButton(page, 'Emit code');

      await expect(page.getByRole('heading', { name: labelText }).first()).toBeVisible();
    });
  }
});

import {
  confirmOperator,
  createProject,
  fillField,
  getButton,
  getVisibleText,
  openSection,
  pressButton,
  pressGuardedButton,
  takeSharedFile,
} from './support/actions';
import {
  chooseCableAction,
  expectCable,
  markCablesMoved,
  pressDialogButton,
  showPane,
  startCutover,
} from './support/cutover';
import { expect, test } from './support/fixtures';
import { importFile } from './support/importFile';
import { printPdfPages } from './support/pdf';

const ROLLBACK_REASON = 'The patch cable is too short';
const OVERRIDE_REASON = 'The rest moves in the next window';

test('runs a migration from a cut sheet to a signed PDF', async ({ page, context, baseURL }) => {
  test.slow();
  const requestedUrls: string[] = [];
  context.on('request', (request) => requestedUrls.push(request.url()));
  page.on('websocket', (socket) => requestedUrls.push(socket.url()));

  await test.step('import the cut sheet', async () => {
    await createProject(page);
    await pressButton(page, 'Import');
    await importFile(page, 'test/fixtures/reference-job/cut-sheet.csv');
    await pressButton(page, 'Open port map');
    await expect(page.getByRole('radio', { name: 'Mapped 68' })).toBeVisible();
  });

  await test.step('move three cables', async () => {
    await startCutover(page, { isFirstWrite: false });
    await markCablesMoved(page, 3);
    await expect(page.getByRole('img', { name: '3 moved, 65 to move' })).toBeVisible();
    await expectCable(page, 'idf3-old GigabitEthernet1/0/8');
  });

  await test.step('reload without losing anything', async () => {
    await page.reload();
    await expectCable(page, 'idf3-old GigabitEthernet1/0/8');
    await expect(page.getByRole('img', { name: '3 moved, 65 to move' })).toBeVisible();
  });

  await test.step('roll back the third cable', async () => {
    await pressButton(page, 'Previous cable');
    await expect(page.getByLabel('Was in idf3-old GigabitEthernet1/0/7')).toBeVisible();
    await chooseCableAction(page, 'Roll back');
    await fillField(page, 'Reason', ROLLBACK_REASON);
    await pressDialogButton(page, 'Roll back');
    await confirmOperator(page);
  });

  await test.step('verify the other two', async () => {
    await showPane(page, 'Verify');
    await pressGuardedButton(page, /^Pass .*1\/0\/5\b/);
    await pressGuardedButton(page, /^Pass .*1\/0\/6\b/);
    await expect(
      page.getByRole('img', { name: '2 verified, 1 rolled back, 65 to move' }),
    ).toBeVisible();
  });

  await test.step('check the history', async () => {
    await openSection(page, 'History');
    await expect(getVisibleText(page, 'History intact')).toBeVisible();
  });

  await test.step('sign off with an override', async () => {
    await openSection(page, 'Sign-off');
    await fillField(page, 'Signer name', 'Site manager');
    await expect(getButton(page, 'Sign')).toBeDisabled();
    await fillField(page, 'Override reason', OVERRIDE_REASON);
    await pressButton(page, 'Sign');
    await expect(getButton(page, 'Reopen project')).toBeVisible();
  });

  await test.step('print the report', async () => {
    await openSection(page, 'Reports');
    await pressButton(page, 'Create PDF');
    await pressButton(page, 'Share');
    const pageTexts = await printPdfPages(page, (await takeSharedFile(page)).bytes);

    expect(pageTexts.length).toBeGreaterThan(3);
    for (const [index, pageText] of pageTexts.entries()) {
      expect(pageText).toContain(`Page ${index + 1} of ${pageTexts.length}`);
    }
    expect(pageTexts.join(' ')).toContain(OVERRIDE_REASON);
    expect(pageTexts.join(' ')).toContain(ROLLBACK_REASON);
  });

  await test.step('request nothing but the preview’s own files', async () => {
    const origins = requestedUrls
      .filter((url) => !url.startsWith('data:'))
      .map((url) => new URL(url).origin);
    expect([...new Set(origins)]).toEqual([baseURL]);
  });
});

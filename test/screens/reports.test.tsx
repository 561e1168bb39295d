import { act, fireEvent, screen } from '@testing-library/react-native';

import { delay } from '@/lib/delay';
import { insertDevice, insertPhoto } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';
import { pressButton, renderProject } from '@/test/support/renderApp';

/** Starts a report that waits for its one thumbnail until `finishThumbnail` is called. */
async function startPendingReport() {
  const context = await createTestProject();
  await insertPhoto(context, { ownerType: 'device', ownerId: (await insertDevice(context)).id });
  let resolveThumbnail;
  context.imageEncoder.encodeJpeg.mockReturnValue(
    new Promise((resolve) => (resolveThumbnail = resolve)),
  );
  await renderProject(context, 'Reports');
  await pressButton('Create PDF');

  async function finishThumbnail() {
    resolveThumbnail({ base64: '' });
    await delay(0);
  }

  return { context, finishThumbnail };
}

it('shows progress while the PDF is created', async () => {
  await startPendingReport();

  expect(await screen.findByText('Preparing photo 1 of 1')).toBeOnTheScreen();
});

it('prints nothing after Cancel', async () => {
  const { context, finishThumbnail } = await startPendingReport();
  await screen.findByText('Preparing photo 1 of 1');

  await pressButton('Cancel');
  await act(finishThumbnail);

  // A second job gives the canceled one time to reach the printer.
  await pressButton('Create PDF');
  await screen.findByText('Report ready');
  expect(context.pdfPrinter.printPdf).toHaveBeenCalledTimes(1);
});

it('discards a finished report when the sections change', async () => {
  await renderProject(await createTestProject(), 'Reports');
  await pressButton('Create PDF');
  await screen.findByText('Report ready');

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Photos' }));

  expect(screen.queryByText('Report ready')).not.toBeOnTheScreen();
});

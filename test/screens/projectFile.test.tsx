import { act, screen, waitFor } from '@testing-library/react-native';

import { createPopulatedProject } from '@/test/factories/projectFile';
import { setProjectStatus } from '@/test/factories/store';
import { pressButton, renderProject } from '@/test/support/renderApp';

async function renderSignedProject() {
  const context = await createPopulatedProject();
  await setProjectStatus(context, 'signed_off');
  await renderProject(context, 'SignOff');
  return context;
}

it('says that there is not enough space when the file cannot be written', async () => {
  const context = await renderSignedProject();
  context.fileStore.areWritesFailing = true;

  await pressButton('Save project file');

  expect(await screen.findByText(/^Not enough space; file not saved/)).toBeOnTheScreen();
});

it('shares nothing when the user cancels a slow export', async () => {
  const context = await renderSignedProject();
  let resolveRead;
  context.fileStore.readFile = () => new Promise((resolve) => (resolveRead = resolve));
  await pressButton('Save project file');
  await screen.findByText('90% done');

  await pressButton('Cancel');
  await act(async () => resolveRead(null));

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Save project file' })).toBeEnabled(),
  );
  expect(context.shareSheet.shareFile).not.toHaveBeenCalled();
});

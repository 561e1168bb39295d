import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AppError } from '@/lib/errors';
import { createTestCutover } from '@/test/factories/cutover';
import { createTestProject, readRows } from '@/test/factories/store';
import { createPickedFile } from '@/test/fakes/pickedFile';
import { simulateFullDatabase } from '@/test/support/fullDatabase';
import { confirmOperator, fillField, pressButton, renderProject } from '@/test/support/renderApp';

const NO_SPACE_MESSAGE = 'Not enough space; nothing was saved. Free some space and try again.';

/** Waits for the message, then frees the space again. */
async function submitToFullDatabase(context, buttonName, expectedMessage = NO_SPACE_MESSAGE) {
  const freeSpace = simulateFullDatabase(context);
  await pressButton(buttonName);
  await confirmOperator();
  await screen.findByText(expectedMessage);
  freeSpace();
}

it('keeps a form’s values for the next save', async () => {
  const context = await createTestProject();
  await renderProject(context, 'Issues');
  await pressButton('Add issue');
  await fillField('Title', 'Bent latch');
  await submitToFullDatabase(context, 'Save');

  await pressButton('Save');

  await screen.findByText('Issue added');
  expect(await readRows(context, 'issues')).toMatchObject([{ title: 'Bent latch' }]);
});

it('keeps the reason in its prompt', async () => {
  const { context } = await createTestCutover(['moved']);
  await renderProject(context, 'Cutover');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Verify 1' }));
  await pressButton(/^old-1 Gi1\/0\/1 → new-1 Te1\/0\/1/);
  await pressButton('Cable actions');
  await pressButton('Roll back');
  await fillField('Reason', 'No link');

  await submitToFullDatabase(context, 'Roll back');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('No link');
});

it('keeps an import’s rows and column choices for the next attempt', async () => {
  const context = await createTestProject();
  context.filePicker.pickFile.mockResolvedValue(
    createPickedFile('ports.csv', 'Switch,Port,Segment\nold-1,Gi1/0/1,110\nold-1,Gi1/0/2,120'),
  );
  await renderProject(context, 'Comparison');
  await pressButton('Import');
  await pressButton('Choose file');
  await pressButton('Segment: Not imported');
  await pressButton('VLAN');
  await pressButton('Check rows');
  await submitToFullDatabase(context, 'Import 2 rows', `Nothing was imported. ${NO_SPACE_MESSAGE}`);

  await pressButton('Import 2 rows');

  await screen.findByText('Imported 2 rows');
  expect(await readRows(context, 'ports')).toMatchObject([{ vlan: '110' }, { vlan: '120' }]);
});

it('shows no error when only the cutover position cannot be stored', async () => {
  const { context } = await createTestCutover(['mapped']);
  const logWarning = jest.spyOn(console, 'warn').mockImplementation();
  // The one allowed write is the location that renderProject stores.
  simulateFullDatabase(context, 1);

  await renderProject(context, 'Cutover');

  await waitFor(() => expect(logWarning).toHaveBeenCalledWith(expect.any(AppError)));
  expect(screen.queryByText(NO_SPACE_MESSAGE)).toBeNull();
});

import { act, screen } from '@testing-library/react-native';

import { createTestProject } from '@/test/factories/store';
import { createPickedFile } from '@/test/fakes/pickedFile';
import { simulateFullDatabase } from '@/test/support/fullDatabase';
import { confirmOperator, pressButton, renderProject } from '@/test/support/renderApp';

async function chooseFile(lines) {
  const context = await createTestProject();
  context.filePicker.pickFile.mockResolvedValue(createPickedFile('ports.csv', lines.join('\n')));
  await renderProject(context, 'Comparison');
  await pressButton('Import');
  await pressButton('Choose file');
  await screen.findByRole('button', { name: 'Check rows' });
  return context;
}

it('names the devices that an import will add on a phone', async () => {
  await chooseFile(['Switch,Port', 'old-1,1', 'old-2,1']);
  await pressButton('Check rows');

  await pressButton(/^What will change, 2 new current switches/);

  expect(await screen.findByText('old-1, old-2')).toBeOnTheScreen();
});

it('shows the preview when its failed read is retried', async () => {
  const { sqlDriver } = await chooseFile(['Switch,Port', 'old-1,1']);
  const executeStatement = jest.spyOn(sqlDriver, 'executeStatement');
  executeStatement.mockRejectedValue(new Error('database is locked'));
  await pressButton('Check rows');
  await screen.findByText('This could not be loaded');
  executeStatement.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Import 1 row' })).toBeEnabled();
});

describe('leaving the screen during an import', () => {
  let context;
  let blockingTransaction;

  beforeEach(async () => {
    context = await chooseFile(['Switch,Port,VLAN', 'old-1,1,10', 'old-1,2,5000']);
    await pressButton('Check rows');
    await screen.findByRole('button', { name: 'Import 1 row' });
    // An open transaction holds the only connection.
    blockingTransaction = await context.database.startTransaction().execute();
    await pressButton('Import 1 row');
    await confirmOperator();
    await pressButton('Back');
    await pressButton('Back');
    await pressButton('Back');
    await screen.findByRole('heading', { name: 'Comparison' });
  });

  it('reports the imported and the rejected rows', async () => {
    await act(() => blockingTransaction.rollback().execute());

    expect(await screen.findByText('Imported 1 row · 1 rejected')).toBeOnTheScreen();
  });

  it('reports that the import failed', async () => {
    simulateFullDatabase(context);

    await act(() => blockingTransaction.rollback().execute());

    expect(await screen.findByText(/^Nothing was imported\. Not enough space/)).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { createTestCutover, readStates } from '@/test/factories/cutover';
import { confirmOperator, fillField, pressButton, renderProject } from '@/test/support/renderApp';

async function openRollbackPrompt() {
  const { context } = await createTestCutover(['moved']);
  await renderProject(context, 'Cutover');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Verify 1' }));
  await pressButton(/^old-1 Gi1\/0\/1 → new-1 Te1\/0\/1/);
  await pressButton('Cable actions');
  await pressButton('Roll back');
  return context;
}

it('blocks a rollback without a reason', async () => {
  const context = await openRollbackPrompt();

  await pressButton('Roll back');

  expect(await screen.findByText('Enter a reason.')).toBeOnTheScreen();
  expect(await readStates(context, 'mappings')).toEqual(['moved']);
});

it('rolls back a moved mapping with a reason and lists the rollback', async () => {
  const context = await openRollbackPrompt();
  await fillField('Reason', 'Door controller stays offline');

  await pressButton('Roll back');
  await confirmOperator();

  await pressButton('More actions');
  await pressButton('Rollbacks');
  expect(await screen.findByText('Door controller stays offline')).toBeOnTheScreen();
  expect(await readStates(context, 'mappings')).toEqual(['rolled_back']);
});

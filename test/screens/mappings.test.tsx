import { screen } from '@testing-library/react-native';

import { insertPlan } from '@/test/factories/records';
import { createTestProject, readRows } from '@/test/factories/store';
import { fillField, pressButton, renderProject } from '@/test/support/renderApp';

it('asks before an edit resets a verified mapping', async () => {
  const context = await createTestProject();
  await insertPlan(context, ['verified']);
  await renderProject(context, 'PortMap');
  await pressButton(/^old-1 Gi1\/0\/1 to/);
  await pressButton('Edit');
  await fillField('Note', 'Slow to boot');

  await pressButton('Save');

  expect(await screen.findByText('Reset this verified cable?')).toBeOnTheScreen();
  expect(await readRows(context, 'mappings')).toMatchObject([{ state: 'verified' }]);
});

it('restores the list when a search without matches is cleared', async () => {
  const context = await createTestProject();
  await insertPlan(context, ['mapped']);
  await renderProject(context, 'PortMap');
  await pressButton('Search');
  await fillField('Search ports', 'no such port');

  await pressButton('Clear filters');

  expect(await screen.findByRole('button', { name: /^old-1 Gi1\/0\/1 to/ })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { insertPlan, updateRecord } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';
import { pressButton, renderProject } from '@/test/support/renderApp';

it('leaves a port marked Not moving out of the ports to map', async () => {
  const context = await createTestProject();
  const { mappings } = await insertPlan(context, ['mapped', 'unmapped', 'unmapped']);
  await updateRecord(context, 'mappings', mappings[2].id, { isExcluded: true });

  await renderProject(context);

  expect(await screen.findByLabelText('Mapped: 1 of 2')).toBeOnTheScreen();
});

it('shows what needs attention when a failed read of the issues is retried', async () => {
  const context = await createTestProject();
  await insertPlan(context, ['failed']);
  const { schema } = context.database;
  await schema.alterTable('issues').renameColumn('createdAt', 'renamed').execute();
  await renderProject(context);
  await screen.findByRole('button', { name: 'Retry' });
  await schema.alterTable('issues').renameColumn('renamed', 'createdAt').execute();

  await pressButton('Retry');

  expect(await screen.findByText('Needs attention')).toBeOnTheScreen();
});

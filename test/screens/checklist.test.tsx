import { screen } from '@testing-library/react-native';

import { createTestCutover } from '@/test/factories/cutover';
import { insertStep } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';
import { confirmOperator, pressButton, renderProject } from '@/test/support/renderApp';

it('reorders the sortable checklist through a step’s menu', async () => {
  const context = await createTestProject();
  await insertStep(context, { title: 'Back up' });
  await insertStep(context, { title: 'Announce' });
  await renderProject(context, 'Checklist');

  await pressButton('Actions for step 2');
  await pressButton('Move up');
  await confirmOperator();

  expect(await screen.findByRole('button', { name: /^Step 1: Announce/ })).toBeOnTheScreen();
});

it('says why a step with unmoved cables cannot be done', async () => {
  const { context, mappingIds } = await createTestCutover(['moved', 'mapped', 'failed']);
  await insertStep(context, { mappingIds });
  await renderProject(context, 'Checklist');

  await pressButton(/^Step 1: /);

  expect(await screen.findByText('This step still has 2 cables to move or fix.')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { insertPlan, updateRecord } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';
import { renderProject } from '@/test/support/renderApp';

it('omits excluded ports from the total that a switch has to map', async () => {
  const context = await createTestProject();
  const { mappings } = await insertPlan(context, ['mapped', 'unmapped', 'unmapped']);
  await updateRecord(context, 'mappings', mappings[2].id, { isExcluded: true });

  await renderProject(context, 'Comparison');

  expect(await screen.findByLabelText('old-1, 1 of 2 mapped')).toBeOnTheScreen();
});

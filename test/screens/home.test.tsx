import { screen } from '@testing-library/react-native';

import { insertPlan, updateRecord } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';
import { renderProject } from '@/test/support/renderApp';

it('leaves a port marked Not moving out of the ports to map', async () => {
  const context = await createTestProject();
  const { mappings } = await insertPlan(context, ['mapped', 'unmapped', 'unmapped']);
  await updateRecord(context, 'mappings', mappings[2].id, { isExcluded: true });

  await renderProject(context);

  expect(await screen.findByLabelText('Mapped: 1 of 2')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { insertPlan } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';
import { renderProject, TABLET_SIZE } from '@/test/support/renderApp';

it('shows the findings in Comparison when the drawer started their read', async () => {
  const context = await createTestProject();
  await insertPlan(context, ['mapped']);

  await renderProject(context, 'Comparison', { size: TABLET_SIZE });

  expect(await screen.findByLabelText(/^Unmapped ports: None/)).toBeOnTheScreen();
});

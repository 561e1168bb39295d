import { screen } from '@testing-library/react-native';

import { insertPlan } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';
import { renderApp, renderProject } from '@/test/support/renderApp';

it('shows the empty state on a fresh install', async () => {
  await renderApp();

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create project' })).toBeEnabled();
});

it('shows 25% progress when one of four mappings is verified', async () => {
  const context = await createTestProject();
  await insertPlan(context, ['verified', 'mapped', 'mapped', 'mapped', 'unmapped']);

  await renderProject(context);

  expect(await screen.findByLabelText('Verified: 25% 1 of 4')).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';

import { appendEntry } from '@/test/factories/auditLog';
import { createTestProject } from '@/test/factories/store';
import { fillField, renderProject } from '@/test/support/renderApp';

it('finds an entry that names a port "old-1 5" by a search for "old-1 port 5"', async () => {
  const context = await createTestProject();
  await appendEntry(context, { summary: 'Edited old-1 5' });
  await renderProject(context, 'History');
  await screen.findByRole('button', { name: /^Entry 1, / });

  await fillField('Search history', 'old-1 port 5');

  await waitFor(() => expect(screen.queryByRole('button', { name: /^Entry 1, / })).toBeNull());
  expect(screen.getByRole('button', { name: /^Entry 2, / })).toBeOnTheScreen();
});

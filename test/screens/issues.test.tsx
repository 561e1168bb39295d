import { screen } from '@testing-library/react-native';

import { insertIssue, insertPlan } from '@/test/factories/records';
import { createTestProject, readRows, setProjectStatus } from '@/test/factories/store';
import {
  confirmOperator,
  fillField,
  pressButton,
  renderProject,
  TABLET_SIZE,
} from '@/test/support/renderApp';

let context;

beforeEach(async () => {
  context = await createTestProject();
  await insertIssue(context, { title: 'Uplink down', severity: 'critical' });
  await insertIssue(context, { title: 'Bent latch', severity: 'low' });
});

it('shows the status of an open issue in its row', async () => {
  await renderProject(context, 'Issues');

  expect(await screen.findByRole('button', { name: /^Bent latch, / })).toHaveTextContent(/Open/);
});

it('names a cable without a description by its port alone in the link picker', async () => {
  await insertPlan(context, ['mapped']);
  await renderProject(context, 'Issues');

  await pressButton('Add issue');
  await pressButton(/^Linked item: /);

  expect(await screen.findByRole('button', { name: 'old-1 Gi1/0/1' })).toBeOnTheScreen();
});

it('keeps a resolved issue in the detail pane when the list reorders', async () => {
  await renderProject(context, 'Issues', { size: TABLET_SIZE });

  await pressButton('Resolve');
  await confirmOperator();

  await screen.findByRole('button', { name: 'Uplink down, Critical, Resolved' });
  expect(screen.getByRole('heading', { name: 'Uplink down' })).toBeOnTheScreen();
});

it('shows the first match of a search in the detail pane', async () => {
  await renderProject(context, 'Issues', { size: TABLET_SIZE });
  await screen.findByRole('heading', { name: 'Uplink down' });

  await fillField('Search issues', 'latch');

  expect(await screen.findByRole('heading', { name: 'Bent latch' })).toBeOnTheScreen();
});

it('saves an edited issue', async () => {
  await renderProject(context, 'Issues');
  await pressButton(/Uplink down/);
  await pressButton('Edit');

  await fillField('Description', 'Optic reseated');
  await pressButton('Save');
  await confirmOperator();

  await screen.findByText('Issue saved');
  expect((await readRows(context, 'issues'))[0].description).toBe('Optic reseated');
});

it('clears a search that matches nothing', async () => {
  await renderProject(context, 'Issues');
  await fillField('Search issues', 'printer');

  await pressButton('Clear filters');

  expect(await screen.findByText('Bent latch')).toBeOnTheScreen();
});

it('offers no write in a signed-off project', async () => {
  await setProjectStatus(context, 'signed_off');

  await renderProject(context, 'Issues', { size: TABLET_SIZE });

  await screen.findByText('No photos.');
  expect(screen.queryAllByRole('button', { name: /^(Add issue|Add photo|Edit|Resolve)$/ })).toEqual(
    [],
  );
});

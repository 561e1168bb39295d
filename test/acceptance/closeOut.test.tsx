import { screen } from '@testing-library/react-native';

import { alterDatabase, createProjectWithLog } from '@/test/factories/auditLog';
import { insertIssue } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';
import { fillField, renderProject } from '@/test/support/renderApp';

describe('with an open critical issue', () => {
  beforeEach(async () => {
    const context = await createTestProject();
    await insertIssue(context, { severity: 'critical' });
    await renderProject(context, 'SignOff');
    await screen.findByText('1 critical issue is open');
  });

  it('disables Sign without an override reason', async () => {
    await fillField('Signer name', 'Site manager');

    expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled();
  });

  it('enables Sign once an override reason is entered', async () => {
    await fillField('Override reason', 'The client accepts the risk');

    expect(screen.getByRole('button', { name: 'Sign' })).toBeEnabled();
  });
});

it('names the altered entry when History opens after an outside edit', async () => {
  const context = await createProjectWithLog(3);
  await alterDatabase(context, "UPDATE auditEntries SET operator = 'Someone else' WHERE seq = 2");

  await renderProject(context, 'History');

  expect(await screen.findByText('Integrity broken at #2')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { insertDevice, insertPlan, updateRecord } from '@/test/factories/records';
import { createTestProject, readRows, setProjectStatus } from '@/test/factories/store';
import { confirmOperator, pressButton, renderProject } from '@/test/support/renderApp';

it('blocks mapping a second source to a used destination', async () => {
  const context = await createTestProject();
  const { mappings } = await insertDevice(context, { ports: ['Gi1/0/1', 'Gi1/0/2'] });
  const target = await insertDevice(context, { name: 'new-1', role: 'target', ports: ['T1/1'] });
  await updateRecord(context, 'mappings', mappings[0].id, {
    state: 'mapped',
    destPortId: target.ports[0].id,
  });
  await renderProject(context, 'PortMap');
  await pressButton(/^old-1 Gi1\/0\/2,/);
  await pressButton('Edit');
  await pressButton(/^Destination:/);
  await pressButton('T1/1, Mapped');

  await pressButton('Save');
  await confirmOperator();

  expect(await screen.findByText('Port already mapped from old-1 Gi1/0/1')).toBeOnTheScreen();
  expect((await readRows(context, 'mappings'))[1]).toMatchObject({ destPortId: null });
});

it('shows the fields of a mapping as read-only after sign-off', async () => {
  const context = await createTestProject();
  await insertPlan(context, ['verified']);
  await setProjectStatus(context, 'signed_off');
  await renderProject(context, 'PortMap');
  await pressButton(/^old-1 Gi1\/0\/1 to/);

  await pressButton('Edit');

  expect(await screen.findByRole('button', { name: /^Source:/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Destination:/ })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: 'Not moving' })).toBeDisabled();
  expect(screen.getByLabelText('Note')).toHaveProp('editable', false);
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

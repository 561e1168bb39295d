import { fireEvent, screen } from '@testing-library/react-native';

import { insertDevice, insertPlan } from '@/test/factories/records';
import { createTestProject, readRows, setProjectStatus } from '@/test/factories/store';
import { confirmOperator, fillField, pressButton, renderProject } from '@/test/support/renderApp';

async function chooseOption(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

it('keeps the form and names the cause when the name is taken', async () => {
  const context = await createTestProject();
  await insertDevice(context);
  await renderProject(context, 'Devices');

  await pressButton('Add device');
  await fillField('Name', 'OLD-1');
  await pressButton('Save');
  await confirmOperator();

  expect(
    await screen.findByText('This project already has a device named old-1.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('OLD-1');
});

it('asks before a lower port count removes ports', async () => {
  const context = await createTestProject();
  await insertDevice(context, { ports: ['1', '2', '3'] });
  await renderProject(context, 'Devices');

  await pressButton(/^old-1, /);
  await pressButton('Edit device');
  await chooseOption('Count');
  await fillField('Port count', '1');
  await pressButton('Save');

  expect(await screen.findByText('Remove 2 ports?')).toBeOnTheScreen();
});

it('saves a position for each stack member', async () => {
  const context = await createTestProject();
  await insertDevice(context, { ports: ['Gi1/0/1', 'Gi2/0/1'] });
  await renderProject(context, 'Devices');

  await pressButton(/^old-1, /);
  await pressButton('Edit device');
  await chooseOption('Each at its own U');
  await fillField('Member 1 U', '41');
  await fillField('Member 2 U', '35');
  await pressButton('Save');
  await confirmOperator();

  await screen.findByText('Saved old-1');
  expect(await readRows(context, 'devices')).toMatchObject([
    { memberUPositions: '{"1":41,"2":35}' },
  ]);
});

it('offers no edit in a signed-off project', async () => {
  const context = await createTestProject();
  await insertPlan(context, ['verified']);
  await setProjectStatus(context, 'signed_off');
  await renderProject(context, 'Devices');

  await pressButton(/^old-1, /);

  await screen.findByRole('button', { name: 'Gi1/0/1, Verified' });
  expect(screen.queryByRole('button', { name: 'Edit device' })).toBeNull();
});

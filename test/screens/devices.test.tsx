import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readCablePaths } from '@/test/factories/imports';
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

it('keeps the type and rack for the next device of a series', async () => {
  const context = await createTestProject();
  await renderProject(context, 'Devices');
  await screen.findByText('No devices yet');
  await pressButton('Add device');
  await chooseOption('Patch panel');
  await fillField('Name', 'PP-A');
  await fillField('Rack', 'Rack A');

  await pressButton('Save, add another');
  await confirmOperator();

  await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue(''));
  expect(screen.getByRole('radio', { name: 'Patch panel' })).toBeChecked();
  expect(screen.getByLabelText('Rack')).toHaveDisplayValue('Rack A');
});

it('opens the next port after saving one', async () => {
  const context = await createTestProject();
  await insertDevice(context, { role: 'target', ports: ['1', { label: '2', vlan: '20' }] });
  await renderProject(context, 'Devices');
  await pressButton(/^old-1, /);
  await pressButton('1, Unmapped');
  await fillField('VLAN', '10');

  await pressButton('Save, next port');
  await confirmOperator();

  await screen.findByText('Edit port 2');
  expect(screen.getByLabelText('VLAN')).toHaveDisplayValue('20');
});

it('places a device from the list under the racks', async () => {
  const context = await createTestProject();
  await insertDevice(context);
  await renderProject(context, 'Racks');

  await pressButton('Place old-1');
  await fillField('U position', '40');
  await pressButton('Save');
  await confirmOperator();

  expect(
    await screen.findByRole('button', { name: 'old-1, Current switch, U40' }),
  ).toBeOnTheScreen();
});

it.each([
  ['an endpoint', { name: 'AP-1', type: 'endpoint' }, [], /^AP-1.*old-1 Gi1\/0\/1$/],
  ['a panel port', { name: 'PP-A', type: 'patch_panel' }, ['1, Unmapped'], /PP-A 1/],
])('adds %s to the cable path of a switch port', async (_, fields, portButtons, expectedPath) => {
  const context = await createTestProject();
  await insertPlan(context, ['mapped']);
  await insertDevice(context, fields);
  await renderProject(context, 'Devices');
  await pressButton(new RegExp(`^${fields.name}, `));
  for (const name of portButtons) await pressButton(name);

  await pressButton('Connect to a switch port');
  await pressButton(/^old-1 Gi1\/0\/1 to /);
  await pressButton('Save');
  await confirmOperator();

  await screen.findByRole('button', { name: /, Mapped$/ });
  expect(await readCablePaths(context)).toEqual([expect.stringMatching(expectedPath)]);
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

it('includes the unmapped ports in a device’s progress bar', async () => {
  const context = await createTestProject();
  await insertPlan(context, ['mapped', 'unmapped', 'unmapped']);
  await renderProject(context, 'Devices');

  await pressButton(/^old-1, /);

  expect(await screen.findByRole('img', { name: '1 to move, 2 unmapped' })).toBeOnTheScreen();
});

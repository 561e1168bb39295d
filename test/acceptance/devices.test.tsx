import { fireEvent, screen } from '@testing-library/react-native';

import { insertDevice } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';
import {
  confirmOperator,
  fillField,
  pressButton,
  renderProject,
  TABLET_SIZE,
} from '@/test/support/renderApp';

async function pressDrawerLink(name) {
  await fireEvent.press(await screen.findByRole('link', { name }));
}

it('leaves the devices of another project unchanged when a device is added', async () => {
  const projectA = await createTestProject({ name: 'Project A' });
  const projectB = await createTestProject({ name: 'Project B' }, projectA);
  await insertDevice(projectB, { name: 'switch-b' });
  await renderProject(projectA, 'Devices', { size: TABLET_SIZE });
  await screen.findByText('No devices yet');

  await pressButton('Add device');
  await fillField('Name', 'switch-a');
  await pressButton('Save');
  await confirmOperator();
  await screen.findByRole('button', { name: 'Open switch-a' });

  await pressDrawerLink('All projects');
  await pressButton(/^Project B, /);
  await pressDrawerLink('Devices');
  expect(await screen.findByRole('button', { name: 'Open switch-b' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open switch-a' })).toBeNull();
});

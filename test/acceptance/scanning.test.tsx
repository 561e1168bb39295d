import { screen } from '@testing-library/react-native';

import { insertDevice } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';
import { pressButton, renderProject } from '@/test/support/renderApp';
import { scanCode } from '@/test/support/scanCode';

it('opens the device whose asset tag is scanned', async () => {
  const context = await createTestProject();
  await insertDevice(context, { name: 'idf3-new', role: 'target', assetTag: 'SW-0042' });
  await renderProject(context);

  await scanCode(context, 'SW-0042');

  expect(await screen.findByRole('heading', { name: 'idf3-new' })).toBeOnTheScreen();
});

it('shows an explanation, a Settings button and manual entry without camera permission', async () => {
  const context = await createTestProject();
  context.scanner.permission = 'denied';
  await renderProject(context);

  await pressButton('Scan');

  expect(await screen.findByText(/needs the camera to read labels/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeEnabled();
  expect(screen.getByLabelText('Type the code')).toBeEnabled();
});

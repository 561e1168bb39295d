import { act, screen } from '@testing-library/react-native';

import { insertDevice, insertHops, insertPlan } from '@/test/factories/records';
import { createTestProject, readRows, setProjectStatus } from '@/test/factories/store';
import { confirmOperator, pressButton, renderProject } from '@/test/support/renderApp';
import { scanCode } from '@/test/support/scanCode';

let context;

beforeEach(async () => {
  context = await createTestProject();
});

it('ignores the codes that follow the first', async () => {
  await renderProject(context);

  await scanCode(context, 'FIRST', 'SECOND');

  expect(await screen.findByText('FIRST')).toBeOnTheScreen();
});

it('opens the match chosen from several', async () => {
  await insertDevice(context, { name: 'old-1', assetTag: 'SW-1' });
  await insertDevice(context, { name: 'old-2', assetTag: 'SW-1' });
  await renderProject(context);
  await scanCode(context, 'SW-1');

  await pressButton('old-2, Asset tag');

  expect(await screen.findByRole('heading', { name: 'old-2' })).toBeOnTheScreen();
});

it('starts a new device with an unknown code as its asset tag', async () => {
  await renderProject(context);
  await scanCode(context, 'SW-0099');

  await pressButton('Create a device');

  expect(await screen.findByDisplayValue('SW-0099')).toBeOnTheScreen();
});

it('replaces a cable’s label with an unknown code after a confirmation', async () => {
  const { mappings } = await insertPlan(context, ['mapped']);
  await insertHops(context, mappings[0].id, [
    { portId: mappings[0].sourcePortId, cableLabel: 'P-1' },
  ]);
  await renderProject(context);
  await scanCode(context, 'P-0162');

  await pressButton('Label a cable');
  await pressButton(/Gi1\/0\/1/);
  await pressButton('Replace label');
  await confirmOperator();

  await screen.findByText('Cable label P-0162 saved');
  expect(await readRows(context, 'cableHops')).toMatchObject([{ cableLabel: 'P-0162' }]);
});

it('does not offer to record an unknown code in a signed-off project', async () => {
  await setProjectStatus(context, 'signed_off');
  await renderProject(context);

  await scanCode(context, 'SW-0099');

  await screen.findByText('No match');
  expect(screen.queryByRole('button', { name: 'Create a device' })).toBeNull();
});

it('turns the torch on', async () => {
  await renderProject(context);
  await pressButton('Scan');

  await pressButton('Turn torch on');

  expect(context.scanner.CameraPreview.mock.lastCall[0].isTorchOn).toBe(true);
});

it('restarts a camera that failed', async () => {
  await renderProject(context);
  await pressButton('Scan');
  await screen.findByRole('button', { name: 'Turn torch on' });
  await act(async () => context.scanner.emitError());

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Turn torch on' })).toBeOnTheScreen();
});

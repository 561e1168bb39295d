import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { insertDevice, insertHops, insertPlan, updateRecord } from '@/test/factories/records';
import { createTestProject, readRows } from '@/test/factories/store';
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
});

it('asks before an edit resets a verified mapping', async () => {
  await insertPlan(context, ['verified']);
  await renderProject(context, 'PortMap');
  await pressButton(/^old-1 Gi1\/0\/1 to/);
  await pressButton('Edit');
  await fillField('Note', 'Slow to boot');

  await pressButton('Save');

  expect(await screen.findByText('Reset this verified cable?')).toBeOnTheScreen();
  expect(await readRows(context, 'mappings')).toMatchObject([{ state: 'verified' }]);
});

it('restores the list when a search without matches is cleared', async () => {
  await insertPlan(context, ['mapped']);
  await renderProject(context, 'PortMap');
  await pressButton('Search');
  await fillField('Search ports', 'no such port');

  await pressButton('Clear filters');

  expect(await screen.findByRole('button', { name: /^old-1 Gi1\/0\/1 to/ })).toBeOnTheScreen();
});

it('shows the cable label and the panel port in a row', async () => {
  const { mappings } = await insertPlan(context, ['mapped']);
  const panel = await insertDevice(context, { type: 'patch_panel', name: 'PP-A', ports: ['7'] });
  await insertHops(context, mappings[0].id, [
    { portId: mappings[0].sourcePortId, cableLabel: 'P-0107' },
    { portId: panel.ports[0].id },
  ]);

  await renderProject(context, 'PortMap');

  expect(await screen.findByText('P-0107 · PP-A #7')).toBeOnTheScreen();
});

it('counts the ports of a device that is found in the device filter', async () => {
  await insertPlan(context, ['mapped']);
  await insertDevice(context, { name: 'old-2', assetTag: 'SW-0042', ports: ['1', '2'] });
  await renderProject(context, 'PortMap');
  await pressButton('All devices');
  await fillField('Search devices', '0042');

  await pressButton('old-2, Current switch · SW-0042');

  expect(await screen.findByRole('radio', { name: 'All 2' })).toBeOnTheScreen();
});

it('does not call a port that is not moving unmapped', async () => {
  const { mappings } = await insertPlan(context, ['unmapped']);
  await updateRecord(context, 'mappings', mappings[0].id, { isExcluded: true });

  await renderProject(context, 'PortMap');

  await screen.findByText('Not moving');
  expect(screen.queryByText(/^Unmapped/)).toBeNull();
});

it('edits the target port from a mapping’s detail', async () => {
  await insertPlan(context, ['mapped']);
  await renderProject(context, 'PortMap');
  await pressButton(/^old-1 Gi1\/0\/1 to/);
  await pressButton('Edit target port');
  await fillField('VLAN', '120');

  await pressButton('Save');
  await confirmOperator();

  expect(await screen.findByLabelText(/^VLAN · .* · Target: 120/)).toBeOnTheScreen();
});

describe('the detail pane', () => {
  beforeEach(async () => {
    await insertPlan(context, ['mapped', 'unmapped', 'unmapped']);
    await renderProject(context, 'PortMap', { size: TABLET_SIZE });
    await screen.findByRole('heading', { name: 'Gi1/0/1' });
  });

  it('shows the first row of a new filter', async () => {
    await fireEvent.press(screen.getByRole('radio', { name: 'Unmapped 2' }));

    expect(await screen.findByRole('heading', { name: 'Gi1/0/2' })).toBeOnTheScreen();
  });

  it('keeps a mapping that a write removes from the filtered list', async () => {
    await fireEvent.press(screen.getByRole('radio', { name: 'Unmapped 2' }));
    await pressButton('Choose destination');

    await pressButton(/^Te1\/0\/2,/);
    await confirmOperator();

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /^old-1 Gi1\/0\/2/ })).toBeNull(),
    );
    expect(screen.getByRole('button', { name: /^old-1 Gi1\/0\/3/ })).not.toBeSelected();
    expect(await screen.findByRole('link', { name: /^new-1 · Te1\/0\/2/ })).toBeOnTheScreen();
  });
});

describe('Choose destination', () => {
  async function chooseDestination(portName) {
    await insertPlan(context, ['unmapped', 'mapped']);
    await renderProject(context, 'PortMap');
    await pressButton(/^old-1 Gi1\/0\/1,/);
    await pressButton('Choose destination');
    await pressButton(portName);
    await confirmOperator();
  }

  it('maps an unmapped port from its detail', async () => {
    await chooseDestination(/^Te1\/0\/3,/);

    expect(await screen.findByRole('link', { name: /^new-1 · Te1\/0\/3/ })).toBeOnTheScreen();
  });

  it('keeps the note and the cable path', async () => {
    const [mapping] = (await insertPlan(context, ['unmapped'])).mappings;
    await updateRecord(context, 'mappings', mapping.id, { note: 'Short cable' });
    await insertHops(context, mapping.id, [{ portId: mapping.sourcePortId, cableLabel: 'P-0107' }]);
    await renderProject(context, 'PortMap', { size: TABLET_SIZE });

    await pressButton('Choose destination');
    await pressButton(/^Te1\/0\/1,/);
    await confirmOperator();

    await screen.findByText('Mapped to new-1 Te1/0/1');
    expect(await readRows(context, 'mappings')).toMatchObject([{ note: 'Short cable' }]);
    expect(await readRows(context, 'cableHops')).toMatchObject([{ cableLabel: 'P-0107' }]);
  });

  it('rejects a destination that is already used', async () => {
    await chooseDestination(/^Te1\/0\/2,/);

    expect(await screen.findByText('Port already mapped from old-1 Gi1/0/2')).toBeOnTheScreen();
  });
});

describe('the port count of Connect a range', () => {
  beforeEach(async () => {
    await insertPlan(context, ['mapped', 'mapped', 'mapped']);
    await insertDevice(context, { type: 'patch_panel', name: 'PP-A', ports: ['1', '2', '3'] });
    await renderProject(context, 'PortMap');
    await pressButton('More actions');
    await pressButton('Connect a range');
  });

  async function startAtSecondSwitchPort() {
    await pressButton(/^First switch port:/);
    await pressButton('Gi1/0/2, Mapped');
    await screen.findByRole('button', { name: 'First switch port: old-1 Gi1/0/2' });
  }

  it('follows the first port', async () => {
    await startAtSecondSwitchPort();

    expect(screen.getByLabelText('Number of ports')).toHaveDisplayValue('2');
  });

  it('keeps a typed value when the first port changes', async () => {
    await fillField('Number of ports', '1');

    await startAtSecondSwitchPort();

    expect(screen.getByLabelText('Number of ports')).toHaveDisplayValue('1');
  });
});

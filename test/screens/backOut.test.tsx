import { screen } from '@testing-library/react-native';

import { changeDestination } from '@/lib/commands/changeDestination';
import { createTestCutover, readStates } from '@/test/factories/cutover';
import { readRows } from '@/test/factories/store';
import { confirmOperator, pressButton, renderProject } from '@/test/support/renderApp';

/** Moves each cable to its planned port, then gives the first `reassignedCount` another one. */
async function openBackOut({ cableCount, reassignedCount }) {
  const states = Array(cableCount).fill('moved');
  const { context, mappings, target } = await createTestCutover(states);
  for (const [index, mapping] of mappings.slice(0, reassignedCount).entries()) {
    const destPortId = target.ports[cableCount + index].id;
    await changeDestination(context, { mapping, destPortId, isPreviousPortFaulty: true });
  }
  await renderProject(context, 'Cutover');
  await pressButton('More actions');
  await pressButton('Back out');
  return context;
}

async function confirmReason() {
  await pressButton('Out of time');
  await pressButton('Roll back');
  await confirmOperator();
}

describe('a cable that is still in its previous destination', () => {
  it('is unplugged from that port', async () => {
    await openBackOut({ cableCount: 1, reassignedCount: 1 });

    await screen.findByLabelText(/^Plug back into old-1 Gi1\/0\/1/);
    expect(screen.getByLabelText(/^Unplug from new-1 Te1\/0\/1/)).toBeOnTheScreen();
  });

  it('gets a physical rollback with the entered reason', async () => {
    const context = await openBackOut({ cableCount: 1, reassignedCount: 1 });

    await pressButton('Moved back');
    await confirmReason();

    await screen.findByText('Nothing to move back');
    expect(await readRows(context, 'rollbacks')).toMatchObject([
      { kind: 'correction' },
      { kind: 'physical', reason: 'Out of time' },
    ]);
  });

  it('is included in Roll back all', async () => {
    const context = await openBackOut({ cableCount: 2, reassignedCount: 1 });

    await pressButton('Roll back all');
    await confirmReason();

    await screen.findByText('Nothing to move back');
    expect(await readStates(context, 'mappings')).toEqual(['rolled_back', 'rolled_back']);
  });
});

it.each([
  { origin: 'its destination', reassignedCount: 0, expectedLabel: /^Unplug from new-1 Te1\/0\/1/ },
  {
    origin: 'a previous destination',
    reassignedCount: 2,
    expectedLabel: /^Unplug from new-1 Te1\/0\/2/,
  },
])('undoes moving the last cable back from $origin', async ({ reassignedCount, expectedLabel }) => {
  await openBackOut({ cableCount: 2, reassignedCount });
  await pressButton('Moved back');
  await confirmReason();
  await screen.findByText('1 cable to move back');
  await pressButton('Moved back');
  await screen.findByText('Nothing to move back');

  await pressButton('Undo');

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

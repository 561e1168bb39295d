import { act, fireEvent, screen } from '@testing-library/react-native';

import { TAP_GUARD_DURATION_MS } from '@/hooks/cutover/useTapGuard';
import { delay } from '@/lib/delay';
import { getMappingCounts } from '@/lib/queries/mappingCounts';
import { createTestCutover } from '@/test/factories/cutover';
import { simulateFullDatabase } from '@/test/support/fullDatabase';
import { confirmOperator, pressButton, renderProject } from '@/test/support/renderApp';

let context;

function findCable(portLabel) {
  return screen.findByLabelText(new RegExp(`^Unplug from old-1 ${portLabel}`));
}

beforeEach(async () => {
  ({ context } = await createTestCutover(Array(4).fill('mapped')));
  await renderProject(context, 'Cutover');
  await pressButton('Mark moved');
});

it('stays at the cable while it asks for the operator', async () => {
  await screen.findByText('Who is working?');

  expect(
    screen.getByLabelText(/^Unplug from old-1 Gi1\/0\/1/, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

describe('while the second move is being stored', () => {
  let blockingTransaction;

  beforeEach(async () => {
    await confirmOperator();
    await screen.findByRole('button', { name: 'Mark moved', disabled: false });
    blockingTransaction = await act(() => context.database.startTransaction().execute());
    await pressButton('Mark moved');
  });

  it('shows the next cable', async () => {
    expect(await findCable('Gi1/0/3')).toBeOnTheScreen();
  });

  it('reports only the stored move', async () => {
    await findCable('Gi1/0/3');

    expect(screen.getByText(/^Gi\S+ moved$/)).toHaveTextContent('Gi1/0/1 moved');
  });

  it('goes back to the cable being stored on Previous cable', async () => {
    await findCable('Gi1/0/3');

    await pressButton('Previous cable');
    await act(() => blockingTransaction.commit().execute());

    expect(await screen.findByLabelText(/^Was in old-1/)).toHaveAccessibleName(/Gi1\/0\/2/);
  });

  it('ignores another tap, however long the write takes', async () => {
    await act(() => delay(2 * TAP_GUARD_DURATION_MS));

    await fireEvent.press(screen.getByRole('button', { name: 'Mark moved' }));
    await act(() => blockingTransaction.commit().execute());

    await screen.findByRole('button', { name: 'Mark moved', disabled: false });
    expect(await getMappingCounts(context.database, context.projectId)).toMatchObject({ moved: 2 });
  });
});

describe('when the second move cannot be stored', () => {
  const ERROR_MESSAGE = /^Could not mark Gi1\/0\/2 as moved\. Not enough space/;

  beforeEach(async () => {
    await confirmOperator();
    await screen.findByRole('button', { name: 'Mark moved', disabled: false });
    simulateFullDatabase(context);
    await pressButton('Mark moved');
  });

  it('names the cable and the cause', async () => {
    expect(await screen.findByText(ERROR_MESSAGE)).toBeOnTheScreen();
  });

  it('returns to the cable', async () => {
    await screen.findByText(ERROR_MESSAGE);

    expect(await findCable('Gi1/0/2')).toBeOnTheScreen();
  });
});

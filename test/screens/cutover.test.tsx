import { act, fireEvent, screen } from '@testing-library/react-native';

import { TAP_GUARD_DURATION_MS } from '@/hooks/cutover/useTapGuard';
import { changeDestination } from '@/lib/commands/changeDestination';
import { markMappingsMoved } from '@/lib/commands/cutover';
import { setProjectArchived } from '@/lib/commands/projects';
import { delay } from '@/lib/delay';
import { createTestCutover } from '@/test/factories/cutover';
import { setProjectStatus } from '@/test/factories/store';
import { confirmOperator, pressButton, renderProject, TABLET_SIZE } from '@/test/support/renderApp';

const MINUTE_MS = 60_000;

/** Starts at 22:00 and moves `movedCount` of six cables, one every five minutes. */
async function createTimedCutover(windowEnd, movedCount = 4) {
  const cutover = await createTestCutover(Array(6).fill('mapped'), { windowEnd });
  const { context, mappings } = cutover;
  for (const mapping of mappings.slice(0, movedCount)) {
    context.clock.advanceBy(5 * MINUTE_MS);
    await markMappingsMoved(context, { mappings: [mapping] });
  }
  return cutover;
}

it.each(['Elapsed: 0:20:00 of 1:00', 'Finish at this pace: 22:30 30 min spare'])(
  'derives "%s" from the stored times at launch',
  async (label) => {
    const { context } = await createTimedCutover('2027-01-16T23:00:00.000Z');

    await renderProject(context, 'Cutover', { size: TABLET_SIZE });

    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  },
);

it('warns when backing out would take longer than the time left', async () => {
  const { context } = await createTimedCutover('2027-01-16T22:35:00.000Z');

  await renderProject(context, 'Cutover');

  expect(
    await screen.findByText('Backing out takes about 20 min. The window ends in 15 min.'),
  ).toBeOnTheScreen();
});

it('counts a cable in its previous destination in the time to back out', async () => {
  const { context, mappings, target } = await createTimedCutover('2027-01-16T22:35:00.000Z', 5);
  await changeDestination(context, {
    mapping: { id: mappings[0].id, state: 'moved' },
    destPortId: target.ports[6].id,
    isPreviousPortFaulty: true,
  });

  await renderProject(context, 'Cutover');

  expect(await screen.findByText(/^Backing out takes/)).toHaveTextContent(/about 25 min/);
});

it('does not call a queue empty while it loads', async () => {
  const { context } = await createTestCutover(['failed', 'mapped']);
  await renderProject(context, 'Cutover', { size: TABLET_SIZE });
  await pressButton('Show all');
  await fireEvent.press(await screen.findByRole('radio', { name: /^Rolled back/ }));
  await screen.findByText('No cables are rolled back');
  // An open transaction blocks every read.
  await act(() => context.database.startTransaction().execute());

  await fireEvent.press(screen.getByRole('radio', { name: /^Failed/ }));

  expect(screen.queryByText('No failed cables')).toBeNull();
});

it.each([
  { width: 600, height: 960 },
  { width: 960, height: 600 },
])('shows one pane at a time on a tablet of $width by $height', async (size) => {
  const { context } = await createTestCutover(['moved', 'mapped']);

  await renderProject(context, 'Cutover', { size });

  expect(await screen.findByRole('radio', { name: 'Verify 1' })).toBeOnTheScreen();
});

it.each([
  ['Continue moving', 'mapped'],
  ['Continue', 'verified'],
])('offers "%s" on a moved cable when the other cable is %s', async (label, otherState) => {
  const { context } = await createTestCutover(['moved', otherState]);
  await renderProject(context, 'Cutover', { size: TABLET_SIZE });
  await pressButton(/^old-1 Gi1\/0\/1 → /);
  await screen.findByRole('button', { name: 'Pass' });

  await pressButton('Cable actions');

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

it('keeps the display awake until the screen closes', async () => {
  const { context } = await createTestCutover(['mapped']);
  await renderProject(context, 'Cutover');

  await screen.unmount();

  expect(context.system.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

it('confirms a move with haptic feedback', async () => {
  const { context } = await createTestCutover(['mapped']);
  await renderProject(context, 'Cutover');

  await pressButton('Mark moved');
  await confirmOperator();

  await screen.findByText('All cables are moved');
  expect(context.haptics.playFeedback).toHaveBeenCalledWith('success');
});

it('keeps Mark moved disabled until the cable after the next one is loaded', async () => {
  const { context } = await createTestCutover(['mapped', 'mapped', 'mapped']);
  // Feedback follows the write. An open transaction then blocks every read.
  context.haptics.playFeedback.mockImplementation(() =>
    context.database.transaction().execute(() => new Promise(() => {})),
  );
  await renderProject(context, 'Cutover');

  await pressButton('Mark moved');
  await confirmOperator();
  await screen.findByLabelText(/^Unplug from old-1 Gi1\/0\/2/);
  await act(() => delay(2 * TAP_GUARD_DURATION_MS));

  expect(screen.getByRole('button', { name: 'Mark moved' })).toBeDisabled();
});

it('stops the clock at the sign-off', async () => {
  const { context } = await createTestCutover(['verified']);
  await setProjectStatus(context, 'signed_off');
  context.clock.advanceBy(90 * MINUTE_MS);

  await renderProject(context, 'Cutover');

  expect(await screen.findByLabelText('Elapsed: 0:00')).toBeOnTheScreen();
});

it('does not run the clock of an archived cutover', async () => {
  const { context } = await createTestCutover(['moved']);
  await setProjectArchived(context, true);

  await renderProject(context, 'Cutover');

  expect(await screen.findByLabelText('Elapsed: –')).toBeOnTheScreen();
});

it.each([
  ['moved', /^Now in new-1 Te1\/0\/1/],
  ['rolled_back', /^Back in old-1 Gi1\/0\/1/],
])('says where a %s cable is', async (state, expectedLabel) => {
  const { context } = await createTestCutover([state, 'mapped']);
  await renderProject(context, 'Cutover');

  await pressButton('Previous cable');

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

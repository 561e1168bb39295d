import { rollBackMappings } from '@/lib/commands/cutover';
import { transitionStep } from '@/lib/commands/transitionSteps';
import { getStep } from '@/lib/queries/steps';
import { STEP_ACTIONS } from '@/lib/rules/stepTransitions';
import { createTestCutover, readStates } from '@/test/factories/cutover';
import { insertStep } from '@/test/factories/records';
import { readRows, setProjectStatus } from '@/test/factories/store';
import { STEP_STATES } from '@/types/entities';

/** The state after each legal action. Every other pair is illegal. */
const EXPECTED_STATES = {
  pending: { start: 'in_progress', complete: 'done', skip: 'skipped', fail: 'failed' },
  in_progress: { complete: 'done', skip: 'skipped', fail: 'failed' },
  done: { start: 'in_progress', skip: 'skipped', fail: 'failed' },
  skipped: { start: 'in_progress', fail: 'failed' },
  failed: { start: 'in_progress', skip: 'skipped' },
};

const CASES = STEP_STATES.flatMap((state) =>
  STEP_ACTIONS.map((action) => ({ state, action, expectedState: EXPECTED_STATES[state][action] })),
);

async function createTestStep(state, mappingState = 'moved') {
  const { context, mappings, mappingIds } = await createTestCutover([mappingState]);
  const reason = state === 'skipped' ? 'Not needed' : null;
  return { context, mappings, step: await insertStep(context, { state, reason, mappingIds }) };
}

it.each(CASES.filter((item) => item.expectedState))(
  '$action from $state leads to $expectedState',
  async ({ state, action, expectedState }) => {
    const { context, step } = await createTestStep(state);

    await transitionStep(context, { step, action, reason: 'Out of time' });

    expect(await readStates(context, 'checklistSteps')).toEqual([expectedState]);
  },
);

it.each(CASES.filter((item) => !item.expectedState))(
  'rejects $action from $state',
  async ({ state, action }) => {
    const { context, step } = await createTestStep(state);

    const result = transitionStep(context, { step, action, reason: 'Out of time' });

    await expect(result).rejects.toMatchObject({ errorCode: 'invalid_state' });
  },
);

it.each(['unmapped', 'mapped', 'failed', 'rolled_back'])(
  'rejects Done while a linked mapping is %s',
  async (mappingState) => {
    const { context, step } = await createTestStep('in_progress', mappingState);

    await expect(transitionStep(context, { step, action: 'complete' })).rejects.toThrow(
      '1 cable to move or fix',
    );
  },
);

it('accepts Done when a linked mapping is verified', async () => {
  const { context, step } = await createTestStep('in_progress', 'verified');

  await transitionStep(context, { step, action: 'complete' });

  expect(await readStates(context, 'checklistSteps')).toEqual(['done']);
});

it('rejects Skip without a reason', async () => {
  const { context, step } = await createTestStep('pending');

  await expect(transitionStep(context, { step, action: 'skip', reason: ' ' })).rejects.toThrow(
    'Enter a reason.',
  );
});

it('accepts Fail without a reason while a cable is still to move', async () => {
  const { context, step } = await createTestStep('in_progress', 'mapped');

  await transitionStep(context, { step, action: 'fail' });

  expect(await readRows(context, 'checklistSteps')).toMatchObject([
    { state: 'failed', reason: null },
  ]);
});

it('clears the reason of a reopened step', async () => {
  const { context, step } = await createTestStep('skipped');

  await transitionStep(context, { step, action: 'start' });

  expect(await readRows(context, 'checklistSteps')).toMatchObject([{ reason: null }]);
});

it('rejects an action on a step whose state has changed since it was read', async () => {
  const { context, step } = await createTestStep('pending');
  await transitionStep(context, { step, action: 'complete' });

  await expect(transitionStep(context, { step, action: 'start' })).rejects.toThrow(
    'This step is done',
  );
});

it('rejects an action before the cutover starts', async () => {
  const { context, step } = await createTestStep('pending');
  await setProjectStatus(context, 'planning');

  await expect(transitionStep(context, { step, action: 'start' })).rejects.toThrow(
    'Start the cutover',
  );
});

it('flags a done step when its cable is rolled back', async () => {
  const { context, step, mappings } = await createTestStep('done');

  await rollBackMappings(context, { mappings, reason: 'No link' });

  expect(await getStep(context.database, context.projectId, step.id)).toMatchObject({
    state: 'done',
    isFlagged: true,
  });
});

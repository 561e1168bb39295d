import { changeDestination } from '@/lib/commands/changeDestination';
import {
  markMappingsMoved,
  retestMappings,
  retryMappings,
  rollBackMappings,
  undoMappings,
  verifyMappings,
} from '@/lib/commands/cutover';
import { createTestCutover, readStates } from '@/test/factories/cutover';
import { readRows, setProjectStatus } from '@/test/factories/store';
import { MAPPING_STATES } from '@/types/entities';

const COMMANDS = {
  markMoved: ({ context, mappings }) => markMappingsMoved(context, { mappings }),
  pass: ({ context, mappings }) => verifyMappings(context, { mappings, isPassed: true }),
  fail: ({ context, mappings }) => verifyMappings(context, { mappings, isPassed: false }),
  rollBack: ({ context, mappings }) => rollBackMappings(context, { mappings, reason: 'No link' }),
  retry: ({ context, mappings }) => retryMappings(context, { mappings }),
  retest: ({ context, mappings }) => retestMappings(context, { mappings }),
  undo: ({ context, mappings }) => undoMappings(context, { mappings }),
  changePort: ({ context, mappings: [mapping], target }) =>
    changeDestination(context, {
      mapping,
      destPortId: target.ports.at(-1).id,
      isPreviousPortFaulty: false,
    }),
};

/** The state after each legal action. Every other pair is illegal. */
const EXPECTED_STATES = {
  unmapped: {},
  mapped: { markMoved: 'moved', changePort: 'mapped' },
  moved: {
    pass: 'verified',
    fail: 'failed',
    rollBack: 'rolled_back',
    undo: 'mapped',
    changePort: 'mapped',
  },
  verified: { rollBack: 'rolled_back', undo: 'moved', changePort: 'mapped' },
  failed: { rollBack: 'rolled_back', retest: 'moved', undo: 'moved', changePort: 'mapped' },
  rolled_back: { retry: 'mapped', changePort: 'mapped' },
};

const CASES = MAPPING_STATES.flatMap((state) =>
  Object.keys(COMMANDS).map((action) => ({
    state,
    action,
    expectedState: EXPECTED_STATES[state][action],
  })),
);

describe.each(CASES.filter((item) => item.expectedState))(
  '$action from $state',
  ({ state, action, expectedState }) => {
    it(`leads to ${expectedState}`, async () => {
      const cutover = await createTestCutover([state]);

      await COMMANDS[action](cutover);

      expect(await readStates(cutover.context, 'mappings')).toEqual([expectedState]);
    });

    it('adds one audit entry', async () => {
      const cutover = await createTestCutover([state]);
      const { length: entryCount } = await readRows(cutover.context, 'auditEntries');

      await COMMANDS[action](cutover);

      expect(await readRows(cutover.context, 'auditEntries')).toHaveLength(entryCount + 1);
    });

    it('is rejected when repeated', async () => {
      const cutover = await createTestCutover([state]);
      await COMMANDS[action](cutover);

      await expect(COMMANDS[action](cutover)).rejects.toHaveProperty('errorCode');
    });
  },
);

it.each(CASES.filter((item) => !item.expectedState))(
  'rejects $action from $state',
  async ({ state, action }) => {
    const cutover = await createTestCutover([state]);

    await expect(COMMANDS[action](cutover)).rejects.toMatchObject({ errorCode: 'invalid_state' });

    expect(await readRows(cutover.context, 'mappings')).toEqual(cutover.mappings);
  },
);

it.each([
  { state: 'moved', action: 'rollBack', kinds: ['physical'] },
  { state: 'moved', action: 'undo', kinds: ['correction'] },
  { state: 'verified', action: 'undo', kinds: ['correction'] },
  { state: 'failed', action: 'retest', kinds: ['correction'] },
  { state: 'failed', action: 'changePort', kinds: ['correction'] },
  { state: 'mapped', action: 'changePort', kinds: [] },
])('records $action from $state as rollbacks of kind $kinds', async ({ state, action, kinds }) => {
  const cutover = await createTestCutover([state]);

  await COMMANDS[action](cutover);

  const rollbacks = await readRows(cutover.context, 'rollbacks');
  expect(rollbacks).toMatchObject(kinds.map((kind) => ({ kind, fromState: state })));
});

it.each(Object.keys(COMMANDS))('rejects %s in a signed-off project', async (action) => {
  const cutover = await createTestCutover(['moved']);
  await setProjectStatus(cutover.context, 'signed_off');

  await expect(COMMANDS[action](cutover)).rejects.toMatchObject({ errorCode: 'read_only' });
});

import { markMappingsMoved } from '@/lib/commands/cutover';
import { getAdjacentCableId, getCutoverCables } from '@/lib/queries/cutoverCables';
import { listBackOutCables } from '@/lib/queries/cutoverLists';
import { getChecklistExcerpt } from '@/lib/queries/steps';
import { listMappingsInWorkingOrder } from '@/lib/queries/workingOrder';
import { createTestCutover } from '@/test/factories/cutover';
import { insertStep } from '@/test/factories/records';

describe('working order', () => {
  /** Step 1 links mappings 3 and 2, step 2 links 3 and 0, and 1 and 4 are in no step. */
  async function createOrderedCutover() {
    const { context, mappingIds } = await createTestCutover([
      'mapped',
      'moved',
      'mapped',
      'mapped',
      'mapped',
      'unmapped',
    ]);
    await insertStep(context, { mappingIds: [mappingIds[3], mappingIds[2]] });
    await insertStep(context, { mappingIds: [mappingIds[3], mappingIds[0]] });
    return { ...context, orderedIds: [2, 3, 0, 1, 4].map((index) => mappingIds[index]) };
  }

  it('lists cables by first step, then by port, with those of no step last', async () => {
    const { database, projectId, orderedIds } = await createOrderedCutover();

    const rows = await listMappingsInWorkingOrder(database, projectId);

    expect(rows.map((row) => row.id)).toEqual(orderedIds);
  });

  it.each([
    ['asc', [1, 2, 3, 4, 0]],
    ['desc', [4, 0, 1, 2, 3]],
  ])(
    'steps through the same order in direction %s, wrapping around',
    async (direction, expectedIndexes) => {
      const { database, projectId, orderedIds } = await createOrderedCutover();

      const adjacentIds = await Promise.all(
        orderedIds.map((id) => getAdjacentCableId(database, projectId, id, direction)),
      );

      expect(adjacentIds).toEqual(expectedIndexes.map((index) => orderedIds[index]));
    },
  );
});

describe('getCutoverCables', () => {
  async function readPortLabels(context, mappingId, isExact = false) {
    const { cable, nextCable } = await getCutoverCables(context.database, context.projectId, {
      mappingId,
      isExact,
    });
    return [cable?.sourcePortLabel, nextCable?.sourcePortLabel];
  }

  it('continues after a cursor whose cable is moved, then wraps around', async () => {
    const { context, mappingIds } = await createTestCutover(['mapped', 'moved', 'mapped']);

    expect(await readPortLabels(context, mappingIds[1])).toEqual(['Gi1/0/3', 'Gi1/0/1']);
  });

  it('returns the cable of an exact cursor in any state', async () => {
    const { context, mappingIds } = await createTestCutover(['failed', 'mapped']);

    expect(await readPortLabels(context, mappingIds[0], true)).toEqual(['Gi1/0/1', 'Gi1/0/2']);
  });

  it('starts at the first cable when the cursor’s mapping no longer exists', async () => {
    const { context } = await createTestCutover(['mapped']);

    expect(await readPortLabels(context, 'deleted-id', true)).toEqual(['Gi1/0/1', undefined]);
  });

  it.each(['skipped', 'failed'])('omits the cables of a %s step', async (state) => {
    const { context, mappingIds } = await createTestCutover(['mapped', 'mapped']);
    await insertStep(context, { state, reason: 'Locked room', mappingIds: [mappingIds[0]] });

    expect(await readPortLabels(context, mappingIds[0])).toEqual(['Gi1/0/2', undefined]);
  });

  it('numbers the cable within its step', async () => {
    const { context, mappingIds } = await createTestCutover(['moved', 'mapped', 'mapped']);
    await insertStep(context, { mappingIds });

    const { cable } = await getCutoverCables(context.database, context.projectId, {
      mappingId: null,
      isExact: false,
    });

    expect(cable.numberInStep).toEqual({ cableNumber: 2, cableCount: 3 });
  });
});

it('lists the cables to back out in reverse order of their moves', async () => {
  const { context, mappings, mappingIds } = await createTestCutover([
    'mapped',
    'mapped',
    'mapped',
    'mapped',
  ]);
  for (const index of [1, 2, 0]) {
    context.clock.advanceBy(1000);
    await markMappingsMoved(context, { mappings: [mappings[index]] });
  }

  const rows = await listBackOutCables(context.database, context.projectId, {
    offset: 0,
    limit: 9,
  });

  expect(rows.map((row) => mappingIds.indexOf(row.id))).toEqual([0, 2, 1]);
});

it.each([
  [['pending', 'in_progress', 'in_progress'], 2],
  [['done', 'failed', 'pending'], 3],
  [['done', 'failed'], null],
])('finds the current step of %j at position %s', async (states, currentOrder) => {
  const { context } = await createTestCutover([]);
  for (const state of states) await insertStep(context, { state });

  expect(await getChecklistExcerpt(context.database, context.projectId)).toMatchObject({
    currentOrder,
  });
});

import { changeDestination } from '@/lib/commands/changeDestination';
import { markMappingsMoved, retestMappings, rollBackMappings } from '@/lib/commands/cutover';
import { createTestCutover, readStates } from '@/test/factories/cutover';
import { insertHops, insertStep } from '@/test/factories/records';
import {
  createTestProject,
  readLastAuditEntry,
  readRows,
  setProjectStatus,
} from '@/test/factories/store';

describe('markMappingsMoved', () => {
  it('is rejected before the cutover starts', async () => {
    const { context, mappings } = await createTestCutover(['mapped']);
    await setProjectStatus(context, 'planning');

    await expect(markMappingsMoved(context, { mappings })).rejects.toThrow('Start the cutover');
  });

  it.each([
    ['pending', 'in_progress'],
    ['skipped', 'in_progress'],
    ['failed', 'in_progress'],
    ['done', 'done'],
  ])('leaves the cable’s %s step %s', async (state, expectedState) => {
    const { context, mappings, mappingIds } = await createTestCutover(['mapped']);
    await insertStep(context, { mappingIds, state, reason: 'Out of time' });

    await markMappingsMoved(context, { mappings });

    expect(await readStates(context, 'checklistSteps')).toEqual([expectedState]);
  });

  it('accepts a cable whose path is broken', async () => {
    const { context, mappings } = await createTestCutover(['mapped']);
    await insertHops(context, mappings[0].id, [{ portId: null }]);

    await markMappingsMoved(context, { mappings });

    expect(await readStates(context, 'mappings')).toEqual(['moved']);
  });

  it('is accepted after the window has ended', async () => {
    const windowEnd = '2027-01-16T21:00:00.000Z';
    const { context, mappings } = await createTestCutover(['mapped'], { windowEnd });

    await markMappingsMoved(context, { mappings });

    expect(await readStates(context, 'mappings')).toEqual(['moved']);
  });

  it('starts only the first of the steps that link the cable', async () => {
    const { context, mappings, mappingIds } = await createTestCutover(['mapped']);
    await insertStep(context, { mappingIds });
    await insertStep(context, { mappingIds });

    await markMappingsMoved(context, { mappings });

    expect(await readStates(context, 'checklistSteps')).toEqual(['in_progress', 'pending']);
  });

  it('names the cable and the started step in the audit entry', async () => {
    const { context, mappings, mappingIds } = await createTestCutover(['mapped']);
    await insertStep(context, { mappingIds, title: 'Move uplinks' });

    await markMappingsMoved(context, { mappings });

    expect((await readLastAuditEntry(context)).payload.records).toMatchObject([
      { label: 'old-1 Gi1/0/1 → new-1 Te1/0/1', after: { state: 'moved' } },
      { label: 'Move uplinks', after: { stepState: 'in_progress' } },
    ]);
  });

  it('moves none of a selection that contains an illegal transition', async () => {
    const { context, mappings } = await createTestCutover(['mapped', 'verified']);

    await expect(markMappingsMoved(context, { mappings })).rejects.toThrow(
      'old-1 Gi1/0/2 is verified',
    );

    expect(await readStates(context, 'mappings')).toEqual(['mapped', 'verified']);
  });

  it('rejects a mapping of another project', async () => {
    const { context, mappings } = await createTestCutover(['mapped']);
    const otherContext = await createTestProject({ name: 'Clinic' }, context);
    await setProjectStatus(otherContext, 'in_cutover');

    await expect(markMappingsMoved(otherContext, { mappings })).rejects.toMatchObject({
      errorCode: 'not_found',
    });
  });

  it('makes at most 12 SQL calls, including the start of a step', async () => {
    const { context, mappings, mappingIds } = await createTestCutover(['mapped']);
    await insertStep(context, { mappingIds });
    context.sqlDriver.statements.length = 0;

    await markMappingsMoved(context, { mappings });

    expect(context.sqlDriver.statements.length).toBeLessThanOrEqual(12);
  });
});

describe('rollBackMappings', () => {
  it.each(['', '  \n'])('rejects the reason %j', async (reason) => {
    const { context, mappings } = await createTestCutover(['moved']);

    await expect(rollBackMappings(context, { mappings, reason })).rejects.toThrow(
      'Enter a reason.',
    );
  });

  it('records a selection in storage order, whatever its ids', async () => {
    const { context, mappings, mappingIds } = await createTestCutover(Array(12).fill('moved'));

    await rollBackMappings(context, { mappings, reason: 'Out of time' });

    const rollbacks = await readRows(context, 'rollbacks');
    expect(rollbacks.map((rollback) => rollback.mappingId)).toEqual(mappingIds);
  });

  it('keeps the destination', async () => {
    const { context, mappings } = await createTestCutover(['moved']);

    await rollBackMappings(context, { mappings, reason: 'No link' });

    expect(await readRows(context, 'mappings')).toMatchObject([
      { state: 'rolled_back', destPortId: mappings[0].destPortId },
    ]);
  });

  it('gives every cable of a selection the one reason', async () => {
    const { context, mappings } = await createTestCutover(['moved', 'verified', 'failed']);

    await rollBackMappings(context, { mappings, reason: ' Out of time ' });

    expect(await readRows(context, 'rollbacks')).toMatchObject(
      Array(3).fill({ reason: 'Out of time' }),
    );
  });

  it('makes at most 100 SQL calls for thousands of cables', async () => {
    const { context, mappings } = await createTestCutover(Array(4000).fill('moved'));
    context.sqlDriver.statements.length = 0;

    await rollBackMappings(context, { mappings, reason: 'Out of time' });

    expect(context.sqlDriver.statements.length).toBeLessThanOrEqual(100);
  });
});

describe('retestMappings', () => {
  it('keeps the time of the move, on which the pace and the back-out order depend', async () => {
    const { context, mappings } = await createTestCutover(['failed']);
    context.clock.advanceBy(60_000);

    await retestMappings(context, { mappings });

    expect(await readRows(context, 'mappings')).toMatchObject([{ movedAt: mappings[0].movedAt }]);
  });
});

describe('changeDestination', () => {
  function changePort({ context, mappings }, port, isPreviousPortFaulty = true) {
    return changeDestination(context, {
      mapping: mappings[0],
      destPortId: port.id,
      isPreviousPortFaulty,
    });
  }

  it('stores the new destination', async () => {
    const cutover = await createTestCutover(['failed']);
    const sparePort = cutover.target.ports[1];

    await changePort(cutover, sparePort);

    expect(await readRows(cutover.context, 'mappings')).toMatchObject([
      { destPortId: sparePort.id },
    ]);
  });

  it.each([
    [true, [{ label: 'Te1/0/1' }]],
    [false, []],
  ])('marks the previous port faulty only on request (%s)', async (isFaulty, expectedPorts) => {
    const cutover = await createTestCutover(['failed']);

    await changePort(cutover, cutover.target.ports[1], isFaulty);

    const ports = await readRows(cutover.context, 'ports');
    expect(ports.filter((port) => port.isFaulty)).toMatchObject(expectedPorts);
  });

  it('rejects the destination of another mapping', async () => {
    const cutover = await createTestCutover(['failed', 'mapped']);

    await expect(changePort(cutover, cutover.target.ports[1])).rejects.toThrow(
      'Port already mapped from old-1 Gi1/0/2',
    );
  });
});

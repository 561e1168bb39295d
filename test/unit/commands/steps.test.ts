import { addStandardSteps, copySteps, generateSteps } from '@/lib/commands/addSteps';
import {
  createStep,
  deleteAllSteps,
  deleteStep,
  moveStep,
  setStepMappings,
  updateStep,
} from '@/lib/commands/steps';
import { listSteps } from '@/lib/queries/steps';
import {
  insertDevice,
  insertHops,
  insertPlan,
  insertStep,
  updateRecord,
} from '@/test/factories/records';
import {
  createTestProject,
  readLastAuditEntry,
  readRows,
  setProjectStatus,
} from '@/test/factories/store';

async function createTestChecklist(titles, mappingStates = ['mapped', 'mapped']) {
  const context = await createTestProject();
  const { mappings } = await insertPlan(context, mappingStates);
  const steps = [];
  for (const title of titles) steps.push(await insertStep(context, { title }));
  return { context, mappings, steps };
}

function readSteps(context) {
  return listSteps(context.database, context.projectId);
}

async function readOutline(context) {
  return (await readSteps(context)).map((step) => `${step.order} ${step.title}`);
}

describe('editing', () => {
  it('appends a step during a cutover', async () => {
    const { context } = await createTestChecklist(['A']);
    await setProjectStatus(context, 'in_cutover');

    await createStep(context, { title: ' B ' });

    expect(await readOutline(context)).toEqual(['1 A', '2 B']);
  });

  it('rejects a blank title', async () => {
    const { context } = await createTestChecklist([]);

    await expect(createStep(context, { title: ' ' })).rejects.toThrow('Enter a title.');
  });

  it('audits only the fields that changed', async () => {
    const { context, steps } = await createTestChecklist(['A']);

    await updateStep(context, { stepId: steps[0].id, title: 'A', notes: 'Call the desk' });

    expect((await readLastAuditEntry(context)).payload.values).toEqual({ notes: 'Call the desk' });
  });

  it('replaces the linked mappings', async () => {
    const { context, mappings } = await createTestChecklist([]);
    const step = await insertStep(context, { mappingIds: [mappings[0].id] });

    await setStepMappings(context, { stepId: step.id, mappingIds: [mappings[1].id] });

    expect(await readRows(context, 'stepMappings')).toMatchObject([{ mappingId: mappings[1].id }]);
  });

  it('refuses to link a mapping of another project', async () => {
    const { context, mappings } = await createTestChecklist([]);
    const otherContext = await createTestProject({ name: 'Clinic' }, context);

    const result = createStep(otherContext, { title: 'A', mappingIds: [mappings[0].id] });

    await expect(result).rejects.toMatchObject({ errorCode: 'not_found' });
  });
});

describe('arranging', () => {
  it.each([
    { index: 0, order: 3, expected: ['1 B', '2 C', '3 A', '4 D'] },
    { index: 3, order: 1, expected: ['1 D', '2 A', '3 B', '4 C'] },
    { index: 2, order: 4, expected: ['1 A', '2 B', '3 D', '4 C'] },
    { index: 1, order: 2, expected: ['1 A', '2 B', '3 C', '4 D'] },
  ])('moves the step at index $index to position $order', async ({ index, order, expected }) => {
    const { context, steps } = await createTestChecklist(['A', 'B', 'C', 'D']);

    await moveStep(context, { stepId: steps[index].id, order });

    expect(await readOutline(context)).toEqual(expected);
  });

  it.each([0, 3, 1.5, NaN])('rejects the position %d', async (order) => {
    const { context, steps } = await createTestChecklist(['A', 'B']);

    await expect(moveStep(context, { stepId: steps[0].id, order })).rejects.toThrow(
      'Use a position from 1 to 2.',
    );
  });

  it('renumbers the steps after a deleted one', async () => {
    const { context, steps } = await createTestChecklist(['A', 'B', 'C']);

    await deleteStep(context, steps[1].id);

    expect(await readOutline(context)).toEqual(['1 A', '2 C']);
  });

  it('deletes all steps of one project only', async () => {
    const { context } = await createTestChecklist(['A']);
    const otherContext = await createTestProject({ name: 'Clinic' }, context);
    await insertStep(otherContext, { title: 'B' });

    await deleteAllSteps(context);

    expect([await readOutline(context), await readOutline(otherContext)]).toEqual([[], ['1 B']]);
  });

  it.each([
    ['moveStep', (context, stepId) => moveStep(context, { stepId, order: 2 })],
    ['deleteStep', deleteStep],
    ['deleteAllSteps', deleteAllSteps],
  ])('rejects %s during a cutover', async (_name, runCommand) => {
    const { context, steps } = await createTestChecklist(['A', 'B']);
    await setProjectStatus(context, 'in_cutover');

    await expect(runCommand(context, steps[0].id)).rejects.toMatchObject({
      errorCode: 'invalid_state',
    });
  });
});

describe('generateSteps', () => {
  it('skips mappings that are linked, unselected or without a destination', async () => {
    const { context, mappings } = await createTestChecklist(
      [],
      ['mapped', 'unmapped', 'mapped', 'mapped'],
    );
    await insertStep(context, { title: 'A', mappingIds: [mappings[0].id] });
    const mappingIds = mappings.slice(0, 3).map((mapping) => mapping.id);

    await generateSteps(context, { grouping: 'mapping', mappingIds });

    expect(await readOutline(context)).toEqual(['1 A', '2 Move old-1 Gi1/0/3 → new-1 Te1/0/3']);
  });

  it('takes the panel from the cable path', async () => {
    const {
      context,
      mappings: [mapping],
    } = await createTestChecklist([], ['mapped']);
    const panel = await insertDevice(context, { type: 'patch_panel', name: 'PP-A' });
    await insertHops(context, mapping.id, [
      { portId: mapping.sourcePortId },
      { portId: panel.ports[0].id },
    ]);

    await generateSteps(context, { grouping: 'panel' });

    expect(await readSteps(context)).toMatchObject([{ title: 'Move panel PP-A', linkedCount: 1 }]);
  });

  it.each([
    ['planning', 6],
    ['in_cutover', 10],
  ])('in a standard checklist with status %s, inserts at position %d', async (status, order) => {
    const { context } = await createTestChecklist([]);
    await addStandardSteps(context);
    await setProjectStatus(context, status);

    await generateSteps(context, { grouping: 'switch' });

    expect(await readOutline(context)).toContain(`${order} Move old-1 cables`);
  });
});

describe('addStandardSteps', () => {
  it('surrounds the existing steps', async () => {
    const { context } = await createTestChecklist(['A']);

    await addStandardSteps(context);

    expect((await readOutline(context)).slice(4, 7)).toEqual([
      '5 Move the uplinks first',
      '6 A',
      '7 Check links against the baseline',
    ]);
  });

  it('links the uplinks to the uplink step', async () => {
    const { context, mappings } = await createTestChecklist([]);
    await updateRecord(context, 'ports', mappings[1].sourcePortId, { isUplink: true });

    await addStandardSteps(context);

    expect((await readSteps(context))[4]).toMatchObject({
      title: 'Move the uplinks first',
      linkedCount: 1,
    });
  });

  it('adds nothing a second time', async () => {
    const { context } = await createTestChecklist([]);
    await addStandardSteps(context);

    expect(await addStandardSteps(context)).toBe(0);
  });
});

describe('copySteps', () => {
  it('copies titles and notes without progress or cables', async () => {
    const { context, mappings } = await createTestChecklist([]);
    const text = { title: 'A', notes: 'Call the desk' };
    await insertStep(context, { ...text, state: 'done', mappingIds: [mappings[0].id] });
    const otherContext = await createTestProject({ name: 'Clinic' }, context);

    await copySteps(otherContext, context.projectId);

    expect(await readSteps(otherContext)).toMatchObject([
      { ...text, state: 'pending', linkedCount: 0 },
    ]);
  });
});

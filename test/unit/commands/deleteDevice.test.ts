import { rollBackMappings } from '@/lib/commands/cutover';
import { deleteDevice } from '@/lib/commands/deleteDevice';
import { getDeviceDependents } from '@/lib/queries/deviceDependents';
import { describeDeletion } from '@/lib/rules/devices/deviceDeletion';
import { createTestCutover } from '@/test/factories/cutover';
import {
  insertDevice,
  insertHops,
  insertIssue,
  insertPhoto,
  insertPlan,
  insertStep,
} from '@/test/factories/records';
import { createTestProject, readRows } from '@/test/factories/store';

/** One cable in `state`, through a panel, and one unmapped port. */
async function createCabledProject(state = 'mapped') {
  const context = await createTestProject();
  const { current, target, mappings } = await insertPlan(context, [state, 'unmapped']);
  const panel = await insertDevice(context, { name: 'PP-A', type: 'patch_panel' });
  await insertHops(context, mappings[0].id, [
    { portId: panel.ports[0].id },
    { portId: current.ports[0].id },
  ]);
  return { context, mapping: mappings[0], devices: { current, target, panel } };
}

it.each([
  ['current', 'moved'],
  ['target', 'verified'],
  ['panel', 'failed'],
])('refuses to delete the %s device of a %s cable', async (deviceKey, state) => {
  const { context, devices } = await createCabledProject(state);

  await expect(deleteDevice(context, devices[deviceKey].id)).rejects.toThrow(
    'The cable from old-1 Gi1/0/1 has been moved.',
  );
});

it.each([
  ['current', 'Deleted with it: 2 ports, 1 mapping, 1 cable path, 1 photo.'],
  ['target', 'Deleted with it: 4 ports. 1 source port will be unmapped.'],
  ['panel', 'Deleted with it: 1 port. 1 cable path will be broken.'],
])('counts what goes with the %s device', async (deviceKey, expectedText) => {
  const { context, mapping, devices } = await createCabledProject();
  await insertPhoto(context, { ownerType: 'mapping', ownerId: mapping.id });

  const dependents = await getDeviceDependents(
    context.database,
    context.projectId,
    devices[deviceKey].id,
  );

  expect(describeDeletion(dependents)).toContain(expectedText);
});

it('deletes the mappings of a current switch', async () => {
  const { context, devices } = await createCabledProject();

  await deleteDevice(context, devices.current.id);

  expect(await readRows(context, 'mappings')).toEqual([]);
});

it.each(['mapped', 'rolled_back'])(
  'unmaps a %s source when its target is deleted',
  async (state) => {
    const { context, devices } = await createCabledProject(state);

    await deleteDevice(context, devices.target.id);

    const [mapping] = await readRows(context, 'mappings');
    expect(mapping).toMatchObject({ state: 'unmapped', destPortId: null });
  },
);

it('unlinks a source from its step when its target is deleted', async () => {
  const { context, mapping, devices } = await createCabledProject();
  await insertStep(context, { mappingIds: [mapping.id] });

  await deleteDevice(context, devices.target.id);

  expect(await readRows(context, 'stepMappings')).toEqual([]);
});

it('leaves a hop without a port when its panel is deleted', async () => {
  const { context, devices } = await createCabledProject();

  await deleteDevice(context, devices.panel.id);

  const [hop] = await readRows(context, 'cableHops');
  expect(hop.portId).toBeNull();
});

it('keeps an issue with the label of the deleted device', async () => {
  const { context, devices } = await createCabledProject();
  await insertIssue(context, {
    targetType: 'device',
    targetId: devices.panel.id,
    targetLabel: 'PP-A',
  });

  await deleteDevice(context, devices.panel.id);

  expect(await readRows(context, 'issues')).toMatchObject([
    { targetId: null, targetLabel: 'PP-A' },
  ]);
});

it('keeps a rollback with the label of the deleted mapping', async () => {
  const { context, current, mappings } = await createTestCutover(['moved']);
  await rollBackMappings(context, { mappings, reason: 'No link' });

  await deleteDevice(context, current.id);

  expect(await readRows(context, 'rollbacks')).toMatchObject([
    { mappingId: null, mappingLabel: 'old-1 Gi1/0/1 → new-1 Te1/0/1' },
  ]);
});

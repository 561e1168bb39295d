import {
  getCheckPrerequisites,
  getVerificationPlan,
  listTargetSwitchProgress,
} from '@/lib/queries/verification';
import { insertDevice, insertHops, insertPlan, updateRecord } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';

describe('getVerificationPlan', () => {
  it.each([
    ['planned', { plannedVlan: '10', baselineVlan: '20' }, '10'],
    ['baseline', { plannedVlan: null, baselineVlan: '20' }, '20'],
    ['recorded', { plannedVlan: null, baselineVlan: null }, '30'],
  ])(
    'expects the %s VLAN given %j',
    async (_origin, { plannedVlan, baselineVlan }, expectedVlan) => {
      const context = await createTestProject();
      const { current, target } = await insertPlan(context, ['mapped']);
      await updateRecord(context, 'ports', current.ports[0].id, { baselineVlan, vlan: '30' });
      await updateRecord(context, 'ports', target.ports[0].id, { vlan: plannedVlan });

      const plan = await getVerificationPlan(context.database, context.projectId);

      expect(plan.mappings).toMatchObject([{ expectedVlan }]);
    },
  );

  it('names a cable after the endpoint of its path', async () => {
    const context = await createTestProject();
    const { mappings } = await insertPlan(context, ['mapped']);
    const printer = await insertDevice(context, { type: 'endpoint', name: 'Printer 3E' });
    await insertHops(context, mappings[0].id, [{ portId: printer.ports[0].id }]);

    const plan = await getVerificationPlan(context.database, context.projectId);

    expect(plan.mappings).toMatchObject([{ endpointName: 'Printer 3E' }]);
  });

  it('reads nothing of another project', async () => {
    const otherProject = await createTestProject();
    await insertPlan(otherProject, ['mapped']);
    const { database, projectId } = await createTestProject({}, otherProject);

    expect(await getVerificationPlan(database, projectId)).toEqual({
      switches: [],
      targetUplinks: [],
      mappings: [],
    });
  });
});

describe('listTargetSwitchProgress', () => {
  it('counts the mappings of each target switch by state', async () => {
    const context = await createTestProject();
    await insertPlan(context, ['moved', 'verified', 'unmapped']);

    expect(await listTargetSwitchProgress(context.database, context.projectId)).toMatchObject([
      { name: 'new-1', counts: { moved: 1, verified: 1, withDestination: 2 } },
    ]);
  });
});

describe('getCheckPrerequisites', () => {
  it('reports a plan without a baseline', async () => {
    const context = await createTestProject();
    await insertPlan(context, ['mapped']);

    expect(await getCheckPrerequisites(context.database, context.projectId)).toEqual({
      hasDestinations: true,
      hasBaselineMacs: false,
    });
  });
});

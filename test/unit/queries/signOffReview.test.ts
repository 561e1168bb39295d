import { startCutover } from '@/lib/commands/projects';
import { getSignOffReview } from '@/lib/queries/signOffReview';
import { alterDatabase } from '@/test/factories/auditLog';
import {
  insertHops,
  insertIssue,
  insertPlan,
  insertStep,
  updateRecord,
} from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';

const BEFORE_CUTOVER = '2027-01-10T12:00:00.000Z';
const DURING_CUTOVER = '2027-01-16T23:00:00.000Z';

/** A cutover with one verified cable and one spare port. */
async function createFinishedCutover() {
  const context = await createTestProject();
  const { mappings } = await insertPlan(context, ['verified', 'unmapped']);
  await startCutover(context);
  return { ...context, cable: mappings[0], spare: mappings[1] };
}

function getReview(context) {
  return getSignOffReview(context.database, context.crypto, context.projectId);
}

function listMessages(findings) {
  return findings.map((finding) => finding.message);
}

it('finds nothing in a finished cutover', async () => {
  const review = await getReview(await createFinishedCutover());

  expect(review).toMatchObject({ blockerCount: 0, blockers: [], warnings: [] });
});

describe('blockers', () => {
  it.each([
    ['mapped', '1 cable has not been moved'],
    ['moved', '1 moved cable is not verified'],
    ['failed', '1 cable failed verification'],
    ['rolled_back', '1 cable was rolled back'],
  ])('links a %s mapping to the port map with that filter', async (state, message) => {
    const context = await createFinishedCutover();
    await updateRecord(context, 'mappings', context.cable.id, { state });

    expect((await getReview(context)).blockers).toMatchObject([
      { message, link: { screen: 'PortMap', params: { stateFilter: state } } },
    ]);
  });

  it.each([
    [false, 1],
    [true, 0],
  ])(
    'counts an unmapped port in use with isExcluded %s as %i',
    async (isExcluded, expectedCount) => {
      const context = await createFinishedCutover();
      await updateRecord(context, 'ports', context.spare.sourcePortId, { linkState: 'up' });
      await updateRecord(context, 'mappings', context.spare.id, { isExcluded });

      expect((await getReview(context)).blockerCount).toBe(expectedCount);
    },
  );

  it.each([
    ['open', 'critical', 1],
    ['open', 'high', 0],
    ['resolved', 'critical', 0],
  ])('counts an issue that is %s and %s as %i', async (status, severity, expectedCount) => {
    const context = await createFinishedCutover();
    await insertIssue(context, { status, severity });

    expect((await getReview(context)).blockerCount).toBe(expectedCount);
  });
});

describe('warnings', () => {
  it('warns that a new project has no mappings and no cutover', async () => {
    const { warnings } = await getReview(await createTestProject());

    expect(listMessages(warnings)).toEqual(['No port is mapped', 'The cutover was never started']);
  });

  it.each([
    ['1 step is unfinished', (context) => insertStep(context, { state: 'failed' })],
    [
      '1 VLAN or speed mismatch',
      async (context) => {
        await updateRecord(context, 'ports', context.cable.sourcePortId, { vlan: '10' });
        await updateRecord(context, 'ports', context.cable.destPortId, { vlan: '20' });
      },
    ],
    [
      '1 cable path is broken',
      (context) => insertHops(context, context.cable.id, [{ portId: null }]),
    ],
    [
      'Integrity broken at #2',
      (context) => alterDatabase(context, 'DELETE FROM auditEntries WHERE seq = 2'),
    ],
    [
      '1 verified cable failed a later switch check',
      (context) => updateRecord(context, 'mappings', context.cable.id, { verdict: 'link_down' }),
    ],
    [
      '1 critical issue was downgraded during the cutover',
      (context) => insertIssue(context, { downgradedAt: DURING_CUTOVER }),
    ],
    [
      '1 port was marked Not moving during the cutover',
      (context) =>
        updateRecord(context, 'mappings', context.spare.id, {
          isExcluded: true,
          excludedAt: DURING_CUTOVER,
        }),
    ],
  ])('warns "%s"', async (expectedMessage, arrangeProject) => {
    const context = await createFinishedCutover();
    await arrangeProject(context);

    expect(listMessages((await getReview(context)).warnings)).toEqual([expectedMessage]);
  });

  it('links the ports marked Not moving to the port map with that filter', async () => {
    const context = await createFinishedCutover();
    await updateRecord(context, 'mappings', context.spare.id, {
      isExcluded: true,
      excludedAt: DURING_CUTOVER,
    });

    const [{ link }] = (await getReview(context)).warnings;

    expect(link).toEqual({ screen: 'PortMap', params: { stateFilter: 'excluded' } });
  });

  it.each([
    [
      'a skipped step',
      (context) => insertStep(context, { state: 'skipped', reason: 'Not needed' }),
    ],
    [
      'a downgrade during planning',
      (context) => insertIssue(context, { downgradedAt: BEFORE_CUTOVER }),
    ],
    [
      'an exclusion during planning',
      (context) =>
        updateRecord(context, 'mappings', context.spare.id, {
          isExcluded: true,
          excludedAt: BEFORE_CUTOVER,
        }),
    ],
  ])('does not warn about %s', async (_case, arrangeProject) => {
    const context = await createFinishedCutover();
    await arrangeProject(context);

    expect((await getReview(context)).warnings).toEqual([]);
  });
});

import { setProjectArchived, startCutover } from '@/lib/commands/projects';
import { reopenProject, signOffProject } from '@/lib/commands/signOff';
import { getProject } from '@/lib/queries/projects';
import { listEarlierSignatures } from '@/lib/queries/signatures';
import { insertIssue, insertPlan } from '@/test/factories/records';
import { createTestProject, readLastAuditEntry } from '@/test/factories/store';
import { TEST_START_TIME } from '@/test/fakes/services';

const SIGNATURE = { signedBy: 'Site manager' };
const REOPENING = { reason: 'One more desk' };

function readProject(context) {
  return getProject(context.database, context.projectId);
}

async function createSignedProject() {
  const context = await createTestProject();
  await signOffProject(context, SIGNATURE);
  return context;
}

describe('signOffProject', () => {
  it('stores the trimmed signer and the time', async () => {
    const context = await createTestProject();

    await signOffProject(context, { signedBy: '  Site manager ' });

    expect(await readProject(context)).toMatchObject({
      status: 'signed_off',
      signedBy: 'Site manager',
      signedAt: TEST_START_TIME,
    });
  });

  it('rejects a blank signer', async () => {
    const signing = signOffProject(await createTestProject(), { signedBy: ' ' });

    await expect(signing).rejects.toMatchObject({ fieldName: 'signedBy' });
  });

  it.each([undefined, '', '  \n'])(
    'rejects the override reason %j while there is a blocker',
    async (overrideReason) => {
      const context = await createTestProject();
      await insertIssue(context, { severity: 'critical' });

      const signing = signOffProject(context, { ...SIGNATURE, overrideReason });

      await expect(signing).rejects.toMatchObject({ fieldName: 'overrideReason' });
    },
  );

  it('rejects an input without the overrideReason key while there is a blocker', async () => {
    const context = await createTestProject();
    await insertPlan(context, ['moved']);

    await expect(signOffProject(context, SIGNATURE)).rejects.toMatchObject({
      fieldName: 'overrideReason',
    });
  });

  it('records the blockers that an override accepts', async () => {
    const context = await createTestProject();
    await insertPlan(context, ['mapped', 'failed', 'mapped']);

    await signOffProject(context, { ...SIGNATURE, overrideReason: 'Agreed with the client' });

    expect((await readLastAuditEntry(context)).payload).toMatchObject({
      summary: 'Signed off by Site manager, overriding 3 blockers',
      values: {
        overrideReason: 'Agreed with the client',
        blockers: '1 cable failed verification; 2 cables have not been moved',
      },
    });
  });

  it('stores no override when nothing blocks', async () => {
    const context = await createTestProject();

    await signOffProject(context, { ...SIGNATURE, overrideReason: 'Typed before the last fix' });

    expect((await readProject(context)).overrideReason).toBeNull();
  });

  it('rejects a second signature', async () => {
    const signing = signOffProject(await createSignedProject(), { signedBy: 'Someone else' });

    await expect(signing).rejects.toMatchObject({ errorCode: 'read_only' });
  });
});

describe('reopenProject', () => {
  it('returns to planning, without the signature, if the cutover never started', async () => {
    const context = await createSignedProject();

    await reopenProject(context, REOPENING);

    expect(await readProject(context)).toMatchObject({
      status: 'planning',
      signedBy: null,
      signedAt: null,
    });
  });

  it('returns to the cutover if it had started', async () => {
    const context = await createTestProject();
    await startCutover(context);
    await signOffProject(context, SIGNATURE);

    await reopenProject(context, REOPENING);

    expect((await readProject(context)).status).toBe('in_cutover');
  });

  it('keeps the withdrawn signature apart from the current one', async () => {
    const context = await createSignedProject();
    await reopenProject(context, REOPENING);

    await signOffProject(context, { signedBy: 'Second signer' });

    expect(await listEarlierSignatures(context.database, context.projectId)).toMatchObject([
      { signOff: { values: SIGNATURE }, reopening: { values: REOPENING } },
    ]);
  });

  it('rejects a blank reason', async () => {
    const reopening = reopenProject(await createSignedProject(), { reason: ' ' });

    await expect(reopening).rejects.toThrow('Enter a reason.');
  });

  it('rejects a project that is not signed off', async () => {
    const reopening = reopenProject(await createTestProject(), REOPENING);

    await expect(reopening).rejects.toMatchObject({ errorCode: 'invalid_state' });
  });

  it('rejects an archived project', async () => {
    const context = await createSignedProject();
    await setProjectArchived(context, true);

    await expect(reopenProject(context, REOPENING)).rejects.toThrow('This project is archived.');
  });
});

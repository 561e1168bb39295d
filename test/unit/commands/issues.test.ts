import { createIssue, setIssueStatus, updateIssue } from '@/lib/commands/issues';
import { insertDevice, insertIssue, insertPlan, insertStep } from '@/test/factories/records';
import {
  createTestProject,
  readLastAuditEntry,
  readRows,
  setProjectStatus,
} from '@/test/factories/store';
import { TEST_START_TIME } from '@/test/fakes/services';

const INPUT = { title: 'No link on door controller', severity: 'medium' };
const PHOTO_URIS = ['file:///camera/1.heic', 'file:///camera/2.heic'];
const EARLIER_TIME = '2027-01-15T09:00:00.000Z';

let context;

beforeEach(async () => {
  context = await createTestProject();
});

describe('createIssue', () => {
  it('stores an open issue with trimmed text', async () => {
    await createIssue(context, { title: ' Bent latch ', description: ' ', severity: 'low' });

    expect(await readRows(context, 'issues')).toMatchObject([
      { title: 'Bent latch', description: null, status: 'open', targetType: 'none' },
    ]);
  });

  it.each([
    [{ title: '  ' }, 'Enter a title.'],
    [{ title: 'x'.repeat(201) }, 'Use at most 200 characters.'],
    [{ description: 'x'.repeat(10_001) }, 'Use at most 10,000 characters.'],
    [{ severity: 'urgent' }, 'Choose a severity.'],
  ])('rejects invalid input %#', async (fields, message) => {
    await expect(createIssue(context, { ...INPUT, ...fields })).rejects.toThrow(message);
  });

  it.each([
    ['mapping', 'old-1 Gi1/0/1'],
    ['device', 'new-1'],
    ['step', 'Move panel A'],
  ])('stores the label of a linked %s', async (targetType, targetLabel) => {
    const { mappings, target } = await insertPlan(context, ['mapped']);
    const records = { mapping: mappings[0], device: target, step: await insertStep(context) };

    await createIssue(context, {
      ...INPUT,
      target: { targetType, targetId: records[targetType].id },
    });

    expect(await readRows(context, 'issues')).toMatchObject([{ targetType, targetLabel }]);
  });

  it('rejects a link to a record of another project', async () => {
    const device = await insertDevice(await createTestProject({}, context));
    const target = { targetType: 'device', targetId: device.id };

    await expect(createIssue(context, { ...INPUT, target })).rejects.toThrow(
      'This device no longer exists.',
    );
  });

  it('lists the issue and its linked record in the audit entry', async () => {
    const device = await insertDevice(context);

    await createIssue(context, { ...INPUT, target: { targetType: 'device', targetId: device.id } });

    const { payload } = await readLastAuditEntry(context);
    expect(payload.records.map((record) => record.label)).toEqual([INPUT.title, 'old-1']);
  });

  it('stores the photos picked before the issue existed', async () => {
    const issue = await createIssue(context, { ...INPUT, photoUris: PHOTO_URIS });

    const owner = { ownerType: 'issue', ownerId: issue.id };
    expect(await readRows(context, 'photos')).toMatchObject([owner, owner]);
  });

  it('stores nothing when the second photo fails', async () => {
    const { encodeJpeg } = context.imageEncoder;
    encodeJpeg
      .mockImplementationOnce(encodeJpeg.getMockImplementation())
      .mockRejectedValueOnce(new Error('Decoding failed'));

    await expect(createIssue(context, { ...INPUT, photoUris: PHOTO_URIS })).rejects.toThrow();

    expect(await readRows(context, 'issues')).toEqual([]);
    expect(context.fileStore.files.size).toBe(0);
  });
});

describe('updateIssue', () => {
  it.each([
    { from: 'critical', to: 'high', stored: null, expected: TEST_START_TIME },
    { from: 'high', to: 'low', stored: null, expected: null },
    { from: 'high', to: 'low', stored: EARLIER_TIME, expected: EARLIER_TIME },
    { from: 'high', to: 'critical', stored: EARLIER_TIME, expected: null },
  ])(
    'from $from to $to, changes downgradedAt $stored to $expected',
    async ({ from, to, stored, expected }) => {
      const issue = await insertIssue(context, { severity: from, downgradedAt: stored });

      await updateIssue(context, { ...INPUT, issueId: issue.id, severity: to });

      expect(await readRows(context, 'issues')).toMatchObject([{ downgradedAt: expected }]);
    },
  );

  it('audits only the changed fields', async () => {
    const issue = await insertIssue(context, INPUT);

    await updateIssue(context, { ...INPUT, issueId: issue.id, severity: 'high' });

    const { payload } = await readLastAuditEntry(context);
    expect([payload.before, payload.values]).toEqual([
      { severity: 'medium' },
      { severity: 'high' },
    ]);
  });

  it('writes no audit entry for a save without a change', async () => {
    const issue = await insertIssue(context, INPUT);

    await updateIssue(context, { ...INPUT, issueId: issue.id });

    expect(await readRows(context, 'auditEntries')).toHaveLength(1);
  });

  it('adds photos when no field changed', async () => {
    const issue = await insertIssue(context, INPUT);

    await updateIssue(context, { ...INPUT, issueId: issue.id, photoUris: PHOTO_URIS });

    expect(await readRows(context, 'photos')).toHaveLength(2);
  });

  it('removes a link', async () => {
    const step = await insertStep(context);
    const issue = await insertIssue(context, {
      targetType: 'step',
      targetId: step.id,
      targetLabel: step.title,
    });

    await updateIssue(context, { ...INPUT, issueId: issue.id, target: null });

    expect(await readRows(context, 'issues')).toMatchObject([
      { targetType: 'none', targetId: null, targetLabel: null },
    ]);
  });

  it('keeps the label of a deleted target', async () => {
    const issue = await insertIssue(context, { targetType: 'device', targetLabel: 'old-9' });

    await updateIssue(context, { ...INPUT, issueId: issue.id, severity: 'low' });

    expect(await readRows(context, 'issues')).toMatchObject([{ targetLabel: 'old-9' }]);
  });
});

describe('setIssueStatus', () => {
  it.each([
    ['open', 'resolved', TEST_START_TIME],
    ['resolved', 'open', null],
  ])('changes %s to %s', async (storedStatus, status, resolvedAt) => {
    const issue = await insertIssue(context, { status: storedStatus });

    await setIssueStatus(context, { issueId: issue.id, status });

    expect(await readRows(context, 'issues')).toMatchObject([{ status, resolvedAt }]);
  });

  it('rejects a repeated command', async () => {
    const issue = await insertIssue(context, { status: 'resolved' });

    await expect(
      setIssueStatus(context, { issueId: issue.id, status: 'resolved' }),
    ).rejects.toThrow('This issue is already resolved.');
  });

  it('rejects a change in a signed-off project', async () => {
    const issue = await insertIssue(context);
    await setProjectStatus(context, 'signed_off');

    await expect(
      setIssueStatus(context, { issueId: issue.id, status: 'resolved' }),
    ).rejects.toMatchObject({ errorCode: 'read_only' });
  });
});

import { getIssue, getIssueCounts, listIssues } from '@/lib/queries/issues';
import { listIssueTargetOptions } from '@/lib/queries/issueTargetOptions';
import {
  insertDevice,
  insertIssue,
  insertPlan,
  insertStep,
  updateRecord,
} from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';

let context;

beforeEach(async () => {
  context = await createTestProject();
});

describe('with several issues', () => {
  async function listTitles(filter?, page?) {
    const issues = await listIssues(context.database, context.projectId, filter, page);
    return issues.map((issue) => issue.title);
  }

  beforeEach(async () => {
    await insertIssue(context, { title: 'Fan', severity: 'critical', status: 'resolved' });
    await insertIssue(context, { title: 'Uplink', severity: 'critical' });
    await insertIssue(context, { title: 'Label', severity: 'low', description: 'Büro 100%' });
    await insertIssue(context, { title: 'Latch', severity: 'high' });
    await insertIssue(await createTestProject({}, context), { title: 'Other project' });
  });

  it('lists open issues by descending severity, then resolved ones', async () => {
    expect(await listTitles()).toEqual(['Uplink', 'Latch', 'Label', 'Fan']);
  });

  it.each([
    [{ status: 'resolved' }, ['Fan']],
    [{ severity: 'critical' }, ['Uplink', 'Fan']],
    [{ status: 'open', severity: 'critical' }, ['Uplink']],
    [{ searchText: 'BÜRO lab' }, ['Label']],
    [{ searchText: '%' }, ['Label']],
  ])('filters by %j', async (filter, expectedTitles) => {
    expect(await listTitles(filter)).toEqual(expectedTitles);
  });

  it('returns one page', async () => {
    expect(await listTitles({}, { offset: 1, limit: 2 })).toEqual(['Latch', 'Label']);
  });

  it('counts issues by status', async () => {
    expect(await getIssueCounts(context.database, context.projectId)).toEqual({
      open: 3,
      openCritical: 1,
      resolved: 1,
    });
  });
});

describe('with a linked issue', () => {
  let device;
  let issue;

  beforeEach(async () => {
    device = await insertDevice(context);
    issue = await insertIssue(context, {
      targetType: 'device',
      targetId: device.id,
      targetLabel: device.name,
    });
  });

  it('returns the current label of a renamed target', async () => {
    await updateRecord(context, 'devices', device.id, { name: 'idf3-old' });

    expect(await getIssue(context.database, context.projectId, issue.id)).toMatchObject({
      targetLabel: 'idf3-old',
    });
  });

  it('returns the stored label of a deleted target', async () => {
    await context.database.deleteFrom('devices').execute();

    expect(await getIssue(context.database, context.projectId, issue.id)).toMatchObject({
      targetId: null,
      targetLabel: 'old-1',
    });
  });
});

it.each([
  ['mapping', 'gi1/0/2', 'old-1 Gi1/0/2'],
  ['device', 'NEW', 'new-1'],
  ['step', 'panel', 'Move panel A'],
])('finds a %s to link by "%s"', async (targetType, searchText, label) => {
  await insertPlan(context, ['mapped', 'mapped']);
  await insertStep(context, { title: 'Move panel A' });
  await insertStep(context, { title: 'Back up' });

  const options = await listIssueTargetOptions(
    context.database,
    context.projectId,
    { targetType, searchText },
    { offset: 0, limit: 10 },
  );

  expect(options).toMatchObject([{ label }]);
});

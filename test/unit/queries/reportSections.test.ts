import { getReportSectionCounts } from '@/lib/queries/reportSections';
import { insertDevice, insertIssue, insertPlan, insertStep } from '@/test/factories/records';
import { createTestProject } from '@/test/factories/store';

it('counts the items of each section in one project', async () => {
  const context = await createTestProject();
  await insertPlan(context, ['mapped', 'mapped', 'unmapped', 'verified']);
  await insertDevice(context, { name: 'PP-A', type: 'patch_panel' });
  await insertStep(context);
  await insertIssue(await createTestProject({ name: 'Annex' }, context));

  expect(await getReportSectionCounts(context.database, context.projectId)).toEqual({
    summary: 3,
    comparison: 2,
    portMap: 4,
    checklist: 1,
    issues: 0,
    rollbacks: 0,
    photos: 0,
    audit: 1,
  });
});

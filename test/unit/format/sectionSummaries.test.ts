import { describeSections } from '@/lib/format/sectionSummaries';
import { getProjectOverview } from '@/lib/queries/projectOverview';
import { getProject } from '@/lib/queries/projects';
import { createTestProject } from '@/test/factories/store';

async function describeEmptyProject(projectFields = {}) {
  const { database, projectId, clock } = await createTestProject();
  return describeSections({
    project: { ...(await getProject(database, projectId)), ...projectFields },
    overview: await getProjectOverview(database, projectId),
    reviewCount: 0,
    blockerCount: 0,
    now: clock.getNow(),
  });
}

it('says that a project without issues has none open', async () => {
  const summaries = await describeEmptyProject();

  expect(summaries.Issues).toBe('None open');
});

it.each([
  [{ status: 'planning' }, 'Not started'],
  [{ status: 'in_cutover' }, 'In progress'],
  [{ status: 'in_cutover', archived: true }, 'Closed'],
  [{ status: 'signed_off' }, 'Closed'],
])('describes the cutover of a project with %j as "%s"', async (projectFields, expected) => {
  const summaries = await describeEmptyProject(projectFields);

  expect(summaries.Cutover).toBe(expected);
});

import type { Database } from '@/lib/database/schema';
import { requireRecord } from '@/lib/errors';
import { groupBy } from '@/lib/rules/groupBy';
import { sumMappingCounts, type MappingCounts } from '@/lib/rules/progress';
import type { Project } from '@/types/entities';

export interface ProjectListItem {
  project: Project;
  counts: MappingCounts;
}

export function findProject(database: Database, projectId: string): Promise<Project | undefined> {
  return database.selectFrom('projects').selectAll().where('id', '=', projectId).executeTakeFirst();
}

export async function getProject(database: Database, projectId: string): Promise<Project> {
  return requireRecord(await findProject(database, projectId), 'project');
}

/** Lists all projects: those in cutover, then in planning, then signed off; newest first in each. */
export async function listProjects(database: Database): Promise<ProjectListItem[]> {
  const projects = await database
    .selectFrom('projects')
    .selectAll()
    .orderBy((builder) => builder('status', '=', 'in_cutover'), 'desc')
    .orderBy((builder) => builder('status', '=', 'planning'), 'desc')
    .orderBy('createdAt', 'desc')
    .execute();
  const countGroups = await database
    .selectFrom('mappings')
    .select(({ fn }) => ['projectId', 'state', 'isExcluded', fn.countAll<number>().as('count')])
    .groupBy(['projectId', 'state', 'isExcluded'])
    .execute();
  const countGroupsByProjectId = groupBy(countGroups, (group) => group.projectId);
  return projects.map((project) => ({
    project,
    counts: sumMappingCounts(countGroupsByProjectId.get(project.id) ?? []),
  }));
}

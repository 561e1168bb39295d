import { AppError } from '@/lib/errors';
import { getProject } from '@/lib/queries/projects';
import { GENESIS_HASH } from '@/lib/rules/auditChain';
import { parseInput } from '@/lib/rules/inputSchemas';
import { getProjectPhotoDirectory } from '@/lib/rules/photoPaths';
import { createCopyName, projectInputSchema, type ProjectInput } from '@/lib/rules/projects';
import type { Project } from '@/types/entities';

import { appendAuditEntry } from './appendAuditEntry';
import { changeProjectFields } from './changeProjectFields';
import type { ProjectContext, StoreContext } from './context';
import { runProjectCommand } from './runProjectCommand';

/** Creates a project with the first entry of its audit chain. */
export async function createProject(
  { database, crypto, clock }: StoreContext,
  input: ProjectInput,
): Promise<Project> {
  const fields = parseInput(projectInputSchema, input);
  const now = clock.getNow().toISOString();
  const project: Project = {
    id: crypto.createId(),
    ...fields,
    status: 'planning',
    archived: false,
    createdAt: now,
    cutoverStartedAt: null,
    signedBy: null,
    signedAt: null,
    overrideReason: null,
    auditHeadSeq: 0,
    auditHeadHash: GENESIS_HASH,
  };

  return database.transaction().execute(async (transaction) => {
    await transaction.insertInto('projects').values(project).execute();
    await appendAuditEntry(
      { transaction, project, operator: project.operatorName, now, createId: crypto.createId },
      crypto,
      {
        entity: 'project',
        entityId: project.id,
        action: 'create',
        summary: `Created the project ${project.name}`,
        records: [{ entity: 'project', id: project.id, label: project.name }],
        after: fields,
      },
    );
    return getProject(transaction, project.id);
  });
}

export async function duplicateProjectAsEmpty(
  context: StoreContext,
  projectId: string,
): Promise<Project> {
  const { name, site, operatorName } = await getProject(context.database, projectId);
  return createProject(context, { name: createCopyName(name), site, operatorName });
}

/** Deletes the rows, then the photos. Startup removes photos that are left behind. */
export async function deleteProject(context: StoreContext, projectId: string): Promise<void> {
  await context.database.deleteFrom('projects').where('id', '=', projectId).execute();
  const photoDirectory = getProjectPhotoDirectory(projectId);
  await Promise.allSettled([context.fileStore.deleteDirectory(photoDirectory)]);
}

export function updateProject(context: ProjectContext, input: ProjectInput): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    const audit = await changeProjectFields(scope, parseInput(projectInputSchema, input), {
      action: 'update',
      summary: 'Edited the project details',
    });
    return { result: undefined, audit };
  });
}

export function setProjectArchived(context: ProjectContext, archived: boolean): Promise<void> {
  return runProjectCommand(
    context,
    async (scope) => {
      const audit = await changeProjectFields(
        scope,
        { archived },
        archived
          ? { action: 'archive', summary: 'Archived the project' }
          : { action: 'restore', summary: 'Restored the project' },
      );
      return { result: undefined, audit };
    },
    { allowsReadOnlyProject: true },
  );
}

export function startCutover(context: ProjectContext): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    if (scope.project.status !== 'planning') {
      throw new AppError('invalid_state', 'The cutover has already started.');
    }
    const audit = await changeProjectFields(
      scope,
      { status: 'in_cutover', cutoverStartedAt: scope.now },
      { action: 'start_cutover', summary: 'Started the cutover' },
    );
    return { result: undefined, audit };
  });
}

import { diffValues } from '@/lib/rules/auditValues';
import type { AuditAction, AuditChange } from '@/types/audit';
import type { ProjectDetails } from '@/types/entities';

import type { CommandScope } from './context';

/** Writes `fields` to the project row. Returns the audit change, or null if no field differs. */
export async function changeProjectFields(
  { transaction, project }: CommandScope,
  fields: Partial<Omit<ProjectDetails, 'id'>>,
  description: { action: AuditAction; summary: string },
): Promise<AuditChange | null> {
  const changedProject = { ...project, ...fields };
  const changes = diffValues(project, changedProject);
  if (!changes) return null;

  await transaction.updateTable('projects').set(fields).where('id', '=', project.id).execute();
  return {
    entity: 'project',
    entityId: project.id,
    records: [{ entity: 'project', id: project.id, label: changedProject.name }],
    ...description,
    ...changes,
  };
}

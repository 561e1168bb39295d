import { belongsToProject, isInList } from '@/lib/database/predicates';

import type { CommandScope } from '../context';

/** An unmapped port can never be moved, so a link to it would keep its step from being done. */
export async function deleteStepLinks(
  { transaction, project }: CommandScope,
  mappingIds: readonly string[],
): Promise<void> {
  await transaction
    .deleteFrom('stepMappings')
    .where(belongsToProject('stepMappings', project.id))
    .where(isInList('mappingId', mappingIds))
    .execute();
}

/** The steps that were to move the old source's cable now move the new source's. */
export async function transferStepLinks(
  scope: CommandScope,
  fromMappingId: string,
  toMappingId: string,
): Promise<void> {
  await deleteStepLinks(scope, [toMappingId]);
  await scope.transaction
    .updateTable('stepMappings')
    .set({ mappingId: toMappingId })
    .where(belongsToProject('stepMappings', scope.project.id))
    .where('mappingId', '=', fromMappingId)
    .execute();
}

import type { ProjectContext } from './context';
import { runProjectCommand } from './runProjectCommand';
import { transitionMappings } from './transitionMappings';
import { updateLatestRollback } from './updateLatestRollback';

/** Returns a rolled-back mapping to `moved`, and lists its rollback as a correction. */
export function undoRollback(context: ProjectContext, mappingId: string): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    const records = await transitionMappings(scope, {
      mappings: [{ id: mappingId, state: 'rolled_back' }],
      actions: ['retry', 'mark_moved'],
    });
    const reason = 'Marked moved back by mistake';
    await updateLatestRollback(scope, mappingId, { kind: 'correction', reason });
    return {
      result: undefined,
      audit: {
        entity: 'mapping',
        entityId: mappingId,
        action: 'undo',
        summary: `Undid the rollback of ${records[0]?.label}`,
        records,
        after: { reason },
      },
    };
  });
}

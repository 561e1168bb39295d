import type { MappingState } from '@/types/entities';

import type { ProjectContext } from './context';
import { runProjectCommand } from './runProjectCommand';
import { transitionMappings } from './transitionMappings';
import { updateLatestRollback } from './updateLatestRollback';

interface RollbackReference {
  mappingId: string;
  /** The mapping's state before the rollback. */
  previousState: MappingState;
}

/**
 * Lists the mapping's last rollback as a correction. The mapping returns to `moved`, or to `mapped`
 * if its cable was in a previous destination.
 */
export function undoRollback(
  context: ProjectContext,
  { mappingId, previousState }: RollbackReference,
): Promise<void> {
  return runProjectCommand(context, async (scope) => {
    const records = await transitionMappings(scope, {
      mappings: [{ id: mappingId, state: 'rolled_back' }],
      actions: previousState === 'mapped' ? ['retry'] : ['retry', 'mark_moved'],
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

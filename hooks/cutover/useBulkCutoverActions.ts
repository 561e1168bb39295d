import { useProjectQuery } from '@/hooks/useProjectQuery';
import { listCablesByIds } from '@/lib/queries/cutoverLists';
import type { Action } from '@/types/ui';

import { useCableActions } from './useCableActions';
import { useIsCutoverActive } from './useIsCutoverActive';

/** Returns the cutover actions that apply to a selection, the most likely one first. */
export function useBulkCutoverActions(mappingIds: readonly string[], onDone: () => void): Action[] {
  const isEnabled = useIsCutoverActive() && mappingIds.length > 0;
  const { data: cables, isPlaceholderData } = useProjectQuery(
    ['cablesByIds', mappingIds],
    (database, projectId) => listCablesByIds(database, projectId, mappingIds),
    { isEnabled, keepsPreviousData: true },
  );
  const actions = useCableActions(isEnabled && cables ? cables : [], () => onDone());
  // Placeholder data is the previous selection, on which no action may run.
  return isPlaceholderData ? actions.map((action) => ({ ...action, isDisabled: true })) : actions;
}

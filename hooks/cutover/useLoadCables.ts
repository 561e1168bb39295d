import { useProject } from '@/hooks/useProject';
import { useServices } from '@/hooks/useServices';
import { useShowError } from '@/hooks/useShowError';
import { listCablesInStates } from '@/lib/queries/cutoverLists';
import type { CableReference } from '@/types/cutover';
import type { MappingState } from '@/types/entities';

type LoadCables = (
  states: readonly MappingState[],
  onLoaded: (cables: CableReference[]) => Promise<void>,
) => void;

/** Returns a function that reads every cable in `states`, for an action on a whole paged list. */
export function useLoadCables(): LoadCables {
  const { database } = useServices();
  const projectId = useProject().id;
  const showError = useShowError();
  return (states, onLoaded) =>
    void listCablesInStates(database, projectId, states).then(onLoaded).catch(showError);
}

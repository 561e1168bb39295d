import { useProject } from '@/hooks/useProject';
import { useServices } from '@/hooks/useServices';
import { useShowError } from '@/hooks/useShowError';
import type { Database } from '@/lib/database/schema';
import type { CableReference } from '@/types/cutover';

type LoadCables = (
  listCables: (database: Database, projectId: string) => Promise<CableReference[]>,
  onLoaded: (cables: CableReference[]) => Promise<void>,
) => void;

/** Returns a function that reads all cables of a paged list, for an action on the whole list. */
export function useLoadCables(): LoadCables {
  const { database } = useServices();
  const projectId = useProject().id;
  const showError = useShowError();
  return (listCables, onLoaded) =>
    void listCables(database, projectId).then(onLoaded).catch(showError);
}

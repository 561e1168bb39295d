import { useProjectQuery } from '@/hooks/useProjectQuery';
import { findStoredVerdict } from '@/lib/queries/verification';

type StoredVerdict = Awaited<ReturnType<typeof findStoredVerdict>>;

/** Returns the last verdict applied to a mapping, or undefined while it loads. */
export function useStoredVerdict(mappingId: string): StoredVerdict | undefined {
  return useProjectQuery(['storedVerdict', mappingId], (database, projectId) =>
    findStoredVerdict(database, projectId, mappingId),
  ).data;
}

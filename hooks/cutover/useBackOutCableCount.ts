import { useMappingCounts } from '@/hooks/useMappingCounts';
import { countCablesAtDestination } from '@/lib/rules/mappingTransitions';

import { useReassignedCables } from './useReassignedCables';

/** Counts the cables in their destination or in a previous one. Undefined while it loads. */
export function useBackOutCableCount(): number | undefined {
  const counts = useMappingCounts().data;
  const reassignedCables = useReassignedCables().data;
  if (!counts || !reassignedCables) return undefined;
  return countCablesAtDestination(counts) + reassignedCables.length;
}

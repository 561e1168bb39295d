import {
  countUndecidedPorts,
  getDeviceStateCounts,
  type StateFilterCounts,
} from '@/lib/queries/portMap';
import type { MappingFilter } from '@/lib/rules/mappingSearch';
import type { MappingCounts } from '@/lib/rules/progress';

import { useProjectQuery } from '../useProjectQuery';

/** Returns the count for each state filter: within the filtered device, or else in the project. */
export function useStateFilterCounts(
  { deviceId, state }: MappingFilter,
  projectCounts: MappingCounts | undefined,
): StateFilterCounts | undefined {
  const { data: undecided = 0 } = useProjectQuery(['undecidedPortCount'], countUndecidedPorts, {
    isDeferred: state !== 'undecided',
    isEnabled: deviceId === null,
  });
  const { data: deviceCounts } = useProjectQuery(
    ['deviceStateCounts', deviceId],
    async (database, projectId) =>
      deviceId === null ? null : getDeviceStateCounts(database, projectId, deviceId),
    { keepsPreviousData: true },
  );
  return deviceCounts ?? (projectCounts && { ...projectCounts, undecided });
}

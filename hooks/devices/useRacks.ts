import type { QueryState } from '@/components/ui/QueryBoundary';
import { usePagedProjectQuery, useProjectQuery } from '@/hooks/useProjectQuery';
import { listDevicePage, listRacks, type ListedDevice } from '@/lib/queries/deviceList';
import type { RackDevices } from '@/lib/rules/rackGeometry';
import type { DeviceRole } from '@/types/entities';

interface RacksQuery extends QueryState<{ racks: RackDevices[]; unplacedDevices: ListedDevice[] }> {
  /** Loads more of the unplaced devices. */
  loadNextPage: () => void;
}

/** Reads every rack, and pages of the unplaced devices whose role is not `hiddenRole`. */
export function useRacks(hiddenRole: DeviceRole | null): RacksQuery {
  const racks = useProjectQuery(['racks'], listRacks);
  const unplaced = usePagedProjectQuery(
    ['unplacedDevices', hiddenRole],
    (database, projectId, page) =>
      listDevicePage(database, projectId, { hiddenRole, isUnplaced: true }, page),
  );
  return {
    data: racks.data && unplaced.data && { racks: racks.data, unplacedDevices: unplaced.data },
    error: racks.error ?? unplaced.error,
    refetch: () => Promise.all([racks.refetch(), unplaced.refetch()]),
    loadNextPage: unplaced.loadNextPage,
  };
}

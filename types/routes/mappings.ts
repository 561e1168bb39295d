import type { MappingState } from '../entities';

export type MappingRoutes = {
  /** The filter `undecided` shows ports in use that are neither mapped nor marked Not moving. */
  PortMap: { stateFilter?: MappingState | 'undecided'; deviceId?: string } | undefined;
  MappingDetail: { mappingId: string };
  MappingEditor: { mappingId: string };
  AutoMap: { mappingIds: string[] } | undefined;
  ConnectRange: { panelId: string } | undefined;
};

import type { ValueComparison } from '@/lib/rules/valueComparison';

import type { Device, Port } from './entities';
import type { MappingEnds, MappingRow } from './mappingRow';
import type { ScreenLink } from './navigation';

export type ComparedMapping = MappingEnds &
  Pick<
    MappingRow,
    | 'id'
    | 'sourcePortId'
    | 'destPortId'
    | 'isExcluded'
    | 'isInUse'
    | 'vlan'
    | 'speed'
    | 'destVlan'
    | 'destSpeed'
  >;

export type FaultyPort = Pick<Port, 'id' | 'deviceId'>;

export type FindingKind =
  | 'destination_used_twice'
  | 'capacity_shortfall'
  | 'unmapped_in_use'
  | 'faulty_destination'
  | 'vlan_mismatch'
  | 'speed_mismatch'
  | 'broken_path'
  | 'shared_panel_port'
  | 'rack_overlap'
  | 'unmapped_spare';

export type FindingSeverity = 'error' | 'warning' | 'note';

export interface Finding {
  kind: FindingKind;
  severity: FindingSeverity;
  message: string;
  remedy: string;
  link: ScreenLink;
}

export interface CurrentPortCounts {
  portCount: number;
  inUseCount: number;
  mappedCount: number;
  excludedCount: number;
  /** Ports that are neither mapped nor marked Not moving. */
  unmappedCount: number;
  /** The subset of `unmappedCount` that is in use. */
  unmappedInUseCount: number;
}

export interface TargetPortCounts {
  portCount: number;
  usedCount: number;
  /** Faulty ports that no mapping uses. */
  faultyCount: number;
  freeCount: number;
}

export type CurrentSwitchCounts = Omit<CurrentPortCounts, 'unmappedCount'> & { deviceId: string };
export type TargetSwitchCounts = Pick<TargetPortCounts, 'usedCount' | 'faultyCount'> & {
  deviceId: string;
};

export interface ComparisonSide<Counts> {
  totals: Counts;
  switches: { device: Device; counts: Counts }[];
}

export interface ComparisonSides {
  current: ComparisonSide<CurrentPortCounts>;
  target: ComparisonSide<TargetPortCounts>;
}

export interface Comparison extends ComparisonSides {
  /** Counts over the mappings that have a destination. */
  vlanCounts: Record<ValueComparison, number>;
  speedCounts: Record<ValueComparison, number>;
  /** Errors first, then warnings, then notes. */
  findings: Finding[];
}

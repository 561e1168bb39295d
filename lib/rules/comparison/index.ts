import type { CableHopRow } from '@/types/cablePath';
import type {
  ComparedMapping,
  Comparison,
  ComparisonSides,
  FaultyPort,
  FindingKind,
} from '@/types/comparison';

import { groupBy } from '../groupBy';
import type { RackOverlap } from '../rackGeometry';
import { createOverlapFinding, listBrokenPaths, listSharedPanelPorts } from './cablingFindings';
import {
  listCapacityShortfall,
  listDuplicateDestinations,
  listFaultyDestinations,
  listUnmappedPortsInUse,
  listUnmappedSparePorts,
} from './capacityFindings';
import { comparePortSetting, SPEED_SETTING, VLAN_SETTING } from './settingFindings';

export interface ComparisonInput extends ComparisonSides {
  mappings: readonly ComparedMapping[];
  /** The faulty ports of the target switches. */
  faultyPorts: readonly FaultyPort[];
  hops: readonly CableHopRow[];
  rackOverlaps: readonly RackOverlap[];
}

/** Compares the current and target switches. Comparison, Home, Sign-off and the report use it. */
export function compareSwitches(input: ComparisonInput): Comparison {
  const { current, target, mappings, faultyPorts, hops, rackOverlaps } = input;
  const hopsByMappingId = groupBy(hops, (hop) => hop.mappingId);
  const vlans = comparePortSetting(mappings, VLAN_SETTING);
  const speeds = comparePortSetting(mappings, SPEED_SETTING);
  const findings = [
    ...listDuplicateDestinations(mappings),
    ...listCapacityShortfall({ current, target }),
    ...listUnmappedPortsInUse(mappings),
    ...listFaultyDestinations(mappings, faultyPorts),
    ...vlans.findings,
    ...speeds.findings,
    ...listBrokenPaths(mappings, hopsByMappingId),
    ...listSharedPanelPorts(mappings, hopsByMappingId),
    ...rackOverlaps.map(createOverlapFinding),
    ...listUnmappedSparePorts(current),
  ];
  return { current, target, vlanCounts: vlans.counts, speedCounts: speeds.counts, findings };
}

export function countFindings({ findings }: Comparison, kind: FindingKind): number {
  return findings.filter((finding) => finding.kind === kind).length;
}

/** Counts the errors and warnings. */
export function countFindingsToReview({ findings }: Comparison): number {
  return findings.filter((finding) => finding.severity !== 'note').length;
}

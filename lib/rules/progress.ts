import type { MappingState } from '@/types/entities';

export interface MappingCounts extends Record<MappingState, number> {
  /** Ports marked Not moving; a subset of `unmapped`. */
  excluded: number;
  withDestination: number;
  total: number;
}

export interface MappingCountGroup {
  state: MappingState;
  isExcluded: boolean;
  count: number;
}

export function sumMappingCounts(groups: readonly MappingCountGroup[]): MappingCounts {
  const counts: MappingCounts = {
    unmapped: 0,
    mapped: 0,
    moved: 0,
    verified: 0,
    failed: 0,
    rolled_back: 0,
    excluded: 0,
    withDestination: 0,
    total: 0,
  };
  for (const { state, isExcluded, count } of groups) {
    counts[state] += count;
    counts.total += count;
    if (isExcluded) counts.excluded += count;
    if (state !== 'unmapped') counts.withDestination += count;
  }
  return counts;
}

/** Counts the source ports that are not marked Not moving, with or without a destination. */
export function countPortsToMap(counts: MappingCounts): number {
  return counts.total - counts.excluded;
}

/** Multiplies before dividing: `29 / 100 * 100` is 28.999… in floating point. */
export function calculateProgressPercent(
  counts: Pick<MappingCounts, 'verified' | 'withDestination'>,
): number {
  if (counts.withDestination === 0) return 0;
  return Math.floor((counts.verified * 100) / counts.withDestination);
}

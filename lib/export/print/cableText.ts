import { summarizeCablePath, type CablePathSummary } from '@/lib/rules/cablePathSummary';
import { groupBy } from '@/lib/rules/groupBy';
import type { CableHopRow } from '@/types/cablePath';
import type { MappingState } from '@/types/entities';
import type { MappingRow } from '@/types/mappingRow';

export type WithCablePath<Row extends MappingRow> = Row & CablePathSummary;

export function attachCablePaths<Row extends MappingRow>(
  rows: readonly Row[],
  hops: readonly CableHopRow[],
): WithCablePath<Row>[] {
  const hopsByMappingId = groupBy(hops, (hop) => hop.mappingId);
  return rows.map((row) => ({
    ...row,
    ...summarizeCablePath(hopsByMappingId.get(row.id) ?? [], row.sourcePortId),
  }));
}

/** "PP-A port 14", or null for a path without a panel. */
export function formatPanelPort({ panelName, panelPortLabel }: CablePathSummary): string | null {
  return panelName && panelPortLabel && `${panelName} port ${panelPortLabel}`;
}

/** The states that a printed row calls out. */
export function isProblemState(state: MappingState): boolean {
  return state === 'failed' || state === 'rolled_back';
}

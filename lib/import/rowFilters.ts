import { groupBy } from '@/lib/rules/groupBy';
import { foldCase } from '@/lib/rules/text';
import type { PlannedRow } from '@/types/portImport';

interface RowFilter {
  label: string;
  matches: (row: PlannedRow) => boolean;
}

export interface RowGroup {
  label: string;
  rows: PlannedRow[];
}

export function isErrorRow(row: PlannedRow): boolean {
  return row.outcome === 'error';
}

/** Returns the warning of a row that is imported without one of its values. */
export function getRowWarning(row: PlannedRow): string | null {
  return row.rejection ? null : row.record.warning;
}

const ROW_FILTERS: readonly RowFilter[] = [
  { label: 'Errors', matches: isErrorRow },
  { label: 'Warnings', matches: (row) => getRowWarning(row) !== null },
  { label: 'New', matches: (row) => row.outcome === 'created' },
  { label: 'Updated', matches: (row) => row.outcome === 'updated' },
  { label: 'Skipped', matches: (row) => row.outcome === 'skipped' || row.outcome === 'unchanged' },
];

/** Returns all rows with the errors first, then the rows of each filter that matches any. */
export function groupPlannedRows(rows: readonly PlannedRow[]): [RowGroup, ...RowGroup[]] {
  const groups = ROW_FILTERS.map(({ label, matches }) => ({ label, rows: rows.filter(matches) }));
  return [
    { label: 'All', rows: [...rows.filter(isErrorRow), ...rows.filter((row) => !isErrorRow(row))] },
    ...groups.filter((group) => group.rows.length > 0),
  ];
}

/** Lists the VLAN names that still need a number, each with the count of rows that it holds back. */
export function listUnnumberedVlans(
  rows: readonly PlannedRow[],
): { name: string; rowCount: number }[] {
  const names = rows.flatMap((row) => row.rejection?.vlanName ?? []);
  return Array.from(groupBy(names, foldCase).values(), (spellings) => ({
    name: spellings[0],
    rowCount: spellings.length,
  }));
}

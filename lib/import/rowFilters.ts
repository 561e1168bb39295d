import type { Tone } from '@/constants/palette';
import { groupBy } from '@/lib/rules/groupBy';
import { foldCase } from '@/lib/rules/text';
import type { PlannedRow } from '@/types/portImport';

interface RowFilter {
  label: string;
  tone: Tone;
  matches: (row: PlannedRow) => boolean;
}

export interface RowGroup {
  label: string;
  tone?: Tone;
  rows: PlannedRow[];
}

export function isErrorRow(row: PlannedRow): boolean {
  return row.outcome === 'error';
}

/** Returns the warning of a row that is imported without one of its values. */
export function getRowWarning(row: PlannedRow): string | null {
  return row.rejection ? null : row.record.warning;
}

function hasWarning(row: PlannedRow): boolean {
  return getRowWarning(row) !== null;
}

const ROW_FILTERS: readonly RowFilter[] = [
  { label: 'Errors', tone: 'danger', matches: isErrorRow },
  { label: 'Warnings', tone: 'warning', matches: hasWarning },
  { label: 'New', tone: 'success', matches: (row) => row.outcome === 'created' },
  { label: 'Updated', tone: 'info', matches: (row) => row.outcome === 'updated' },
  {
    label: 'Skipped',
    tone: 'neutral',
    matches: (row) => row.outcome === 'skipped' || row.outcome === 'unchanged',
  },
];

/** Returns all rows, errors and warnings first, then a group for each filter that narrows them. */
export function groupPlannedRows(rows: readonly PlannedRow[]): [RowGroup, ...RowGroup[]] {
  const groups = ROW_FILTERS.map(({ label, tone, matches }) => ({
    label,
    tone,
    rows: rows.filter(matches),
  }));
  const otherRows = rows.filter((row) => !isErrorRow(row) && !hasWarning(row));
  return [
    { label: 'All', rows: [...rows.filter(isErrorRow), ...rows.filter(hasWarning), ...otherRows] },
    ...groups.filter((group) => group.rows.length > 0 && group.rows.length < rows.length),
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

import { groupPlannedRows } from '@/lib/import/rowFilters';

function createRow(outcome, warning = null) {
  return { outcome, record: { warning }, rejection: outcome === 'error' ? { outcome } : null };
}

it('lists errors, then warnings, then the other rows', () => {
  const rows = [createRow('created'), createRow('created', 'Left out.'), createRow('error')];

  const [allGroup] = groupPlannedRows(rows);

  expect(allGroup.rows).toEqual([rows[2], rows[1], rows[0]]);
});

it.each([
  [['created', 'created'], ['All']],
  [
    ['created', 'error'],
    ['All', 'Errors', 'New'],
  ],
])('offers only the filters that narrow %j', (outcomes, expectedLabels) => {
  const groups = groupPlannedRows(outcomes.map((outcome) => createRow(outcome)));

  expect(groups.map((group) => group.label)).toEqual(expectedLabels);
});

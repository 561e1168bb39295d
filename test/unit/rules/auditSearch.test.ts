import { buildSearchText, sortRecordsByRelevance } from '@/lib/rules/auditSearch';

const RECORDS = [
  { id: 'a', label: 'old-1 Gi1/0/1' },
  { id: 'b', label: 'old-2 Gi1/0/1' },
  { id: 'c', label: 'old-2 Gi1/0/2', after: { description: 'Printer' } },
];

it('stores each word of an entry once', () => {
  expect(buildSearchText('Planner', { summary: 'Imported', records: RECORDS })).toBe(
    'imported planner old-1 gi1/0/1 old-2 gi1/0/2 printer',
  );
});

it.each([
  [{}, ['a', 'b', 'c']],
  [{ recordId: 'b' }, ['b', 'a', 'c']],
  [{ searchWords: ['old-2', 'printer'] }, ['c', 'b', 'a']],
])('orders the records for %j as %j', (focus, expectedIds) => {
  expect(sortRecordsByRelevance(RECORDS, focus).map((record) => record.id)).toEqual(expectedIds);
});

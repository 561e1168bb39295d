import { describeEntryContext, listEntryItems } from '@/lib/format/historyList';

const ENTRY = {
  summary: 'Rolled back 2 cables',
  operator: 'Night shift',
  before: { note: 'Printer' },
  values: { note: 'Scanner', reason: 'No link' },
};

it('puts a heading before the first entry of each day', () => {
  const items = listEntryItems([
    { seq: 4, at: '2027-01-17T00:10:00.000Z' },
    { seq: 3, at: '2027-01-16T23:50:00.000Z' },
    { seq: 2, at: '2027-01-16T22:00:00.000Z' },
    { seq: 1, at: null },
  ]);

  expect(items.map((item) => item.title ?? item.entry.seq)).toEqual([
    'Sunday 17 January 2027',
    4,
    'Saturday 16 January 2027',
    3,
    2,
    'Unknown day',
    1,
  ]);
});

it.each([
  [[], 'Reason: No link'],
  [['cables'], 'Reason: No link'],
  [['printer'], 'Note: Printer → Scanner'],
  [['cables', 'gi1/0/5'], 'Its records mention gi1/0/5'],
])('describes an entry found by %j as "%s"', (searchWords, expectedText) => {
  expect(describeEntryContext(ENTRY, searchWords)).toBe(expectedText);
});

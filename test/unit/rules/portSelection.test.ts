import { extendPortSelection } from '@/lib/rules/devices/portSelection';

it.each([
  ['', 'c', 'c'],
  ['ac', 'e', 'acde'],
  ['d', 'b', 'bcd'],
])('extends the selection "%s" to %s', (selectedIds, endPortId, expectedIds) => {
  const portIds = extendPortSelection([...'abcde'], new Set(selectedIds), endPortId);

  expect(new Set(portIds)).toEqual(new Set(expectedIds));
});

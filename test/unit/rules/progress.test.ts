import { calculateProgressPercent } from '@/lib/rules/progress';

it.each([
  [0, 0, 0],
  [1, 4, 25],
  [2, 3, 66],
  [29, 100, 29],
  [999, 1000, 99],
  [68, 68, 100],
])('%i verified of %i is %i percent', (verified, withDestination, expectedPercent) => {
  expect(calculateProgressPercent({ verified, withDestination })).toBe(expectedPercent);
});

import { formatDuration, formatWindow } from '@/lib/format/dates';

const MINUTE_MS = 60_000;

function createInstant(day, hour) {
  return new Date(2027, 0, day, hour).toISOString();
}

it.each([
  [createInstant(16, 22), createInstant(17, 1), 'Sat 16 Jan, 22:00 to 01:00'],
  [createInstant(16, 22), createInstant(18, 1), 'Sat 16 Jan, 22:00 to Mon 18 Jan, 01:00'],
  [createInstant(16, 22), null, 'Sat 16 Jan, 22:00'],
  [null, createInstant(17, 1), 'Until Sun 17 Jan, 01:00'],
  [null, null, null],
])('formats the window from %s to %s', (start, end, expectedText) => {
  expect(formatWindow(start, end)).toBe(expectedText);
});

it.each([
  [-5, '0 min'],
  [48.9, '48 min'],
  [108, '1 h 48 min'],
  [120, '2 h'],
  [4400, '3 days'],
])('formats %d minutes as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expectedText);
});

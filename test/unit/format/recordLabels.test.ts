import { formatPortReference, formatStandalonePort } from '@/lib/format/recordLabels';

it.each([
  ['2', 'Port 2'],
  ['Gi1/0/2', 'Gi1/0/2'],
  ['1/1/2', '1/1/2'],
])('names the port %s without its device as "%s"', (portLabel, expectedText) => {
  expect(formatStandalonePort(portLabel)).toBe(expectedText);
});

it.each([
  ['2', 'old-1 port 2'],
  ['Gi1/0/2', 'old-1 Gi1/0/2'],
])('names the port %s after its device as "%s"', (portLabel, expectedText) => {
  expect(formatPortReference('old-1', portLabel)).toBe(expectedText);
});

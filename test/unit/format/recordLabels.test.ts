import { formatStandalonePort } from '@/lib/format/recordLabels';

it.each([
  ['2', 'Port 2'],
  ['Gi1/0/2', 'Gi1/0/2'],
  ['1/1/2', '1/1/2'],
])('names the port %s without its device as "%s"', (portLabel, expectedText) => {
  expect(formatStandalonePort(portLabel)).toBe(expectedText);
});

import fc from 'fast-check';

import { PORT_PREFIXES } from '@/constants/portPrefixes';
import {
  createPortKeys,
  isInterfaceName,
  isLogicalInterface,
  normalizePortLabel,
  parsePortAddress,
} from '@/lib/rules/portLabels';
import { compareText } from '@/lib/rules/text';

describe('normalizePortLabel', () => {
  it.each([
    ['Gi1/0/1', 'gi 1/0/1'],
    ['Gi1/0/1', 'Gig1/0/1'],
    ['Gi1/0/1', 'GigabitEthernet1/0/01'],
    ['Gi0/1', 'g0/1'],
    ['Te1/1/1', 'TenGigabitEthernet1/1/1'],
    ['Tw1/0/1', 'TwoGigabitEthernet1/0/1'],
    ['Fi1/0/1', 'FiveGigabitEthernet1/0/1'],
    ['Twe1/0/1', 'TwentyFiveGigE1/0/1'],
    ['Et1', 'Ethernet1'],
    ['1', '01'],
    ['5', 'Port 5'],
    ['ge-0/0/1', 'ge\u20110/0/1'],
    ['ge-0/0/1', 'ge-0/0/1.0'],
  ])('treats %s and %s as one port', (left, right) => {
    expect(normalizePortLabel(left)).toBe(normalizePortLabel(right));
  });

  it.each([
    ['Gi1/0/1', 'Te1/0/1'],
    ['Tw1/0/1', 'Twe1/0/1'],
    ['Gi0/0/0', 'ge-0/0/0'],
    ['Gi1', 'G1'],
    ['1', '10'],
  ])('treats %s and %s as two ports', (left, right) => {
    expect(normalizePortLabel(left)).not.toBe(normalizePortLabel(right));
  });

  it('is idempotent', () => {
    const spellings = PORT_PREFIXES.flatMap(({ key, spellings }) => [key, ...spellings]);
    const token = fc.oneof(fc.constantFrom(...spellings), fc.constantFrom(...'00129//.:- GeF'));
    const label = fc.oneof(fc.string({ unit: token }), fc.string({ unit: 'grapheme' }));
    const property = fc.property(label, (text) => {
      const labelKey = normalizePortLabel(text);
      expect(normalizePortLabel(labelKey)).toBe(labelKey);
    });

    fc.assert(property, { seed: 1, numRuns: 3000 });
  });
});

it('sorts by member, then port type, then number', () => {
  const expected = [
    'Fa0/2',
    'Fa0/10',
    'Gi0/1',
    'Gi1/0/2',
    'Gi1/0/10',
    'Te1/1/1',
    'Gi2/0/1',
    'mgmt0',
  ];

  const sorted = [...expected]
    .reverse()
    .sort((left, right) =>
      compareText(createPortKeys(left).sortKey, createPortKeys(right).sortKey),
    );

  expect(sorted).toEqual(expected);
});

it.each([
  ['GigabitEthernet2/0/14', { prefix: 'gi', path: [2, 0], portNumber: 14 }],
  ['07', { prefix: '', path: [], portNumber: 7 }],
  ['Console', null],
])('parses the address of %s', (label, expected) => {
  expect(parsePortAddress(label)).toEqual(expected);
});

it.each([
  'Vlan204',
  'Po1',
  'Port-channel10',
  'lag1',
  'ae0',
  'Trk1',
  'Loopback0',
  'irb.10',
  'Ap1/0/1',
  'AppGigabitEthernet1/0/1',
  'Gi0/1.100',
])('recognizes %s as logical', (label) => {
  expect(isLogicalInterface(label)).toBe(true);
});

it.each(['Port 1', 'ge-0/0/1.0', 'mgmt0', 'A1', '1.1', 'AP1'])(
  'recognizes %s as physical',
  (label) => {
    expect(isLogicalInterface(label)).toBe(false);
  },
);

it.each([
  ['Gi 0/1', true],
  ['1/1/5', true],
  ['5', false],
  ['Port 5', false],
  ['switch-4', false],
  ['10/100/1000BaseTX', false],
])('tells whether %s can only be an interface', (text, expected) => {
  expect(isInterfaceName(text)).toBe(expected);
});

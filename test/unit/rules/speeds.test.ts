import { compareSpeeds, formatSpeed, normalizeSpeed } from '@/lib/rules/speeds';

describe('normalizeSpeed', () => {
  it.each([
    '1000',
    'a-1000',
    '1G',
    '1 Gbps',
    '1.0 Gb/s',
    '1GbE',
    '1000FDx',
    '1000/Full',
    'Full/1000',
    'a-1000/a-full',
    'Auto-1000',
    'auto 1000',
    '1000 (auto)',
    'GbE',
    '1000base-t',
    '1000BASE-T (1GE)',
    '1,000',
    '1.000',
    '1000.0',
    '1,000 Mbps',
    'SPEED_1GB',
    'Auto negotiate (1 Gbps)',
    '1000000000 bps',
  ])('reads %j as 1000 Mb/s', (cell) => {
    expect(normalizeSpeed(cell)).toBe('1000');
  });

  it.each(['2.5G', '2,5 Gbit/s', '2.500 Gbps'])('reads the decimal %j as 2500 Mb/s', (cell) => {
    expect(normalizeSpeed(cell)).toBe('2500');
  });

  it.each([
    ['1', 'gbps'],
    ['1000000', 'kbps'],
    ['1000000000', 'bps'],
    ['1E+09', 'bps'],
    ['1.00E+09', 'bps'],
  ])('converts %s %s', (cell, unit) => {
    expect(normalizeSpeed(cell, unit)).toBe('1000');
  });

  it.each(['', '-', '0', '0 bps'])('reads %j as blank', (cell) => {
    expect(normalizeSpeed(cell)).toBeNull();
  });

  it.each(['Auto', 'Auto negotiate', 'auto/auto', 'Auto/Full'])('reads %j as auto', (cell) => {
    expect(normalizeSpeed(cell)).toBe('auto');
  });

  it('keeps an unrecognized speed as text', () => {
    expect(normalizeSpeed(' 10/100/1000BaseTX ')).toBe('10/100/1000BaseTX');
  });
});

it.each([
  ['1000', '1000', 'match'],
  ['auto', '100', 'match'],
  ['1000', '100', 'mismatch'],
  ['auto', null, 'not_recorded'],
])('compares %j with %j as %s', (left, right, expected) => {
  expect(compareSpeeds(left, right)).toBe(expected);
});

it.each(['10', '1.544', '1001', '2500', '100000', 'auto'])(
  'formats %j as text that reads back the same',
  (speed) => {
    expect(normalizeSpeed(formatSpeed(speed))).toBe(speed);
  },
);

import { compareVlans, describeVlan, parseVlanCell } from '@/lib/rules/vlans';

describe('parseVlanCell', () => {
  it.each([
    ['', null],
    ['N/A', null],
    ['Trunk', 'trunk'],
    ['routed', 'routed'],
    ['0010', '10'],
    ['10.0', '10'],
    ['4094', '4094'],
    ['vlan100', '100'],
    ['Data (10)', '10'],
    ['Floor 2 (VLAN 20)', '20'],
    ['111 (HMI2)', '111'],
    ['20 (2nd floor)', '20'],
    ['10 - Floor 2', '10'],
    ['20 Voice', '20'],
    ['10:20:250', '10,20,250'],
    ['80-101, 1,10', '1,10,80-101'],
    ['10 to 20', '10-20'],
    ['10,11,12', '10-12'],
    ['Data (10), Voice (20)', '10,20'],
    ['10 (Data) and 20 (Voice)', '10,20'],
    ['Trunk (10,20)', '10,20'],
    ["['10', '20']", '10,20'],
  ])('reads %j as %j', (cell, vlan) => {
    expect(parseVlanCell(cell)).toEqual({ status: 'valid', vlan });
  });

  it.each([
    ['5000', 5000],
    ['0', 0],
    ['10,4095', 4095],
    ['Data (9999)', 9999],
  ])('names the number of %j that is out of range', (cell, id) => {
    expect(parseVlanCell(cell).message).toBe(`VLAN ${id} is out of range. Use 1 to 4094.`);
  });

  it.each(['-5', '10.5', '20-10', '20-Oct', '10/11/2012', '10 voice 20', '10 (20)', '10, Voice'])(
    'rejects %j rather than reading a part of it',
    (cell) => {
      expect(parseVlanCell(cell).status).toBe('invalid');
    },
  );

  it.each(['Voice-Over-IP', 'HMI2', '2nd floor'])('asks for the number of %j', (name) => {
    expect(parseVlanCell(name)).toMatchObject({ status: 'name_only', name });
  });

  it('reads every VLAN listed singly as one range', () => {
    const cell = Array.from({ length: 4094 }, (_, index) => index + 1).join(', ');

    expect(parseVlanCell(cell).vlan).toBe('1-4094');
  });

  it('names the limit of a longer list', () => {
    expect(parseVlanCell('1,'.repeat(200_000)).message).toContain('at most 25,000 characters');
  });

  it('shortens a long value so that the remedy stays visible', () => {
    expect(parseVlanCell('x'.repeat(500)).message).toBe(
      `VLAN “${'x'.repeat(60)}…” has no number. Use a number from 1 to 4094.`,
    );
  });
});

it.each([
  ['10', '10', 'match'],
  ['trunk', '10,20', 'match'],
  ['trunk', '10', 'mismatch'],
  ['10', '20', 'mismatch'],
  [null, '10', 'not_recorded'],
])('compares %j with %j as %s', (left, right, expected) => {
  expect(compareVlans(left, right)).toBe(expected);
});

it.each([
  ['10,20', 'VLAN 10, 20'],
  ['trunk', 'Trunk'],
])('describes %j as %j', (vlan, expected) => {
  expect(describeVlan(vlan)).toBe(expected);
});

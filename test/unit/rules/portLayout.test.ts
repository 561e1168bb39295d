import { getShortPortLabel, groupPortsByMember } from '@/lib/rules/portLayout';
import { createLayoutPorts } from '@/test/factories/ports';

function getPositions(pattern) {
  const members = groupPortsByMember(createLayoutPorts(pattern));
  const ports = members.flatMap((member) => member.ports);
  return Object.fromEntries(ports.map(({ port, position }) => [port.label, position]));
}

it.each(['Gi2/0/1', 'GigabitEthernet2/0/1', 'ge-1/0/0', '2/1/1', '2/1', '2:1', 'Port 2/1'])(
  'reads %s as the first port of the second member',
  (label) => {
    const members = groupPortsByMember(createLayoutPorts(label));

    expect(members).toMatchObject([{ index: 1, ports: [{ position: 1 }] }]);
  },
);

it.each([
  'Fa0/[1-24], Gi0/[1-2]',
  'Et[1-48], Et[49-52]/1',
  'Eth[1-2]/[1-48]',
  '[A-B][1-24]',
  'Gi1/0/[1-48], Gi0/0, mgmt',
])('treats %s as one member', (pattern) => {
  expect(groupPortsByMember(createLayoutPorts(pattern))).toHaveLength(1);
});

it('orders members by number', () => {
  const members = groupPortsByMember(createLayoutPorts('Gi[10,2,1]/0/1'));

  expect(members.map((member) => member.number)).toEqual([1, 2, 10]);
});

it('separates the uplinks of each member', () => {
  const members = groupPortsByMember(createLayoutPorts('Gi[1-2]/0/[1-48]', 'Te[1-2]/1/[1-2]'));

  expect(members[1].accessPorts).toHaveLength(48);
  expect(members[1].uplinks.map(({ port }) => port.label)).toEqual(['Te2/1/1', 'Te2/1/2']);
});

it.each([
  ['a sparse list', 'Gi1/0/[10,5,6]', { 'Gi1/0/5': 5, 'Gi1/0/6': 6, 'Gi1/0/10': 10 }],
  ['a sparse Junos list', 'ge-0/0/[4,9]', { 'ge-0/0/4': 5, 'ge-0/0/9': 10 }],
  ['numbering that restarts', 'Fa0/[1-24], Gi0/[1-2]', { 'Fa0/1': 1, 'Gi0/1': 25 }],
  ['numbering that continues', 'Tw1/0/[1-2], Te1/0/37', { 'Te1/0/37': 37 }],
  [
    'faster Junos ports first',
    'mge-0/0/[0-15], ge-0/0/[16-47]',
    { 'mge-0/0/0': 1, 'ge-0/0/16': 17 },
  ],
  ['a management port', 'Fa0, Gi1/0/[1-48]', { 'Gi1/0/1': 1, Fa0: 49 }],
  ['partly renamed placeholders', 'Gi1/0/[2,10], [1,11]', { 1: 1, 'Gi1/0/10': 10, 11: 11 }],
  ['bare numbers that repeat named ones', 'Gi1/0/[1-2], 1', { 'Gi1/0/2': 2, 1: 3 }],
  ['a lettered module', '1/A1, 1/[1-48]', { '1/1': 1, '1/A1': 49 }],
  ['channelized ports', 'xe-0/0/0:[0-1]', { 'xe-0/0/0:0': 1, 'xe-0/0/0:1': 2 }],
])('finds physical positions with %s', (_, pattern, expectedPositions) => {
  expect(getPositions(pattern)).toMatchObject(expectedPositions);
});

it.each([
  ['Gi2/0/14', '14'],
  ['ge-0/0/0', '0'],
  ['A-06', '6'],
  ['Console', 'Cons'],
])('shortens %s to %s', (label, expectedText) => {
  expect(getShortPortLabel(label)).toBe(expectedText);
});

import { describeFaceplateSection, listFaceplateSections } from '@/lib/rules/faceplateGeometry';
import { groupPortsByMember } from '@/lib/rules/portLayout';
import { createLayoutPorts } from '@/test/factories/ports';

function listSections(pattern, { uplinks = '', type = 'switch', size = 48 } = {}) {
  const [member] = groupPortsByMember(createLayoutPorts(pattern, uplinks));
  return listFaceplateSections(member, type, size);
}

function findSocket(section, label) {
  return section.sockets.find(({ port }) => port?.label === label);
}

function getDistance(section, leftLabel, rightLabel) {
  return findSocket(section, rightLabel).x - findSocket(section, leftLabel).x;
}

it.each([
  ['Gi1/0/[1-48]', 'Gi1/0/5', 'Gi1/0/6'],
  ['ge-0/0/[0-47]', 'ge-0/0/0', 'ge-0/0/1'],
])('pairs the ports of %s with %s above %s', (pattern, upperLabel, lowerLabel) => {
  const [section] = listSections(pattern);

  expect(getDistance(section, upperLabel, lowerLabel)).toBe(0);
  expect(findSocket(section, upperLabel).y).toBeLessThan(findSocket(section, lowerLabel).y);
});

it('leaves a gap after each block of 12', () => {
  const [section] = listSections('[1-48]');

  expect(getDistance(section, '11', '13')).toBeGreaterThan(getDistance(section, '9', '11'));
});

it('sets uplinks apart inside a block', () => {
  const [section] = listSections('[1-8]', { uplinks: '[9-10]' });

  expect(getDistance(section, '7', '9')).toBeGreaterThan(getDistance(section, '5', '7'));
});

it('draws the ports of a sparse list where they are on the full switch', () => {
  const [fullSection] = listSections('Gi1/0/[1-48]');

  const [sparseSection] = listSections('Gi1/0/[5,6,10]');

  expect(findSocket(sparseSection, 'Gi1/0/10')).toEqual(findSocket(fullSection, 'Gi1/0/10'));
});

it('draws Gi0/1 after Fa0/24', () => {
  const [section] = listSections('Fa0/[1-24], Gi0/[1-2]');

  expect(getDistance(section, 'Fa0/24', 'Gi0/1')).toBeGreaterThan(0);
});

it('numbers a panel along its rows', () => {
  const [section] = listSections('[1-48]', { type: 'patch_panel' });

  expect(getDistance(section, '1', '25')).toBe(0);
});

it('fits 48 ports and 8 uplinks in one section', () => {
  expect(listSections('Gi1/0/[1-48]', { uplinks: 'Te1/1/[1-8]' })).toHaveLength(1);
});

it('splits a switch into sections of 24 for a phone', () => {
  const sections = listSections('Gi1/0/[1-48]', { uplinks: 'Te1/1/[1-8]', size: 24 });

  expect(sections.map(describeFaceplateSection)).toEqual([
    'Ports 1 to 24',
    'Ports 25 to 48',
    'Uplinks',
  ]);
});

it('draws each of 5,000 ports once', () => {
  expect(listSections('[1-5000]').flatMap((section) => section.ports)).toHaveLength(5000);
});

it('omits the sections that hold no port', () => {
  expect(listSections('1, 999999999')).toHaveLength(2);
});

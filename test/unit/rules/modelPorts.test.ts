import {
  detectUplinkModule,
  findDeviceModel,
  listModelPorts,
} from '@/lib/rules/devices/modelPorts';
import { groupPortsByMember } from '@/lib/rules/portLayout';

it.each([
  ['C9300-48P', 'Gi2/0/1', 'Te2/1/8'],
  ['C9300-48UXM', 'Tw2/0/1', 'Te2/1/8'],
  ['C9200L-48P-4X', 'Gi2/0/1', 'Te2/1/4'],
  ['WS-C2960X-48FPD-L', 'Gi2/0/1', 'Te2/0/2'],
  ['WS-C2960X-48FPS-L', 'Gi2/0/1', 'Gi2/0/52'],
  ['MS225-48FP', 'Port 2/1', 'Port 2/52'],
  ['2930F-48G-PoE+-4SFP+', '2/1', '2/52'],
  ['6300M-48G-PoE4-4SFP56', '2/1/1', '2/1/52'],
  ['EX3400-48P', 'ge-1/0/0', 'xe-1/2/3'],
  ['EX4300-48P', 'ge-1/0/0', 'et-1/1/3'],
])('gives the second member of a %s stack the ports %s to %s', (name, firstLabel, lastLabel) => {
  const [, member] = groupPortsByMember(listModelPorts(findDeviceModel('switch', name), 2, null));

  expect(member.accessPorts).toHaveLength(48);
  expect(member.accessPorts[0].port.label).toBe(firstLabel);
  expect(member.uplinks.at(-1).port.label).toBe(lastLabel);
});

it('omits the member number on a standalone 2930F', () => {
  const ports = listModelPorts(findDeviceModel('switch', '2930F-48G-PoE+-4SFP+'), 1, null);

  expect(ports[0].label).toBe('1');
});

it.each([
  ['switch', 'CCS-720XP-48Y6-F', 54],
  ['switch', 'USW-Pro-48-PoE', 52],
  ['patch_panel', '24-port panel', 24],
  ['patch_panel', '48-port panel', 48],
])('ignores the member count for the %s %s', (type, name, expectedCount) => {
  expect(listModelPorts(findDeviceModel(type, name), 3, null)).toHaveLength(expectedCount);
});

it.each(['C9300-NM-8X', 'C9300-NM-2Y', 'No module'])('detects %s from the ports', (moduleName) => {
  const model = findDeviceModel('switch', 'C9300-48P');

  expect(detectUplinkModule(model, listModelPorts(model, 2, moduleName)).name).toBe(moduleName);
});

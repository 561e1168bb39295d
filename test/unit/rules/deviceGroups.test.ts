import { suggestDeviceKind } from '@/lib/rules/devices/deviceGroups';

it.each([
  [[], 'current'],
  [['current'], 'target'],
  [['target'], 'current'],
  [['current', 'target'], 'current'],
])('with switches of the roles %j, suggests a %s switch', (roles, expectedRole) => {
  const kinds = roles.map((role) => ({ type: 'switch', role }));

  expect(suggestDeviceKind(kinds)).toEqual({ type: 'switch', role: expectedRole });
});

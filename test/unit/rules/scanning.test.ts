import { findUnambiguousMatch, getScanMatchLink } from '@/lib/rules/scanning';

it.each([
  [[], undefined],
  [['port_label'], 'port_label'],
  [['cable_label', 'asset_tag'], 'asset_tag'],
  [['cable_label', 'port_label'], undefined],
  [['asset_tag', 'asset_tag'], undefined],
])('among the matches %j, opens %s without a chooser', (matchKinds, expectedKind) => {
  const matches = matchKinds.map((matchedBy) => ({ matchedBy }));

  expect(findUnambiguousMatch(matches)?.matchedBy).toBe(expectedKind);
});

it.each([
  [{ recordType: 'device' }, true, 'DeviceDetail'],
  [{ recordType: 'mapping', state: 'mapped' }, false, 'MappingDetail'],
  [{ recordType: 'mapping', state: 'mapped' }, true, 'Cutover'],
  [{ recordType: 'mapping', state: 'unmapped' }, true, 'MappingDetail'],
])('opens %j with isCutoverActive %s in %s', (record, isCutoverActive, expectedScreen) => {
  expect(getScanMatchLink(record, isCutoverActive).screen).toBe(expectedScreen);
});

/** Inputs that are too long for the table in `projectCommands.ts`. The first choices are valid. */

import { parseSwitchOutput } from '@/lib/import/switchOutput/parseSwitchOutput';
import { getVerificationPlan } from '@/lib/queries/verification';
import { calculateVerdicts } from '@/lib/rules/verification/verdicts';
import { createCiscoLog } from '@/test/factories/switchOutput';

export const PHOTO_URI = 'file:///camera/photo.heic';

export function pickText({ pickValue }) {
  return pickValue('Door 2', ' Tür "東京" 🔌 ', 'a\0b\uD800', "=1+'\\\n%", 'old-1', ' ');
}

export function pickPortLabel({ pickValue }) {
  return pickValue('Gi1/0/', 'gig 1/0/', '') + pickValue(8, 1, 2, 3, 4, 5, 6, 7);
}

export function pickDeviceFields({ pickValue }) {
  return {
    name: pickValue('old-3', 'new-3', 'PP-2', 'spare', 'OLD-1'),
    type: pickValue('switch', 'switch', 'patch_panel', 'endpoint'),
    role: pickValue('current', 'target', 'none'),
  };
}

export function pickPortLayout({ pickValue }) {
  return {
    portSource: pickValue('count', 'pattern', 'existing'),
    portCount: pickValue(12, 0, 2, 9),
    portPattern: pickValue('Gi1/0/[1-10]', 'Gi[1-2]/0/[1-9]', '[2-4]', '[3,1], A', '[4-1]'),
  };
}

export function pickMappingEdit(picker) {
  const { pickId, pickIds, pickRow, pickValue } = picker;
  const mapping = pickRow('mappings');
  const hopPortIds = [...pickIds('ports', { role: 'none' }), mapping.sourcePortId];
  const changes = pickValue(
    { note: pickText(picker) },
    { destPortId: pickId('ports', { role: 'target' }), isExcluded: false },
    { destPortId: pickRow('mappings', { state: 'mapped' }).destPortId, allowsSwap: true },
    { destPortId: null, isExcluded: pickValue(true, false) },
    { sourcePortId: pickRow('mappings', { state: 'unmapped' }).sourcePortId },
    { hops: hopPortIds.map((portId) => ({ portId, cableLabel: pickText(picker) })) },
  );
  return { ...mapping, mappingId: mapping.id, hops: [], ...changes };
}

export function pickAutoMapOptions({ pickId, pickIds, pickValue }) {
  return {
    sources: pickValue(
      { scope: pickValue('all', 'in_use'), deviceId: pickId('devices', { role: 'current' }) },
      { scope: 'selection', mappingIds: pickIds('mappings') },
    ),
    targetDeviceId: pickId('devices', { role: 'target' }),
    method: pickValue('same_position', 'consecutive'),
    excludesRemaining: pickValue(false, true),
    allowsPartial: pickValue(true, false),
  };
}

export function pickIssueFields(picker) {
  const { pickId, pickValue } = picker;
  return {
    title: pickText(picker),
    severity: pickValue('low', 'critical'),
    target: pickValue(
      { targetType: 'mapping', targetId: pickId('mappings') },
      { targetType: 'device', targetId: pickId('devices') },
      { targetType: 'step', targetId: pickId('checklistSteps') },
      null,
    ),
    photoUris: pickValue([PHOTO_URI, PHOTO_URI], []),
  };
}

export function pickPhotoOwner({ pickId, pickValue }) {
  return pickValue(
    { ownerType: 'mapping', ownerId: pickId('mappings') },
    { ownerType: 'device', ownerId: pickId('devices') },
    { ownerType: 'step', ownerId: pickId('checklistSteps') },
    { ownerType: 'issue', ownerId: pickId('issues') },
  );
}

export function pickCsvLines(picker) {
  const { pickValue } = picker;
  const pickPort = (...deviceNames) => `${pickValue(...deviceNames)},${pickPortLabel(picker)}`;
  const rows = Array.from({ length: pickValue(1, 3, 8) }, () => [
    pickPort('old-1', 'old-2', 'old-3', 'new-2'),
    pickValue('110', '120', '', '5000'),
    pickValue(pickPort('new-1', 'new-2'), pickPort('new-1', 'new-3', 'old-2'), ',', ',skip'),
    pickValue(',', pickPort('PP-1', 'PP-2', 'new-1')),
    pickValue('', 'Desk 1', 'Desk 9'),
  ]);
  return ['Switch,Port,VLAN,New switch,New port,Patch panel,Panel port,Endpoint'].concat(
    rows.map((cells) => cells.join()),
  );
}

export function pickSwitchLog({ pickValue }, hostname) {
  const ports = Array.from({ length: 8 }, (_, index) =>
    pickValue({}, { macs: [index + 1] }, { macs: [index + 2] }, { status: 'notconnect' }),
  );
  return createCiscoLog(ports, { hostname });
}

export async function pickVerdicts({ database, projectId }, picker) {
  const { id, name } = picker.pickRow('devices', { role: 'target' });
  const output = parseSwitchOutput(pickSwitchLog(picker, name));
  const plan = await getVerificationPlan(database, projectId);
  return { results: calculateVerdicts(plan, [{ deviceId: id, deviceName: name, output }]) };
}

/** `rows`, `before` and `after` are the rows of one project by table. */

import { STATES_AT_DESTINATION } from '@/lib/rules/mappingTransitions';

/** The model: the changes of state that each command may make. `absent` is a mapping without a row. */
const STATE_CHANGES_BY_COMMAND = {
  createDevice: ['absent > unmapped'],
  updateDevice: ['absent > unmapped', 'unmapped > absent'],
  removePorts: ['unmapped > absent'],
  deleteDevice: [
    'unmapped > absent',
    'mapped > absent',
    'mapped > unmapped',
    'rolled_back > absent',
    'rolled_back > unmapped',
  ],
  importBaseline: ['absent > unmapped'],
  importCsv: ['absent > unmapped', 'absent > mapped', 'unmapped > mapped', 'mapped > unmapped'],
  saveMapping: [
    'unmapped > mapped',
    'mapped > unmapped',
    'rolled_back > unmapped',
    'verified > mapped',
    'verified > unmapped',
  ],
  applyAutoMap: ['unmapped > mapped'],
  unmapMappings: ['mapped > unmapped', 'rolled_back > unmapped'],
  markMappingsMoved: ['mapped > moved'],
  verifyMappings: ['moved > verified', 'moved > failed'],
  rollBackMappings: [
    'moved > rolled_back',
    'verified > rolled_back',
    'failed > rolled_back',
    'mapped > rolled_back',
  ],
  rollBackReassignedCable: ['mapped > rolled_back'],
  undoRollback: ['rolled_back > moved', 'rolled_back > mapped'],
  retryMappings: ['rolled_back > mapped'],
  retestMappings: ['failed > moved'],
  undoMappings: ['moved > mapped', 'verified > moved', 'failed > moved'],
  changeDestination: [
    'moved > mapped',
    'verified > mapped',
    'failed > mapped',
    'rolled_back > mapped',
  ],
  applyVerdicts: ['moved > verified', 'moved > failed', 'failed > verified'],
  passUndecidedMappings: [
    'mapped > verified',
    'moved > verified',
    'failed > verified',
    'rolled_back > verified',
  ],
};

const READ_ONLY_PROJECT_COMMANDS = ['reopenProject', 'archiveProject', 'restoreProject'];

function listPortIds({ devices, ports }, role) {
  const deviceIds = devices.filter((device) => device.role === role).map(({ id }) => id);
  return ports.filter((port) => deviceIds.includes(port.deviceId)).map(({ id }) => id);
}

function findMapping({ mappings }, mappingId) {
  return mappings.find(({ id }) => id === mappingId) ?? { id: mappingId, state: 'absent' };
}

function listMappingPairs({ before, after }) {
  const mappingIds = new Set([...before.mappings, ...after.mappings].map(({ id }) => id));
  return Array.from(mappingIds, (id) => [findMapping(before, id), findMapping(after, id)]);
}

function expectUniqueTargetDestinations(rows) {
  const destPortIds = rows.mappings.map((mapping) => mapping.destPortId).filter(Boolean);
  const usedTargetPortIds = listPortIds(rows, 'target').filter((id) => destPortIds.includes(id));
  expect(destPortIds.sort()).toEqual(usedTargetPortIds.sort());
}

function expectOneMappingPerCurrentPort(rows) {
  const sourcePortIds = rows.mappings.map((mapping) => mapping.sourcePortId);
  expect(sourcePortIds.sort()).toEqual(listPortIds(rows, 'current').sort());
}

function expectCorrectPortCounts({ devices, ports }) {
  for (const { id, portCount } of devices) {
    expect(ports.filter((port) => port.deviceId === id)).toHaveLength(portCount);
  }
}

function expectContiguousStepOrders({ checklistSteps }) {
  const orders = checklistSteps.map((step) => step.order).sort((left, right) => left - right);
  expect(orders).toEqual(checklistSteps.map((_, index) => index + 1));
}

function expectTimesToMatchStates({ mappings }) {
  for (const { state, movedAt, verifiedAt, isExcluded, excludedAt } of mappings) {
    expect([movedAt, verifiedAt, excludedAt].map(Boolean)).toEqual([
      STATES_AT_DESTINATION.includes(state),
      state === 'verified',
      isExcluded,
    ]);
  }
}

function expectLegalStateChanges(change) {
  for (const [before, after] of listMappingPairs(change)) {
    if (before.state === after.state) continue;
    const legalChanges = STATE_CHANGES_BY_COMMAND[change.commandName] ?? [];
    expect(legalChanges).toContain(`${before.state} > ${after.state}`);
  }
}

function expectOnlyReassignedCablesToSkipTheMove(change) {
  const reassignedIds = change.before.rollbacks
    .filter((rollback) => rollback.occupiedPortId)
    .map((rollback) => rollback.mappingId);
  for (const [before, after] of listMappingPairs(change)) {
    if (before.state !== 'mapped' || after.state !== 'rolled_back') continue;
    expect(reassignedIds).toContain(before.id);
  }
}

function expectMovedCablesToKeepDestinations(change) {
  for (const [before, after] of listMappingPairs(change)) {
    if (!STATES_AT_DESTINATION.includes(after.state)) continue;
    expect(after.destPortId).toBe(before.destPortId);
  }
}

function expectUnmappedCablesToLeaveSteps(change) {
  const linkedIds = change.after.stepMappings.map((link) => link.mappingId);
  for (const [before, after] of listMappingPairs(change)) {
    if (before.destPortId && !after.destPortId) expect(linkedIds).not.toContain(after.id);
  }
}

function expectOneAppendedAuditEntry({ before, after }) {
  expect(after.auditEntries.slice(0, -1)).toEqual(before.auditEntries);
}

function expectReadOnlyContentToStay({ commandName, before, after }) {
  const [{ status, archived }] = before.projects;
  if (status !== 'signed_off' && !archived) return;
  expect(READ_ONLY_PROJECT_COMMANDS).toContain(commandName);
  expect(after).toEqual({ ...before, projects: after.projects, auditEntries: after.auditEntries });
}

export function expectValidRows(rows) {
  expectUniqueTargetDestinations(rows);
  expectOneMappingPerCurrentPort(rows);
  expectCorrectPortCounts(rows);
  expectContiguousStepOrders(rows);
  expectTimesToMatchStates(rows);
}

/** `change` is `{ commandName, before, after }` of a command that changed at least one row. */
export function expectValidChange(change) {
  expectLegalStateChanges(change);
  expectOnlyReassignedCablesToSkipTheMove(change);
  expectMovedCablesToKeepDestinations(change);
  expectUnmappedCablesToLeaveSteps(change);
  expectOneAppendedAuditEntry(change);
  expectReadOnlyContentToStay(change);
}

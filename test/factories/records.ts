/** Inserts rows directly, without commands or audit entries. */

import { insertRows } from '@/lib/database/bulkWrites';
import { STATES_AT_DESTINATION } from '@/lib/rules/mappingTransitions';
import { buildDevice, buildMapping, buildPort } from '@/lib/rules/newRecords';
import { getPhotoPath } from '@/lib/rules/photoPaths';
import { FAKE_JPEG_BYTES } from '@/test/fakes/services';

import { readRows } from './store';

function createKeys(context) {
  return { id: context.crypto.createId(), projectId: context.projectId };
}

/**
 * Inserts a device, by default a current switch. Each of `ports` is a label or a port's fields.
 * Returns the device with its `ports` and, for a current switch, its unmapped `mappings`.
 */
export async function insertDevice(context, { ports: portFields = ['1'], ...fields } = {}) {
  const type = fields.type ?? 'switch';
  const role = type === 'switch' ? 'current' : 'none';
  const device = buildDevice({
    ...createKeys(context),
    name: 'old-1',
    type,
    role,
    portCount: portFields.length,
    ...fields,
  });
  const ports = portFields.map((port, index) =>
    buildPort({
      ...createKeys(context),
      deviceId: device.id,
      index: index + 1,
      ...(typeof port === 'string' ? { label: port } : port),
    }),
  );
  const sourcePorts = device.role === 'current' ? ports : [];
  const mappings = sourcePorts.map((port) =>
    buildMapping({ ...createKeys(context), sourcePortId: port.id }),
  );
  await insertRows(context.database, 'devices', [device]);
  await insertRows(context.database, 'ports', ports);
  await insertRows(context.database, 'mappings', mappings);
  return { ...device, ports, mappings };
}

/** Sets fields of one row and returns the updated row. */
export function updateRecord(context, table, id, fields) {
  return context.database
    .updateTable(table)
    .set(fields)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Inserts `old-1` with ports Gi1/0/n and `new-1` with ports Te1/0/n, two of them spare. Mapping n
 * has state `states[n - 1]` and, unless unmapped, the destination with the same number.
 */
export async function insertPlan(context, states) {
  const createLabels = (prefix, length) =>
    Array.from({ length }, (_, index) => `${prefix}${index + 1}`);
  const current = await insertDevice(context, { ports: createLabels('Gi1/0/', states.length) });
  const target = await insertDevice(context, {
    name: 'new-1',
    role: 'target',
    ports: createLabels('Te1/0/', states.length + 2),
  });
  const now = context.clock.getNow().toISOString();
  const mappings = await Promise.all(
    states.map((state, index) =>
      updateRecord(context, 'mappings', current.mappings[index].id, {
        state,
        destPortId: state === 'unmapped' ? null : target.ports[index].id,
        movedAt: STATES_AT_DESTINATION.includes(state) ? now : null,
        verifiedAt: state === 'verified' ? now : null,
      }),
    ),
  );
  return { current, target, mappings };
}

/** Each of `hops` is `{ portId, cableLabel? }`, in path order. */
export async function insertHops(context, mappingId, hops) {
  const rows = hops.map((hop, index) => ({
    ...createKeys(context),
    mappingId,
    seq: index + 1,
    cableLabel: null,
    ...hop,
  }));
  await insertRows(context.database, 'cableHops', rows);
  return rows;
}

export async function insertStep(context, { mappingIds = [], ...fields } = {}) {
  const step = {
    ...createKeys(context),
    order: (await readRows(context, 'checklistSteps')).length + 1,
    title: 'Move panel A',
    notes: null,
    state: 'pending',
    reason: null,
    completedAt: null,
    ...fields,
  };
  const links = mappingIds.map((mappingId) => ({
    projectId: context.projectId,
    stepId: step.id,
    mappingId,
  }));
  await insertRows(context.database, 'checklistSteps', [step]);
  await insertRows(context.database, 'stepMappings', links);
  return step;
}

export async function insertIssue(context, fields = {}) {
  const now = context.clock.getNow().toISOString();
  const issue = {
    ...createKeys(context),
    title: 'No link on door controller',
    description: null,
    severity: 'medium',
    status: 'open',
    targetType: 'none',
    targetId: null,
    targetLabel: null,
    createdAt: now,
    resolvedAt: fields.status === 'resolved' ? now : null,
    downgradedAt: null,
    ...fields,
  };
  await insertRows(context.database, 'issues', [issue]);
  return issue;
}

/** `owner` is `{ ownerType, ownerId }`. Writes the file as well as the row. */
export async function insertPhoto(context, owner, bytes = FAKE_JPEG_BYTES) {
  const keys = createKeys(context);
  const filePath = getPhotoPath(keys.projectId, keys.id);
  const takenAt = context.clock.getNow().toISOString();
  const photo = { ...keys, ...owner, filePath, width: 1600, height: 1200, takenAt };
  await context.fileStore.writeFile(filePath, bytes);
  await insertRows(context.database, 'photos', [photo]);
  return photo;
}

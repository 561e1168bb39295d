/** A model-based test. `MODEL_SEED` and `MODEL_RUN_COUNT` select other and more sequences. */

import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { AppError } from '@/lib/errors';
import { verifyAuditChain } from '@/lib/queries/auditChainStatus';
import { exportBytes, importBytes, readStoreSnapshot } from '@/test/factories/projectFile';
import { createTestStore } from '@/test/factories/store';

import { createPlannedProject, createProjectInCutover } from './support/initialProjects';
import { createInputPicker } from './support/inputPicker';
import { expectValidChange, expectValidRows } from './support/invariants';
import { PROJECT_COMMANDS } from './support/projectCommands';

const SEQUENCE_LENGTH = 80;
const SEQUENCE_TIMEOUT_MS = 30_000;
const PROPERTY_OPTIONS = {
  seed: Number(process.env.MODEL_SEED ?? 20270116),
  numRuns: Number(process.env.MODEL_RUN_COUNT ?? 3),
  unbiased: true,
  // Shrinking would replay hundreds of sequences and exceed the test timeout.
  endOnFailure: true,
};

/** The default weight is 1. These keep projects writable and cables moving. */
const WEIGHT_BY_COMMAND = {
  reopenProject: 6,
  restoreProject: 6,
  importCsv: 5,
  saveMapping: 5,
  markMappingsMoved: 4,
  updateDevice: 3,
  verifyMappings: 3,
  applyVerdicts: 2,
  changeDestination: 2,
  undoMappings: 2,
};

jest.setTimeout(PROPERTY_OPTIONS.numRuns * SEQUENCE_TIMEOUT_MS);

const callArbitrary = fc.record({
  projectIndex: fc.nat(1),
  commandName: fc.oneof(
    ...Object.keys(PROJECT_COMMANDS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHT_BY_COMMAND[name] ?? 1,
    })),
  ),
  integers: fc.infiniteStream(fc.nat(9_999)),
});

function selectProjectRows({ rowsByTable }, projectId) {
  const entries = Object.entries(rowsByTable).map(([table, rows]) => [
    table,
    rows.filter((row) => (row.projectId ?? row.id) === projectId),
  ]);
  return Object.fromEntries(entries);
}

function selectProjectContent(snapshot, projectId) {
  const rows = selectProjectRows(snapshot, projectId);
  return { rows, photoContents: rows.photos.map(({ filePath }) => snapshot.hexByPath[filePath]) };
}

/** Two projects on one device, and a second device that opens their project files. */
async function createSystem() {
  const store = await createTestStore();
  let idCount = 0;
  store.crypto.createId = () => `id-${(idCount += 1)}-ffff`;
  return {
    contexts: [await createPlannedProject(store), await createProjectInCutover(store)],
    initialSnapshot: await readStoreSnapshot(store),
    secondStore: await createTestStore(),
  };
}

/** Returns whether the command was accepted. Rethrows an error that has no message for the user. */
async function attemptCommand(commandName, context, picker) {
  try {
    await PROJECT_COMMANDS[commandName](context, picker);
    return true;
  } catch (error) {
    if (error instanceof AppError) return false;
    throw error;
  }
}

async function checkCall(system, { projectIndex, commandName, integers }) {
  const context = system.contexts[projectIndex];
  const { database, crypto, projectId } = context;
  const otherProjectId = system.contexts[1 - projectIndex].projectId;
  const snapshotBefore = await readStoreSnapshot(context);
  const before = selectProjectRows(snapshotBefore, projectId);
  const staleRows = system.initialSnapshot.rowsByTable;
  const picker = createInputPicker(before, staleRows, () => integers.next().value);
  context.clock.advanceBy(1_000);

  const isAccepted = await attemptCommand(commandName, context, picker);

  const snapshot = await readStoreSnapshot(context);
  if (isDeepStrictEqual(snapshot, snapshotBefore)) return;
  expect(isAccepted).toBe(true);

  const after = selectProjectRows(snapshot, projectId);
  expectValidRows(after);
  expectValidChange({ commandName, before, after });
  expect(selectProjectContent(snapshot, otherProjectId)).toEqual(
    selectProjectContent(snapshotBefore, otherProjectId),
  );
  expect(await verifyAuditChain(database, crypto, projectId)).toMatchObject({ brokenAtSeq: null });

  await importBytes(system.secondStore, await exportBytes(context));
  expect(selectProjectContent(await readStoreSnapshot(system.secondStore), projectId)).toEqual(
    selectProjectContent(snapshot, projectId),
  );
}

it('keeps every invariant through random commands on two projects', async () => {
  const sequenceArbitrary = fc.array(callArbitrary, {
    minLength: SEQUENCE_LENGTH,
    maxLength: SEQUENCE_LENGTH,
  });
  const property = fc.asyncProperty(sequenceArbitrary, async (calls) => {
    const system = await createSystem();
    for (const [index, call] of calls.entries()) {
      await checkCall(system, call).catch((cause) => {
        throw new Error(`${call.commandName} failed at index ${index}`, { cause });
      });
    }
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

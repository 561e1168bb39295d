import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { strToU8 } from 'fflate';

import { deleteProject } from '@/lib/commands/projects';
import { AppError } from '@/lib/errors';
import { listAuditEntries } from '@/lib/queries/auditEntries';
import { getSignOffReview } from '@/lib/queries/signOffReview';
import { PROJECT_TABLES } from '@/lib/rules/projectFile/format';
import {
  createPopulatedProject,
  editArchive,
  editJsonEntry,
  importBytes,
  readStoreSnapshot,
} from '@/test/factories/projectFile';

const PROPERTY_OPTIONS = { seed: 20270116, numRuns: 300 };
// A committed file, so that the seed gives the same mutations on every run.
const VALID_BYTES = readFileSync('test/fixtures/formats/project-v1.patchover');

let store;
let initialSnapshot;
let importedSnapshot;
let projectId;

beforeAll(async () => {
  store = await createPopulatedProject();
  initialSnapshot = await readStoreSnapshot(store);
  await importBytes(store, VALID_BYTES);
  importedSnapshot = await readStoreSnapshot(store);
  projectId = importedSnapshot.rowsByTable.projects.at(-1).id;
  await deleteProject(store, projectId);
});

/** Expects a user-facing error or a project that passes `checkProject`, and no other change. */
async function expectImportOrUserError(bytes, checkProject) {
  await importBytes(store, bytes).then(
    () => checkProject().finally(() => deleteProject(store, projectId)),
    (error) => expect(error).toBeInstanceOf(AppError),
  );
  expect(await readStoreSnapshot(store)).toEqual(initialSnapshot);
}

const offsetArbitrary = fc.nat(VALID_BYTES.length - 1);

const overwrittenBytesArbitrary = fc
  .array(fc.tuple(offsetArbitrary, fc.nat(255)), { minLength: 1, maxLength: 3 })
  .map((changes) => Object.assign(Buffer.from(VALID_BYTES), Object.fromEntries(changes)));

const splicedBytesArbitrary = fc
  .tuple(offsetArbitrary, fc.uint8Array({ maxLength: 16 }), offsetArbitrary)
  .map(([end, insertion, start]) =>
    Buffer.concat([VALID_BYTES.subarray(0, end), insertion, VALID_BYTES.subarray(start)]),
  );

it.each([
  ['overwritten', overwrittenBytesArbitrary],
  ['inserted, repeated or removed', splicedBytesArbitrary],
])(
  'gives the identical project or a user-facing error when bytes are %s',
  async (_case, bytesArbitrary) => {
    await fc.assert(
      fc.asyncProperty(bytesArbitrary, (bytes) =>
        expectImportOrUserError(bytes, async () => {
          expect(await readStoreSnapshot(store)).toEqual(importedSnapshot);
        }),
      ),
      PROPERTY_OPTIONS,
    );
  },
);

it('gives a readable project or a user-facing error when one value is replaced', async () => {
  const mutationArbitrary = fc.record({
    path: fc.constantFrom(
      'manifest.json',
      ...PROJECT_TABLES.map((table) => `tables/${table}/1.json`),
    ),
    rowIndex: fc.nat(),
    columnIndex: fc.nat(),
    value: fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.string({ unit: 'binary' }),
      fc.integer(),
      fc.constant(undefined),
    ),
  });

  await fc.assert(
    fc.asyncProperty(mutationArbitrary, ({ path, rowIndex, columnIndex, value }) => {
      const bytes = editJsonEntry(VALID_BYTES, path, (json) => {
        const row = json.project ?? json[rowIndex % json.length];
        const columns = Object.keys(row);
        row[columns[columnIndex % columns.length]] = value;
      });
      return expectImportOrUserError(bytes, async () => {
        await getSignOffReview(store.database, store.crypto, projectId);
        await listAuditEntries(store.database, projectId);
      });
    }),
    PROPERTY_OPTIONS,
  );
});

it('refuses a table of 300,000 invalid rows', async () => {
  const bytes = editArchive(VALID_BYTES, (entries) => {
    entries['tables/ports/1.json'] = strToU8(JSON.stringify(Array(300_000).fill({})));
  });

  await expect(importBytes(store, bytes)).rejects.toThrow('damaged or incomplete');
});

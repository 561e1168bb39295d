import { unzipSync } from 'fflate';

import { generateProject } from '@/dev/samples/generateProject';
import { createSampleProjects } from '@/dev/samples/sampleProjects';
import { exportProjectFile } from '@/lib/commands/projectFile/exportProjectFile';
import { importProjectFile } from '@/lib/commands/projectFile/importProjectFile';
import { readProjectFile } from '@/lib/import/projectFile/readProjectFile';
import { verifyAuditChain } from '@/lib/queries/auditChainStatus';
import { alterDatabase } from '@/test/factories/auditLog';
import {
  copyToNewStore,
  createPopulatedProject,
  editArchive,
  exportBytes,
  importBytes,
  readStoreSnapshot,
} from '@/test/factories/projectFile';
import { insertPhoto } from '@/test/factories/records';
import { createTestStore, readLastAuditEntry } from '@/test/factories/store';
import { createPickedFile } from '@/test/fakes/pickedFile';

// The samples draw their photos on a browser canvas.
jest.mock('@/dev/samples/samplePhoto', () => ({ drawRackPhoto: () => 'rack.png' }));

const PHOTO_BYTE_COUNT = 100_000;

async function createProjectWithPhotos(photoCount) {
  const context = await createPopulatedProject();
  for (let index = 0; index < photoCount; index += 1) {
    await insertPhoto(context, context.photoOwner, new Uint8Array(PHOTO_BYTE_COUNT).fill(index));
  }
  return context;
}

it('restores identical rows and photo bytes', async () => {
  const context = await createPopulatedProject();

  const copy = await copyToNewStore(context);

  expect(await readStoreSnapshot(copy)).toEqual(await readStoreSnapshot(context));
});

it('restores an intact chain with the same head hash', async () => {
  const context = await createPopulatedProject();

  const copy = await copyToNewStore(context);

  expect(await verifyAuditChain(copy.database, copy.crypto, copy.projectId)).toMatchObject({
    brokenAtSeq: null,
    headHash: (await readLastAuditEntry(context)).hash,
  });
});

it('restores tables that span several pages and parts', async () => {
  const context = await generateProject(await createTestStore(), { mappingCount: 2000 });

  const copy = await copyToNewStore(context);

  expect(await readStoreSnapshot(copy)).toEqual(await readStoreSnapshot(context));
});

it('restores the sample projects, whose rows come from the real commands', async () => {
  const source = await createTestStore();
  await createSampleProjects(source);
  const snapshot = await readStoreSnapshot(source);
  const destination = await createTestStore();

  for (const { id } of snapshot.rowsByTable.projects) {
    await importBytes(destination, await exportBytes({ ...source, projectId: id }));
  }

  expect(await readStoreSnapshot(destination)).toEqual(snapshot);
});

it('restores a photo whose bytes contain ZIP signatures', async () => {
  const context = await createPopulatedProject();
  const bytes = Buffer.from('PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06'.padEnd(100));
  const photo = await insertPhoto(context, context.photoOwner, bytes);

  const copy = await copyToNewStore(context);

  expect(Buffer.from(copy.fileStore.files.get(photo.filePath))).toEqual(bytes);
});

it('keeps the row of a photo whose file was already missing', async () => {
  const context = await createPopulatedProject();
  await context.fileStore.deleteFile(context.photo.filePath);

  const copy = await copyToNewStore(context);

  expect(await readStoreSnapshot(copy)).toEqual(await readStoreSnapshot(context));
});

it('opens a file that was unzipped and zipped again', async () => {
  const context = await createPopulatedProject();
  const store = await createTestStore();

  await importBytes(
    store,
    editArchive(await exportBytes(context), () => {}),
  );

  expect(await readStoreSnapshot(store)).toEqual(await readStoreSnapshot(context));
});

it('exports nothing of another project', async () => {
  const context = await createPopulatedProject();
  const otherContext = await createPopulatedProject(context);

  const entries = unzipSync(await exportBytes(context));

  expect(Buffer.concat(Object.values(entries)).includes(otherContext.projectId)).toBe(false);
  expect(Object.keys(entries)).not.toContain(`photos/${otherContext.photo.id}.jpg`);
});

it.each([
  ['an altered entry', 2, "UPDATE auditEntries SET action = 'x', at = 'y' WHERE seq = 2"],
  ['a deleted entry', 2, 'DELETE FROM auditEntries WHERE seq = 2'],
  ['a truncated log', 3, 'DELETE FROM auditEntries WHERE seq = 3'],
  ['an emptied log', 1, 'DELETE FROM auditEntries'],
])('reports %s in the file at entry %i', async (_case, expectedSeq, sql) => {
  const context = await createPopulatedProject();
  await alterDatabase(context, sql);
  const file = createPickedFile('job.patchover', await exportBytes(context));

  expect((await readProjectFile(file, context.crypto)).brokenAtSeq).toBe(expectedSeq);
});

it('writes each photo to the export before it reads the next', async () => {
  const context = await createProjectWithPhotos(5);
  const readFile = jest.spyOn(context.fileStore, 'readFile');
  const readCountsAtWrite = new Set();
  context.fileStore.writeExportFile = async (_fileName, chunks) => {
    for await (const chunk of chunks) {
      if (chunk.length === PHOTO_BYTE_COUNT) readCountsAtWrite.add(readFile.mock.calls.length);
    }
  };

  await exportProjectFile(context, context.projectId);

  expect(readCountsAtWrite.size).toBe(5);
});

it('reads at most one photo from the file at a time', async () => {
  const file = createPickedFile(
    'job.patchover',
    await exportBytes(await createProjectWithPhotos(5)),
  );
  const readBytes = jest.spyOn(file, 'readBytes');
  const store = await createTestStore();

  await importProjectFile(store, await readProjectFile(file, store.crypto));

  expect(Math.max(...readBytes.mock.calls.map(([, length]) => length))).toBe(PHOTO_BYTE_COUNT);
});

it('exports again after a write failed', async () => {
  const context = await createPopulatedProject();
  context.fileStore.areWritesFailing = true;
  await expect(exportBytes(context)).rejects.toMatchObject({ errorCode: 'storage_full' });
  context.fileStore.areWritesFailing = false;

  const file = await exportProjectFile(context, context.projectId);

  expect(file.fileName).toBe('Floor 3 refresh - Project file - 2027-01-16.patchover');
});

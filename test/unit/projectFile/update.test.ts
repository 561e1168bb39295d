import { deletePhoto } from '@/lib/commands/photos';
import { CanceledError } from '@/lib/errors';
import { createFileWriteError } from '@/lib/services/fileStore';
import { alterDatabase, appendEntry, createAuditRecords } from '@/test/factories/auditLog';
import {
  copyToNewStore,
  createPopulatedProject,
  editArchive,
  exportBytes,
  importBytes,
  readStoreSnapshot,
} from '@/test/factories/projectFile';
import { insertPhoto } from '@/test/factories/records';

/** A project and its copy on another device, where its photo was deleted and two were added. */
async function createHandedOverProject() {
  const local = await createPopulatedProject();
  const remote = await copyToNewStore(local);
  await deletePhoto(remote, local.photo.id);
  await insertPhoto(remote, local.photoOwner);
  await insertPhoto(remote, local.photoOwner);
  return { local, remote };
}

it('replaces the rows and photos when the file extends the local history', async () => {
  const { local, remote } = await createHandedOverProject();

  await importBytes(local, await exportBytes(remote));

  expect(await readStoreSnapshot(local)).toEqual(await readStoreSnapshot(remote));
});

it('leaves another project as it was', async () => {
  const { local, remote } = await createHandedOverProject();
  const otherContext = await createPopulatedProject(local);
  const otherBytes = await exportBytes(otherContext);

  await importBytes(local, await exportBytes(remote));

  expect(await exportBytes(otherContext)).toEqual(otherBytes);
});

it('never overwrites a local photo', async () => {
  const local = await createPopulatedProject();
  const remote = await copyToNewStore(local);
  await appendEntry(remote);
  const photoBytes = local.fileStore.files.get(local.photo.filePath);
  const bytes = editArchive(await exportBytes(remote), (entries) => {
    entries[`photos/${local.photo.id}.jpg`] = Uint8Array.of(0);
  });

  await importBytes(local, bytes);

  expect(local.fileStore.files.get(local.photo.filePath)).toBe(photoBytes);
});

it('keeps a local photo that the other device lost', async () => {
  const local = await createPopulatedProject();
  const remote = await copyToNewStore(local);
  await appendEntry(remote);
  await remote.fileStore.deleteFile(local.photo.filePath);

  await importBytes(local, await exportBytes(remote));

  expect(local.fileStore.files.has(local.photo.filePath)).toBe(true);
});

it('has both the old and the new photo files at the moment of the commit', async () => {
  const { local, remote } = await createHandedOverProject();
  const expectedPaths = new Set([
    ...local.fileStore.files.keys(),
    ...remote.fileStore.files.keys(),
  ]);
  const { executeScript } = local.sqlDriver;
  let pathsAtCommit;
  local.sqlDriver.executeScript = (sql) => {
    if (sql === 'COMMIT') pathsAtCommit = new Set(local.fileStore.files.keys());
    return executeScript(sql);
  };

  await importBytes(local, await exportBytes(remote));

  expect(pathsAtCommit).toEqual(expectedPaths);
});

it.each([
  ['the same history', 'same history', async () => {}],
  ['an older history', 'has 1 change that the file lacks', ({ local }) => appendEntry(local)],
  [
    'a diverged history',
    'After entry #3, this device recorded 1 change and the file 2 different changes',
    async ({ local, remote }) => {
      await appendEntry(local);
      await appendEntry(remote);
      await appendEntry(remote);
    },
  ],
  [
    'a history that extends only a truncated local log',
    'cannot be merged',
    async ({ local, remote }) => {
      await appendEntry(local);
      await alterDatabase(local, 'DELETE FROM auditEntries WHERE seq = 4');
      await appendEntry(remote);
    },
  ],
  [
    'a longer but altered history',
    'The history in this file was altered',
    async ({ remote }) => {
      await appendEntry(remote);
      await alterDatabase(remote, "UPDATE auditEntries SET operator = 'Other' WHERE seq = 4");
    },
  ],
])('explains a file with %s and changes nothing', async (_case, expectedMessage, arrangeCopies) => {
  const local = await createPopulatedProject();
  const remote = await copyToNewStore(local);
  await arrangeCopies({ local, remote });
  const snapshot = await readStoreSnapshot(local);

  await expect(importBytes(local, await exportBytes(remote))).rejects.toThrow(expectedMessage);

  expect(await readStoreSnapshot(local)).toEqual(snapshot);
});

it.each([
  [
    'the second photo cannot be written',
    ({ fileStore }) => {
      const { writeFile } = fileStore;
      jest
        .spyOn(fileStore, 'writeFile')
        .mockImplementationOnce(writeFile)
        .mockRejectedValueOnce(createFileWriteError());
    },
  ],
  ['the database is full', ({ sqlDriver }) => sqlDriver.executeScript('PRAGMA max_page_count = 1')],
  [
    'the commit fails',
    ({ sqlDriver }) => {
      const { executeScript } = sqlDriver;
      sqlDriver.executeScript = (sql) =>
        sql === 'COMMIT'
          ? Promise.reject(new Error('database or disk is full'))
          : executeScript(sql);
    },
  ],
])('keeps the local rows and photos when %s', async (_case, injectFault) => {
  const { local, remote } = await createHandedOverProject();
  await appendEntry(remote, { records: createAuditRecords(remote, 500) });
  const snapshot = await readStoreSnapshot(local);
  await injectFault(local);

  const importing = importBytes(local, await exportBytes(remote));

  await expect(importing).rejects.toMatchObject({ errorCode: 'storage_full' });
  expect(await readStoreSnapshot(local)).toEqual(snapshot);
});

it('keeps the local rows and photos when the user cancels after a photo was written', async () => {
  const { local, remote } = await createHandedOverProject();
  const snapshot = await readStoreSnapshot(local);

  const importing = importBytes(local, await exportBytes(remote), () => {
    if (local.fileStore.files.size > 1) throw new CanceledError();
  });

  await expect(importing).rejects.toThrow(CanceledError);
  expect(await readStoreSnapshot(local)).toEqual(snapshot);
});

import { deleteOrphanedPhotoFiles } from '@/lib/commands/orphanedPhotoFiles';
import { addPhoto, deletePhoto } from '@/lib/commands/photos';
import { deleteProject } from '@/lib/commands/projects';
import { insertDevice, insertPhoto } from '@/test/factories/records';
import {
  createTestProject,
  readLastAuditEntry,
  readRows,
  setProjectStatus,
} from '@/test/factories/store';
import { FAKE_JPEG_BYTES } from '@/test/fakes/services';

const uri = 'file:///camera/photo.heic';

let context;
let owner;

function simulateFullDisk() {
  context.fileStore.areWritesFailing = true;
}

function simulateTruncatedJpeg() {
  const base64 = Buffer.from(FAKE_JPEG_BYTES.slice(0, -2)).toString('base64');
  context.imageEncoder.encodeJpeg.mockResolvedValue({ base64, width: 1600, height: 1200 });
}

function simulateFullDatabase() {
  jest
    .spyOn(context.sqlDriver, 'executeStatement')
    .mockRejectedValueOnce(new Error('database or disk is full'));
}

beforeEach(async () => {
  context = await createTestProject();
  owner = { ownerType: 'device', ownerId: (await insertDevice(context)).id };
});

describe('addPhoto', () => {
  it('encodes to a 1600 px long edge at quality 0.8', async () => {
    await addPhoto(context, { owner, uri });

    expect(context.imageEncoder.encodeJpeg).toHaveBeenCalledWith(uri, {
      maxEdgePx: 1600,
      quality: 0.8,
    });
  });

  it('stores the encoded bytes in the project’s directory', async () => {
    await addPhoto(context, { owner, uri });

    const [photo] = await readRows(context, 'photos');
    expect(photo.filePath).toBe(`photos/${context.projectId}/${photo.id}.jpg`);
    expect(await context.fileStore.readFile(photo.filePath)).toEqual(FAKE_JPEG_BYTES);
  });

  it('names the owner in the audit entry', async () => {
    await addPhoto(context, { owner, uri });

    expect((await readLastAuditEntry(context)).payload).toMatchObject({
      summary: 'Added a photo to old-1',
      records: [{ id: owner.ownerId }],
    });
  });

  it.each([
    ['a failed file write', simulateFullDisk],
    ['a truncated JPEG', simulateTruncatedJpeg],
    ['a full database', simulateFullDatabase],
  ])('reports low storage and stores nothing after %s', async (_cause, simulateFailure) => {
    simulateFailure();

    await expect(addPhoto(context, { owner, uri })).rejects.toThrow(
      'Not enough space; photo not saved',
    );

    expect(await readRows(context, 'photos')).toEqual([]);
    expect(context.fileStore.files.size).toBe(0);
  });

  it('rejects an owner in another project', async () => {
    const otherContext = await createTestProject({}, context);

    await expect(addPhoto(otherContext, { owner, uri })).rejects.toMatchObject({
      errorCode: 'not_found',
    });
  });
});

describe('deletePhoto', () => {
  it('deletes the row and the file', async () => {
    const photo = await insertPhoto(context, owner);

    await deletePhoto(context, photo.id);

    expect(await readRows(context, 'photos')).toEqual([]);
    expect(context.fileStore.files.size).toBe(0);
  });

  it('keeps the file when the project is signed off', async () => {
    const photo = await insertPhoto(context, owner);
    await setProjectStatus(context, 'signed_off');

    await expect(deletePhoto(context, photo.id)).rejects.toThrow();

    expect(context.fileStore.files.has(photo.filePath)).toBe(true);
  });
});

it('deletes only the files that have no row at startup', async () => {
  const photo = await insertPhoto(context, owner);
  await context.fileStore.writeFile(`photos/${context.projectId}/orphan.jpg`, FAKE_JPEG_BYTES);

  await deleteOrphanedPhotoFiles(context);

  expect([...context.fileStore.files.keys()]).toEqual([photo.filePath]);
});

it('deletes the photo files with their project', async () => {
  await insertPhoto(context, owner);

  await deleteProject(context, context.projectId);

  expect(context.fileStore.files.size).toBe(0);
});

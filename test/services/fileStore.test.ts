import { Directory, File, Paths } from 'expo-file-system';

import { createExpoFileStore } from '@/lib/services/expo/fileStore';

const BYTES = Uint8Array.of(1, 2, 3);
const PHOTO_PATH = 'photos/project-1/photo-1.jpg';
const HOUR_MS = 60 * 60 * 1000;

const fileStore = createExpoFileStore();

function stubFileHandle(writeBytes) {
  const handle = { writeBytes, close: jest.fn() };
  jest.spyOn(File.prototype, 'open').mockReturnValue(handle);
  return handle;
}

function simulateFullDisk() {
  return stubFileHandle(() => Promise.reject(new Error('ENOSPC')));
}

function createCacheFile(directoryName) {
  const file = new File(Paths.cache, directoryName, 'copy.bin');
  file.create({ intermediates: true, overwrite: true });
  return file;
}

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of new Directory(Paths.document).list()) entry.delete();
});

it('reads back a file written into a new directory', async () => {
  await fileStore.writeFile(PHOTO_PATH, BYTES);

  expect(await fileStore.readFile(PHOTO_PATH)).toEqual(BYTES);
});

it('lists nested files by relative path', async () => {
  await fileStore.writeFile(PHOTO_PATH, BYTES);

  expect(await fileStore.listFiles('photos')).toEqual([PHOTO_PATH]);
});

it('deletes a directory with its files', async () => {
  await fileStore.writeFile(PHOTO_PATH, BYTES);

  await fileStore.deleteDirectory('photos/project-1');

  expect(await fileStore.listFiles('photos')).toEqual([]);
});

it.each([
  ['readFile', null],
  ['getFileUri', null],
  ['listFiles', []],
  ['deleteFile', undefined],
  ['deleteDirectory', undefined],
])('resolves %s for a missing path', async (methodName, expected) => {
  expect(await fileStore[methodName]('missing')).toEqual(expected);
});

describe('on a full disk', () => {
  it('reports low storage', async () => {
    simulateFullDisk();

    await expect(fileStore.writeFile(PHOTO_PATH, BYTES)).rejects.toThrow('Not enough space');
  });

  it('leaves no file', async () => {
    simulateFullDisk();

    await expect(fileStore.writeFile(PHOTO_PATH, BYTES)).rejects.toThrow();

    expect(await fileStore.listFiles('photos')).toEqual([]);
  });

  it('closes the file handle', async () => {
    const handle = simulateFullDisk();

    await expect(fileStore.writeFile(PHOTO_PATH, BYTES)).rejects.toThrow();

    expect(handle.close).toHaveBeenCalled();
  });

  it('detects a short write that reports no error', async () => {
    stubFileHandle(() => Promise.resolve());

    await expect(fileStore.writeFile(PHOTO_PATH, BYTES)).rejects.toThrow('Not enough space');
  });
});

describe('writeExportFile', () => {
  it('replaces an earlier export with the chunks in order', async () => {
    await fileStore.writeExportFile('Port map.csv', [BYTES, BYTES]);

    const { uri } = await fileStore.writeExportFile('Port map.csv', [Uint8Array.of(9), BYTES]);

    expect(await new File(uri).bytes()).toEqual(Uint8Array.of(9, 1, 2, 3));
  });

  it('escapes the characters that Android rejects in a URI', async () => {
    const { uri } = await fileStore.writeExportFile('IDF [3]^.csv', [BYTES]);

    expect(uri).toMatch(/\/exports\/IDF%20%5B3%5D%5E\.csv$/);
  });

  it('passes on an error from the chunk source', async () => {
    function* generateChunks() {
      yield BYTES;
      throw new Error('Query failed');
    }

    await expect(fileStore.writeExportFile('a.csv', generateChunks())).rejects.toThrow(
      'Query failed',
    );
  });
});

describe('deleteTemporaryFiles', () => {
  it.each(['exports', 'DocumentPicker', 'ImageManipulator', 'Print'])(
    'empties the %s cache',
    async (directoryName) => {
      const file = createCacheFile(directoryName);

      await fileStore.deleteTemporaryFiles();

      expect(file.exists).toBe(false);
    },
  );

  it.each([
    ['keeps', 1, true],
    ['deletes', 25, false],
  ])('%s an image picked %i hours ago', async (_outcome, ageHours, isKept) => {
    const file = createCacheFile('ImagePicker');
    jest.spyOn(Date, 'now').mockReturnValue(file.lastModified + ageHours * HOUR_MS);

    await fileStore.deleteTemporaryFiles();

    expect(file.exists).toBe(isKept);
  });
});

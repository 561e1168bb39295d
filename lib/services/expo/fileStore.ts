import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { createFileWriteError, type ByteChunks, type FileStore } from '../fileStore';
import { EXPORT_DIRECTORY_NAME, locateExportFile } from './exportDirectory';

/** The cache directories of this app and of the Expo modules that copy user content. */
const TEMPORARY_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'DocumentPicker',
  'ImageManipulator',
  'Print',
];
const PICKED_IMAGE_DIRECTORY_NAME = 'ImagePicker';
const PICKED_IMAGE_MAX_AGE_MS = 24 * 60 * 60 * 1000;

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function listFilePaths(directoryPath: string): string[] {
  const directory = new Directory(Paths.document, directoryPath);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    return entry instanceof Directory ? listFilePaths(path) : [path];
  });
}

/** Keeps recent images, which photo recovery needs after Android stopped the app. */
function deleteExpiredPickedImages(): void {
  const directory = new Directory(Paths.cache, PICKED_IMAGE_DIRECTORY_NAME);
  if (!directory.exists) return;
  const cutoffMs = Date.now() - PICKED_IMAGE_MAX_AGE_MS;
  for (const entry of directory.list()) {
    if (entry instanceof File && (entry.lastModified ?? 0) < cutoffMs) entry.delete();
  }
}

async function runWriteOperation<Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw createFileWriteError(error);
  }
}

/**
 * Writes through a handle, because on iOS `File.write` with `append` raises an uncatchable
 * exception on a full disk. An error thrown by `chunks` itself is passed on unchanged.
 */
async function writeChunks(file: File, chunks: ByteChunks): Promise<void> {
  try {
    const handle = await runWriteOperation(() => {
      file.create({ intermediates: true, overwrite: true });
      return file.open(FileMode.WriteOnly);
    });
    let byteCount = 0;
    try {
      for await (const chunk of chunks) {
        await runWriteOperation(() => handle.writeBytes(chunk));
        byteCount += chunk.length;
      }
    } finally {
      await runWriteOperation(() => handle.close());
    }
    if (file.size !== byteCount) {
      throw createFileWriteError(new Error(`Wrote ${file.size} of ${byteCount} bytes`));
    }
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
}

export function createExpoFileStore(): FileStore {
  return {
    async writeFile(path, bytes) {
      await writeChunks(new File(Paths.document, path), [bytes]);
    },
    async readFile(path) {
      const file = new File(Paths.document, path);
      return file.exists ? file.bytes() : null;
    },
    async getFileUri(path) {
      const file = new File(Paths.document, path);
      return file.exists ? file.uri : null;
    },
    async listFiles(directoryPath) {
      return listFilePaths(directoryPath);
    },
    async deleteFile(path) {
      deleteIfExists(new File(Paths.document, path));
    },
    async deleteDirectory(directoryPath) {
      deleteIfExists(new Directory(Paths.document, directoryPath));
    },
    async writeExportFile(fileName, chunks) {
      const file = await runWriteOperation(() => locateExportFile(fileName));
      await writeChunks(file, chunks);
      return { uri: file.uri, fileName };
    },
    async deleteTemporaryFiles() {
      for (const name of TEMPORARY_DIRECTORY_NAMES) {
        deleteIfExists(new Directory(Paths.cache, name));
      }
      deleteExpiredPickedImages();
    },
  };
}

import { Directory, File, Paths } from 'expo-file-system';

import { AppError } from '@/lib/errors';

import { createFileWriteError, type ByteChunks, type FileStore } from '../fileStore';
import { EXPORT_DIRECTORY_NAME, locateExportFile } from './exportDirectory';

/** The cache directories of this app and of the Expo modules that copy user content. */
const TEMPORARY_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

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

async function writeChunks(locateFile: () => File, chunks: ByteChunks): Promise<File> {
  let file: File | undefined;
  try {
    file = locateFile();
    file.create({ intermediates: true, overwrite: true });
    let byteCount = 0;
    for await (const chunk of chunks) {
      await file.write(chunk, { append: true });
      byteCount += chunk.length;
    }
    if (file.size !== byteCount) throw new Error(`Wrote ${file.size} of ${byteCount} bytes`);
    return file;
  } catch (error) {
    if (file) deleteIfExists(file);
    throw error instanceof AppError ? error : createFileWriteError(error);
  }
}

export function createExpoFileStore(): FileStore {
  return {
    async writeFile(path, bytes) {
      await writeChunks(() => new File(Paths.document, path), [bytes]);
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
      const file = await writeChunks(() => locateExportFile(fileName), chunks);
      return { uri: file.uri, fileName };
    },
    async deleteTemporaryFiles() {
      for (const name of TEMPORARY_DIRECTORY_NAMES)
        deleteIfExists(new Directory(Paths.cache, name));
    },
  };
}

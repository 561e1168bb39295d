import { createFileWriteError } from '@/lib/services/fileStore';

/** Keeps files in maps. Set `areWritesFailing` to simulate a full disk. */
export function createFakeFileStore() {
  const files = new Map<string, Uint8Array>();
  const exportFiles = new Map<string, Buffer>();

  function listPaths(directoryPath) {
    return [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  const fileStore = {
    /** Stored files by path. */
    files,
    /** Exported files by URI. */
    exportFiles,
    areWritesFailing: false,
    async writeFile(path, bytes) {
      if (fileStore.areWritesFailing) throw createFileWriteError();
      files.set(path, bytes);
    },
    readFile: async (path) => files.get(path) ?? null,
    getFileUri: async (path) => (files.has(path) ? `file:///documents/${path}` : null),
    listFiles: async (directoryPath) => listPaths(directoryPath),
    async deleteFile(path) {
      files.delete(path);
    },
    async deleteDirectory(directoryPath) {
      for (const path of listPaths(directoryPath)) files.delete(path);
    },
    async writeExportFile(fileName, chunks) {
      if (fileStore.areWritesFailing) throw createFileWriteError();
      const parts: Uint8Array[] = [];
      for await (const chunk of chunks) parts.push(chunk);
      const uri = `file:///exports/${fileName}`;
      exportFiles.set(uri, Buffer.concat(parts));
      return { uri, fileName };
    },
    async deleteTemporaryFiles() {
      exportFiles.clear();
    },
  };
  return fileStore;
}

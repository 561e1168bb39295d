import { createFileWriteError, type ByteChunks, type FileStore } from '@/lib/services/fileStore';

import { usePreviewStore } from '../previewStore';

function openCache(): Promise<Cache> {
  return caches.open('patchover-files');
}

export async function writeBlob(chunks: ByteChunks, type?: string): Promise<Blob> {
  if (usePreviewStore.getState().areFileWritesFailing) throw createFileWriteError();
  const parts: BlobPart[] = [];
  for await (const chunk of chunks) parts.push(chunk.slice());
  return new Blob(parts, { type });
}

async function readBlob(path: string): Promise<Blob | undefined> {
  const response = await (await openCache()).match(`/${path}`);
  return response?.blob();
}

async function listFiles(directoryPath: string): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests
    .map((request) => new URL(request.url).pathname.slice(1))
    .filter((path) => path.startsWith(`${directoryPath}/`));
}

/** Keeps files in the browser's Cache Storage, so that they survive a reload. */
export function createBrowserFileStore(): FileStore {
  const objectUrlByPath = new Map<string, string>();

  async function deleteFile(path: string): Promise<void> {
    objectUrlByPath.delete(path);
    await (await openCache()).delete(`/${path}`);
  }

  return {
    listFiles,
    deleteFile,
    async writeFile(path, bytes) {
      const blob = await writeBlob([bytes]);
      await (await openCache()).put(`/${path}`, new Response(blob));
    },
    async readFile(path) {
      const blob = await readBlob(path);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    async getFileUri(path) {
      const blob = await readBlob(path);
      if (blob && !objectUrlByPath.has(path)) objectUrlByPath.set(path, URL.createObjectURL(blob));
      return objectUrlByPath.get(path) ?? null;
    },
    async deleteDirectory(directoryPath) {
      await Promise.all((await listFiles(directoryPath)).map(deleteFile));
    },
    async writeExportFile(fileName, chunks) {
      return { uri: URL.createObjectURL(await writeBlob(chunks)), fileName };
    },
    // Object URLs are released with the page.
    deleteTemporaryFiles: () => Promise.resolve(),
  };
}

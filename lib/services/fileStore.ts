import { AppError } from '@/lib/errors';

/** A temporary file that can be shared or previewed. */
export interface ExportFile {
  uri: string;
  fileName: string;
}

export type ByteChunks = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

/** Every `path` is relative to the document directory. A failed write leaves no file. */
export interface FileStore {
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null for a missing file. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** Resolves to a URI that an image can load, or to null for a missing file. */
  getFileUri(path: string): Promise<string | null>;
  /** Lists the paths of all files below the directory, at any depth. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Does nothing for a missing file. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing for a missing directory. */
  deleteDirectory(directoryPath: string): Promise<void>;
  /** Writes a temporary file one chunk at a time. */
  writeExportFile(fileName: string, chunks: ByteChunks): Promise<ExportFile>;
  /** Deletes exports and the copies that pickers left in the cache, except recently picked images. */
  deleteTemporaryFiles(): Promise<void>;
}

/** Neither platform has an out-of-space error code, so every failed write is reported as one. */
export function createFileWriteError(cause?: unknown): AppError {
  return new AppError(
    'storage_full',
    'Not enough space; file not saved. Free some space and try again.',
    { cause },
  );
}

export function createPhotoWriteError(cause: unknown): AppError {
  return new AppError('storage_full', 'Not enough space; photo not saved', { cause });
}

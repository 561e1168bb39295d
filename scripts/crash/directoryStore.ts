/** A device's storage in a directory: the database file, the photos and the exports. */

import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';

import type { StoreContext } from '@/lib/commands/context';
import { openDatabase } from '@/lib/database/openDatabase';
import type { SqlDriver } from '@/lib/database/sqlDriver';
import type { ByteChunks, FileStore } from '@/lib/services/fileStore';

import { nodeCrypto } from '../nodeCrypto';
import { openNodeSqlDriver } from '../nodeSqlDriver';

const EXPORT_DIRECTORY = 'exports';
const FIXED_TIME = '2027-01-16T22:00:00.000Z';

export interface DirectoryStore extends StoreContext {
  sqlDriver: SqlDriver;
}

function createDirectoryFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string): string => join(rootDirectory, path);
  const hasPath = (path: string): boolean => existsSync(resolvePath(path));
  const deletePath = (path: string): Promise<void> =>
    rm(resolvePath(path), { recursive: true, force: true });

  async function writeChunks(path: string, chunks: ByteChunks): Promise<void> {
    await mkdir(dirname(resolvePath(path)), { recursive: true });
    await writeFile(resolvePath(path), chunks);
  }

  return {
    writeFile: (path, bytes) => writeChunks(path, [bytes]),
    readFile: async (path) => (hasPath(path) ? readFile(resolvePath(path)) : null),
    getFileUri: async (path) => (hasPath(path) ? resolvePath(path) : null),
    async listFiles(path) {
      if (!hasPath(path)) return [];
      const entries = await readdir(resolvePath(path), { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map(({ parentPath, name }) => relative(rootDirectory, join(parentPath, name)))
        .map((filePath) => filePath.replaceAll(sep, '/'));
    },
    deleteFile: deletePath,
    deleteDirectory: deletePath,
    async writeExportFile(fileName, chunks) {
      const path = `${EXPORT_DIRECTORY}/${fileName}`;
      await writeChunks(path, chunks);
      return { uri: resolvePath(path), fileName };
    },
    deleteTemporaryFiles: () => deletePath(EXPORT_DIRECTORY),
  };
}

/** The time is fixed and ids follow from `idSeed`, so a command stores the same rows on each run. */
export async function openDirectoryStore(
  directory: string,
  idSeed: string,
): Promise<DirectoryStore> {
  await mkdir(directory, { recursive: true });
  const sqlDriver = openNodeSqlDriver(join(directory, 'patchover.sqlite'));
  let idCount = 0;

  function createId(): string {
    idCount += 1;
    return hash('md5', `${idSeed}:${idCount}`);
  }

  return {
    sqlDriver,
    database: await openDatabase(sqlDriver),
    clock: { getNow: () => new Date(FIXED_TIME) },
    crypto: { ...nodeCrypto, createId },
    fileStore: createDirectoryFileStore(directory),
  };
}

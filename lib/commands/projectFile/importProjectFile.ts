/**
 * Stores a project file completely or not at all. Photo files are added before the commit and
 * removed after it, and an existing one is never overwritten. If the app stops in between, the
 * only leftovers are files without a row, which startup deletes.
 */

import { insertRows } from '@/lib/database/bulkWrites';
import type { Database } from '@/lib/database/schema';
import { AppError } from '@/lib/errors';
import {
  readArchivedPhoto,
  readTableParts,
  type ProjectFile,
} from '@/lib/import/projectFile/readProjectFile';
import { getHistoryRelation } from '@/lib/queries/projectFile/historyRelation';
import { findInvalidReference } from '@/lib/queries/projectFile/invalidReferences';
import { listPhotoLocations, type PhotoLocation } from '@/lib/queries/projectFile/tableRows';
import { createDamagedFileError } from '@/lib/rules/projectFile/errors';
import { PROJECT_TABLES } from '@/lib/rules/projectFile/format';
import { describeUpdateConflict, isUpdateConflict } from '@/lib/rules/projectFile/historyRelation';
import type { FileStore } from '@/lib/services/fileStore';
import type { ProgressListener } from '@/types/progress';

import type { StoreContext } from '../context';

interface ImportScope {
  transaction: Database;
  fileStore: FileStore;
  projectFile: ProjectFile;
  /** Collects the photo files that this import created. */
  writtenPaths: string[];
  /** Called for each table part and each photo. */
  advanceProgress: () => void;
}

function rethrowConstraintError(error: unknown): never {
  throw String(error).includes('constraint failed') ? createDamagedFileError(error) : error;
}

async function replaceRows({
  transaction,
  projectFile,
  advanceProgress,
}: ImportScope): Promise<void> {
  const { project } = projectFile.manifest;
  await transaction.deleteFrom('projects').where('id', '=', project.id).execute();
  await insertRows(transaction, 'projects', [project]);
  for (const table of PROJECT_TABLES) {
    for await (const rows of readTableParts(projectFile, table)) {
      await insertRows(transaction, table, rows);
      advanceProgress();
    }
  }
  const invalidReference = await findInvalidReference(transaction, project.id);
  if (invalidReference) throw createDamagedFileError(invalidReference);
}

async function writeNewPhotos(
  { fileStore, projectFile, writtenPaths, advanceProgress }: ImportScope,
  photos: readonly PhotoLocation[],
  localPaths: ReadonlySet<string>,
): Promise<void> {
  const missingPhotoIds = new Set(projectFile.manifest.missingPhotoIds);
  for (const { id, filePath } of photos) {
    // A photo never changes, so a stored one is the same as the archived one.
    const isStored = localPaths.has(filePath) && (await fileStore.getFileUri(filePath)) !== null;
    if (!isStored && !missingPhotoIds.has(id)) {
      await fileStore.writeFile(filePath, await readArchivedPhoto(projectFile, id));
      writtenPaths.push(filePath);
    }
    advanceProgress();
  }
}

/** Returns the paths of the local photos that the imported project no longer has. */
async function replaceProject(scope: ImportScope): Promise<string[]> {
  const { transaction, projectFile } = scope;
  const projectId = projectFile.manifest.project.id;
  const relation = await getHistoryRelation(transaction, projectFile);
  if (isUpdateConflict(relation)) {
    throw new AppError('invalid_state', describeUpdateConflict(relation).message);
  }

  const localPaths = (await listPhotoLocations(transaction, projectId)).map(
    (photo) => photo.filePath,
  );
  await replaceRows(scope).catch(rethrowConstraintError);
  const photos = await listPhotoLocations(transaction, projectId);
  await writeNewPhotos(scope, photos, new Set(localPaths));

  const importedPaths = new Set(photos.map((photo) => photo.filePath));
  return localPaths.filter((path) => !importedPaths.has(path));
}

/** A failed deletion must not change the outcome of the import; startup repeats it. */
async function deleteOrphanedFiles(fileStore: FileStore, paths: readonly string[]): Promise<void> {
  await Promise.allSettled(paths.map((path) => fileStore.deleteFile(path)));
}

/** Adds the file's project, or replaces the local one if the file's intact history extends it. */
export async function importProjectFile(
  { database, fileStore }: StoreContext,
  projectFile: ProjectFile,
  onProgress?: ProgressListener,
): Promise<void> {
  const writtenPaths: string[] = [];
  let completedEntryCount = 0;

  function advanceProgress(): void {
    completedEntryCount += 1;
    onProgress?.(Math.min(1, completedEntryCount / projectFile.entryByPath.size));
  }

  try {
    const obsoletePaths = await database
      .transaction()
      .execute((transaction) =>
        replaceProject({ transaction, fileStore, projectFile, writtenPaths, advanceProgress }),
      );
    await deleteOrphanedFiles(fileStore, obsoletePaths);
  } catch (error) {
    await deleteOrphanedFiles(fileStore, writtenPaths);
    throw error;
  }
}

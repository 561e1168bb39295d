import { PHOTO_ROOT_DIRECTORY } from '@/lib/rules/photoPaths';

import type { StoreContext } from './context';

/**
 * Deletes photo files that have no row. A photo's file is written before its row, so this is safe
 * only at startup, when no write is in progress.
 */
export async function deleteOrphanedPhotoFiles({
  database,
  fileStore,
}: StoreContext): Promise<void> {
  const photos = await database.selectFrom('photos').select('filePath').execute();
  const referencedPaths = new Set(photos.map((photo) => photo.filePath));
  for (const path of await fileStore.listFiles(PHOTO_ROOT_DIRECTORY)) {
    if (!referencedPaths.has(path)) await fileStore.deleteFile(path);
  }
}

import type { QueryState } from '@/components/ui/QueryBoundary';
import { useShowToast } from '@/components/ui/toastStore';
import { deletePhoto } from '@/lib/commands/photos';
import { listOwnerPhotos } from '@/lib/queries/photos';
import type { PhotoOwner } from '@/types/entities';
import type { GalleryPhoto } from '@/types/galleryPhoto';

import { useProjectCommand } from '../useCommand';
import { useIsReadOnly } from '../useProject';
import { useProjectQuery } from '../useProjectQuery';
import { useServices } from '../useServices';

/** Reads a record's photos, newest first. `owner` is null for a record that is not saved yet. */
export function useStoredPhotos(owner: PhotoOwner | null): QueryState<GalleryPhoto[]> {
  const { fileStore } = useServices();
  const isReadOnly = useIsReadOnly();
  const showToast = useShowToast();
  const deleteCommand = useProjectCommand(deletePhoto);
  const { data, error, refetch } = useProjectQuery(
    ['ownerPhotos', owner?.ownerId],
    async (database, projectId) => {
      const photos = owner ? await listOwnerPhotos(database, projectId, owner) : [];
      return Promise.all(
        photos.map(async ({ id, takenAt, filePath }) => ({
          id,
          takenAt,
          uri: await fileStore.getFileUri(filePath),
        })),
      );
    },
  );

  function deleteStoredPhoto(photoId: string): void {
    deleteCommand.run(photoId, () => showToast({ message: 'Photo deleted' }));
  }

  const galleryPhotos = data?.map((photo) => ({
    ...photo,
    onDelete: isReadOnly ? null : () => deleteStoredPhoto(photo.id),
  }));
  return { data: galleryPhotos, error, refetch };
}

import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useAddPhoto } from '@/hooks/photos/useAddPhoto';
import { useStoredPhotos } from '@/hooks/photos/useStoredPhotos';
import type { PhotoOwner } from '@/types/entities';

import { PhotoGallery } from './PhotoGallery';

/** A card with the photos of a stored record. Adding or deleting one is saved at once. */
export function PhotoStrip({ owner }: { owner: PhotoOwner }): ReactElement {
  const query = useStoredPhotos(owner);
  const addAction = useAddPhoto(owner);
  return (
    <Card title="Photos">
      <QueryBoundary query={query}>
        {(photos) => <PhotoGallery photos={photos} addAction={addAction} />}
      </QueryBoundary>
    </Card>
  );
}

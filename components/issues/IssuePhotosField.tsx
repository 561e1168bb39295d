import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { Card } from '@/components/ui/Card';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { usePhotoSourceMenu } from '@/hooks/photos/usePhotoSourceMenu';
import { useStoredPhotos } from '@/hooks/photos/useStoredPhotos';
import { issueDraftSchema, type IssueDraft, type IssueInput } from '@/lib/rules/issues';
import type { GalleryPhoto } from '@/types/galleryPhoto';

interface IssuePhotosFieldProps {
  /** Undefined for a new issue. */
  issueId: string | undefined;
  form: UseFormReturn<IssueInput, unknown, IssueDraft>;
}

/** Picked photos stay in the form until it is saved. They are shown before the stored ones. */
export function IssuePhotosField({ issueId, form }: IssuePhotosFieldProps): ReactElement {
  const photoUris = useWatch({ control: form.control, name: 'photoUris' }) ?? [];
  const storedQuery = useStoredPhotos(issueId ? { ownerType: 'issue', ownerId: issueId } : null);

  function setPhotoUris(uris: string[]): void {
    form.setValue('photoUris', uris, { shouldDirty: true });
  }

  const addAction = usePhotoSourceMenu(
    () => ({ kind: 'issue_form', issueId, draft: issueDraftSchema.parse(form.getValues()) }),
    (uri) => setPhotoUris([...photoUris, uri]),
  );
  const pickedPhotos: GalleryPhoto[] = photoUris
    .map((uri) => ({
      id: uri,
      uri,
      takenAt: null,
      onDelete: () => setPhotoUris(photoUris.filter((otherUri) => otherUri !== uri)),
    }))
    .reverse();

  return (
    <Card title="Photos">
      <QueryBoundary query={storedQuery}>
        {(storedPhotos) => (
          <PhotoGallery photos={[...pickedPhotos, ...storedPhotos]} addAction={addAction} />
        )}
      </QueryBoundary>
    </Card>
  );
}

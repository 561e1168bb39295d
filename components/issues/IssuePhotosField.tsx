import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { usePhotoSourceMenu } from '@/hooks/photos/usePhotoSourceMenu';
import { useStoredPhotos } from '@/hooks/photos/useStoredPhotos';
import { issueDraftSchema, type IssueDraft, type IssueInput } from '@/lib/rules/issues';
import type { GalleryPhoto } from '@/types/galleryPhoto';

interface IssuePhotosFieldProps {
  /** Undefined for a new issue. */
  issueId: string | undefined;
  form: UseFormReturn<IssueInput, unknown, IssueDraft>;
  /** Offers to remove the picked photos, which may be what prevented the save. */
  hasSaveFailed: boolean;
}

/** Picked photos stay in the form until it is saved. They are shown before the stored ones. */
export function IssuePhotosField({
  issueId,
  form,
  hasSaveFailed,
}: IssuePhotosFieldProps): ReactElement {
  const photoUris = useWatch({ control: form.control, name: 'photoUris' }) ?? [];
  const storedQuery = useStoredPhotos(issueId ? { ownerType: 'issue', ownerId: issueId } : null);

  function setPhotoUris(uris: string[]): void {
    form.setValue('photoUris', uris, { shouldDirty: true });
  }

  /** Reads the current value, because an earlier pick may have finished since this one began. */
  function appendPhotoUri(uri: string): void {
    setPhotoUris([...(form.getValues('photoUris') ?? []), uri]);
  }

  const addAction = usePhotoSourceMenu(
    () => ({ kind: 'issue_form', issueId, draft: issueDraftSchema.parse(form.getValues()) }),
    appendPhotoUri,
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
    <>
      {hasSaveFailed && photoUris.length > 0 && (
        <Notice
          tone="info"
          message="You can remove the new photos and save the issue without them."
          action={{ label: 'Remove', onPress: () => setPhotoUris([]) }}
        />
      )}
      <Card title="Photos">
        <QueryBoundary query={storedQuery}>
          {(storedPhotos) => (
            <PhotoGallery photos={[...pickedPhotos, ...storedPhotos]} addAction={addAction} />
          )}
        </QueryBoundary>
      </Card>
    </>
  );
}

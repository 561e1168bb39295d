import type { PhotoOwner } from '@/types/entities';
import type { Action } from '@/types/ui';

import { usePhotoSourceMenu } from './usePhotoSourceMenu';
import { useSavePhoto } from './useSavePhoto';

/** Returns the action that takes or chooses a photo and stores it on `owner`. */
export function useAddPhoto(owner: PhotoOwner): Action {
  const { savePhoto, isSaving } = useSavePhoto('Photo added');
  const action = usePhotoSourceMenu(
    () => ({ kind: 'record', owner }),
    (uri) => savePhoto(owner, uri),
  );
  return { ...action, isLoading: isSaving };
}

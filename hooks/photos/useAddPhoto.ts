import { useShowToast } from '@/components/ui/toastStore';
import { addPhoto } from '@/lib/commands/photos';
import type { PhotoOwner } from '@/types/entities';
import type { Action } from '@/types/ui';

import { useProjectCommand } from '../useCommand';
import { usePhotoSourceMenu } from './usePhotoSourceMenu';

/** Returns the action that takes or chooses a photo and stores it on `owner`. */
export function useAddPhoto(owner: PhotoOwner): Action {
  const showToast = useShowToast();
  const command = useProjectCommand(addPhoto);
  const action = usePhotoSourceMenu(
    () => ({ kind: 'record', owner }),
    (uri) => command.run({ owner, uri }, () => showToast({ message: 'Photo added' })),
  );
  return { ...action, isLoading: command.isPending };
}

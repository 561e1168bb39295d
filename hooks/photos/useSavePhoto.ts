import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { useShowToast } from '@/components/ui/toastStore';
import { useProjectCommand } from '@/hooks/useCommand';
import { useShowError } from '@/hooks/useShowError';
import { addPhoto } from '@/lib/commands/photos';
import { CanceledError } from '@/lib/errors';
import type { PhotoOwner } from '@/types/entities';

interface PhotoSaver {
  savePhoto: (owner: PhotoOwner, uri: string) => void;
  isSaving: boolean;
}

/** Stores a picked photo. Canceling the operator prompt asks before the photo is discarded. */
export function useSavePhoto(successMessage: string): PhotoSaver {
  const dialogs = useDialogs();
  const showToast = useShowToast();
  const showError = useShowError();
  const command = useProjectCommand(addPhoto);

  function confirmDiscard(): Promise<boolean> {
    return dialogs.confirm({
      title: 'Discard this photo?',
      message: 'It can be saved once you confirm who is working.',
      cancelLabel: 'Keep photo',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
  }

  function savePhoto(owner: PhotoOwner, uri: string): void {
    command.execute({ owner, uri }).then(
      () => showToast({ message: successMessage }),
      async (error: unknown) => {
        if (!(error instanceof CanceledError)) showError(error);
        else if (!(await confirmDiscard())) savePhoto(owner, uri);
      },
    );
  }

  return { savePhoto, isSaving: command.isPending };
}

import { useDialogs } from '@/components/ui/dialogs/useDialogs';
import { savePreferences } from '@/lib/commands/preferences';
import type { PhotoDestination, Preferences } from '@/lib/rules/preferences';
import type { PhotoSource } from '@/lib/services/photoPicker';
import type { Action } from '@/types/ui';

import { useIsReadOnly, useProject } from '../useProject';
import { useServices } from '../useServices';
import { useShowError } from '../useShowError';

const SOURCES = {
  camera: {
    name: 'Camera',
    otherSource: 'library',
    menuRow: { label: 'Take photo', description: 'Open the camera', icon: 'camera-outline' },
  },
  library: {
    name: 'Photo library',
    otherSource: 'camera',
    menuRow: {
      label: 'Choose from library',
      description: 'Use a photo that is on this device',
      icon: 'image-multiple-outline',
    },
  },
} as const;

/** Returns the action that asks for a photo source, and offers the other if access is denied. */
export function usePhotoSourceMenu(
  getDestination: () => PhotoDestination,
  onPhotoPicked: (uri: string) => void,
): Action {
  const { database, photoPicker, system } = useServices();
  const projectId = useProject().id;
  const isReadOnly = useIsReadOnly();
  const dialogs = useDialogs();
  const showError = useShowError();

  /** Only `usePendingPhotoRecovery` reads the value, so a failed write does not stop the picker. */
  async function storePendingPhoto(pendingPhoto: Preferences['pendingPhoto']): Promise<void> {
    await savePreferences(database, { pendingPhoto }).catch(console.warn);
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    await storePendingPhoto({ projectId, destination: getDestination() });
    const result = await photoPicker.pickPhoto(source).finally(() => storePendingPhoto(null));
    if (result.status === 'picked') onPhotoPicked(result.uri);
    else if (result.status !== 'canceled') offerOtherSource(source, result.status);
  }

  function createSourceAction(source: PhotoSource): Action {
    return { ...SOURCES[source].menuRow, onPress: () => void pickPhoto(source).catch(showError) };
  }

  function offerOtherSource(source: PhotoSource, status: 'denied' | 'unavailable'): void {
    const { name, otherSource } = SOURCES[source];
    const otherSourceAction = createSourceAction(otherSource);
    if (status === 'unavailable') {
      dialogs.showMenu({ title: `${name} is not available`, actions: [otherSourceAction] });
      return;
    }
    const settingsAction: Action = {
      label: 'Open Settings',
      description: 'Allow access for Patchover',
      icon: 'cog-outline',
      onPress: () => void system.openSettings().catch(showError),
    };
    dialogs.showMenu({
      title: `${name} access is off`,
      message: 'Add the photo another way, or allow access in Settings.',
      actions: [otherSourceAction, settingsAction],
    });
  }

  function showSourceMenu(): void {
    dialogs.showMenu({
      title: 'Add photo',
      actions: [createSourceAction('camera'), createSourceAction('library')],
    });
  }

  return {
    label: 'Add photo',
    icon: 'camera-outline',
    isDisabled: isReadOnly,
    onPress: showSourceMenu,
  };
}

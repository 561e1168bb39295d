import { createExpoPhotoPicker } from '@/lib/services/expo/photoPicker';
import type { PhotoPicker } from '@/lib/services/photoPicker';

import { usePreviewStore } from '../previewStore';

/** The real picker, which opens a file chooser in a browser, with a simulated camera permission. */
export function createBrowserPhotoPicker(): PhotoPicker {
  const photoPicker = createExpoPhotoPicker();
  return {
    ...photoPicker,
    async pickPhoto(source) {
      const isDenied =
        source === 'camera' && usePreviewStore.getState().cameraPermission === 'denied';
      return isDenied ? { status: 'denied' } : photoPicker.pickPhoto(source);
    },
  };
}

import type { ShareSheet } from '@/lib/services/shareSheet';

import { usePreviewStore } from '../previewStore';

/** Records the shared file, which a bar above the app then offers as a download. */
export function createBrowserShareSheet(): ShareSheet {
  return {
    async shareFile(sharedFile) {
      usePreviewStore.setState({ sharedFile });
    },
  };
}

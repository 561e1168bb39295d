import { createExpoSystem } from '@/lib/services/expo/system';
import type { SystemService } from '@/lib/services/system';

import { version } from '../package.json';
import { usePreviewStore } from '../previewStore';

/** The real clipboard, with stand-ins for what a browser tab cannot do. */
export function createBrowserSystem(): SystemService {
  return {
    ...createExpoSystem(),
    appVersion: version,
    async applyTheme(colorScheme, backgroundColor) {
      document.body.style.colorScheme = colorScheme ?? 'light dark';
      document.body.style.backgroundColor = backgroundColor;
    },
    async openSettings() {
      usePreviewStore.setState({ isSettingsBarVisible: true });
    },
    setKeepAwake: () => Promise.resolve(),
  };
}

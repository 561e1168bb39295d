import { getStringAsync, setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking } from 'react-native';

import type { SystemService } from '../system';

export function createExpoSystem(): SystemService {
  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    hideSplashScreen: hide,
    async applyTheme(colorScheme, backgroundColor) {
      Appearance.setColorScheme(colorScheme ?? 'auto');
      await setBackgroundColorAsync(backgroundColor);
    },
    openSettings: () => Linking.openSettings(),
    setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
    readClipboard: () => getStringAsync(),
    async writeClipboard(text) {
      await setStringAsync(text);
    },
  };
}

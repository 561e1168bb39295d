import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ShareSheet } from '../shareSheet';

export function createExpoShareSheet(): ShareSheet {
  return {
    shareFile: (file, mimeType) =>
      shareAsync(file.uri, {
        dialogTitle: file.fileName,
        // Given a type, iOS appends that type's extension to a file name that has a different one.
        mimeType: Platform.OS === 'android' ? mimeType : undefined,
      }),
  };
}

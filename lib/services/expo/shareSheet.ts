import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../shareSheet';

export function createExpoShareSheet(): ShareSheet {
  return {
    shareFile: (file, mimeType) => shareAsync(file.uri, { mimeType, dialogTitle: file.fileName }),
  };
}

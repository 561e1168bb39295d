import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult } from '../photoPicker';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function convertPickerResult(result: ImagePickerResult): PhotoPickResult {
  const uri = result.assets?.[0]?.uri;
  return uri ? { status: 'picked', uri } : { status: 'canceled' };
}

export function createExpoPhotoPicker(): PhotoPicker {
  return {
    async pickPhoto(source) {
      if (source === 'library') {
        return convertPickerResult(await launchImageLibraryAsync(PICKER_OPTIONS));
      }
      // On iOS the picker rejects without asking unless the permission was requested first.
      const { granted } = await requestCameraPermissionsAsync();
      if (!granted) return { status: 'denied' };
      return convertPickerResult(await launchCameraAsync(PICKER_OPTIONS));
    },
    async getPendingPhotoUri() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
    },
  };
}

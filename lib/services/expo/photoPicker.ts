import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import { AppError } from '@/lib/errors';

import { createPhotoWriteError } from '../fileStore';
import type { PhotoPicker, PhotoPickResult, PhotoSource } from '../photoPicker';
import { getNativeErrorCode } from './nativeErrors';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function convertPickerResult(result: ImagePickerResult): PhotoPickResult {
  const uri = result.assets?.[0]?.uri;
  return uri ? { status: 'picked', uri } : { status: 'canceled' };
}

async function launchPicker(source: PhotoSource): Promise<PhotoPickResult> {
  if (source === 'library') {
    return convertPickerResult(await launchImageLibraryAsync(PICKER_OPTIONS));
  }
  // On iOS the picker rejects without asking unless the permission was requested first.
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  return convertPickerResult(await launchCameraAsync(PICKER_OPTIONS));
}

function convertPickerError(cause: unknown): PhotoPickResult {
  switch (getNativeErrorCode(cause)) {
    // Android 9 and older also ask for the storage permission before opening the camera.
    case 'ERR_USER_REJECTED_PERMISSIONS':
      return { status: 'denied' };
    case 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT':
      return { status: 'unavailable' };
    case 'ERR_FAILED_TO_CREATE_FILE':
    case 'ERR_FAILED_TO_WRITE_FILE':
    case 'ERR_FAILED_TO_WRITE_IMAGE':
      throw createPhotoWriteError(cause);
    default:
      throw new AppError(
        'invalid_file',
        'This photo could not be opened. Check that it is stored on this device, or take another.',
        { cause },
      );
  }
}

export function createExpoPhotoPicker(): PhotoPicker {
  return {
    pickPhoto: (source) => launchPicker(source).catch(convertPickerError),
    async getPendingPhotoUri() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
    },
  };
}

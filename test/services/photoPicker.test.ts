import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createExpoPhotoPicker } from '@/lib/services/expo/photoPicker';
import { createNativeError } from '@/test/fakes/nativeError';

jest.mock('expo-image-picker');

const URI = 'file:///cache/ImagePicker/photo.jpg';
const PICKED_RESULT = { canceled: false, assets: [{ uri: URI }] };

const photoPicker = createExpoPhotoPicker();

beforeEach(() => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue(PICKED_RESULT);
  launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
});

it('returns the photo that the camera took', async () => {
  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'picked', uri: URI });
});

it.each([
  ['camera', 'denied'],
  ['library', 'picked'],
])('without the camera permission, reports the %s as %s', async (source, status) => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhoto(source)).toMatchObject({ status });
});

it.each([
  ['camera', launchCameraAsync],
  ['library', launchImageLibraryAsync],
])('reports a canceled %s', async (source, launchPicker) => {
  launchPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto(source)).toEqual({ status: 'canceled' });
});

it.each([
  ['ERR_USER_REJECTED_PERMISSIONS', 'denied'],
  ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'unavailable'],
])('reports %s as %s', async (code, status) => {
  launchCameraAsync.mockRejectedValue(createNativeError(code));

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status });
});

it.each([
  ['ERR_FAILED_TO_CREATE_FILE', 'Not enough space; photo not saved'],
  ['ERR_FAILED_TO_WRITE_FILE', 'Not enough space; photo not saved'],
  ['ERR_FAILED_TO_WRITE_IMAGE', 'Not enough space; photo not saved'],
  ['ERR_FAILED_TO_READ_IMAGE', 'This photo could not be opened.'],
])('explains %s to the user', async (code, message) => {
  launchImageLibraryAsync.mockRejectedValue(createNativeError(code));

  await expect(photoPicker.pickPhoto('library')).rejects.toThrow(message);
});

it.each([
  ['a photo', PICKED_RESULT, URI],
  ['an error', { code: 'ERR_UNEXPECTED', message: 'Failed' }, null],
  ['nothing', null, null],
])('reads a pending result that holds %s', async (_content, result, expectedUri) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await photoPicker.getPendingPhotoUri()).toBe(expectedUri);
});

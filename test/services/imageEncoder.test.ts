import { ImageManipulator } from 'expo-image-manipulator';

import { createExpoImageEncoder } from '@/lib/services/expo/imageEncoder';
import { createNativeError } from '@/test/fakes/nativeError';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SAVED_IMAGE = { base64: '/9j/2Q==', width: 1200, height: 1600 };

let context;
let image;

function encodePhoto() {
  return createExpoImageEncoder().encodeJpeg('file:///a.heic', { maxEdgePx: 1600, quality: 0.8 });
}

beforeEach(() => {
  image = { saveAsync: jest.fn().mockResolvedValue(SAVED_IMAGE), release: jest.fn() };
  context = { renderAsync: jest.fn().mockResolvedValue(image), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
});

it('limits both edges', async () => {
  await encodePhoto();

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('file:///a.heic', {
    maxWidth: 1600,
    maxHeight: 1600,
  });
});

it('returns the size of the saved image', async () => {
  expect(await encodePhoto()).toEqual(SAVED_IMAGE);
});

it('reports an image that cannot be decoded', async () => {
  context.renderAsync.mockRejectedValue(createNativeError('ERR_IMAGE_LOADING_FAILED'));

  await expect(encodePhoto()).rejects.toMatchObject({ errorCode: 'invalid_file' });
});

it('reports a failed save as low storage', async () => {
  image.saveAsync.mockRejectedValue(createNativeError('ERR_IMAGE_WRITE_FAILED'));

  await expect(encodePhoto()).rejects.toMatchObject({ errorCode: 'storage_full' });
});

it('releases the native bitmaps after a failure', async () => {
  image.saveAsync.mockRejectedValue(createNativeError('ERR_IMAGE_WRITE_FAILED'));

  await expect(encodePhoto()).rejects.toThrow();

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});

import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { createExpoScanner } from '@/lib/services/expo/scanner';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

const scanner = createExpoScanner();

async function renderPreview() {
  const callbacks = { onCodeScanned: jest.fn(), onError: jest.fn() };
  await render(<scanner.CameraPreview isTorchOn={false} {...callbacks} />);
  const [cameraProps] = CameraView.mock.lastCall;
  return { cameraProps, ...callbacks };
}

it.each(['granted', 'denied'])('reports a %s permission request', async (status) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status });

  expect(await scanner.requestPermission()).toBe(status);
});

it.each([
  ['the data of an iOS result', { data: 'SW-0042' }, 'SW-0042'],
  ['the raw value of an Android result', { raw: 'tel:0042', data: '0042' }, 'tel:0042'],
])('emits %s', async (_description, result, expectedCode) => {
  const { cameraProps, onCodeScanned } = await renderPreview();

  cameraProps.onBarcodeScanned(result);

  expect(onCodeScanned).toHaveBeenCalledWith(expectedCode);
});

it.each([{ raw: null, data: 'null' }, { data: '' }])(
  'ignores the empty result %j',
  async (result) => {
    const { cameraProps, onCodeScanned } = await renderPreview();

    cameraProps.onBarcodeScanned(result);

    expect(onCodeScanned).not.toHaveBeenCalled();
  },
);

it('reports a camera that fails to start', async () => {
  const { cameraProps, onError } = await renderPreview();

  cameraProps.onMountError({ message: 'Camera is in use' });

  expect(onError).toHaveBeenCalled();
});

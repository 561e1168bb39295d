import { Camera, CameraView, type BarcodeScanningResult, type BarcodeType } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps, Scanner } from '../scanner';

const BARCODE_TYPES: BarcodeType[] = [
  'qr',
  'datamatrix',
  'aztec',
  'pdf417',
  'code128',
  'code39',
  'code93',
  'codabar',
  'itf14',
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
];

function ExpoCameraPreview({
  isTorchOn,
  onCodeScanned,
  onError,
}: CameraPreviewProps): ReactElement {
  function handleBarcodeScanned({ raw, data }: BarcodeScanningResult): void {
    // On Android `data` is a display value, and the text "null" when there is none.
    const code = raw || data;
    if (code && code !== 'null') onCodeScanned(code);
  }

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
      onBarcodeScanned={handleBarcodeScanned}
      onMountError={onError}
    />
  );
}

export function createExpoScanner(): Scanner {
  return {
    getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
    CameraPreview: ExpoCameraPreview,
  };
}

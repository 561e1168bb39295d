import type { ComponentType } from 'react';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onCodeScanned: (code: string) => void;
  onError: () => void;
}

export interface Scanner {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent and holds the camera while mounted. */
  CameraPreview: ComponentType<CameraPreviewProps>;
}

import type { CameraPermission, CameraPreviewProps, Scanner } from '@/lib/services/scanner';
import { useState, type CSSProperties, type ReactElement } from 'react';

import { usePreviewStore } from '../previewStore';

const FORM_STYLE: CSSProperties = {
  position: 'absolute',
  top: 8,
  left: 8,
  zIndex: 1,
  display: 'flex',
  gap: 4,
};

function SimulatedCameraPreview({ onCodeScanned }: CameraPreviewProps): ReactElement {
  const [code, setCode] = useState('');
  return (
    <form style={FORM_STYLE} action={() => onCodeScanned(code)}>
      <input
        aria-label="Simulated code"
        placeholder="Simulated code"
        size={14}
        value={code}
        onChange={(event) => setCode(event.target.value)}
      />
      <button>Emit code</button>
    </form>
  );
}

function getSimulatedPermission(): Promise<CameraPermission> {
  return Promise.resolve(usePreviewStore.getState().cameraPermission);
}

export function createBrowserScanner(): Scanner {
  return {
    getPermission: getSimulatedPermission,
    requestPermission: getSimulatedPermission,
    CameraPreview: SimulatedCameraPreview,
  };
}

import { CORNER_RADIUS, SPACING } from '@/constants/dimensions';
import { DARK_PALETTE } from '@/constants/palette';
import type { CameraPermission, CameraPreviewProps, Scanner } from '@/lib/services/scanner';
import { useState, type CSSProperties, type ReactElement } from 'react';

import { usePreviewStore } from '../previewStore';

const FORM_STYLE: CSSProperties = {
  position: 'absolute',
  top: '35%',
  left: '50%',
  transform: 'translate(-50%, -100%)',
  zIndex: 1,
  display: 'flex',
  gap: SPACING.xs,
};
const CONTROL_STYLE: CSSProperties = {
  padding: SPACING.sm,
  border: `1px dashed ${DARK_PALETTE.outline}`,
  borderRadius: CORNER_RADIUS.control,
  background: DARK_PALETTE.card,
  color: DARK_PALETTE.text,
  fontSize: 13,
  whiteSpace: 'nowrap',
};

function SimulatedCameraPreview({ onCodeScanned }: CameraPreviewProps): ReactElement {
  const [code, setCode] = useState('');
  return (
    <form style={FORM_STYLE} action={() => onCodeScanned(code)}>
      <input
        aria-label="Simulated code"
        placeholder="Simulated code"
        size={12}
        style={CONTROL_STYLE}
        value={code}
        onChange={(event) => setCode(event.target.value)}
      />
      <button style={CONTROL_STYLE}>Emit code</button>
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

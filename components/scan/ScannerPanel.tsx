import type { ReactElement } from 'react';

import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useCameraAccess } from '@/hooks/scan/useCameraAccess';
import { useServices } from '@/hooks/useServices';
import { useShowError } from '@/hooks/useShowError';

import { Viewfinder } from './Viewfinder';

interface ScannerPanelProps {
  /** Called repeatedly while a code is in view. */
  onCodeScanned: (code: string) => void;
}

/** Fills its parent with the camera, or with the reason that the camera cannot be used. */
export function ScannerPanel({ onCodeScanned }: ScannerPanelProps): ReactElement {
  const { system } = useServices();
  const showError = useShowError();
  const { status, reportFailure, retryAccess } = useCameraAccess();

  switch (status) {
    case 'pending':
      return <LoadingState />;
    case 'granted':
      return <Viewfinder onCodeScanned={onCodeScanned} onError={reportFailure} />;
    case 'failed':
      return (
        <ErrorState
          title="The camera did not start"
          message="Close other apps that use it and try again, or type the code instead."
          onRetry={retryAccess}
        />
      );
    case 'denied':
      return (
        <EmptyState
          icon="camera-off-outline"
          tone="warning"
          title="Camera access is off"
          message="Patchover needs the camera to read labels. Allow it in Settings, or type the code instead."
          actions={[
            {
              label: 'Open Settings',
              icon: 'cog-outline',
              onPress: () => void system.openSettings().catch(showError),
            },
          ]}
        />
      );
  }
}

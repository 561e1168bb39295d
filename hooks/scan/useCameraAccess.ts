import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraPermission } from '@/lib/services/scanner';

import { useServices } from '../useServices';

interface CameraAccess {
  status: 'pending' | 'granted' | 'denied' | 'failed';
  reportFailure: () => void;
  retryAccess: () => void;
}

/** Requests the camera permission, and reads it again when the app returns to the foreground. */
export function useCameraAccess(): CameraAccess {
  const { scanner } = useServices();
  const [status, setStatus] = useState<CameraAccess['status']>('pending');
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    function applyPermission(permissionPromise: Promise<CameraPermission>): void {
      permissionPromise.then(
        (permission) => setStatus(permission === 'granted' ? 'granted' : 'denied'),
        () => setStatus('failed'),
      );
    }

    // The system prompts only while it still may; otherwise this returns the stored answer.
    applyPermission(scanner.requestPermission());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') applyPermission(scanner.getPermission());
    });
    return () => subscription.remove();
  }, [scanner, attemptCount]);

  return {
    status,
    reportFailure: () => setStatus('failed'),
    retryAccess: () => setAttemptCount(attemptCount + 1),
  };
}

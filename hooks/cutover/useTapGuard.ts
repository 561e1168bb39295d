import { useEffect, useState } from 'react';

import { useHaptics } from '@/hooks/useHaptics';
import { useShowPrefixedError } from '@/hooks/useShowError';
import { CanceledError } from '@/lib/errors';

export const TAP_GUARD_DURATION_MS = 400;

interface TapGuard {
  /** Disable the controls while this is true. */
  isGuarded: boolean;
  /** Guards while `write` is pending and for 400 ms after `onSuccess`. Shows a failure. */
  guardWrite: (write: Promise<unknown>, onSuccess: () => void, errorPrefix?: string) => void;
  /** Guards for 400 ms: after a write that a dialog made. */
  startGuard: () => void;
}

/** Keeps the second tap of a double tap from acting on whatever replaced the first tap's target. */
export function useTapGuard(): TapGuard {
  const playHaptics = useHaptics();
  const showError = useShowPrefixedError();
  const [phase, setPhase] = useState<'idle' | 'writing' | 'written'>('idle');

  useEffect(() => {
    if (phase !== 'written') return;
    const timer = setTimeout(() => setPhase('idle'), TAP_GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  function startGuard(): void {
    setPhase('written');
  }

  function guardWrite(write: Promise<unknown>, onSuccess: () => void, errorPrefix?: string): void {
    setPhase('writing');
    write.then(
      () => {
        startGuard();
        onSuccess();
      },
      (error: unknown) => {
        setPhase('idle');
        if (!(error instanceof CanceledError)) playHaptics('error');
        showError(error, errorPrefix);
      },
    );
  }

  return { isGuarded: phase !== 'idle', guardWrite, startGuard };
}

import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** For text that shows whole minutes. */
const DEFAULT_INTERVAL_MS = 30_000;

/** Returns the current time and re-renders the caller every `intervalMs`. Call it in a leaf. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return now;
}

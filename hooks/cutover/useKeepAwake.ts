import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

/** Keeps the display on while the calling screen is mounted, also under screens pushed above it. */
export function useKeepAwake(): void {
  const { system } = useServices();
  const isFocused = useIsFocused();

  // Requested on each focus, since closing a second Cutover above this one releases the request.
  useEffect(() => {
    if (isFocused) system.setKeepAwake(true).catch(console.warn);
  }, [system, isFocused]);
  useEffect(() => () => void system.setKeepAwake(false).catch(console.warn), [system]);
}

import type { HapticFeedback } from '@/lib/services/haptics';

import { usePreference } from './usePreferences';
import { useServices } from './useServices';

/** Returns a function that plays haptic feedback unless the user turned it off. */
export function useHaptics(): (feedback: HapticFeedback) => void {
  const { haptics } = useServices();
  const isHapticsEnabled = usePreference('isHapticsEnabled');
  return (feedback) => {
    // Many tablets have no vibration motor, so a failure is not reported to the user.
    if (isHapticsEnabled) haptics.playFeedback(feedback).catch(console.warn);
  };
}

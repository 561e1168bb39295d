import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../haptics';

export function createExpoHaptics(): Haptics {
  return {
    playFeedback(feedback) {
      if (feedback === 'selection') return selectionAsync();
      return notificationAsync(
        feedback === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
      );
    },
  };
}

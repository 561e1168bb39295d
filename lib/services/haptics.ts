export type HapticFeedback = 'success' | 'error' | 'selection';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): Promise<void>;
}

import { useShowToast } from '@/components/ui/toastStore';
import { useHaptics } from '@/hooks/useHaptics';

/** Returns a function that confirms a write by touch and by text, with Undo if `onUndo` is given. */
export function useReportResult(): (message: string, onUndo?: () => void) => void {
  const showToast = useShowToast();
  const playHaptics = useHaptics();
  return (message, onUndo) => {
    playHaptics('success');
    showToast({ message, action: onUndo && { label: 'Undo', onPress: onUndo } });
  };
}

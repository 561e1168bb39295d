import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialogs } from '../dialogs/useDialogs';

/**
 * Asks before any navigation removes a screen that has unsaved changes. Returns a function that
 * disables the guard; call it after saving and before leaving.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const isDisabledRef = useRef(false);

  async function confirmAndLeave(action: NavigationAction): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Discard changes?',
      message: 'What you entered on this screen has not been saved.',
      cancelLabel: 'Keep editing',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    // A save that finished behind the dialog has closed the screen already.
    if (isConfirmed && !isDisabledRef.current) navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isDisabledRef.current) navigation.dispatch(action);
    else void confirmAndLeave(action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}

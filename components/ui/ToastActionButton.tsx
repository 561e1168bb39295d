import type { ReactElement } from 'react';

import { Button } from './Button';
import { useToastStore } from './toastStore';

/** Hides the current toast and runs its action. Renders nothing for a toast without one. */
export function ToastActionButton(): ReactElement | null {
  const action = useToastStore((state) => state.toast?.action);
  const hideToast = useToastStore((state) => state.hideToast);
  if (!action) return null;
  return (
    <Button
      variant="text"
      label={action.label}
      onPress={() => {
        hideToast();
        action.onPress();
      }}
    />
  );
}

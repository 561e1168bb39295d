import { useState, type ReactElement } from 'react';

import { DialogHost } from '@/components/ui/dialogs/DialogHost';
import { createDialogStore, DialogStoreContext } from '@/components/ui/dialogs/dialogStore';
import { ToastHost } from '@/components/ui/ToastHost';
import { createToastStore, ToastStoreContext } from '@/components/ui/toastStore';
import { usePreference } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';

import { RootNavigator } from './navigation/RootNavigator';
import { ThemeProvider } from './ThemeProvider';

/** The running app: the navigator under the dialog and toast layers. */
export function AppShell(): ReactElement {
  const { system } = useServices();
  const theme = usePreference('theme');
  const [dialogStore] = useState(createDialogStore);
  const [toastStore] = useState(createToastStore);
  return (
    <ThemeProvider theme={theme} system={system}>
      <DialogStoreContext value={dialogStore}>
        <ToastStoreContext value={toastStore}>
          <DialogHost>
            <RootNavigator />
            <ToastHost />
          </DialogHost>
        </ToastStoreContext>
      </DialogStoreContext>
    </ThemeProvider>
  );
}

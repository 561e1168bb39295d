import { createContext, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useProvidedValue } from '../useProvidedValue';

/** Closes the dialog and resolves its promise. Null means that the user dismissed it. */
export type CloseDialog<Result> = (result: Result | null) => void;

interface OpenDialog {
  id: number;
  content: ReactElement;
  dismiss: () => void;
}

export interface DialogState {
  /** The last dialog is the visible one. */
  dialogs: OpenDialog[];
  openDialog: <Result>(
    render: (close: CloseDialog<Result>) => ReactElement,
  ) => Promise<Result | null>;
}

export function createDialogStore(): StoreApi<DialogState> {
  let nextId = 1;
  return createStore((set) => ({
    dialogs: [],
    openDialog: <Result>(render: (close: CloseDialog<Result>) => ReactElement) =>
      new Promise<Result | null>((resolve) => {
        const id = nextId++;
        function close(result: Result | null): void {
          set(({ dialogs }) => ({ dialogs: dialogs.filter((dialog) => dialog.id !== id) }));
          resolve(result);
        }
        const dialog = { id, content: render(close), dismiss: () => close(null) };
        Keyboard.dismiss();
        set(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
      }),
  }));
}

export const DialogStoreContext = createContext<StoreApi<DialogState> | null>(null);

export function useDialogStore<Selected>(select: (state: DialogState) => Selected): Selected {
  return useStore(useProvidedValue(DialogStoreContext, 'DialogStoreContext'), select);
}

import { createContext, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useProvidedValue } from '../useProvidedValue';

/** Closes the dialog and resolves its promise. Null means that the user dismissed it. */
export type CloseDialog<Result> = (result: Result | null) => void;

type DialogElement = ReactElement<{ title?: string }>;

interface OpenDialog {
  id: number;
  content: DialogElement;
  dismiss: () => void;
}

export interface DialogState {
  /** The last dialog is the visible one. */
  dialogs: OpenDialog[];
  /** Resolves to null at once if the same dialog is already visible, as after a double tap. */
  openDialog: <Result>(
    render: (close: CloseDialog<Result>) => DialogElement,
  ) => Promise<Result | null>;
}

function isSameDialog(first: DialogElement, second: DialogElement | undefined): boolean {
  return first.type === second?.type && first.props.title === second.props.title;
}

export function createDialogStore(): StoreApi<DialogState> {
  let nextId = 1;
  return createStore((set, get) => ({
    dialogs: [],
    openDialog: <Result>(render: (close: CloseDialog<Result>) => DialogElement) =>
      new Promise<Result | null>((resolve) => {
        const id = nextId++;
        function close(result: Result | null): void {
          set(({ dialogs }) => ({ dialogs: dialogs.filter((dialog) => dialog.id !== id) }));
          resolve(result);
        }
        const dialog = { id, content: render(close), dismiss: () => close(null) };
        if (isSameDialog(dialog.content, get().dialogs.at(-1)?.content)) {
          resolve(null);
          return;
        }
        Keyboard.dismiss();
        set(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
      }),
  }));
}

export const DialogStoreContext = createContext<StoreApi<DialogState> | null>(null);

export function useDialogStore<Selected>(select: (state: DialogState) => Selected): Selected {
  return useStore(useProvidedValue(DialogStoreContext, 'DialogStoreContext'), select);
}

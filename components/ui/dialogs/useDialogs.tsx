import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';
import { useDialogStore, type DialogState } from './dialogStore';
import { MenuDialog, type MenuOptions } from './MenuDialog';
import { PromptDialog, type TextPromptOptions } from './PromptDialog';

export interface Dialogs {
  /** Resolves to true if the user confirms. */
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Resolves to the validated text, or to null if the user cancels. */
  promptText: (options: TextPromptOptions) => Promise<string | null>;
  showMenu: (options: MenuOptions) => void;
  /** Opens a custom `DialogCard`. It renders outside the navigator and the open project. */
  openDialog: DialogState['openDialog'];
}

export function useDialogs(): Dialogs {
  const openDialog = useDialogStore((state) => state.openDialog);
  return {
    openDialog,
    async confirm(options) {
      const result = await openDialog<true>((close) => (
        <ConfirmDialog {...options} close={close} />
      ));
      return result === true;
    },
    promptText: (options) =>
      openDialog<string>((close) => <PromptDialog {...options} close={close} />),
    showMenu: (options) =>
      void openDialog<never>((close) => <MenuDialog {...options} close={close} />),
  };
}

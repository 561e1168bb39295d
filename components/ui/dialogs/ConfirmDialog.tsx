import type { ReactElement } from 'react';

import { DialogCard } from './DialogCard';
import type { CloseDialog } from './dialogStore';

export interface ConfirmOptions {
  title: string;
  /** Names what will change or be lost. */
  message: string;
  /** Omit for a dialog that only informs. */
  confirmLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmDialog(props: ConfirmOptions & { close: CloseDialog<true> }): ReactElement {
  const { title, message, confirmLabel, isDestructive, close } = props;
  return (
    <DialogCard
      title={title}
      message={message}
      cancelLabel={props.cancelLabel ?? (confirmLabel ? 'Cancel' : 'Close')}
      onCancel={() => close(null)}
      confirmAction={
        confirmLabel
          ? { label: confirmLabel, isDestructive, onPress: () => close(true) }
          : undefined
      }
    />
  );
}

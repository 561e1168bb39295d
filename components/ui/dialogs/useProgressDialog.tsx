import type { ReactElement } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { CanceledError } from '@/lib/errors';
import type { ProgressListener } from '@/types/progress';

import { SegmentBar } from '../SegmentBar';
import { DialogCard } from './DialogCard';
import { useDialogs, type Dialogs } from './useDialogs';

const OPEN_DELAY_MS = 300;

type Task<Result> = (onProgress: ProgressListener) => Promise<Result>;

interface ProgressDialogProps {
  title: string;
  percentStore: StoreApi<number>;
  onCancel: () => void;
}

function ProgressDialog({ title, percentStore, onCancel }: ProgressDialogProps): ReactElement {
  const percent = useStore(percentStore);
  return (
    <DialogCard title={title} message={`${percent}% done`} onCancel={onCancel}>
      <SegmentBar
        segments={[
          { label: 'percent done', count: percent, tone: 'accent' },
          { label: 'percent left', count: 100 - percent, tone: 'neutral', isRemaining: true },
        ]}
      />
    </DialogCard>
  );
}

async function runWithDialog<Result>(
  dialogs: Dialogs,
  title: string,
  task: Task<Result>,
): Promise<Result> {
  const percentStore = createStore(() => 0);
  let isDismissed = false;
  let closeDialog: (() => void) | undefined;

  async function showDialog(): Promise<void> {
    await dialogs.openDialog<never>((close) => {
      closeDialog = () => close(null);
      return <ProgressDialog title={title} percentStore={percentStore} onCancel={closeDialog} />;
    });
    isDismissed = true;
  }

  const timer = setTimeout(() => void showDialog(), OPEN_DELAY_MS);
  try {
    return await task((fraction) => {
      if (isDismissed) throw new CanceledError();
      percentStore.setState(Math.floor(fraction * 100));
    });
  } catch (error) {
    // A service may have wrapped the cancellation in an error of its own.
    throw isDismissed ? new CanceledError() : error;
  } finally {
    clearTimeout(timer);
    closeDialog?.();
  }
}

/**
 * Returns a function that runs a task and shows its progress unless it finishes at once.
 * Dismissing the dialog rejects with `CanceledError` at the task's next progress report.
 */
export function useProgressDialog(): <Result>(
  title: string,
  task: Task<Result>,
) => Promise<Result> {
  const dialogs = useDialogs();
  return (title, task) => runWithDialog(dialogs, title, task);
}

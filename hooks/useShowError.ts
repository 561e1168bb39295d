import { useShowToast } from '@/components/ui/toastStore';
import { AppError, CanceledError, getUserMessage } from '@/lib/errors';

/** Like `useShowError`, with a sentence before the error's message that says what failed. */
export function useShowPrefixedError(): (error: unknown, prefix?: string) => void {
  const showToast = useShowToast();
  return (error, prefix) => {
    if (error instanceof CanceledError) return;
    if (!(error instanceof AppError)) console.error(error);
    const message = getUserMessage(error);
    showToast({ message: prefix ? `${prefix} ${message}` : message, isError: true });
  };
}

/** Returns a function that shows a failure as a toast. */
export function useShowError(): (error: unknown) => void {
  const showPrefixedError = useShowPrefixedError();
  return (error) => showPrefixedError(error);
}

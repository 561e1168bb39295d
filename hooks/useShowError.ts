import { useShowToast } from '@/components/ui/toastStore';
import { AppError, CanceledError, getUserMessage } from '@/lib/errors';

/** Returns a function that shows a failure as a toast. */
export function useShowError(): (error: unknown) => void {
  const showToast = useShowToast();
  return (error) => {
    if (error instanceof CanceledError) return;
    if (!(error instanceof AppError)) console.error(error);
    showToast({ message: getUserMessage(error), isError: true });
  };
}

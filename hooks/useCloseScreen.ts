import { useAppNavigation } from './useAppNavigation';

/**
 * Returns a function that closes the calling screen after a write. If the user has left during
 * the write it does nothing, since going back would close another screen.
 */
export function useCloseScreen(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that closes the calling screen. It does nothing once the screen has lost
 * focus, as on a second tap or after a slow write, when going back would close another screen.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

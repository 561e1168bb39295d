import { StackActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { AppRoutes, ScreenLink } from '@/types/navigation';

export function useAppNavigation(): NativeStackNavigationProp<AppRoutes> {
  return useNavigation<NativeStackNavigationProp<AppRoutes>>();
}

/** Returns a function that pushes the screen of a link. */
export function useOpenLink(): (link: ScreenLink) => void {
  const navigation = useAppNavigation();
  return ({ screen, params }) => {
    // A screen still receives taps while the next one slides over it.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push(screen, params));
  };
}

import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { isSectionName } from '@/constants/sections';

type GetScreenOptions = (props: { route: { name: string } }) => NativeStackNavigationOptions;

/**
 * Forms are pushed like any other screen. On iOS a modally presented screen lies above the root
 * view, where it would hide the dialog and toast layers.
 */
export function useScreenOptions(): GetScreenOptions {
  const isMotionReduced = useReducedMotion();
  return ({ route }) => {
    const isSection = isSectionName(route.name);
    return {
      headerShown: false,
      animation: isSection || isMotionReduced ? 'none' : 'default',
      // On a section the edge swipe opens the drawer.
      gestureEnabled: !isSection && route.name !== 'Project',
    };
  };
}

export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

import type { Action } from '@/types/ui';

import { useAppNavigation } from './useAppNavigation';

/** Returns the actions that open the screens outside any project. */
export function useAppActions(): { helpAction: Action; preferencesAction: Action } {
  const navigation = useAppNavigation();
  return {
    helpAction: {
      label: 'Help',
      description: 'The manual, available offline',
      icon: 'help-circle-outline',
      onPress: () => navigation.navigate('Help'),
    },
    preferencesAction: {
      label: 'Preferences',
      description: 'Theme, haptics and paper size',
      icon: 'cog-outline',
      onPress: () => navigation.navigate('Preferences'),
    },
  };
}

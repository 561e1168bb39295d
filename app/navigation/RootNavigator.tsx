import {
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { usePalette } from '@/components/ui/styling';
import type { Palette } from '@/constants/palette';
import { resumeScreenReads } from '@/hooks/refreshQueries';
import { useSessionStore } from '@/hooks/sessionStore';
import { useSavePreferences } from '@/hooks/usePreferences';
import type { AppRoutes } from '@/types/navigation';

import { createInitialState, getLocation } from './location';
import { ProjectDrawer } from './ProjectDrawer';
import { renderScreenLayout, useScreenOptions } from './stackOptions';
import { HelpScreen } from '../screens/general/HelpScreen';
import { PreferencesScreen } from '../screens/general/PreferencesScreen';
import { ProjectEditorScreen } from '../screens/projects/ProjectEditorScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';

const Stack = createNativeStackNavigator<AppRoutes>();

function createNavigationTheme(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: palette.colorScheme === 'dark',
    colors: {
      primary: palette.accent,
      background: palette.page,
      card: palette.card,
      text: palette.text,
      border: palette.separator,
      notification: palette.danger,
    },
  };
}

export function RootNavigator(): ReactElement {
  const palette = usePalette();
  const queryClient = useQueryClient();
  const sessionStore = useSessionStore();
  const savePreferences = useSavePreferences();
  const screenOptions = useScreenOptions();
  const [initialState] = useState(() =>
    createInitialState(sessionStore.getState().preferences.lastLocation),
  );

  function saveLocation(state: NavigationState | undefined): void {
    const { lastLocation } = sessionStore.getState().preferences;
    const location = getLocation(state);
    const isSameProject = location?.projectId === lastLocation?.projectId;
    const isSameSection = location?.section === lastLocation?.section;
    if (!isSameProject || !isSameSection) savePreferences({ lastLocation: location });
  }

  function handleStateChange(state: NavigationState | undefined): void {
    void resumeScreenReads(queryClient);
    saveLocation(state);
  }

  return (
    <NavigationContainer
      theme={createNavigationTheme(palette)}
      initialState={initialState}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator screenOptions={screenOptions} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} />
        <Stack.Screen name="Project" component={ProjectDrawer} />
        <Stack.Screen name="Preferences" component={PreferencesScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { PaletteContext } from '@/components/ui/styling';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/constants/palette';
import type { Preferences } from '@/lib/rules/preferences';
import type { SystemService } from '@/lib/services/system';

interface ThemeProviderProps {
  theme: Preferences['theme'];
  system: SystemService;
  children: ReactNode;
}

export function ThemeProvider({ theme, system, children }: ThemeProviderProps): ReactElement {
  const deviceColorScheme = useColorScheme();
  const forcedColorScheme = theme === 'system' ? null : theme;
  const isDark = (forcedColorScheme ?? deviceColorScheme) === 'dark';
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;

  useEffect(() => {
    system.applyTheme(forcedColorScheme, palette.page).catch(console.warn);
  }, [system, forcedColorScheme, palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Column isFlexible style={{ backgroundColor: palette.page }}>
        {children}
      </Column>
    </PaletteContext>
  );
}

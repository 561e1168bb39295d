import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@/constants/palette';

export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Builds a style sheet for each palette once, and returns a hook that selects the current one. */
export function createStyleHook<const Styles extends Record<string, TextStyle>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByColorScheme = {
    light: StyleSheet.create(buildStyles(LIGHT_PALETTE)),
    dark: StyleSheet.create(buildStyles(DARK_PALETTE)),
  };
  return function useStyles() {
    return stylesByColorScheme[usePalette().colorScheme];
  };
}

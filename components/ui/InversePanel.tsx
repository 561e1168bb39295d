import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { BORDER_WIDTH, CORNER_RADIUS, SPACING } from '@/constants/dimensions';
import { DARK_PALETTE } from '@/constants/palette';

import { createStyleHook, PaletteContext } from './styling';

/** The always-dark surface. Its children use the dark palette in both themes. */
export function InversePanel({ style, children, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.panel, style]}>
      <PaletteContext value={DARK_PALETTE}>{children}</PaletteContext>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  panel: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.colorScheme === 'dark' ? palette.separator : palette.inverse,
    borderRadius: CORNER_RADIUS.control,
    backgroundColor: palette.inverse,
  },
}));

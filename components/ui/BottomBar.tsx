import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, FORM_MAX_WIDTH, SPACING } from '@/constants/dimensions';

import { createStyleHook } from './styling';
import { useToastStore } from './toastStore';
import { useLayout } from './useLayout';

interface BottomBarProps {
  /** Aligns the buttons with the content of a detail pane. */
  isInPane?: boolean;
  children: ReactNode;
}

/** The actions at the bottom of a screen or pane. Toasts stay above it while its screen is focused. */
export function BottomBar({ isInPane, children }: BottomBarProps): ReactElement {
  const styles = useStyles();
  const { isPhone } = useLayout();
  const isFocused = useIsFocused();
  const registerBottomBar = useToastStore((state) => state.registerBottomBar);
  const [height, setHeight] = useState(0);

  useEffect(
    () => (isFocused ? registerBottomBar(height) : undefined),
    [isFocused, height, registerBottomBar],
  );

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.bar, !isPhone && styles.tabletBar, isInPane && styles.paneBar]}
    >
      {children}
    </View>
  );
}

/** Centers the content of a `BottomBar` under that of a body with `isNarrow`. */
export function NarrowBarContent({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.narrowContent}>{children}</View>;
}

const useStyles = createStyleHook((palette) => ({
  bar: {
    padding: SPACING.md,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: palette.separator,
    backgroundColor: palette.page,
  },
  tabletBar: { paddingHorizontal: SPACING.lg },
  paneBar: { padding: SPACING.lg, paddingTop: SPACING.md, backgroundColor: palette.card },
  narrowContent: { alignSelf: 'center', width: '100%', maxWidth: FORM_MAX_WIDTH - 2 * SPACING.lg },
}));

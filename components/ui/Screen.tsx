import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from './BottomBar';
import { Button } from './Button';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { createStyleHook } from './styling';
import { useLayout } from './useLayout';

export interface ScreenProps extends ScreenHeaderProps {
  /** Replaces the bottom bar, which otherwise holds the primary action on a phone. */
  footer?: ReactElement | null;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, body and a bottom bar above the keyboard. */
export function Screen({ footer, children, ...headerProps }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isPhone } = useLayout();
  const { primaryAction } = headerProps;
  const bottomBar =
    footer ?? (isPhone && primaryAction && <Button {...primaryAction} variant="filled" isLarge />);

  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <ScreenHeader {...headerProps} />
      <View style={styles.body}>{children}</View>
      {bottomBar && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <BottomBar>{bottomBar}</BottomBar>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  body: { flex: 1 },
}));

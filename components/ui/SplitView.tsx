import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, DETAIL_PANE_WIDTH } from '@/constants/dimensions';

import { createStyleHook } from './styling';
import { useLayout } from './useLayout';

interface SplitViewProps {
  /** Shown only when `useLayout().isWide`; in other layouts, push a detail screen. */
  detail: ReactElement | null;
  children: ReactNode;
}

export function SplitView({ detail, children }: SplitViewProps): ReactElement {
  const styles = useStyles();
  const { isWide } = useLayout();
  return (
    <View style={styles.container}>
      <View style={styles.main}>{children}</View>
      {isWide && detail && (
        <View role="complementary" aria-label="Details" style={styles.detail}>
          {detail}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { flex: 1, flexDirection: 'row' },
  main: { flex: 1, minWidth: 0 },
  detail: {
    width: DETAIL_PANE_WIDTH,
    borderLeftWidth: BORDER_WIDTH,
    borderLeftColor: palette.separator,
    backgroundColor: palette.card,
  },
}));

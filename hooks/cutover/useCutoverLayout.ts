import { useWindowDimensions } from 'react-native';

import { useLayout } from '@/components/ui/useLayout';

/** The smallest window that holds the cable and its lists together. An 8-inch tablet is smaller. */
const MIN_TILED_WINDOW = { shortSide: 700, longSide: 1000 };

interface CutoverLayout {
  /** All panes at once, or one at a time with the tabs above it or beside it. */
  arrangement: 'tiled' | 'tabsAbove' | 'tabsBeside';
  /** The cable is set in smaller type, with its buttons under its card. */
  isCompact: boolean;
}

export function useCutoverLayout(): CutoverLayout {
  const { isPhone } = useLayout();
  const { width, height } = useWindowDimensions();
  const isTiled =
    Math.min(width, height) >= MIN_TILED_WINDOW.shortSide &&
    Math.max(width, height) >= MIN_TILED_WINDOW.longSide;
  if (isTiled) return { arrangement: 'tiled', isCompact: false };
  if (!isPhone && width > height) return { arrangement: 'tabsBeside', isCompact: true };
  return { arrangement: 'tabsAbove', isCompact: isPhone };
}

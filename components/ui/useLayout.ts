import { useWindowDimensions } from 'react-native';

import { SPLIT_VIEW_MIN_WIDTH, TABLET_MIN_WIDTH } from '@/constants/dimensions';

export interface Layout {
  /** A slide-in drawer, two-line rows, and the main action at the bottom. */
  isPhone: boolean;
  /** A phone, or an 8-inch tablet in portrait: one column, and few buttons in the header. */
  isNarrow: boolean;
  /** A list and its detail fit side by side. False for a phone in landscape. */
  isWide: boolean;
  /** A phone in landscape: panels above a list leave it no room. */
  isShort: boolean;
}

const TWO_COLUMN_MIN_WIDTH = 700;
const SHORT_WINDOW_MAX_HEIGHT = 500;

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isShort = height <= SHORT_WINDOW_MAX_HEIGHT;
  return {
    isPhone: width < TABLET_MIN_WIDTH,
    isNarrow: width < TWO_COLUMN_MIN_WIDTH,
    isWide: width >= SPLIT_VIEW_MIN_WIDTH && !isShort,
    isShort,
  };
}

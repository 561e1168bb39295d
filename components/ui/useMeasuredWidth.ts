import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, null before its first layout, and the `onLayout` handler that measures it. */
export function useMeasuredWidth(): [number | null, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState<number | null>(null);

  function measureWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A view on a covered screen can report a width of zero.
    if (layout.width > 0) setWidth(layout.width);
  }

  return [width, measureWidth];
}

import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from './DoubleTapBlocker';

const BLOCKED_AREA_SIZE = 80;

interface TouchPosition {
  left: number;
  top: number;
}

interface DoubleTapGuardProps {
  /** Changes whenever other controls replace the visible ones. */
  contentKey: number | undefined;
  children: ReactNode;
}

/**
 * Fills the window. When its content changes, it briefly covers the position of the last touch,
 * so that the second tap of a double tap does not press what appeared there.
 */
export function DoubleTapGuard({ contentKey, children }: DoubleTapGuardProps): ReactElement {
  const lastPositionRef = useRef<TouchPosition | null>(null);
  const [blockedPosition, setBlockedPosition] = useState<TouchPosition | null>(null);

  useLayoutEffect(() => {
    setBlockedPosition(lastPositionRef.current);
    const timer = setTimeout(() => setBlockedPosition(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  /** Returns false, which leaves the touch to the control under it. */
  function recordTouch({ nativeEvent }: GestureResponderEvent): boolean {
    lastPositionRef.current = { left: nativeEvent.pageX, top: nativeEvent.pageY };
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={recordTouch} style={styles.container}>
      {children}
      {blockedPosition && (
        <View collapsable={false} style={[styles.blockedArea, blockedPosition]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  blockedArea: {
    position: 'absolute',
    width: BLOCKED_AREA_SIZE,
    height: BLOCKED_AREA_SIZE,
    margin: -BLOCKED_AREA_SIZE / 2,
  },
});

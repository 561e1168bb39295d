import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers its parent briefly after mounting, so that the second tap of a double tap cannot press
 * a button that the first tap put under the finger.
 */
export function DoubleTapBlocker(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  // React Native creates no native view for a collapsable one that draws nothing.
  return isBlocking ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette } from './styling';

const SPINNER_DELAY_MS = 300;

/** Stays blank at first, so that a fast load does not flash a spinner. */
export function LoadingState(): ReactElement {
  const palette = usePalette();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View aria-busy style={styles.container}>
      {isSpinnerVisible && <ActivityIndicator aria-label="Loading" color={palette.accent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', minHeight: 56 },
});

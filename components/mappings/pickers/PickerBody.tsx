import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/dimensions';

/** Gives a virtualized list a height inside a dialog. It shrinks when the keyboard opens. */
export function PickerBody({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.body}>{children}</View>;
}

const styles = StyleSheet.create({
  body: { flexShrink: 1, height: 476, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { FORM_MAX_WIDTH, SPACING } from '@/constants/dimensions';

import { useLayout } from './useLayout';

/** Clears the bottom bar and a field's error line when the keyboard is open. */
const KEYBOARD_CLEARANCE = 120;

interface BodyProps {
  /** Centers the content at the width of a form. */
  isNarrow?: boolean;
  children: ReactNode;
}

/** The padded content of a screen whose list does the scrolling. */
export function FixedBody({ isNarrow, children }: BodyProps): ReactElement {
  const { isPhone } = useLayout();
  return (
    <View
      style={[
        styles.fixed,
        styles.content,
        isPhone && styles.phoneContent,
        isNarrow && styles.narrow,
      ]}
    >
      {children}
    </View>
  );
}

/** The padded content of a screen that scrolls as a whole and keeps the focused field visible. */
export function ScrollBody({ isNarrow, children }: BodyProps): ReactElement {
  const { isPhone } = useLayout();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      <View
        style={[
          styles.scrollContent,
          styles.content,
          isPhone && styles.phoneContent,
          isNarrow && styles.narrow,
        ]}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  fixed: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg },
  phoneContent: { padding: SPACING.md },
  narrow: { alignSelf: 'center', width: '100%', maxWidth: FORM_MAX_WIDTH },
});

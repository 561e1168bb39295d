import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/dimensions';

import { DoubleTapGuard } from '../DoubleTapGuard';
import { createStyleHook } from '../styling';
import { useLayout } from '../useLayout';
import { useDialogStore } from './dialogStore';
import { useAndroidBack } from '../useAndroidBack';

/**
 * Draws dialogs over `children` in the same view tree. A native Modal would block the pickers and
 * the share sheet on iOS while it closes.
 */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { isPhone } = useLayout();
  const dialogs = useDialogStore((state) => state.dialogs);
  const topDialog = dialogs.at(-1);

  useAndroidBack(topDialog !== undefined, () => topDialog?.dismiss());

  /** A tap meant to hide the keyboard must not discard what was typed. */
  function dismissKeyboardOrDialog(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else topDialog?.dismiss();
  }

  return (
    <DoubleTapGuard contentKey={topDialog?.id}>
      {/* If collapsable, each change of aria-hidden would re-parent the native navigator. */}
      <View collapsable={false} aria-hidden={topDialog !== undefined} style={styles.content}>
        {children}
      </View>
      {dialogs.map((dialog) => (
        <View
          key={dialog.id}
          style={[StyleSheet.absoluteFill, dialog !== topDialog && styles.hidden]}
        >
          <Pressable
            aria-hidden
            accessible={false}
            onPress={dismissKeyboardOrDialog}
            style={[StyleSheet.absoluteFill, styles.scrim]}
          />
          <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.content}>
            <SafeAreaView
              pointerEvents="box-none"
              style={[styles.placement, isPhone && styles.phonePlacement]}
            >
              {dialog.content}
            </SafeAreaView>
          </KeyboardAvoidingView>
        </View>
      ))}
    </DoubleTapGuard>
  );
}

const useStyles = createStyleHook((palette) => ({
  content: { flex: 1 },
  hidden: { display: 'none' },
  scrim: { backgroundColor: palette.scrim },
  placement: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.md },
  phonePlacement: { justifyContent: 'flex-end' },
}));

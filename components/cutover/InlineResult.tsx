/** In Cutover a result stays in the layout until the next one, and covers nothing. */

import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ToastActionButton } from '@/components/ui/ToastActionButton';
import { createToastStore, ToastStoreContext, useToastStore } from '@/components/ui/toastStore';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/dimensions';

/** Sends the toasts of `children` to an `InlineResult` among them. Leaving the screen clears it. */
export function InlineResultProvider({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const [store] = useState(createToastStore);
  useEffect(() => navigation.addListener('blur', store.getState().hideToast), [navigation, store]);
  return <ToastStoreContext value={store}>{children}</ToastStoreContext>;
}

interface InlineResultProps {
  /** Keeps the height of a result while there is none, so that nothing shifts. */
  isSpaceReserved?: boolean;
}

/** The last result with its Undo. Without one, the gap between a card and the buttons under it. */
export function InlineResult({ isSpaceReserved }: InlineResultProps): ReactElement {
  const result = useToastStore((state) => state.toast);
  if (!result) return <View style={isSpaceReserved ? styles.result : styles.gap} />;

  const { message, isError } = result;
  return (
    <Row role="status" style={styles.result}>
      {isError ? (
        <Icon name="alert-circle-outline" tone="danger" />
      ) : (
        <Icon name="history" tone="secondaryText" />
      )}
      <AppText tone={isError ? 'danger' : 'text'} style={styles.message}>
        {message}
      </AppText>
      <ToastActionButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  gap: { height: SPACING.md },
  result: { minHeight: TOUCH_TARGET_SIZE },
  message: { flexShrink: 1, paddingVertical: SPACING.xs },
});

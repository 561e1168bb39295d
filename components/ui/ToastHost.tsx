import { useEffect, type ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/dimensions';
import { DARK_PALETTE } from '@/constants/palette';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { InversePanel } from './InversePanel';
import { createStyleHook } from './styling';
import { ToastActionButton } from './ToastActionButton';
import { useToastStore } from './toastStore';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
/** Without a bottom bar, a screen can still end in one row of large buttons. */
const MIN_CLEARANCE = 88;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const hideToast = useToastStore((state) => state.hideToast);
  const clearance = useToastStore(({ bottomBars }) =>
    Math.max(MIN_CLEARANCE, ...bottomBars.map(({ height }) => height)),
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      hideToast,
      toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { message, isError, action } = toast;

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      pointerEvents={action ? 'box-none' : 'none'}
      style={[styles.host, { bottom: insets.bottom + clearance + SPACING.sm }]}
    >
      <InversePanel role="status" style={styles.toast}>
        <Icon
          name={isError ? 'alert-circle-outline' : 'check'}
          tone={isError ? 'danger' : 'success'}
        />
        <AppText style={styles.message}>{message}</AppText>
        <ToastActionButton />
      </InversePanel>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook((palette) => ({
  host: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
  },

  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: 560,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    paddingLeft: SPACING.md,
    borderColor: DARK_PALETTE.outline,
    boxShadow: `0 4px 16px ${palette.shadow}`,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.md, paddingRight: SPACING.md },
}));

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  BORDER_WIDTH,
  CORNER_RADIUS,
  LARGE_TOUCH_TARGET_SIZE,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '@/constants/dimensions';
import type { Tone } from '@/constants/palette';
import type { IconName } from '@/types/ui';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { createStyleHook, usePalette } from './styling';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: 'filled' | 'outlined' | 'text';
  /** The fill of a filled button; the text color of the others. */
  tone?: Tone;
  /** Replaces `label` for a screen reader, to tell repeated buttons apart. */
  accessibilityLabel?: string;
  /** 56 pt high, for main actions. */
  isLarge?: boolean;
  /** Shares the free width of its row. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, icon, variant = 'outlined', isLarge, isLoading } = props;
  const styles = useStyles();
  const palette = usePalette();
  const tone = props.tone ?? (variant === 'outlined' ? 'text' : 'accent');
  const contentTone = variant === 'filled' ? 'onAccent' : tone;

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={props.isDisabled || isLoading}
      onPress={props.onPress}
      style={[
        styles.button,
        variant === 'filled' ? { backgroundColor: palette[tone] } : styles[variant],
        isLarge && styles.large,
        props.isFlexible && styles.flexible,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={palette[contentTone]} />}
      {icon && !isLoading && <Icon name={icon} size={18} tone={contentTone} />}
      <AppText
        variant="button"
        tone={contentTone}
        style={[styles.label, isLarge && styles.largeLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: CORNER_RADIUS.control,
  },
  outlined: { borderWidth: BORDER_WIDTH, borderColor: palette.outline },
  text: { paddingHorizontal: SPACING.md },
  large: { minHeight: LARGE_TOUCH_TARGET_SIZE },
  flexible: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1, textAlign: 'center' },
  largeLabel: { fontSize: 15 },
}));

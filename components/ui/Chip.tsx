import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { BORDER_WIDTH, CORNER_RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/dimensions';
import type { Tone } from '@/constants/palette';
import type { IconName } from '@/types/ui';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { createStyleHook } from './styling';
import { Swatch } from './Swatch';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button. Without it the chip is a plain button. */
  isSelected?: boolean;
  swatchTone?: Tone;
  trailingIcon?: IconName;
  /** Shares the width of its row equally, as a segment. */
  isFlexible?: boolean;
  isDisabled?: boolean;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, isSelected, swatchTone, trailingIcon } = props;
  const styles = useStyles();
  const contentTone = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={props.isDisabled}
      onPress={props.onPress}
      style={[styles.chip, isSelected && styles.selected, props.isFlexible && styles.flexible]}
    >
      {swatchTone && !isSelected && <Swatch tone={swatchTone} />}
      {swatchTone && isSelected && <Swatch tone="onAccent" />}
      <AppText variant="secondary" tone={contentTone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} tone={contentTone} />}
    </Touchable>
  );
}

/** A single line of chips that scrolls sideways when they do not fit. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: 280,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.separator,
    borderRadius: CORNER_RADIUS.control,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.text, backgroundColor: palette.text },
  flexible: { flex: 1, maxWidth: '100%', paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1, fontWeight: '500' },
  row: { flexGrow: 0, minHeight: TOUCH_TARGET_SIZE },
  rowContent: { gap: SPACING.sm },
}));

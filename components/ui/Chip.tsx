import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewInstance,
} from 'react-native';

import { BORDER_WIDTH, CORNER_RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/dimensions';
import type { Tone } from '@/constants/palette';
import type { IconName } from '@/types/ui';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { createStyleHook } from './styling';
import { Swatch } from './Swatch';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';
import { useMeasuredWidth } from './useMeasuredWidth';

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

/** Absorbs the rounding of layout and scroll positions. */
const SCROLL_TOLERANCE = 2;

/**
 * A single line of chips that scrolls sideways when they do not fit. On a tablet, where the row
 * can end between two chips, a button shows that there are more.
 */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { isPhone } = useLayout();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [rowWidth, measureRowWidth] = useMeasuredWidth();
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const isOverflowing = rowWidth !== null && contentWidth > rowWidth + SCROLL_TOLERANCE;

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    setIsAtEnd(contentOffset.x + layoutMeasurement.width + SCROLL_TOLERANCE >= contentSize.width);
  }

  function scrollToOtherEnd(): void {
    if (isAtEnd) scrollRef.current?.scrollTo({ x: 0 });
    else scrollRef.current?.scrollToEnd();
  }

  return (
    <View onLayout={measureRowWidth} style={styles.row}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rowContent}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={handleScroll}
      >
        {children}
      </ScrollView>
      {isOverflowing && !isPhone && (
        <View style={styles.scrollButton}>
          <IconButton
            isBorderless
            label={isAtEnd ? 'Show the first options' : 'Show further options'}
            icon={isAtEnd ? 'chevron-double-left' : 'chevron-double-right'}
            tone="secondaryText"
            onPress={scrollToOtherEnd}
          />
        </View>
      )}
    </View>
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
  row: { flexDirection: 'row', minHeight: TOUCH_TARGET_SIZE },
  rowContent: { gap: SPACING.sm },
  scrollButton: { borderLeftWidth: BORDER_WIDTH, borderLeftColor: palette.separator },
}));

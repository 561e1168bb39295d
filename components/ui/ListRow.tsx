import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { LARGE_TOUCH_TARGET_SIZE, SPACING, STRIPE_WIDTH } from '@/constants/dimensions';
import { applyOpacity, type Tone } from '@/constants/palette';

import { AppText } from './AppText';
import { Column } from './Flex';
import { Icon } from './Icon';
import { createStyleHook, usePalette } from './styling';
import { Touchable } from './Touchable';

interface ListRowProps {
  /** A string is set in the row's own type; pass elements for mixed styles. */
  title: ReactNode;
  subtitle?: ReactNode;
  /** Defaults to the title and subtitle, where they are strings. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
  leading?: ReactNode;
  /** A badge or value inside the pressable area. */
  trailing?: ReactNode;
  /** Buttons beside the pressable area, since controls cannot nest. */
  controls?: ReactNode;
  stripeTone?: Tone;
  isTitleMonospace?: boolean;
  /** Wraps long text instead of truncating it. */
  isMultiline?: boolean;
  isSelected?: boolean;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, isSelected, onPress } = props;
  const styles = useStyles();
  const palette = usePalette();
  const stripeTone = props.stripeTone ?? (isSelected ? 'accent' : undefined);
  const numberOfLines = props.isMultiline ? undefined : 1;
  const defaultLabel = [title, subtitle]
    .filter((part) => typeof part === 'string')
    .filter(Boolean)
    .join(', ');

  const content = (
    <>
      {props.leading}
      <Column isFlexible style={styles.text}>
        <AppText
          variant="bodyStrong"
          isMonospace={props.isTitleMonospace}
          numberOfLines={numberOfLines}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {props.trailing}
      {props.hasChevron && <Icon name="chevron-right" tone="secondaryText" />}
    </>
  );

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {stripeTone && <View style={[styles.stripe, { backgroundColor: palette[stripeTone] }]} />}
      {onPress ? (
        <Touchable
          aria-label={props.accessibilityLabel ?? defaultLabel}
          aria-selected={isSelected}
          accessibilityHint={props.accessibilityHint}
          disabled={props.isDisabled}
          onPress={onPress}
          onLongPress={props.onLongPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {props.controls && <View style={styles.controls}>{props.controls}</View>}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: applyOpacity(palette.accent, 0.12) },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: STRIPE_WIDTH },
  content: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: LARGE_TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { gap: 1, paddingVertical: 2 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.sm,
  },
}));

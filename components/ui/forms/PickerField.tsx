import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/dimensions';
import { INPUT_FONT_SIZE } from '@/constants/typography';
import type { IconName } from '@/types/ui';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';

interface PickerFieldProps extends FieldFrameProps {
  valueText: string | null;
  placeholder: string;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
  icon?: IconName;
  isMonospace?: boolean;
  isReadOnly?: boolean;
  /** An inline picker under the box. */
  children?: ReactNode;
}

/** A field whose value is chosen in a menu or picker that `onPress` opens. */
export function PickerField(props: PickerFieldProps): ReactElement {
  const { label, valueText, icon = 'chevron-down', isReadOnly, onClear } = props;
  const fieldStyles = useFieldStyles();
  const hasValue = valueText !== null;
  const accessibilityLabel = `${label}: ${valueText ?? props.placeholder}`;
  const text = (
    <AppText
      tone={hasValue ? 'text' : 'neutral'}
      isMonospace={props.isMonospace && hasValue}
      numberOfLines={hasValue ? undefined : 1}
      style={styles.text}
    >
      {valueText ?? props.placeholder}
    </AppText>
  );

  return (
    <FieldFrame label={label} hint={props.hint} errorMessage={props.errorMessage}>
      <View
        style={[
          fieldStyles.box,
          Boolean(props.errorMessage) && fieldStyles.invalidBox,
          isReadOnly && fieldStyles.readOnlyBox,
        ]}
      >
        {isReadOnly ? (
          <View
            accessible
            role="button"
            aria-disabled
            aria-label={accessibilityLabel}
            style={styles.value}
          >
            {text}
          </View>
        ) : (
          <Touchable
            aria-label={accessibilityLabel}
            accessibilityHint={props.errorMessage ?? props.hint}
            onPress={props.onPress}
            style={styles.value}
          >
            {text}
            {!(hasValue && onClear) && <Icon name={icon} tone="secondaryText" />}
          </Touchable>
        )}
        {hasValue && onClear && !isReadOnly && (
          <IconButton
            isBorderless
            label={`Clear ${label.toLowerCase()}`}
            icon="close"
            tone="secondaryText"
            onPress={onClear}
          />
        )}
      </View>
      {props.children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  text: { flex: 1, minWidth: 0, paddingVertical: SPACING.sm, fontSize: INPUT_FONT_SIZE },
});

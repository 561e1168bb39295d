import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LARGE_TOUCH_TARGET_SIZE, SPACING } from '@/constants/dimensions';

import { AppText } from '../AppText';
import { Column } from '../Flex';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const ICONS_BY_ROLE = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

interface CheckMarkProps {
  isChecked: boolean;
  role?: keyof typeof ICONS_BY_ROLE;
}

export function CheckMark({ isChecked, role = 'checkbox' }: CheckMarkProps): ReactElement {
  const icons = ICONS_BY_ROLE[role];
  return (
    <Icon
      name={isChecked ? icons.checked : icons.unchecked}
      size={24}
      tone={isChecked ? 'accent' : 'secondaryText'}
    />
  );
}

interface CheckRowProps extends CheckMarkProps {
  label: string;
  isLabelMonospace?: boolean;
  description?: string;
  onPress: () => void;
  trailing?: ReactNode;
  isDisabled?: boolean;
}

/** A checkbox or radio button with a description, as a row of a `Card`. */
export function CheckRow(props: CheckRowProps): ReactElement {
  const { label, description, isChecked, role = 'checkbox' } = props;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      disabled={props.isDisabled}
      onPress={props.onPress}
      style={styles.row}
    >
      <CheckMark isChecked={isChecked} role={role} />
      <Column isFlexible>
        <AppText variant="bodyStrong" isMonospace={props.isLabelMonospace}>
          {label}
        </AppText>
        {description !== undefined && <AppText variant="secondary">{description}</AppText>}
      </Column>
      {props.trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: LARGE_TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});

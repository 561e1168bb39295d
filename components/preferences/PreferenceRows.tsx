import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, type ChoiceOption } from '@/components/ui/forms/ChoiceField';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { SPACING } from '@/constants/dimensions';
import type { IconName } from '@/types/ui';

const TOGGLE_SIZE = 52;

interface PreferenceRowProps<Value> {
  label: string;
  description: string;
  icon: IconName;
  value: Value;
  onChange: (value: Value) => void;
}

/** The options are beside the label, or under it on a phone. */
export function ChoicePreferenceRow<Value>({
  description,
  icon,
  ...controlProps
}: PreferenceRowProps<Value> & { options: readonly ChoiceOption<Value>[] }): ReactElement {
  const { isPhone } = useLayout();
  const control = (
    <View style={isPhone ? styles.stackedControl : styles.trailingControl}>
      <SegmentedControl {...controlProps} />
    </View>
  );
  return (
    <View>
      <ListRow
        isMultiline
        title={controlProps.label}
        subtitle={description}
        leading={<IconTile icon={icon} />}
        trailing={!isPhone && control}
      />
      {isPhone && control}
    </View>
  );
}

export function TogglePreferenceRow(props: PreferenceRowProps<boolean>): ReactElement {
  const { label, description, icon, value, onChange } = props;
  const toggle = value ? (
    <Icon name="toggle-switch" size={TOGGLE_SIZE} tone="accent" />
  ) : (
    <Icon name="toggle-switch-off-outline" size={TOGGLE_SIZE} tone="secondaryText" />
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
    >
      <ListRow
        isMultiline
        title={label}
        subtitle={description}
        leading={<IconTile icon={icon} />}
        trailing={toggle}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  trailingControl: { width: 264, paddingVertical: SPACING.xs },
  stackedControl: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';

interface StepperFieldProps extends FieldFrameProps {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** A small integer, changed one step at a time. */
export function StepperField({
  value,
  min,
  max,
  onChange,
  ...frameProps
}: StepperFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const name = frameProps.label.toLowerCase();

  function changeValue(nextValue: number): void {
    AccessibilityInfo.announceForAccessibility(String(nextValue));
    onChange(nextValue);
  }

  return (
    <FieldFrame {...frameProps}>
      <View style={fieldStyles.box}>
        <IconButton
          isBorderless
          label={`Decrease ${name}`}
          icon="minus"
          isDisabled={value <= min}
          onPress={() => changeValue(value - 1)}
        />
        <AppText variant="heading" style={styles.value}>
          {value}
        </AppText>
        <IconButton
          isBorderless
          label={`Increase ${name}`}
          icon="plus"
          isDisabled={value >= max}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flexGrow: 1, minWidth: 32, textAlign: 'center' } });

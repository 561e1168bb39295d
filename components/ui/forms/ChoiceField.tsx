import type { ReactElement } from 'react';

import type { Tone } from '@/constants/palette';

import { Chip } from '../Chip';
import { Row } from '../Flex';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  swatchTone?: Tone;
}

interface SegmentedControlProps<Value> {
  /** Read by a screen reader. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

/** Two to four short options that share one line. */
export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={props.label}>
      {props.options.map((option) => (
        <Chip
          key={String(option.value)}
          isFlexible
          label={option.label}
          swatchTone={option.swatchTone}
          isSelected={option.value === props.value}
          isDisabled={props.isDisabled}
          onPress={() => props.onChange(option.value)}
        />
      ))}
    </Row>
  );
}

export function ChoiceField<Value>(
  props: SegmentedControlProps<Value> & FieldFrameProps,
): ReactElement {
  return (
    <FieldFrame {...props}>
      <SegmentedControl {...props} />
    </FieldFrame>
  );
}

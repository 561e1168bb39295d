import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import {
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { MAX_FONT_SCALE, MONOSPACE_FONT_FAMILY } from '@/constants/typography';

import { usePalette } from '../styling';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';

const NO_AUTOCORRECT: TextInputProps = {
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
};

const INPUT_PROPS_BY_KIND = {
  sentence: {},
  /** A person's, project's or site's name. */
  name: NO_AUTOCORRECT,
  /** A device name, port label, VLAN or tag. */
  identifier: { ...NO_AUTOCORRECT, autoCapitalize: 'none' },
  integer: { ...NO_AUTOCORRECT, inputMode: 'numeric' },
  note: { multiline: true, textAlignVertical: 'top' },
  /** Pasted cells or switch output. */
  code: { ...NO_AUTOCORRECT, autoCapitalize: 'none', multiline: true, textAlignVertical: 'top' },
} satisfies Record<string, TextInputProps>;

export type TextFieldKind = keyof typeof INPUT_PROPS_BY_KIND;

interface TextFieldProps extends FieldFrameProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Replaces `label` for a screen reader, to tell repeated fields apart. */
  accessibilityLabel?: string;
  kind?: TextFieldKind;
  placeholder?: string;
  autoFocus?: boolean;
  isReadOnly?: boolean;
  /** Called by the return key, which otherwise moves to the next field. */
  onSubmit?: () => void;
  /** A borderless `IconButton` inside the box. */
  trailing?: ReactNode;
  inputRef?: Ref<TextInputInstance>;
}

function focusNextField(): void {
  KeyboardController.setFocusTo('next');
}

export function TextField({ inputRef, ...props }: TextFieldProps): ReactElement {
  const { label, hint, errorMessage, kind = 'sentence', isReadOnly, onSubmit } = props;
  const fieldStyles = useFieldStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const isMultiline = kind === 'note' || kind === 'code';
  const isMonospace = kind === 'identifier' || kind === 'code';
  const returnKeyProps: TextInputProps = onSubmit
    ? { returnKeyType: 'done', onSubmitEditing: () => onSubmit() }
    : { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          Boolean(errorMessage) && fieldStyles.invalidBox,
          isReadOnly && fieldStyles.readOnlyBox,
        ]}
      >
        <TextInput
          ref={inputRef}
          aria-label={props.accessibilityLabel ?? label}
          accessibilityHint={errorMessage ?? hint}
          value={props.value}
          onChangeText={props.onChangeText}
          placeholder={isReadOnly ? 'None' : props.placeholder}
          placeholderTextColor={palette.neutral}
          selectionColor={palette.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          autoFocus={props.autoFocus}
          readOnly={isReadOnly}
          editable={!isReadOnly}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...(!isMultiline && returnKeyProps)}
          {...INPUT_PROPS_BY_KIND[kind]}
          style={[
            fieldStyles.input,
            isMonospace && styles.monospace,
            isMultiline && styles.multiline,
          ]}
        />
        {props.trailing}
      </View>
    </FieldFrame>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'errorMessage' | 'inputRef'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...textFieldProps}
      inputRef={ref}
      value={value ?? ''}
      onChangeText={onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  monospace: { fontFamily: MONOSPACE_FONT_FAMILY },
  multiline: { minHeight: 96, maxHeight: 240 },
});

import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { SPACING } from '@/constants/dimensions';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { MAX_FONT_SCALE } from '@/constants/typography';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { createStyleHook, usePalette } from '../styling';
import { useFieldStyles } from './FieldFrame';

interface SearchFieldProps {
  /** Read by a screen reader: "Search ports". */
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  placeholder,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focusedBox]}>
      <Icon name="magnify" tone="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder ?? label}
        placeholderTextColor={palette.neutral}
        selectionColor={palette.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_NAME_LENGTH}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[fieldStyles.input, styles.input]}
      />
      {value !== '' && (
        <IconButton
          isBorderless
          label="Clear search"
          icon="close"
          tone="secondaryText"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  box: { paddingLeft: SPACING.md, borderColor: palette.separator },
  input: { paddingHorizontal: SPACING.sm },
}));

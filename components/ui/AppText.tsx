import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Tone } from '@/constants/palette';
import {
  MAX_FONT_SCALE,
  MONOSPACE_FONT_FAMILY,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/typography';

import { usePalette } from './styling';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `secondaryText` for the `secondary` and `label` variants, otherwise to `text`. */
  tone?: Tone | 'onAccent';
  /** For port labels, device names and hashes. */
  isMonospace?: boolean;
}

export function AppText({
  variant = 'body',
  tone,
  isMonospace,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const defaultTone = variant === 'secondary' || variant === 'label' ? 'secondaryText' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        isMonospace && styles.monospace,
        { color: palette[tone ?? defaultTone] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  base: { fontVariant: ['tabular-nums'] },
  monospace: { fontFamily: MONOSPACE_FONT_FAMILY },
});

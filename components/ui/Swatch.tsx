import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/palette';

import { usePalette } from './styling';

export function Swatch({ tone }: { tone: Tone | 'onAccent' }): ReactElement {
  const palette = usePalette();
  return <View style={[styles.swatch, { backgroundColor: palette[tone] }]} />;
}

const styles = StyleSheet.create({ swatch: { width: 8, height: 8, borderRadius: 1 } });

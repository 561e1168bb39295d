import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/dimensions';
import type { Tone } from '@/constants/palette';

import { AppText } from './AppText';
import { Column } from './Flex';
import { useLayout } from './useLayout';

interface FigureProps {
  label: string;
  value: string;
  /** Small text after the value: "of 78". */
  caption?: string;
  tone?: Tone;
}

/** A labelled number on a status panel. Figures in a `Row` share its width. */
export function Figure({ label, value, caption, tone }: FigureProps): ReactElement {
  const { isPhone } = useLayout();
  return (
    <Column
      isFlexible
      accessible
      aria-label={`${label}: ${value} ${caption ?? ''}`.trim()}
      style={styles.figure}
    >
      <AppText variant="label" numberOfLines={1}>
        {label}
      </AppText>
      <View style={[styles.valueLine, !isPhone && styles.wideValueLine]}>
        <AppText variant={isPhone ? 'figureSmall' : 'figure'} tone={tone}>
          {value}
        </AppText>
        {Boolean(caption) && <AppText variant="secondary">{caption}</AppText>}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { alignSelf: 'flex-start', gap: 2 },
  valueLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  wideValueLine: { columnGap: SPACING.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACING } from '@/constants/dimensions';
import { applyOpacity, type Tone } from '@/constants/palette';
import { formatNumber } from '@/lib/format/numbers';

import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { usePalette } from './styling';
import { Swatch } from './Swatch';

export interface Segment {
  /** Follows the count in the legend: "verified". */
  label: string;
  count: number;
  tone: Tone;
  /** Draws the segment faintly, as work that remains. */
  isRemaining?: boolean;
}

interface SegmentBarProps {
  segments: readonly Segment[];
  hasLegend?: boolean;
  /** Gives each entry of the legend its own line. */
  isLegendStacked?: boolean;
}

/** A progress bar split in proportion to the counts. Empty segments are omitted. */
export function SegmentBar({
  segments,
  hasLegend,
  isLegendStacked,
}: SegmentBarProps): ReactElement {
  const palette = usePalette();
  const visibleSegments = segments.filter((segment) => segment.count > 0);
  const description = visibleSegments.map(({ count, label }) => `${count} ${label}`).join(', ');

  return (
    <Column gap="md" accessible role="img" aria-label={description || 'No progress yet'}>
      <View style={[styles.bar, visibleSegments.length === 0 && { backgroundColor: palette.tile }]}>
        {visibleSegments.map(({ label, count, tone, isRemaining }) => (
          <View
            key={label}
            style={[
              styles.segment,
              { flex: count, backgroundColor: applyOpacity(palette[tone], isRemaining ? 0.35 : 1) },
            ]}
          />
        ))}
      </View>
      {hasLegend && visibleSegments.length > 0 && (
        <View style={isLegendStacked ? styles.stackedLegend : styles.legend}>
          {visibleSegments.map(({ label, count, tone }) => (
            <Row key={label} style={styles.legendItem}>
              <Swatch tone={tone} />
              <AppText variant="secondaryStrong">{formatNumber(count)}</AppText>
              <AppText variant="secondary">{label}</AppText>
            </Row>
          ))}
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 10,
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS.badge,
  },
  segment: { minWidth: 3 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
  stackedLegend: { gap: SPACING.xs },
  legendItem: { gap: 6 },
});

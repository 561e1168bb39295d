import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { useMeasuredWidth } from '@/components/ui/useMeasuredWidth';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useCutoverLayout } from '@/hooks/cutover/useCutoverLayout';
import { formatPortReference, formatStandalonePort, joinSummary } from '@/lib/format/recordLabels';

import type { CableRoute, RouteEnd } from './cableRoute';

/** The width of a monospace character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.61;
/** A label that would need a smaller size to fit on one line wraps instead. */
const MIN_PORT_FONT_SIZE = 15;
const MAX_INLINE_PREFIX_LENGTH = 4;

/** Returns the text before the first digit: `Gi` for `Gi1/0/5`. */
function getLabelPrefix(portLabel: string): string {
  return /^\D*(?=\d)/.exec(portLabel)?.[0] ?? '';
}

interface CableEndProps {
  end: RouteEnd;
  isCompact: boolean;
  /** Gives a prefix such as `GigabitEthernet` its own line, so that the numbers stay large. */
  hasPrefixLine: boolean;
}

function CableEnd({ end, isCompact, hasPrefixLine }: CableEndProps): ReactElement {
  const { heading, deviceName, portLabel, location } = end;
  const { fontScale } = useWindowDimensions();
  const [width, measureWidth] = useMeasuredWidth();
  const prefix = hasPrefixLine ? getLabelPrefix(portLabel) : '';
  const largeText = formatStandalonePort(portLabel).slice(prefix.length);
  const variant = isCompact ? 'figure' : 'figureLarge';
  const fittingFontSize =
    (width ?? Infinity) / (largeText.length * CHARACTER_WIDTH_RATIO * fontScale);
  const fontSize = Math.min(
    Math.max(fittingFontSize, MIN_PORT_FONT_SIZE),
    TEXT_VARIANTS[variant].fontSize,
  );
  return (
    <Column
      isFlexible
      accessible
      aria-label={joinSummary([
        `${heading} ${formatPortReference(deviceName, portLabel)}`,
        location,
      ])}
      onLayout={measureWidth}
      style={styles.end}
    >
      <AppText variant="label">{heading}</AppText>
      <AppText isMonospace variant={isCompact ? 'body' : 'title'} style={styles.deviceName}>
        {deviceName}
      </AppText>
      {prefix !== '' && (
        <AppText
          isMonospace
          adjustsFontSizeToFit
          numberOfLines={1}
          variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        >
          {prefix}
        </AppText>
      )}
      <AppText isMonospace variant={variant} style={{ fontSize }}>
        {largeText}
      </AppText>
      {location !== null && <AppText variant="secondary">{location}</AppText>}
    </Column>
  );
}

/** Where to unplug a cable and where to plug it in. Nothing here is truncated. */
export function CableEnds({ from, to }: CableRoute): ReactElement {
  const { isCompact } = useCutoverLayout();
  const hasPrefixLine = [from, to].some(
    ({ portLabel }) => getLabelPrefix(portLabel).length > MAX_INLINE_PREFIX_LENGTH,
  );
  const layout = { isCompact, hasPrefixLine };
  return (
    <Row gap={isCompact ? 'sm' : 'lg'}>
      <CableEnd end={from} {...layout} />
      <Icon name="arrow-right" tone="accent" size={isCompact ? 22 : 36} />
      <CableEnd end={to} {...layout} />
    </Row>
  );
}

const styles = StyleSheet.create({
  end: { alignSelf: 'flex-start' },
  deviceName: { marginTop: 2, fontWeight: '400' },
});

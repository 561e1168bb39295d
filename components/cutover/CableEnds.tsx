import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { useLayout } from '@/components/ui/useLayout';
import { useMeasuredWidth } from '@/components/ui/useMeasuredWidth';
import { TEXT_VARIANTS } from '@/constants/typography';
import { formatStandalonePort, joinSummary } from '@/lib/format/recordLabels';
import type { LocatedCable } from '@/lib/queries/cutoverCables';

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
  instruction: string;
  deviceName: string;
  portLabel: string;
  location: string | null;
  isCompact: boolean;
  /** Gives a prefix such as `GigabitEthernet` its own line, so that the numbers stay large. */
  hasPrefixLine: boolean;
}

function CableEnd({
  instruction,
  deviceName,
  portLabel,
  location,
  isCompact,
  hasPrefixLine,
}: CableEndProps): ReactElement {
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
      aria-label={joinSummary([`${instruction} ${deviceName} ${portLabel}`, location])}
      onLayout={measureWidth}
      style={styles.end}
    >
      <AppText variant="label">{instruction}</AppText>
      <AppText isMonospace variant={isCompact ? 'body' : 'title'} style={styles.deviceName}>
        {deviceName}
      </AppText>
      {prefix !== '' && (
        <AppText isMonospace variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}>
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

interface CableEndsProps {
  cable: LocatedCable;
  /** Shows the move from the destination back to the source. */
  isReversed?: boolean;
}

/** Where to unplug a cable and where to plug it in. Nothing here is truncated. */
export function CableEnds({ cable, isReversed }: CableEndsProps): ReactElement {
  const { isPhone, isShort } = useLayout();
  const isCompact = isPhone || isShort;
  const source = {
    deviceName: cable.sourceDeviceName,
    portLabel: cable.sourcePortLabel,
    location: cable.sourceLocation,
  };
  const destination = {
    deviceName: cable.destDeviceName ?? '',
    portLabel: cable.destPortLabel ?? '',
    location: cable.destLocation,
  };
  const [fromEnd, toEnd] = isReversed ? [destination, source] : [source, destination];
  const hasPrefixLine = [source, destination].some(
    ({ portLabel }) => getLabelPrefix(portLabel).length > MAX_INLINE_PREFIX_LENGTH,
  );
  const layout = { isCompact, hasPrefixLine };
  return (
    <Row gap={isCompact ? 'sm' : 'lg'}>
      <CableEnd instruction="Unplug from" {...layout} {...fromEnd} />
      <Icon name="arrow-right" tone="accent" size={isCompact ? 22 : 36} />
      <CableEnd instruction="Plug into" {...layout} {...toEnd} />
    </Row>
  );
}

const styles = StyleSheet.create({
  end: { alignSelf: 'flex-start' },
  deviceName: { marginTop: 2, fontWeight: '400' },
});

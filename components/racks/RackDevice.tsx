import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createStyleHook } from '@/components/ui/styling';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTH, CORNER_RADIUS, SPACING } from '@/constants/dimensions';
import { DEVICE_ROLE_LABELS } from '@/constants/labels';
import { formatDeviceKind } from '@/lib/format/deviceSummary';
import { joinSummary } from '@/lib/format/recordLabels';
import { formatUSpan, type RackPlacement } from '@/lib/rules/rackGeometry';
import type { PortStatus } from '@/types/portStatus';

import { RackPorts } from './RackPorts';
import { RACK_ROW_HEIGHT } from './RackSlot';

/** A U has a fixed height, which larger text would overflow. */
const MAX_TEXT_SCALE = 1.3;

interface RackDeviceProps {
  placement: RackPlacement<PortStatus>;
  /** The row of the placement's highest U. */
  rowIndex: number;
  isSelected: boolean;
  isOverlapping: boolean;
  onPress: () => void;
}

export function RackDevice({
  placement,
  rowIndex,
  isSelected,
  isOverlapping,
  onPress,
}: RackDeviceProps): ReactElement {
  const styles = useStyles();
  const { device, member, laneIndex, laneCount } = placement;
  const memberNumber = placement.isStackMember ? member?.number : undefined;
  const isFullWidth = laneCount === 1;
  const caption = joinSummary([
    device.role !== 'none' && DEVICE_ROLE_LABELS[device.role],
    memberNumber !== undefined && `#${memberNumber}`,
  ]);
  const accessibilityLabel = [
    device.name,
    memberNumber === undefined ? formatDeviceKind(device) : `member ${memberNumber}`,
    formatUSpan(placement),
  ].join(', ');
  const frame: ViewStyle = {
    top: rowIndex * RACK_ROW_HEIGHT,
    height: placement.uHeight * RACK_ROW_HEIGHT,
    left: `${(laneIndex * 100) / laneCount}%`,
    width: `${100 / laneCount}%`,
  };

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.frame, frame]}
    >
      <View
        style={[
          styles.chassis,
          isFullWidth && styles.fullWidthChassis,
          device.type === 'patch_panel' && styles.panel,
          isOverlapping && styles.overlapping,
          isSelected && styles.selected,
        ]}
      >
        <View style={isFullWidth ? styles.textColumn : styles.textLine}>
          <AppText
            variant="caption"
            isMonospace
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={styles.name}
          >
            {device.name}
          </AppText>
          {caption !== '' && laneCount <= 2 && (
            <AppText
              variant="caption"
              tone={device.role === 'target' ? 'accent' : 'secondaryText'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              style={styles.caption}
            >
              {caption}
            </AppText>
          )}
        </View>
        {member && device.type !== 'endpoint' && (
          <View style={isFullWidth && styles.ports}>
            <RackPorts member={member} deviceType={device.type} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: { position: 'absolute', padding: 1 },
  chassis: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    // An SVG can take the touch from its button on Android.
    pointerEvents: 'none',
    paddingHorizontal: 6,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.outline,
    borderRadius: CORNER_RADIUS.badge,
    backgroundColor: palette.tile,
  },
  fullWidthChassis: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  panel: { borderColor: palette.separator, backgroundColor: palette.card },
  overlapping: { borderColor: palette.warning },
  selected: { borderColor: palette.text, boxShadow: `0 0 0 1px ${palette.text}` },
  textColumn: { flex: 1 },
  textLine: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.xs },
  name: { flexShrink: 1, fontWeight: '700' },
  caption: { flexShrink: 0 },
  ports: { width: '68%', maxWidth: 440 },
}));

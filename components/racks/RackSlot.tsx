import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { usePalette } from '@/components/ui/styling';
import { TOUCH_TARGET_SIZE } from '@/constants/dimensions';
import type { RackRow } from '@/lib/rules/devices/rackRows';

/** A 1U device is a button, so a U is as tall as a touch target. */
export const RACK_ROW_HEIGHT = TOUCH_TARGET_SIZE;
export const U_NUMBER_WIDTH = 30;

/** Three square holes in each U. */
const HOLE_SIZE = 4;
const HOLE_GAP = RACK_ROW_HEIGHT / 3 - HOLE_SIZE;
const RAIL_POSITIONS = ['2%', '98%'];

/** One row of an elevation: its U number and, if it is free, the rails. */
export function RackSlot({ row }: { row: RackRow }): ReactElement {
  const palette = usePalette();
  const isCollapsed = row.uCount > 1;
  return (
    <View aria-hidden style={styles.row}>
      <AppText variant="caption" tone="secondaryText" style={styles.number}>
        {isCollapsed ? '' : row.topU}
      </AppText>
      {row.isFree && (
        <View style={styles.slot}>
          <Svg width="100%" height={RACK_ROW_HEIGHT} style={StyleSheet.absoluteFill}>
            <Line x1="0" x2="100%" y1={0.5} y2={0.5} stroke={palette.tile} />
            {!isCollapsed &&
              RAIL_POSITIONS.map((x) => (
                <Line
                  key={x}
                  x1={x}
                  x2={x}
                  y1={HOLE_GAP / 2}
                  y2={RACK_ROW_HEIGHT}
                  stroke={palette.separator}
                  strokeWidth={HOLE_SIZE}
                  strokeDasharray={[HOLE_SIZE, HOLE_GAP]}
                />
              ))}
          </Svg>
          {isCollapsed && (
            <AppText variant="secondary">
              U{row.topU} to U{row.topU - row.uCount + 1} free
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', height: RACK_ROW_HEIGHT },
  number: { width: U_NUMBER_WIDTH, textAlign: 'center' },
  slot: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});

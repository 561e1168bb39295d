import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { InversePanel } from '@/components/ui/InversePanel';
import { MAPPING_STATE_APPEARANCE } from '@/constants/appearance';
import { SPACING } from '@/constants/dimensions';
import { DARK_PALETTE } from '@/constants/palette';
import type { MappingState } from '@/types/entities';

const WIDTH = 360;
const HEIGHT = 190;
const UNIT_HEIGHT = 38;
const SOCKET_SIZE = 18;
const SOCKET_PITCH = 30;
const FIRST_SOCKET_X = 45;

/** The centers of the three rack units. */
const CURRENT_SWITCH_Y = 20;
const PANEL_Y = 95;
const TARGET_SWITCH_Y = 170;

/** One cable per panel port, from left to right. */
const CABLE_STATES: readonly MappingState[] = [
  'verified',
  'verified',
  'verified',
  'verified',
  'verified',
  'moved',
  'mapped',
  'mapped',
  'mapped',
  'mapped',
];

function getSocketX(index: number): number {
  return FIRST_SOCKET_X + index * SOCKET_PITCH;
}

function createSocketPath(centerX: number, centerY: number): string {
  const start = `M${centerX - SOCKET_SIZE / 2} ${centerY - SOCKET_SIZE / 2}`;
  return `${start}h18v14h-5v4h-8v-4h-5z`;
}

function RackUnit({
  centerY,
  outlineColor,
}: {
  centerY: number;
  outlineColor: string;
}): ReactElement {
  const sockets = CABLE_STATES.map((_, index) => createSocketPath(getSocketX(index), centerY));
  return (
    <G fill={DARK_PALETTE.inverse} stroke={DARK_PALETTE.outline}>
      <Rect
        x={1}
        y={centerY - UNIT_HEIGHT / 2}
        width={WIDTH - 2}
        height={UNIT_HEIGHT}
        rx={3}
        fill={DARK_PALETTE.card}
        stroke={outlineColor}
      />
      <Circle cx={15} cy={centerY} r={3} />
      <Circle cx={WIDTH - 15} cy={centerY} r={3} />
      <Path d={sockets.join('')} />
    </G>
  );
}

function Cable({ x, state }: { x: number; state: MappingState }): ReactElement {
  const color = DARK_PALETTE[MAPPING_STATE_APPEARANCE[state].tone];
  const switchY = state === 'mapped' ? CURRENT_SWITCH_Y : TARGET_SWITCH_Y;
  const curve = `M${x} ${PANEL_Y}Q${x + SOCKET_SIZE} ${(PANEL_Y + switchY) / 2} ${x} ${switchY}`;
  return (
    <G>
      <Path d={curve} fill="none" stroke={color} strokeWidth={4} />
      <Path d={createSocketPath(x, PANEL_Y) + createSocketPath(x, switchY)} fill={color} />
    </G>
  );
}

/** A patch panel between two switches, with about half of its cables moved to the lower one. */
export function MigrationDrawing(): ReactElement {
  return (
    <InversePanel aria-hidden style={styles.panel}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <RackUnit centerY={CURRENT_SWITCH_Y} outlineColor={DARK_PALETTE.outline} />
        <RackUnit centerY={PANEL_Y} outlineColor={DARK_PALETTE.separator} />
        <RackUnit centerY={TARGET_SWITCH_Y} outlineColor={DARK_PALETTE.accent} />
        {CABLE_STATES.map((state, index) => (
          <Cable key={index} x={getSocketX(index)} state={state} />
        ))}
      </Svg>
    </InversePanel>
  );
}

const styles = StyleSheet.create({
  panel: { width: '100%', maxWidth: 420, height: 240, padding: SPACING.xl },
});

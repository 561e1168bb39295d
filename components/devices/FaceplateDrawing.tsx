import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path, Rect, Text } from 'react-native-svg';

import { Touchable } from '@/components/ui/Touchable';
import { MAPPING_STATE_APPEARANCE } from '@/constants/appearance';
import { DARK_PALETTE } from '@/constants/palette';
import { MONOSPACE_FONT_FAMILY } from '@/constants/typography';
import {
  getSocketPath,
  getSocketText,
  SOCKET_SIZE,
  type FaceplateSection,
  type FaceplateSocket,
  type SocketText,
} from '@/lib/rules/faceplateGeometry';
import { groupBy } from '@/lib/rules/groupBy';
import type { LayoutPort } from '@/lib/rules/portLayout';
import type { PortStatus } from '@/types/portStatus';

/** Room around the sockets for the marker. */
const MARGIN = 3;
const MARKER_OUTSET = 1.5;
const MAX_SCALE = 1.3;

/** A port in the form's preview has neither an id nor a state yet. */
export type FaceplatePort = LayoutPort & Partial<Pick<PortStatus, 'id' | 'state'>>;

export interface FaceplateOptions<Item> {
  markedPortId?: string | null;
  /** Fades every port but the marked one. */
  isDimmed?: boolean;
  /** A shortcut only: sockets are under 44 pt, so the screen also offers a list or a port grid. */
  onPortPress?: (port: Item) => void;
}

interface FaceplateDrawingProps<Item> extends FaceplateOptions<Item> {
  section: FaceplateSection<Item>;
  /** The width of the widest section in the panel, so that all have one scale. */
  contentWidth: number;
}

/** Its props are primitives, so a new port state redraws only the numbers that it changes. */
function SocketNumber({
  text,
  x,
  y,
  fontSize,
  isFilled,
}: SocketText & { isFilled: boolean }): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      fontSize={fontSize}
      textAnchor="middle"
      fontFamily={MONOSPACE_FONT_FAMILY}
      fontWeight="bold"
      fill={isFilled ? DARK_PALETTE.onAccent : DARK_PALETTE.text}
      fillOpacity={isFilled ? 1 : 0.85}
    >
      {text}
    </Text>
  );
}

interface SocketsProps {
  sockets: readonly FaceplateSocket<FaceplatePort>[];
  filledPorts: 'all' | 'withDestination' | 'none';
}

function Sockets({ sockets, filledPorts }: SocketsProps): ReactElement {
  function isFilled({ port }: FaceplateSocket<FaceplatePort>): boolean {
    if (filledPorts === 'withDestination') return (port?.state ?? 'unmapped') !== 'unmapped';
    return filledPorts === 'all';
  }

  // Each SVG element is a native view, so sockets that look alike share one path.
  const socketGroups = groupBy(sockets, ({ port }) => [port === null, port?.state].join());
  return (
    <>
      {Array.from(socketGroups, ([key, group]) => {
        const { port } = group[0];
        const color = DARK_PALETTE[MAPPING_STATE_APPEARANCE[port?.state ?? 'unmapped'].tone];
        return (
          <Path
            key={key}
            d={group.map(getSocketPath).join('')}
            fill={port ? color : 'none'}
            fillOpacity={isFilled(group[0]) ? 1 : 0.2}
            stroke={isFilled(group[0]) ? 'none' : color}
            strokeOpacity={port ? 0.45 : 0.2}
          />
        );
      })}
      {sockets.map(
        (socket) =>
          socket.port && (
            <SocketNumber
              key={socket.port.label}
              {...getSocketText(socket)}
              isFilled={isFilled(socket)}
            />
          ),
      )}
    </>
  );
}

interface TouchAreasProps<Item> {
  sockets: readonly FaceplateSocket<Item>[];
  /** The size of the drawing, in the units of `sockets`. */
  width: number;
  height: number;
  onPortPress: (port: Item) => void;
}

function TouchAreas<Item extends FaceplatePort>({
  sockets,
  width,
  height,
  onPortPress,
}: TouchAreasProps<Item>): ReactNode {
  return sockets.map(({ port, x, y }) => {
    if (!port) return null;
    const frame: ViewStyle = {
      left: `${((x + MARGIN) * 100) / width}%`,
      top: `${((y + MARGIN) * 100) / height}%`,
      width: `${(SOCKET_SIZE * 100) / width}%`,
      height: `${(SOCKET_SIZE * 100) / height}%`,
    };
    return (
      <Touchable
        key={port.label}
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onPortPress(port)}
        style={[styles.touchArea, frame]}
      />
    );
  });
}

/**
 * One section of a faceplate, scaled to the available width. The marked socket is drawn over the
 * others, so that moving the marker does not re-render them.
 */
export function FaceplateDrawing<Item extends FaceplatePort>({
  section,
  contentWidth,
  markedPortId,
  isDimmed,
  onPortPress,
}: FaceplateDrawingProps<Item>): ReactElement {
  const width = contentWidth + 2 * MARGIN;
  const height = section.height + 2 * MARGIN;
  const markedSocket = section.sockets.find(
    ({ port }) => markedPortId && port?.id === markedPortId,
  );

  return (
    <View style={{ maxWidth: width * MAX_SCALE }}>
      <View style={{ aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={`${-MARGIN} ${-MARGIN} ${width} ${height}`}>
          <Sockets sockets={section.sockets} filledPorts={isDimmed ? 'none' : 'withDestination'} />
          {markedSocket && isDimmed && <Sockets sockets={[markedSocket]} filledPorts="all" />}
          {markedSocket && (
            <Rect
              x={markedSocket.x - MARKER_OUTSET}
              y={markedSocket.y - MARKER_OUTSET}
              width={SOCKET_SIZE + 2 * MARKER_OUTSET}
              height={SOCKET_SIZE + 2 * MARKER_OUTSET}
              rx={3}
              fill="none"
              stroke={DARK_PALETTE.text}
              strokeWidth={2.2}
            />
          )}
        </Svg>
        {onPortPress && (
          <TouchAreas
            sockets={section.sockets}
            width={width}
            height={height}
            onPortPress={onPortPress}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ touchArea: { position: 'absolute' } });

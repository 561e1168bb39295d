import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/components/ui/styling';
import { MAPPING_STATE_APPEARANCE } from '@/constants/appearance';
import { listFaceplateSections, SOCKET_SIZE } from '@/lib/rules/faceplateGeometry';
import { groupBy } from '@/lib/rules/groupBy';
import type { StackMember } from '@/lib/rules/portLayout';
import type { DeviceType } from '@/types/entities';
import type { PortStatus } from '@/types/portStatus';

/** The width of 48 ports and 4 uplinks, so that smaller devices are drawn at the same scale. */
const MIN_VIEW_WIDTH = 724;
/** At this size the sockets need wider gaps, and are stretched vertically to stay legible. */
const CELL_SIZE = SOCKET_SIZE - 4;
const VERTICAL_SCALE = 0.42;

interface RackPortsProps {
  member: StackMember<PortStatus>;
  deviceType: DeviceType;
}

/** The first section of a member's faceplate, as a miniature without numbers. */
export function RackPorts({ member, deviceType }: RackPortsProps): ReactElement | null {
  const palette = usePalette();
  const [section] = listFaceplateSections(member, deviceType);
  if (!section) return null;
  const socketsByState = groupBy(section.sockets, ({ port }) => port?.state ?? 'unmapped');
  return (
    <Svg
      width="100%"
      height={section.height * VERTICAL_SCALE}
      viewBox={`0 -2 ${Math.max(section.width, MIN_VIEW_WIDTH)} ${section.height}`}
      preserveAspectRatio="none"
    >
      {Array.from(socketsByState, ([state, sockets]) => (
        <Path
          key={state}
          d={sockets.map(({ x, y }) => `M${x} ${y}h${CELL_SIZE}v${CELL_SIZE}H${x}z`).join('')}
          fill={palette[MAPPING_STATE_APPEARANCE[state].tone]}
          fillOpacity={state === 'unmapped' ? 0.35 : 1}
        />
      ))}
    </Svg>
  );
}

import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { LOGO } from '@/constants/logo';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/constants/palette';

export function AppLogo({ size = 40 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
      <Rect width={LOGO.size} height={LOGO.size} rx={16} fill={LIGHT_PALETTE.accent} />
      <Path
        d={LOGO.cablePath}
        fill="none"
        stroke={LIGHT_PALETTE.page}
        strokeWidth={LOGO.cableWidth}
      />
      <Path d={LOGO.sourcePortPath} fill={LIGHT_PALETTE.page} />
      <Path d={LOGO.destinationPortPath} fill={DARK_PALETTE.warning} />
    </Svg>
  );
}

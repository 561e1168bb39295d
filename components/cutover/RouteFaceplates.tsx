import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Faceplate } from '@/components/devices/Faceplate';
import { Column } from '@/components/ui/Flex';
import { useLayout } from '@/components/ui/useLayout';
import { SPACING } from '@/constants/dimensions';

import type { CableRoute, RouteEnd } from './cableRoute';

const MAX_FACEPLATE_HEIGHT = 116;
const STACKED_HEIGHT = 2 * MAX_FACEPLATE_HEIGHT + SPACING.sm;

export function EndFaceplate({ deviceId, portId }: RouteEnd): ReactElement | null {
  return deviceId === null ? null : (
    <Faceplate isDimmed deviceId={deviceId} markedPortId={portId} />
  );
}

/** Both ends on their faceplates: stacked, or side by side where the height is too small. */
export function RouteFaceplates({ from, to }: CableRoute): ReactElement {
  const { isPhone } = useLayout();
  const [hasStackedHeight, setHasStackedHeight] = useState(true);
  const isSideBySide = !isPhone && !hasStackedHeight;
  return (
    <Column
      gap="sm"
      onLayout={({ nativeEvent }) =>
        setHasStackedHeight(nativeEvent.layout.height >= STACKED_HEIGHT)
      }
      style={[!isPhone && styles.freeHeight, isSideBySide && styles.sideBySide]}
    >
      <Column isFlexible={isSideBySide}>
        <EndFaceplate {...from} />
      </Column>
      <Column isFlexible={isSideBySide}>
        <EndFaceplate {...to} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The height does not depend on the content, so the arrangement cannot change the measurement.
  freeHeight: { flexGrow: 1, height: MAX_FACEPLATE_HEIGHT, justifyContent: 'center' },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
});

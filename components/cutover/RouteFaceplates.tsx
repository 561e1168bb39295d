import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Faceplate } from '@/components/devices/Faceplate';
import { Column, Row } from '@/components/ui/Flex';
import { useLayout } from '@/components/ui/useLayout';

import type { CableRoute, RouteEnd } from './cableRoute';

const MIN_FACEPLATE_HEIGHT = 76;
const MAX_FACEPLATE_HEIGHT = 116;

interface EndFaceplateProps extends RouteEnd {
  isStretched?: boolean;
  placeholderHeight?: number;
}

export function EndFaceplate({
  deviceId,
  portId,
  isStretched,
  placeholderHeight,
}: EndFaceplateProps): ReactElement | null {
  return deviceId === null ? null : (
    <Faceplate
      isDimmed
      isStretched={isStretched}
      placeholderHeight={placeholderHeight}
      deviceId={deviceId}
      markedPortId={portId}
    />
  );
}

/** Both ends on their faceplates: stacked, or side by side where the height is too small. */
export function RouteFaceplates({ from, to }: CableRoute): ReactElement {
  const { isPhone } = useLayout();
  const [freeHeight, setFreeHeight] = useState(Infinity);
  const [stackedHeight, setStackedHeight] = useState(0);

  // A stack that is too tall is not measured again, so its placeholders must not overstate it.
  const stackedFaceplates = (
    <Column gap="sm" onLayout={({ nativeEvent }) => setStackedHeight(nativeEvent.layout.height)}>
      <EndFaceplate {...from} placeholderHeight={MIN_FACEPLATE_HEIGHT} />
      <EndFaceplate {...to} placeholderHeight={MIN_FACEPLATE_HEIGHT} />
    </Column>
  );
  if (isPhone) return stackedFaceplates;
  return (
    <Column
      onLayout={({ nativeEvent }) => setFreeHeight(nativeEvent.layout.height)}
      style={styles.freeSpace}
    >
      {stackedHeight <= freeHeight ? (
        stackedFaceplates
      ) : (
        <Row align="stretch">
          <Column isFlexible>
            <EndFaceplate isStretched {...from} />
          </Column>
          <Column isFlexible>
            <EndFaceplate isStretched {...to} />
          </Column>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The height does not depend on the content, so the arrangement cannot change `freeHeight`.
  freeSpace: { flexGrow: 1, height: MAX_FACEPLATE_HEIGHT, justifyContent: 'center' },
});

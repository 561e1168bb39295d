import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Faceplate } from '@/components/devices/Faceplate';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { useLayout } from '@/components/ui/useLayout';
import { SPACING } from '@/constants/dimensions';
import type { LocatedCable } from '@/lib/queries/cutoverCables';

import { CableEnds } from './CableEnds';
import { CableFacts } from './CableFacts';

interface CableGuideProps {
  cable: LocatedCable;
  header: ReactElement;
}

/** Returns `cable` with the port that holds it now as its source. */
function applyOccupiedPort(cable: LocatedCable): LocatedCable {
  const port = cable.occupiedPort;
  if (!port) return cable;
  return {
    ...cable,
    sourceDeviceId: port.deviceId,
    sourceDeviceName: port.deviceName,
    sourcePortId: port.portId,
    sourcePortLabel: port.portLabel,
    sourceLocation: port.location,
  };
}

/** One cable's ends, in large type and on both faceplates. */
export function CableGuide({ cable: storedCable, header }: CableGuideProps): ReactElement {
  const cable = applyOccupiedPort(storedCable);
  const { isPhone } = useLayout();
  const facts = <CableFacts cable={cable} isEndpointHidden={isPhone} />;
  return (
    <ScrollView contentContainerStyle={[styles.content, isPhone && styles.phoneContent]}>
      <Column>
        {header}
        {isPhone && facts}
      </Column>
      <CableEnds cable={cable} />
      {cable.note !== null && <Notice tone="info" icon="note-text-outline" message={cable.note} />}
      {!isPhone && facts}
      <Column gap="sm">
        <Faceplate isDimmed deviceId={cable.sourceDeviceId} markedPortId={cable.sourcePortId} />
        {cable.destDeviceId !== null && (
          <Faceplate isDimmed deviceId={cable.destDeviceId} markedPortId={cable.destPortId} />
        )}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  phoneContent: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});

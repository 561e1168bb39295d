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
import type { CableRoute, RouteEnd } from './cableRoute';

interface CableGuideProps {
  cable: LocatedCable;
  route: CableRoute;
  header: ReactElement;
}

function EndFaceplate({ deviceId, portId }: RouteEnd): ReactElement | null {
  if (deviceId === null) return null;
  return <Faceplate isDimmed deviceId={deviceId} markedPortId={portId} />;
}

/** One cable's ends, in large type and on both faceplates. */
export function CableGuide({ cable, route, header }: CableGuideProps): ReactElement {
  const { isPhone } = useLayout();
  const facts = <CableFacts cable={cable} isEndpointHidden={isPhone} />;
  return (
    <ScrollView contentContainerStyle={[styles.content, isPhone && styles.phoneContent]}>
      <Column>
        {header}
        {isPhone && facts}
      </Column>
      <CableEnds {...route} />
      {cable.note !== null && <Notice tone="info" icon="note-text-outline" message={cable.note} />}
      {!isPhone && facts}
      <Column gap="sm">
        <EndFaceplate {...route.from} />
        <EndFaceplate {...route.to} />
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

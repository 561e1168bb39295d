import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { useLayout } from '@/components/ui/useLayout';
import { FaultNotice } from '@/components/verification/FaultNotice';
import { SPACING } from '@/constants/dimensions';
import { useCutoverLayout } from '@/hooks/cutover/useCutoverLayout';
import type { LocatedCable } from '@/lib/queries/cutoverCables';

import { CableEnds } from './CableEnds';
import { CableFacts } from './CableFacts';
import { CableNote } from './CableNote';
import type { CableRoute } from './cableRoute';
import { RouteFaceplates } from './RouteFaceplates';

interface CableGuideProps {
  cable: LocatedCable;
  route: CableRoute;
  header: ReactElement;
}

/** One cable's ends, in large type and on both faceplates. */
export function CableGuide({ cable, route, header }: CableGuideProps): ReactElement {
  const { isPhone } = useLayout();
  const { isCompact } = useCutoverLayout();
  const facts = <CableFacts cable={cable} isEndpointHidden={isPhone} />;
  return (
    <ScrollView contentContainerStyle={[styles.content, isCompact && styles.compactContent]}>
      <Column>
        {header}
        {isPhone && facts}
      </Column>
      <CableEnds {...route} />
      {cable.verdict !== null && <FaultNotice mappingId={cable.id} />}
      <CableNote note={cable.note} />
      {!isPhone && facts}
      <RouteFaceplates {...route} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  compactContent: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
});

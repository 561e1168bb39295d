import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DoubleTapBlocker } from '@/components/ui/DoubleTapBlocker';
import { Column } from '@/components/ui/Flex';
import { SPACING } from '@/constants/dimensions';
import { useCutoverLayout } from '@/hooks/cutover/useCutoverLayout';

import { InlineResult } from './InlineResult';

interface CablePaneProps {
  /** Null when no cable is left. */
  buttons: ReactNode;
  children: ReactNode;
}

/** The card of one cable. Its last result and buttons are inside it, or under a compact one. */
export function CablePane({ buttons, children }: CablePaneProps): ReactElement {
  const { isCompact } = useCutoverLayout();
  const controls = (
    <Column style={!isCompact && styles.controls}>
      <InlineResult isSpaceReserved={!isCompact} />
      {buttons}
    </Column>
  );
  return (
    <Column isFlexible>
      <Card style={styles.card}>
        <Column isFlexible>
          {children}
          {!isCompact && controls}
        </Column>
      </Card>
      {isCompact && controls}
      {/* After the last cable, Undo takes the position of the button that was tapped. */}
      {buttons === null && <DoubleTapBlocker />}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useLayout } from '@/components/ui/useLayout';
import { SPACING } from '@/constants/dimensions';
import { useCurrentCable } from '@/hooks/cutover/useCurrentCable';
import { useMappingCounts } from '@/hooks/useMappingCounts';
import type { CableCursor } from '@/lib/queries/cutoverCables';

import { CableButtons } from './CableButtons';
import { CableGuide } from './CableGuide';
import { CableHeader } from './CableHeader';
import { InlineResult } from './InlineResult';
import { NoCableState } from './NoCableState';

interface MovePaneProps {
  cursor: CableCursor;
  onCursorChange: (cursor: CableCursor) => void;
}

function NoCablePane(): ReactElement {
  const countsQuery = useMappingCounts();
  return (
    <QueryBoundary query={countsQuery}>
      {(counts) => <NoCableState counts={counts} />}
    </QueryBoundary>
  );
}

/** The next cable and its actions. */
export function MovePane({ cursor, onCursorChange }: MovePaneProps): ReactElement {
  const { isPhone, isShort } = useLayout();
  const { query, isLoadingNextCable, showAdjacentCable, showNextCableToMove, handleCablesChanged } =
    useCurrentCable(cursor, onCursorChange);
  const isCompact = isPhone || isShort;

  const controls = (
    <Column style={!isCompact && styles.controls}>
      <InlineResult />
      {query.data && (
        <CableButtons
          cable={query.data}
          isDisabled={isLoadingNextCable}
          onChanged={handleCablesChanged}
          onResume={showNextCableToMove}
        />
      )}
    </Column>
  );
  return (
    <Column isFlexible>
      <Card style={styles.card}>
        <Column isFlexible>
          <QueryBoundary query={query}>
            {(cable) =>
              cable ? (
                <CableGuide
                  cable={cable}
                  header={<CableHeader cable={cable} onNavigate={showAdjacentCable} />}
                />
              ) : (
                <NoCablePane />
              )
            }
          </QueryBoundary>
          {!isCompact && controls}
        </Column>
      </Card>
      {isCompact && controls}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});

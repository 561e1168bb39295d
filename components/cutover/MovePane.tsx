import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { useCurrentCable } from '@/hooks/cutover/useCurrentCable';
import { useMappingCounts } from '@/hooks/useMappingCounts';
import type { CableCursor } from '@/lib/queries/cutoverCables';

import { CableButtons } from './CableButtons';
import { CableGuide } from './CableGuide';
import { CableNavigator } from './CableNavigator';
import { CablePane } from './CablePane';
import { getMoveRoute } from './cableRoute';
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
  const {
    query,
    hasNextCable,
    isLoadingNextCable,
    showAdjacentCable,
    showNextCableToMove,
    handleCablesChanged,
    handleMoveStart,
  } = useCurrentCable(cursor, onCursorChange);

  const buttons = query.data && (
    <CableButtons
      cable={query.data}
      isDisabled={isLoadingNextCable}
      hasNextCable={hasNextCable}
      onChanged={handleCablesChanged}
      onMoveStart={handleMoveStart}
      onResume={showNextCableToMove}
    />
  );
  return (
    <CablePane buttons={buttons}>
      <QueryBoundary query={query}>
        {(cable) =>
          cable ? (
            <CableGuide
              cable={cable}
              route={getMoveRoute(cable)}
              header={<CableNavigator cable={cable} onNavigate={showAdjacentCable} />}
            />
          ) : (
            <NoCablePane />
          )
        }
      </QueryBoundary>
    </CablePane>
  );
}

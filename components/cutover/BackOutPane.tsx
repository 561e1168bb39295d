import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import type { BackOutCommands } from '@/hooks/cutover/useBackOutCommands';
import { useLocatedCable } from '@/hooks/cutover/useLocatedCable';
import { joinSummary } from '@/lib/format/recordLabels';

import { CableGuide } from './CableGuide';
import { CableHeading } from './CableHeading';
import { CablePane } from './CablePane';
import { getBackOutRoute } from './cableRoute';

interface BackOutPaneProps {
  mappingId: string;
  commands: BackOutCommands;
}

/** The next cable to move back, and its actions. */
export function BackOutPane({ mappingId, commands }: BackOutPaneProps): ReactElement {
  const query = useLocatedCable(mappingId);
  const shownCable = query.data;
  const isLoadingNextCable = query.isFetching || shownCable?.state === 'rolled_back';

  const buttons = shownCable && (
    <Row>
      <Button isLarge label="Roll back all" tone="danger" onPress={commands.rollBackAllCables} />
      <Button
        isLarge
        isFlexible
        variant="filled"
        label="Moved back"
        icon="undo"
        isDisabled={commands.isGuarded || isLoadingNextCable}
        onPress={() => commands.rollBackCable(shownCable)}
      />
    </Row>
  );
  const title = joinSummary(['Move back', commands.reason]);
  return (
    <CablePane buttons={buttons}>
      <QueryBoundary query={query}>
        {(cable) => (
          <CableGuide
            cable={cable}
            route={getBackOutRoute(cable)}
            header={<CableHeading title={title} cable={cable} />}
          />
        )}
      </QueryBoundary>
    </CablePane>
  );
}
